import { useEntitlementRefresh } from './useEntitlementRefresh';
import { useEnvironmentSync } from './useEnvironmentSync';
import { useMockTicker } from './useMockTicker';
import { useOralSync } from './useOralSync';
import { useReminderSync } from './useReminderSync';

/** Runs the work that continues on every screen. It renders nothing. */
export function BackgroundTasks(): null {
  useEnvironmentSync();
  useEntitlementRefresh();
  useMockTicker();
  useOralSync();
  useReminderSync();
  return null;
}
