import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Column } from '../../../../components/atoms/Stack';
import { ChoiceCard } from '../../../../components/molecules/ChoiceCard';
import { Sheet } from '../../../../components/organisms/Sheet';
import { THEME_PREFERENCES } from '../../../../domain/settings/settings';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { updateSettings } from '../../../../store/settings/slice';

export function ThemeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentTheme = useAppSelector((state) => state.settings.theme);
  return (
    <Sheet title={t('settings.theme')} onClose={onClose}>
      <Column role="radiogroup" aria-label={t('settings.theme')} gap="sm">
        {THEME_PREFERENCES.map((theme) => (
          <ChoiceCard
            key={theme}
            isSelected={theme === currentTheme}
            onPress={() => dispatch(updateSettings({ theme }))}
          >
            <AppText variant="label">{t(`settings.themes.${theme}`)}</AppText>
          </ChoiceCard>
        ))}
      </Column>
    </Sheet>
  );
}
