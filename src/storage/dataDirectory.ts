import type { FileSystem } from '../services/storage/FileSystem';
import type { KeyValueStore } from '../services/storage/KeyValueStore';
import { decodeEnvelope, encodeEnvelope } from './envelope';

/** Holds one numbered directory per generation of the user's files. An import starts a new one. */
export const DATA_ROOT = 'progress';

/** The pointer has a single copy, so that switching it is one atomic write. */
const POINTER_KEY = 'dataGeneration';

export function getDataDirectory(generation: number): string {
  return `${DATA_ROOT}/${generation}`;
}

/** Without a readable pointer the oldest directory is current: a newer one may be incomplete. */
export async function readGeneration(
  keyValueStore: KeyValueStore,
  fileSystem: FileSystem,
): Promise<number> {
  const pointer = decodeEnvelope((await keyValueStore.getItem(POINTER_KEY)) ?? '')?.data;
  if (typeof pointer === 'number') return pointer;
  const generations = (await fileSystem.listNames(DATA_ROOT)).map(Number).filter(Number.isInteger);
  return generations.length > 0 ? Math.min(...generations) : 1;
}

export function writeGeneration(keyValueStore: KeyValueStore, generation: number): Promise<void> {
  return keyValueStore.setItem(POINTER_KEY, encodeEnvelope(generation, 0));
}
