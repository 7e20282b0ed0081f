import type { z } from 'zod';

export interface ReadResult<T> {
  /** Undefined when no valid copy exists. */
  value: T | undefined;
  /** True when a copy was unreadable and has been set aside. */
  wasDamaged: boolean;
}

/** Reads and writes versioned, validated records by name. */
export interface RecordStore {
  read<T>(name: string, schema: z.ZodType<T>): Promise<ReadResult<T>>;
  write(name: string, value: unknown): Promise<void>;
}
