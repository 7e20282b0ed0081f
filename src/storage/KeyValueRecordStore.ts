import type { z } from 'zod';
import type { Clock } from '../services/clock/Clock';
import type { KeyValueStore } from '../services/storage/KeyValueStore';
import { decodeEnvelope, encodeEnvelope } from './envelope';
import type { ReadResult, RecordStore } from './RecordStore';

/** Keeps one copy of each record, because a key-value write is atomic. */
export class KeyValueRecordStore implements RecordStore {
  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly clock: Clock,
  ) {}

  async read<T>(name: string, schema: z.ZodType<T>): Promise<ReadResult<T>> {
    const text = await this.keyValueStore.getItem(name);
    if (text === null) return { value: undefined, wasDamaged: false };

    const parsed = schema.safeParse(decodeEnvelope(text)?.data);
    if (parsed.success) return { value: parsed.data, wasDamaged: false };

    await this.keyValueStore.setItem(`${name}.corrupt-${this.clock.now().getTime()}`, text);
    await this.keyValueStore.removeItem(name);
    return { value: undefined, wasDamaged: true };
  }

  write(name: string, value: unknown): Promise<void> {
    return this.keyValueStore.setItem(name, encodeEnvelope(value, 0));
  }
}
