/** `requestable`: the system will show its prompt. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface MicrophonePermission {
  /** Android cannot tell `denied` from `requestable` until `request` is called. */
  check(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
