import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { MicrophonePermission, PermissionStatus } from './MicrophonePermission';

const PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;

const STATUSES: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'denied',
  unavailable: 'denied',
};

export const nativeMicrophonePermission: MicrophonePermission = {
  check: async () => STATUSES[await check(PERMISSION)],
  request: async () => STATUSES[await request(PERMISSION)],
  openSettings: () => openSettings('application'),
};
