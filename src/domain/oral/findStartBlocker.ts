import type { OralQuota } from './quota';

export type StartBlocker = 'unavailable' | 'notSubscribed' | 'spent' | 'offline';

interface StartConditions {
  hasServer: boolean;
  isSubscribed: boolean;
  isOnline: boolean;
  quota: OralQuota | null;
}

/** Returns the longest-lasting reason that a sitting cannot start. An unknown quota is not one. */
export function findStartBlocker(conditions: StartConditions): StartBlocker | null {
  if (!conditions.hasServer) return 'unavailable';
  if (!conditions.isSubscribed) return 'notSubscribed';
  if (conditions.quota?.remainingCount === 0) return 'spent';
  return conditions.isOnline ? null : 'offline';
}
