import type { Settings } from '../src/domain/settings/settings';
import { navigationRef } from '../src/navigation/navigationRef';
import type { Services } from '../src/services/Services';
import { DeviceRepository } from '../src/storage/DeviceRepository';
import { openStore } from '../src/store/openStore';
import { updateSettings } from '../src/store/settings/slice';
import type { DeviceSimulator } from './fakes/DeviceSimulator';
import { Emitter } from './fakes/Emitter';
import { writeSampleHistory } from './sampleHistory';

export interface StoredScenario {
  settings?: Partial<Settings>;
  /** Days of daily study to simulate. */
  historyDayCount?: number;
}

/** What the developer panel and the browser tests can do to the running app. */
export class DeveloperTools {
  readonly navigation = navigationRef;
  private readonly launches = new Emitter();
  private launchCount = 0;
  private isAppMounted = true;

  readonly subscribeToLaunches = this.launches.subscribe;

  constructor(
    readonly services: Services,
    readonly simulator: DeviceSimulator,
  ) {}

  /** Changes on each relaunch, and is null while the stored data is being replaced. */
  getLaunchKey = (): number | null => (this.isAppMounted ? this.launchCount : null);

  relaunch(): void {
    this.isAppMounted = true;
    this.launchCount += 1;
    this.launches.emit();
  }

  /** Replaces the stored progress with `scenario`, past onboarding, and relaunches. */
  async loadScenario({ settings, historyDayCount = 0 }: StoredScenario): Promise<void> {
    this.isAppMounted = false;
    this.launches.emit();
    await (await DeviceRepository.open(this.services)).replaceFiles([]);

    const { store, repository } = await openStore(this.services);
    store.dispatch(updateSettings({ disclaimerAck: true, ...settings }));
    await repository.flush();
    await writeSampleHistory(this.services, historyDayCount);
    this.relaunch();
  }
}
