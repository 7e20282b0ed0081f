import { nativeAudioPlayer } from './audio/nativeAudioPlayer';
import { nativeBilling } from './billing/nativeBilling';
import { systemClock } from './clock/systemClock';
import { nativeAppLifecycle } from './lifecycle/nativeAppLifecycle';
import { nativeDeviceLocale } from './locale/nativeDeviceLocale';
import { createNativeNetworkMonitor } from './network/nativeNetworkMonitor';
import { nativeRandomness } from './random/nativeRandomness';
import type { Services } from './Services';
import { nativeSplashScreen } from './splash/nativeSplashScreen';
import { nativeFileSystem } from './storage/nativeFileSystem';
import { nativeKeyValueStore } from './storage/nativeKeyValueStore';

export function createNativeServices(): Services {
  return {
    appLifecycle: nativeAppLifecycle,
    audioPlayer: nativeAudioPlayer,
    billing: nativeBilling,
    clock: systemClock,
    deviceLocale: nativeDeviceLocale,
    fileSystem: nativeFileSystem,
    keyValueStore: nativeKeyValueStore,
    network: createNativeNetworkMonitor(),
    randomness: nativeRandomness,
    splashScreen: nativeSplashScreen,
  };
}
