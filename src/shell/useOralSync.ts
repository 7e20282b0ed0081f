import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { selectEntitlement, selectHasPaidAccess } from '../store/entitlement/selectors';
import { selectIsOnline } from '../store/environment/selectors';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectPendingReports } from '../store/oral/selectors';
import { downloadPendingReports, syncWithServer } from '../store/oral/thunks';

const FIRST_POLL_DELAY_MS = 1_000;
const MAX_POLL_DELAY_MS = 60_000;

/** Calls `poll` now and then with exponential back-off, until the returned function is called. */
function startPolling(poll: () => Promise<void>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  async function pollAndSchedule(delayMs: number): Promise<void> {
    await poll();
    if (isStopped) return;
    timer = setTimeout(() => pollAndSchedule(Math.min(delayMs * 2, MAX_POLL_DELAY_MS)), delayMs);
  }
  void pollAndSchedule(FIRST_POLL_DELAY_MS);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

/**
 * Retries a pending deletion, refreshes the quota and polls for pending reports. Each starts again
 * at launch, on foreground and on reconnect.
 */
export function useOralSync(): void {
  const dispatch = useAppDispatch();
  const { appLifecycle } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const pendingReports = useAppSelector(selectPendingReports);
  const receiptToken = useAppSelector((state) =>
    selectHasPaidAccess(state) ? selectEntitlement(state)?.receipt.token : undefined,
  );
  const [isActive, setIsActive] = useState(true);
  const canSync = isOnline && isActive;

  useEffect(() => appLifecycle.subscribe(setIsActive), [appLifecycle]);

  useEffect(() => {
    if (canSync) void dispatch(syncWithServer());
  }, [canSync, receiptToken, dispatch]);

  useEffect(() => {
    if (!canSync || pendingReports.length === 0) return undefined;
    return startPolling(() => dispatch(downloadPendingReports()));
  }, [canSync, pendingReports, dispatch]);
}
