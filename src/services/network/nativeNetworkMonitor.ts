import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor } from './NetworkMonitor';

function isOnline(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNativeNetworkMonitor(): NetworkMonitor {
  // The reachability probe calls a third-party host and fails on slow satellite links.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    fetchIsOnline: async () => isOnline(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
}
