import { randomUUID } from 'node:crypto';
import { createFakeMicrophonePermission } from '../dev/fakes/createFakeMicrophonePermission';
import { createSeededRandom } from '../dev/fakes/createSeededRandom';
import { createSimulatedServices } from '../dev/fakes/createSimulatedServices';
import { DeviceSimulator, type SimulatedConditions } from '../dev/fakes/DeviceSimulator';
import { Emitter } from '../dev/fakes/Emitter';
import { FakeAudioRecorder } from '../dev/fakes/FakeAudioRecorder';
import { FakeReminders } from '../dev/fakes/FakeReminders';
import { KeyValueFileSystem } from '../src/storage/KeyValueFileSystem';
import { InstallCredentials } from '../src/services/credentials/InstallCredentials';
import { createOralApi } from '../src/services/oralApi/createOralApi';
import type { Services } from '../src/services/Services';
import { FakeAudioPlayer } from './fakes/FakeAudioPlayer';
import { FakeOralServer } from './fakes/FakeOralServer';
import { FakeFilePicker } from './fakes/FakeFilePicker';
import { FakeSharing } from './fakes/FakeSharing';
import { InMemoryKeyValueStore } from './fakes/InMemoryKeyValueStore';

/** A phone made of in-memory fakes. Its storage outlives each launch. */
export class TestDevice {
  readonly files = new InMemoryKeyValueStore();
  readonly keyValues = new InMemoryKeyValueStore();
  readonly lifecycle = new Emitter<boolean>();
  readonly audioPlayer = new FakeAudioPlayer();
  readonly secrets = new InMemoryKeyValueStore();
  readonly audioRecorder: FakeAudioRecorder;
  readonly oralServer: FakeOralServer;
  readonly filePicker = new FakeFilePicker();
  readonly sharing = new FakeSharing();
  readonly reminders: FakeReminders;
  readonly simulator: DeviceSimulator;
  readonly services: Services;

  constructor(conditions: Partial<SimulatedConditions> = {}) {
    this.simulator = new DeviceSimulator(conditions);
    this.audioRecorder = new FakeAudioRecorder(this.simulator);
    this.oralServer = new FakeOralServer(this.simulator);
    this.reminders = new FakeReminders(this.simulator);
    this.services = {
      ...createSimulatedServices(this.simulator),
      appLifecycle: this.lifecycle,
      audioPlayer: this.audioPlayer,
      audioRecorder: this.audioRecorder,
      credentials: new InstallCredentials(this.secrets, randomUUID),
      deviceLocale: { getLanguageTags: () => ['en-GB'] },
      filePicker: this.filePicker,
      fileSystem: new KeyValueFileSystem(this.files),
      keepAwake: { activate: async () => {}, deactivate: async () => {} },
      keyValueStore: this.keyValues,
      microphonePermission: createFakeMicrophonePermission(this.simulator),
      openSocket: this.oralServer.openSocket,
      oralApi: createOralApi('https://oral.test', this.oralServer.fetch),
      randomness: { getFraction: createSeededRandom(1), createUuid: randomUUID },
      reminders: this.reminders,
      sharing: this.sharing,
      splashScreen: { hide: async () => {} },
    };
  }
}

export const SUBSCRIPTION = {
  purchaseId: 'test-purchase',
  productId: 'masthead.annual',
  expiresAt: '2028-01-11T09:00:00.000Z',
};
