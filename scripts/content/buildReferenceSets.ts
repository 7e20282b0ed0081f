import type { SetItem } from '../../src/domain/reference/setItems';
import type { RefEntry } from '../../src/domain/reference/types';
import type { GeneratedFiles } from './generatedFiles';
import { loadChannels } from './referenceSets/loadChannels';
import { loadClouds } from './referenceSets/loadClouds';
import { loadFlags, loadGroups } from './referenceSets/loadCode';
import { loadLights } from './referenceSets/loadLights';
import { loadMarks } from './referenceSets/loadMarks';
import { loadBeaufort, loadDouglas } from './referenceSets/loadScales';
import { loadSignals } from './referenceSets/loadSignals';
import type { LoadedItem } from './referenceSets/setSource';

const LOADERS_BY_FILE_NAME: Record<string, (contentDirectory: string) => LoadedItem<SetItem>[]> = {
  lights: loadLights,
  marks: loadMarks,
  signals: loadSignals,
  flags: loadFlags,
  codeGroups: loadGroups,
  channels: loadChannels,
  beaufort: loadBeaufort,
  douglas: loadDouglas,
  clouds: loadClouds,
};

/** Returns one search entry per item of every reference set except the COLREGs. */
export function listSetEntries(contentDirectory: string): RefEntry[] {
  return Object.values(LOADERS_BY_FILE_NAME).flatMap((loadItems) =>
    loadItems(contentDirectory).map(({ entry }) => entry),
  );
}

export function buildReferenceSets(contentDirectory: string): GeneratedFiles {
  return Object.fromEntries(
    Object.entries(LOADERS_BY_FILE_NAME).map(([fileName, loadItems]) => [
      `referenceSets/${fileName}.json`,
      loadItems(contentDirectory).map(({ item }) => item),
    ]),
  );
}
