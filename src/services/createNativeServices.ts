import { API_URL } from '../config/apiUrl';
import { nativeAudioPlayer } from './audio/nativeAudioPlayer';
import { nativeAudioRecorder } from './audio/nativeAudioRecorder';
import { nativeBilling } from './billing/nativeBilling';
import { systemClock } from './clock/systemClock';
import { InstallCredentials } from './credentials/InstallCredentials';
import { nativeSecretStore } from './credentials/nativeSecretStore';
import { nativeKeepAwake } from './keepAwake/nativeKeepAwake';
import { nativeFilePicker } from './filePicker/nativeFilePicker';
import { nativeAppLifecycle } from './lifecycle/nativeAppLifecycle';
import { nativeDeviceLocale } from './locale/nativeDeviceLocale';
import { nativeMicrophonePermission } from './microphone/nativeMicrophonePermission';
import { createNativeNetworkMonitor } from './network/nativeNetworkMonitor';
import { createOralApi } from './oralApi/createOralApi';
import { nativeRandomness } from './random/nativeRandomness';
import { nativeReminders } from './reminders/nativeReminders';
import type { Services } from './Services';
import { openWebSocket } from './socket/openWebSocket';
import { nativeSharing } from './sharing/nativeSharing';
import { nativeSplashScreen } from './splash/nativeSplashScreen';
import { nativeFileSystem } from './storage/nativeFileSystem';
import { nativeKeyValueStore } from './storage/nativeKeyValueStore';

export function createNativeServices(): Services {
  return {
    appLifecycle: nativeAppLifecycle,
    audioPlayer: nativeAudioPlayer,
    audioRecorder: nativeAudioRecorder,
    billing: nativeBilling,
    clock: systemClock,
    credentials: new InstallCredentials(nativeSecretStore, nativeRandomness.createUuid),
    deviceLocale: nativeDeviceLocale,
    filePicker: nativeFilePicker,
    fileSystem: nativeFileSystem,
    keepAwake: nativeKeepAwake,
    keyValueStore: nativeKeyValueStore,
    microphonePermission: nativeMicrophonePermission,
    network: createNativeNetworkMonitor(),
    openSocket: openWebSocket,
    oralApi: API_URL === null ? null : createOralApi(API_URL),
    randomness: nativeRandomness,
    reminders: nativeReminders,
    sharing: nativeSharing,
    splashScreen: nativeSplashScreen,
  };
}
