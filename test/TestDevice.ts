import { randomUUID } from 'node:crypto';
import { createSeededRandom } from '../dev/fakes/createSeededRandom';
import { createSimulatedServices } from '../dev/fakes/createSimulatedServices';
import { DeviceSimulator, type SimulatedConditions } from '../dev/fakes/DeviceSimulator';
import { Emitter } from '../dev/fakes/Emitter';
import { MapFileSystem } from '../dev/fakes/MapFileSystem';
import type { Services } from '../src/services/Services';
import { FakeAudioPlayer } from './fakes/FakeAudioPlayer';
import { InMemoryKeyValueStore } from './fakes/InMemoryKeyValueStore';

/** A phone made of in-memory fakes. Its storage outlives each launch. */
export class TestDevice {
  readonly files = new InMemoryKeyValueStore();
  readonly keyValues = new InMemoryKeyValueStore();
  readonly lifecycle = new Emitter<boolean>();
  readonly audioPlayer = new FakeAudioPlayer();
  readonly simulator: DeviceSimulator;
  readonly services: Services;

  constructor(conditions: Partial<SimulatedConditions> = {}) {
    this.simulator = new DeviceSimulator(conditions);
    this.services = {
      ...createSimulatedServices(this.simulator),
      appLifecycle: this.lifecycle,
      audioPlayer: this.audioPlayer,
      deviceLocale: { getLanguageTags: () => ['en-GB'] },
      fileSystem: new MapFileSystem(this.files),
      keyValueStore: this.keyValues,
      randomness: { getFraction: createSeededRandom(1), createUuid: randomUUID },
      splashScreen: { hide: async () => {} },
    };
  }
}

export const SUBSCRIPTION = {
  purchaseId: 'test-purchase',
  productId: 'masthead.annual',
  expiresAt: '2028-01-11T09:00:00.000Z',
};
