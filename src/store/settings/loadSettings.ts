import { matchLanguage } from '../../domain/settings/matchLanguage';
import { createDefaultSettings, type Settings } from '../../domain/settings/settings';
import { IMPORTED_SETTINGS_RECORD, SETTINGS_RECORD } from '../../storage/records';
import type { ThunkDependencies } from '../createStore';

export async function loadSettings({ services, repository }: ThunkDependencies): Promise<Settings> {
  const [storedSettings, importedSettings] = await Promise.all([
    repository.read(SETTINGS_RECORD),
    repository.read(IMPORTED_SETTINGS_RECORD),
  ]);
  const settings = {
    ...(storedSettings ??
      createDefaultSettings(matchLanguage(services.deviceLocale.getLanguageTags()))),
    ...importedSettings,
  };
  if (importedSettings) {
    repository.write(SETTINGS_RECORD, settings);
    repository.write(IMPORTED_SETTINGS_RECORD, null);
  }
  return settings;
}
