import { z } from 'zod';
import type { FileSystem } from '../services/storage/FileSystem';
import type { RecordStore } from './RecordStore';

/** Holds one numbered directory per generation of the user's files. An import starts a new one. */
export const DATA_ROOT = 'progress';
const POINTER_NAME = 'dataGeneration';

export function getDataDirectory(generation: number): string {
  return `${DATA_ROOT}/${generation}`;
}

/** Without a readable pointer the oldest directory is current: a newer one may be incomplete. */
export async function readGeneration(
  pointerStore: RecordStore,
  fileSystem: FileSystem,
): Promise<number> {
  const { value } = await pointerStore.read(POINTER_NAME, z.int());
  if (value !== undefined) return value;
  const generations = (await fileSystem.listNames(DATA_ROOT)).map(Number).filter(Number.isInteger);
  return generations.length > 0 ? Math.min(...generations) : 1;
}

export function writeGeneration(pointerStore: RecordStore, generation: number): Promise<void> {
  return pointerStore.write(POINTER_NAME, generation);
}
