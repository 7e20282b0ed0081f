import type { MockAttempt } from '../../domain/mockExams/mockAttempt';
import {
  addAttempts,
  EMPTY_MOCK_HISTORY,
  type MockHistory,
} from '../../domain/mockExams/mockHistory';
import { createMockTimer } from '../../domain/mockExams/mockTimer';
import {
  ACTIVE_MOCK_RECORD,
  ATTEMPTS_DIRECTORY,
  getAttemptRecord,
  MOCK_HISTORY_RECORD,
  MOCK_TIMER_RECORD,
} from '../../storage/records';
import type { Repository } from '../../storage/Repository';
import type { MocksState } from './slice';

/** Returns the readable attempts among `attemptIds`, oldest first. */
export async function readAttempts(
  repository: Repository,
  attemptIds: string[],
): Promise<MockAttempt[]> {
  const attempts = await Promise.all(attemptIds.map((id) => repository.read(getAttemptRecord(id))));
  return attempts
    .filter((attempt) => attempt !== undefined)
    .sort((first, second) => Date.parse(first.submittedAt) - Date.parse(second.submittedAt));
}

/** Loads the index and adds any attempt that a crash or a damaged file left out of it. */
async function loadHistory(repository: Repository): Promise<MockHistory> {
  const [storedHistory = EMPTY_MOCK_HISTORY, attemptIds] = await Promise.all([
    repository.read(MOCK_HISTORY_RECORD),
    repository.listNames(ATTEMPTS_DIRECTORY),
  ]);
  const indexedIds = new Set(storedHistory.summaries.map((summary) => summary.id));
  const missingAttempts = await readAttempts(
    repository,
    attemptIds.filter((id) => !indexedIds.has(id)),
  );
  if (missingAttempts.length === 0) return storedHistory;

  const history = addAttempts(storedHistory, missingAttempts);
  repository.write(MOCK_HISTORY_RECORD, history);
  return history;
}

export async function loadMocksState(repository: Repository): Promise<MocksState> {
  const [history, active, timer] = await Promise.all([
    loadHistory(repository),
    repository.read(ACTIVE_MOCK_RECORD),
    repository.read(MOCK_TIMER_RECORD),
  ]);
  if (!active || history.summaries.some((summary) => summary.id === active.id)) {
    return { history, active: null, timer: null };
  }
  return { history, active, timer: timer?.mockId === active.id ? timer : createMockTimer(active) };
}
