/** Stops the screen from locking while active. */
export interface KeepAwake {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}
