import { getLocales } from 'react-native-localize';
import type { DeviceLocale } from './DeviceLocale';

export const nativeDeviceLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
};
