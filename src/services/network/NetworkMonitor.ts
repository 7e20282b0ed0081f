import type { Unsubscribe } from '../Unsubscribe';

/** Reports link state only: a connected link does not prove that a server is reachable. */
export interface NetworkMonitor {
  fetchIsOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
