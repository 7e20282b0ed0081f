import type {
  MicrophonePermission,
  PermissionStatus,
} from '../../src/services/microphone/MicrophonePermission';
import type { DeviceSimulator } from './DeviceSimulator';

/** Opening the settings stands for the user granting access there. */
export function createFakeMicrophonePermission(simulator: DeviceSimulator): MicrophonePermission {
  const getStatus = async (): Promise<PermissionStatus> =>
    simulator.getConditions().isMicrophoneDenied ? 'denied' : 'granted';
  return {
    check: getStatus,
    request: getStatus,
    openSettings: async () => simulator.update({ isMicrophoneDenied: false }),
  };
}
