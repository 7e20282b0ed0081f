import type { Unsubscribe } from '../Unsubscribe';

export interface AppLifecycle {
  /** `isActive` is false in the background and during an interruption such as a phone call. */
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}
