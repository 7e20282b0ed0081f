import {
  ACTIVE_MOCK_RECORD,
  ENTITLEMENT_RECORD,
  getCardsRecord,
  LESSONS_RECORD,
  MOCK_HISTORY_RECORD,
  MOCK_TIMER_RECORD,
  ORAL_QUOTA_RECORD,
  PENDING_REPORTS_RECORD,
  REPORT_HISTORY_RECORD,
  SETTINGS_RECORD,
} from '../storage/records';
import type { RecordDefinition, Repository } from '../storage/Repository';
import type { AppStore, RootState } from './createStore';

function writeChangedRecords(repository: Repository, previous: RootState, next: RootState): void {
  function writeIfChanged<T>(record: RecordDefinition<T>, select: (state: RootState) => T): void {
    if (select(next) !== select(previous)) repository.write(record, select(next));
  }

  writeIfChanged(SETTINGS_RECORD, (state) => state.settings);
  writeIfChanged(ENTITLEMENT_RECORD, (state) => state.entitlement.cached);
  writeIfChanged(LESSONS_RECORD, (state) => state.lessons);
  writeIfChanged(MOCK_HISTORY_RECORD, (state) => state.mocks.history);
  writeIfChanged(ACTIVE_MOCK_RECORD, (state) => state.mocks.active);
  writeIfChanged(MOCK_TIMER_RECORD, (state) => state.mocks.timer);
  writeIfChanged(ORAL_QUOTA_RECORD, (state) => state.oral.quotaUsage);
  writeIfChanged(PENDING_REPORTS_RECORD, (state) => state.oral.pendingReports);
  writeIfChanged(REPORT_HISTORY_RECORD, (state) => state.oral.history);
  for (const [moduleId, progress] of Object.entries(next.cards)) {
    if (progress !== previous.cards[moduleId]) repository.write(getCardsRecord(moduleId), progress);
  }
}

/** Writes each record whose part of the state an action has changed. */
export function persistChanges(store: AppStore, repository: Repository): void {
  let previousState = store.getState();
  store.subscribe(() => {
    const nextState = store.getState();
    writeChangedRecords(repository, previousState, nextState);
    previousState = nextState;
  });
}
