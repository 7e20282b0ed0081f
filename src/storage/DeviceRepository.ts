import type { Services } from '../services/Services';
import { DATA_ROOT, getDataDirectory, readGeneration, writeGeneration } from './dataDirectory';
import { KeyValueFileSystem } from './KeyValueFileSystem';
import { RecordStore } from './RecordStore';
import type { FileRecord, RecordDefinition, Repository, StorageStatus } from './Repository';
import { WriteQueue } from './WriteQueue';

const KEY_VALUE_PREFIX = 'state';

export type StorageServices = Pick<Services, 'clock' | 'fileSystem' | 'keyValueStore'>;

export class DeviceRepository implements Repository {
  private readonly stores: { file: RecordStore; keyValue: RecordStore };
  private readonly listeners = new Set<() => void>();
  private readonly writeQueue = new WriteQueue((isSaved) => {
    if (this.status.hasWriteFailure === isSaved) this.updateStatus({ hasWriteFailure: !isSaved });
  });
  private status: StorageStatus = { hasWriteFailure: false, damage: null };
  private isClosed = false;

  static async open(services: StorageServices): Promise<DeviceRepository> {
    return new DeviceRepository(
      services,
      await readGeneration(services.keyValueStore, services.fileSystem),
    );
  }

  private constructor(
    private readonly services: StorageServices,
    private readonly generation: number,
  ) {
    const keyValueFiles = new KeyValueFileSystem(services.keyValueStore);
    this.stores = {
      keyValue: new RecordStore(keyValueFiles, services.clock, KEY_VALUE_PREFIX),
      file: this.createFileStore(generation),
    };
  }

  async read<T>(record: RecordDefinition<T>): Promise<T | undefined> {
    const pendingValue = this.writeQueue.getPendingValue(record.name);
    if (pendingValue !== undefined) return record.schema.parse(pendingValue);

    const { value, wasDamaged } = await this.stores[record.location].read(
      record.name,
      record.schema,
    );
    if (!wasDamaged) return value;

    const isLost = value === undefined || this.status.damage === 'lost';
    this.updateStatus({ damage: isLost ? 'lost' : 'recovered' });
    // Writing the recovered value restores the spare copy.
    if (value !== undefined) this.write(record, value);
    return value;
  }

  write<T>({ name, location }: RecordDefinition<T>, value: T): void {
    if (this.isClosed) return;
    this.writeQueue.enqueue(name, { value, run: () => this.stores[location].write(name, value) });
  }

  listNames(subdirectory: string): Promise<string[]> {
    return this.stores.file.listNames(subdirectory);
  }

  flush(): Promise<boolean> {
    return this.writeQueue.flush();
  }

  async replaceFiles(records: FileRecord[]): Promise<void> {
    const { fileSystem, keyValueStore } = this.services;
    const nextStore = this.createFileStore(this.generation + 1);
    try {
      await fileSystem.remove(nextStore.directory);
      for (const { name, value } of records) await nextStore.write(name, value);
      await writeGeneration(keyValueStore, this.generation + 1);
    } catch (error) {
      await fileSystem.remove(nextStore.directory);
      throw error;
    }
    await this.close();
    // The switch has happened, so a failure to free the old directory must not report a failure.
    await Promise.allSettled([fileSystem.remove(this.stores.file.directory)]);
  }

  async deleteAll(): Promise<void> {
    const { fileSystem, keyValueStore } = this.services;
    await this.close();
    await fileSystem.remove(DATA_ROOT);
    for (const key of await keyValueStore.getAllKeys()) await keyValueStore.removeItem(key);
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.writeQueue.discard();
  }

  getStatus = (): StorageStatus => this.status;

  dismissDamage = (): void => this.updateStatus({ damage: null });

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private createFileStore(generation: number): RecordStore {
    const { fileSystem, clock } = this.services;
    return new RecordStore(fileSystem, clock, getDataDirectory(generation));
  }

  private updateStatus(change: Partial<StorageStatus>): void {
    this.status = { ...this.status, ...change };
    this.listeners.forEach((listener) => listener());
  }
}
