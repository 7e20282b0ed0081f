const RETRY_DELAY_MS = 5000;

interface PendingWrite {
  value: unknown;
  run: () => Promise<void>;
}

/**
 * Runs writes one at a time, in order. A failed write stays at the head and is retried, so a later
 * write never overtakes it. A newer write to the same key replaces the waiting one and goes last.
 */
export class WriteQueue {
  private readonly pendingWrites = new Map<string, PendingWrite>();
  private lastDrain: Promise<boolean> = Promise.resolve(true);
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onResult: (isSaved: boolean) => void) {}

  enqueue(key: string, pendingWrite: PendingWrite): void {
    this.pendingWrites.delete(key);
    this.pendingWrites.set(key, pendingWrite);
    void this.flush();
  }

  getPendingValue(key: string): unknown {
    return this.pendingWrites.get(key)?.value;
  }

  /** Resolves to true once every queued write is stored, or to false if one fails. */
  flush(): Promise<boolean> {
    this.lastDrain = this.lastDrain.then(() => this.drain());
    return this.lastDrain;
  }

  /** Drops the waiting writes and resolves when the running one has finished. */
  async discard(): Promise<void> {
    this.pendingWrites.clear();
    await this.lastDrain;
    clearTimeout(this.retryTimer);
  }

  private async drain(): Promise<boolean> {
    clearTimeout(this.retryTimer);
    try {
      for (const [key, pendingWrite] of this.pendingWrites) {
        await pendingWrite.run();
        if (this.pendingWrites.get(key) === pendingWrite) this.pendingWrites.delete(key);
      }
    } catch {
      this.retryTimer = setTimeout(() => void this.flush(), RETRY_DELAY_MS);
      this.onResult(false);
      return false;
    }
    this.onResult(true);
    return true;
  }
}
