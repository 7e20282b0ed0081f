import { del, get, keys, set } from 'idb-keyval';
import { InstallCredentials } from '../../src/services/credentials/InstallCredentials';
import { nativeAppLifecycle } from '../../src/services/lifecycle/nativeAppLifecycle';
import type { Services } from '../../src/services/Services';
import { openWebSocket } from '../../src/services/socket/openWebSocket';
import type { KeyValueStore } from '../../src/services/storage/KeyValueStore';
import { nativeKeyValueStore } from '../../src/services/storage/nativeKeyValueStore';
import { createFakeMicrophonePermission } from '../fakes/createFakeMicrophonePermission';
import { createSimulatedServices } from '../fakes/createSimulatedServices';
import type { DeviceSimulator } from '../fakes/DeviceSimulator';
import { FakeAudioRecorder } from '../fakes/FakeAudioRecorder';
import { FakeReminders } from '../fakes/FakeReminders';
import { KeyValueFileSystem } from '../../src/storage/KeyValueFileSystem';
import { createLocalOralApi } from '../localServer';
import { browserAudioPlayer } from './browserAudioPlayer';
import { browserFilePicker } from './browserFilePicker';
import { browserSharing } from './browserSharing';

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
    audioRecorder: new FakeAudioRecorder(simulator),
    credentials: new InstallCredentials(indexedDbStore, () => crypto.randomUUID()),
    deviceLocale: { getLanguageTags: () => [...navigator.languages] },
    filePicker: browserFilePicker,
    fileSystem: new KeyValueFileSystem(indexedDbStore),
    keepAwake: { activate: () => Promise.resolve(), deactivate: () => Promise.resolve() },
    keyValueStore: nativeKeyValueStore,
    microphonePermission: createFakeMicrophonePermission(simulator),
    openSocket: openWebSocket,
    oralApi: createLocalOralApi(simulator),
    randomness: { getFraction: Math.random, createUuid: () => crypto.randomUUID() },
    reminders: new FakeReminders(simulator),
    sharing: browserSharing,
    splashScreen: { hide: () => Promise.resolve() },
  };
}
