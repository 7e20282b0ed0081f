import type { KeyValueStore } from '../../src/services/storage/KeyValueStore';

export class InMemoryKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();
  /** While true, each write rejects, as on a full disk. */
  isFull = false;

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) throw new Error('ENOSPC: no space left on device');
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }
}
