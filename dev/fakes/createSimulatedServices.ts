import type { Clock } from '../../src/services/clock/Clock';
import type { NetworkMonitor } from '../../src/services/network/NetworkMonitor';
import type { Services } from '../../src/services/Services';
import type { DeviceSimulator } from './DeviceSimulator';
import { FakeBilling } from './FakeBilling';

function createFakeNetworkMonitor(simulator: DeviceSimulator): NetworkMonitor {
  return {
    fetchIsOnline: () => Promise.resolve(!simulator.getConditions().isOffline),
    subscribe: (listener) =>
      simulator.subscribe(({ isOffline }) => {
        if (isOffline !== undefined) listener(!isOffline);
      }),
  };
}

/** Returns the services that follow `simulator`. The phone, the preview and the tests share them. */
export function createSimulatedServices(
  simulator: DeviceSimulator,
): Pick<Services, 'billing' | 'clock' | 'network'> {
  const clock: Clock = {
    now: () => new Date(Date.now() + simulator.getConditions().clockOffsetMs),
  };
  return {
    billing: new FakeBilling(simulator, clock),
    clock,
    network: createFakeNetworkMonitor(simulator),
  };
}
