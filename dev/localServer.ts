import { Platform } from 'react-native';
import { createOralApi } from '../src/services/oralApi/createOralApi';
import type { OralApi } from '../src/services/oralApi/OralApi';
import type { DeviceSimulator } from './fakes/DeviceSimulator';

/** 10.0.2.2 is the host machine in the Android emulator. A real phone needs the variable. */
export const LOCAL_SERVER_URL: string =
  process.env.EXPO_PUBLIC_DEV_API_URL ??
  `http://${Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1'}:3000`;

/** The real client for the development server. Its requests fail while `simulator` is offline. */
export function createLocalOralApi(simulator: DeviceSimulator): OralApi {
  return createOralApi(LOCAL_SERVER_URL, (request) =>
    simulator.getConditions().isOffline
      ? Promise.reject(new TypeError('Network request failed'))
      : fetch(request),
  );
}
