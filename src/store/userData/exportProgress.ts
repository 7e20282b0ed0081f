import {
  EXPORT_FORMAT,
  EXPORT_FORMAT_VERSION,
  type ProgressExport,
} from '../../domain/progress/progressExport';
import { toLocalIsoDate } from '../../domain/time/studyDay';
import type { AppThunk } from '../createStore';
import { readAttempts } from '../mocks/loadMocksState';
import { readReports } from '../oral/loadOralState';

/** Writes one JSON file and opens the share sheet for it. */
export function exportProgress(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services, repository }) => {
    const { cards, lessons, mocks, oral, settings } = getState();
    const now = services.clock.now();
    const attemptIds = mocks.history.summaries.map((summary) => summary.id);
    const sittingIds = oral.history.map((summary) => summary.sittingId);
    const progress: ProgressExport = {
      format: EXPORT_FORMAT,
      formatVersion: EXPORT_FORMAT_VERSION,
      exportedAt: now.toISOString(),
      examDate: settings.examDate,
      cards: Object.entries(cards).flatMap(([moduleId, moduleProgress]) =>
        Object.values(moduleProgress).map((card) => ({ moduleId, ...card })),
      ),
      lessons: Object.values(lessons),
      attempts: await readAttempts(repository, attemptIds),
      oralReports: await readReports(repository, sittingIds),
    };
    await services.sharing.shareFile({
      fileName: `masthead-progress-${toLocalIsoDate(now)}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(progress),
    });
  };
}
