import type { MockAttempt } from '../../domain/mockExams/mockAttempt';
import {
  addAttempts,
  EMPTY_MOCK_HISTORY,
  type MockHistory,
} from '../../domain/mockExams/mockHistory';
import { createMockTimer } from '../../domain/mockExams/mockTimer';
import { loadIndex, readRecords, type IndexedCollection } from '../../storage/loadIndex';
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
  const attempts = await readRecords(repository, attemptIds.map(getAttemptRecord));
  return attempts.sort(
    (first, second) => Date.parse(first.submittedAt) - Date.parse(second.submittedAt),
  );
}

const ATTEMPTS: IndexedCollection<MockHistory, MockAttempt> = {
  directory: ATTEMPTS_DIRECTORY,
  indexRecord: MOCK_HISTORY_RECORD,
  emptyIndex: EMPTY_MOCK_HISTORY,
  listIndexedIds: (history) => history.summaries.map((summary) => summary.id),
  readItems: readAttempts,
  addItems: addAttempts,
};

export async function loadMocksState(repository: Repository): Promise<MocksState> {
  const [history, active, timer] = await Promise.all([
    loadIndex(repository, ATTEMPTS),
    repository.read(ACTIVE_MOCK_RECORD),
    repository.read(MOCK_TIMER_RECORD),
  ]);
  if (!active || history.summaries.some((summary) => summary.id === active.id)) {
    return { history, active: null, timer: null };
  }
  return { history, active, timer: timer?.mockId === active.id ? timer : createMockTimer(active) };
}
