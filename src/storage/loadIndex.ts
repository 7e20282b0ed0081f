import type { RecordDefinition, Repository } from './Repository';

/** A directory with one record per item, and an index record that summarises them. */
export interface IndexedCollection<Index, Item> {
  directory: string;
  indexRecord: RecordDefinition<Index>;
  emptyIndex: Index;
  listIndexedIds(index: Index): string[];
  readItems(repository: Repository, ids: string[]): Promise<Item[]>;
  addItems(index: Index, items: Item[]): Index;
}

/** Returns the values of those `records` that are readable. */
export async function readRecords<T>(
  repository: Repository,
  records: RecordDefinition<T>[],
): Promise<T[]> {
  const values = await Promise.all(records.map((record) => repository.read(record)));
  return values.filter((value) => value !== undefined);
}

/** Loads the index and adds any item that an import, a crash or a damaged file left out of it. */
export async function loadIndex<Index, Item>(
  repository: Repository,
  collection: IndexedCollection<Index, Item>,
): Promise<Index> {
  const [storedIndex = collection.emptyIndex, ids] = await Promise.all([
    repository.read(collection.indexRecord),
    repository.listNames(collection.directory),
  ]);
  const indexedIds = new Set(collection.listIndexedIds(storedIndex));
  const missingItems = await collection.readItems(
    repository,
    ids.filter((id) => !indexedIds.has(id)),
  );
  if (missingItems.length === 0) return storedIndex;

  const index = collection.addItems(storedIndex, missingItems);
  repository.write(collection.indexRecord, index);
  return index;
}
