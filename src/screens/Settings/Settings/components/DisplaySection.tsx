import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { FontSizeSheet } from '../../../../components/organisms/FontSizeSheet';
import { LanguageSheet } from '../../../../components/organisms/LanguageSheet';
import { useLanguage } from '../../../../i18n/LanguageProvider';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useAppSelector } from '../../../../store/hooks';
import { SettingsRow } from './SettingsRow';
import { ThemeSheet } from './ThemeSheet';

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { nativeName } = useLanguage();
  const { theme, fontScale } = useAppSelector((state) => state.settings);
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | 'fontSize' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <SectionTitle>{t('settings.display')}</SectionTitle>
      <ListPanel>
        <SettingsRow
          icon={Languages}
          tone="teal"
          title={t('language.title')}
          subtitle={nativeName}
          onPress={() => setOpenSheet('language')}
        />
        <SettingsRow
          icon={Moon}
          tone="violet"
          title={t('settings.theme')}
          subtitle={t(`settings.themes.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <SettingsRow
          icon={ALargeSmall}
          tone="info"
          title={t('fontSize.title')}
          subtitle={formatPercent(fontScale * 100)}
          onPress={() => setOpenSheet('fontSize')}
        />
      </ListPanel>
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'theme' && <ThemeSheet onClose={closeSheet} />}
      {openSheet === 'fontSize' && <FontSizeSheet onClose={closeSheet} />}
    </>
  );
}
