import type { AudioPlayer } from './audio/AudioPlayer';
import type { AudioRecorder } from './audio/AudioRecorder';
import type { Billing } from './billing/Billing';
import type { Clock } from './clock/Clock';
import type { InstallCredentials } from './credentials/InstallCredentials';
import type { KeepAwake } from './keepAwake/KeepAwake';
import type { FilePicker } from './filePicker/FilePicker';
import type { AppLifecycle } from './lifecycle/AppLifecycle';
import type { DeviceLocale } from './locale/DeviceLocale';
import type { MicrophonePermission } from './microphone/MicrophonePermission';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { OralApi } from './oralApi/OralApi';
import type { Randomness } from './random/Randomness';
import type { OpenSocket } from './socket/Socket';
import type { Reminders } from './reminders/Reminders';
import type { Sharing } from './sharing/Sharing';
import type { SplashScreen } from './splash/SplashScreen';
import type { FileSystem } from './storage/FileSystem';
import type { KeyValueStore } from './storage/KeyValueStore';

/** Everything that the app needs from the device or the network. An entry point supplies it. */
export interface Services {
  appLifecycle: AppLifecycle;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  billing: Billing;
  clock: Clock;
  credentials: InstallCredentials;
  deviceLocale: DeviceLocale;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  microphonePermission: MicrophonePermission;
  network: NetworkMonitor;
  openSocket: OpenSocket;
  /** Null when the build has no server address. */
  oralApi: OralApi | null;
  randomness: Randomness;
  reminders: Reminders;
  sharing: Sharing;
  splashScreen: SplashScreen;
}
