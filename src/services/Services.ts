import type { AudioPlayer } from './audio/AudioPlayer';
import type { Billing } from './billing/Billing';
import type { Clock } from './clock/Clock';
import type { AppLifecycle } from './lifecycle/AppLifecycle';
import type { DeviceLocale } from './locale/DeviceLocale';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { Randomness } from './random/Randomness';
import type { SplashScreen } from './splash/SplashScreen';
import type { FileSystem } from './storage/FileSystem';
import type { KeyValueStore } from './storage/KeyValueStore';

/** Everything that the app needs from the device or the network. An entry point supplies it. */
export interface Services {
  appLifecycle: AppLifecycle;
  audioPlayer: AudioPlayer;
  billing: Billing;
  clock: Clock;
  deviceLocale: DeviceLocale;
  fileSystem: FileSystem;
  keyValueStore: KeyValueStore;
  network: NetworkMonitor;
  randomness: Randomness;
  splashScreen: SplashScreen;
}
