import type { z } from 'zod';
import type { Clock } from '../services/clock/Clock';
import type { FileSystem } from '../services/storage/FileSystem';
import { decodeEnvelope, encodeEnvelope, type Envelope } from './envelope';

const SLOT_FILE_SUFFIX = /\.[01]\.json$/;

export interface ReadResult<T> {
  /** Undefined when no valid copy exists. */
  value: T | undefined;
  /** True when a copy was unreadable and has been set aside. */
  wasDamaged: boolean;
}

interface SlotFile {
  path: string;
  envelope: Envelope | null;
}

/**
 * Keeps each record in two files and writes them in turn, so that an interrupted write never
 * touches the last good copy. Writing to a temporary file would not do: iOS cannot rename over one.
 */
export class RecordStore {
  private readonly lastSequences = new Map<string, number>();

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly clock: Clock,
    readonly directory: string,
  ) {}

  async read<T>(name: string, schema: z.ZodType<T>): Promise<ReadResult<T>> {
    const result: ReadResult<T> = { value: undefined, wasDamaged: false };
    for (const { path, envelope } of await this.readSlotFiles(name)) {
      const parsed = envelope && schema.safeParse(envelope.data);
      if (envelope && parsed?.success) {
        this.lastSequences.set(name, envelope.sequence);
        return { ...result, value: parsed.data };
      }
      await this.fileSystem.move(path, `${path}.corrupt-${this.clock.now().getTime()}`);
      result.wasDamaged = true;
    }
    this.lastSequences.delete(name);
    return result;
  }

  /** A new record is written to both files, so that it has a spare copy from the start. */
  async write(name: string, value: unknown): Promise<void> {
    const lastSequence = this.lastSequences.get(name);
    for (const sequence of lastSequence === undefined ? [0, 1] : [lastSequence + 1]) {
      await this.fileSystem.writeText(
        this.getSlotPath(name, sequence),
        encodeEnvelope(value, sequence),
      );
      this.lastSequences.set(name, sequence);
    }
  }

  /** Returns the names of the records in `subdirectory`, without that prefix. */
  async listNames(subdirectory: string): Promise<string[]> {
    const fileNames = await this.fileSystem.listNames(`${this.directory}/${subdirectory}`);
    const slotFileNames = fileNames.filter((fileName) => SLOT_FILE_SUFFIX.test(fileName));
    return [...new Set(slotFileNames.map((fileName) => fileName.replace(SLOT_FILE_SUFFIX, '')))];
  }

  private getSlotPath(name: string, sequence: number): string {
    return `${this.directory}/${name}.${sequence % 2}.json`;
  }

  /** Returns the existing files of a record: undecodable ones first, then newest first. */
  private async readSlotFiles(name: string): Promise<SlotFile[]> {
    const slotFiles = await Promise.all(
      [0, 1].map(async (slot) => {
        const path = this.getSlotPath(name, slot);
        const text = await this.fileSystem.readText(path);
        return text === null ? [] : [{ path, envelope: decodeEnvelope(text) }];
      }),
    );
    const getRank = ({ envelope }: SlotFile): number =>
      envelope?.sequence ?? Number.MAX_SAFE_INTEGER;
    return slotFiles.flat().sort((first, second) => getRank(second) - getRank(first));
  }
}
