import { del, get, keys, set } from 'idb-keyval';
import { nativeAppLifecycle } from '../../src/services/lifecycle/nativeAppLifecycle';
import type { Services } from '../../src/services/Services';
import type { KeyValueStore } from '../../src/services/storage/KeyValueStore';
import { nativeKeyValueStore } from '../../src/services/storage/nativeKeyValueStore';
import { createSimulatedServices } from '../fakes/createSimulatedServices';
import type { DeviceSimulator } from '../fakes/DeviceSimulator';
import { MapFileSystem } from '../fakes/MapFileSystem';
import { browserAudioPlayer } from './browserAudioPlayer';

const indexedDbStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: set,
  removeItem: del,
  getAllKeys: () => keys<string>(),
};

export function createBrowserServices(simulator: DeviceSimulator): Services {
  return {
    ...createSimulatedServices(simulator),
    appLifecycle: nativeAppLifecycle,
    audioPlayer: browserAudioPlayer,
    deviceLocale: { getLanguageTags: () => [...navigator.languages] },
    fileSystem: new MapFileSystem(indexedDbStore),
    keyValueStore: nativeKeyValueStore,
    randomness: { getFraction: Math.random, createUuid: () => crypto.randomUUID() },
    splashScreen: { hide: () => Promise.resolve() },
  };
}
