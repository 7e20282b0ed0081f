import type { z } from 'zod';

export interface RecordDefinition<T> {
  name: string;
  location: 'file' | 'keyValue';
  schema: z.ZodType<T>;
}

/** A file record with its value, as `replaceFiles` takes it. */
export interface FileRecord {
  name: string;
  value: unknown;
}

/** `recovered`: an earlier copy was loaded. `lost`: no copy was readable. */
export type StorageDamage = 'recovered' | 'lost';

export interface StorageStatus {
  hasWriteFailure: boolean;
  damage: StorageDamage | null;
}

/** The user's stored data. */
export interface Repository {
  /** Rejects with `NewerFormatError` if a later release wrote the record. */
  read<T>(record: RecordDefinition<T>): Promise<T | undefined>;
  /** Queues the write. A failure is reported through the status and retried. */
  write<T>(record: RecordDefinition<T>, value: T): void;
  listNames(subdirectory: string): Promise<string[]>;
  /** Resolves to whether every queued write is stored. */
  flush(): Promise<boolean>;
  /** Replaces all file records at once, or rejects and changes nothing. Relaunch afterwards. */
  replaceFiles(records: FileRecord[]): Promise<void>;
  /** Removes every record and ignores later writes. Relaunch afterwards. */
  deleteAll(): Promise<void>;
  /** Stops retrying and ignores later writes. */
  close(): Promise<void>;
  getStatus(): StorageStatus;
  dismissDamage(): void;
  subscribe(listener: () => void): () => void;
}
