import { listQuestions } from '../../content/moduleContent';
import { MODULES } from '../../content/syllabus';
import { buildPaper } from '../../domain/mockExams/buildPaper';
import { markPaper } from '../../domain/mockExams/markPaper';
import { FULL_SCOPE, getPaperFormat, type MockAttempt } from '../../domain/mockExams/mockAttempt';
import { addAttempts } from '../../domain/mockExams/mockHistory';
import { getTimeLimitMs } from '../../domain/mockExams/mockTimer';
import { getAttemptRecord } from '../../storage/records';
import type { AppThunk } from '../createStore';
import { advanceTimer, finishMock, openMock } from './slice';

/** Starts a paper over `scope` and returns its id. */
export function startMock(scope: string): AppThunk<string> {
  return (dispatch, getState, { services }) => {
    const moduleIds = scope === FULL_SCOPE ? MODULES.map((module) => module.id) : [scope];
    const items = buildPaper({
      banks: moduleIds.map(listQuestions),
      questionCount: getPaperFormat(scope).questionCount,
      lastCorrectAttempts: getState().mocks.history.lastCorrectAttempts,
      random: services.randomness.getFraction,
    });
    const id = services.randomness.createUuid();
    dispatch(
      openMock({
        id,
        scope,
        startedAt: services.clock.now().toISOString(),
        items,
        currentIndex: 0,
      }),
    );
    return id;
  };
}

export function submitMock(): AppThunk {
  return (dispatch, getState, { services, repository }) => {
    dispatch(advanceTimer(services.clock.now().getTime()));
    const { active, timer, history } = getState().mocks;
    if (!active || !timer) return;

    const durationSec = Math.round((getTimeLimitMs(active.scope) - timer.remainingMs) / 1000);
    const attempt = markPaper(active, durationSec, new Date(timer.observedAtMs));
    // Queued first, so that the attempt is stored before the active paper is cleared.
    repository.write(getAttemptRecord(attempt.id), attempt);
    dispatch(finishMock(addAttempts(history, [attempt])));
  };
}

/** Updates the countdown and submits the paper at zero. Returns whether it submitted. */
export function tickMock(): AppThunk<boolean> {
  return (dispatch, getState, { services }) => {
    dispatch(advanceTimer(services.clock.now().getTime()));
    const hasExpired = getState().mocks.timer?.remainingMs === 0;
    if (hasExpired) dispatch(submitMock());
    return hasExpired;
  };
}

export function loadAttempt(attemptId: string): AppThunk<Promise<MockAttempt | undefined>> {
  return (_dispatch, _getState, { repository }) => repository.read(getAttemptRecord(attemptId));
}
