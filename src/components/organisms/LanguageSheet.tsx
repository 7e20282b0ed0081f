import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_TAGS, type LanguageTag } from '../../domain/settings/settings';
import { useLanguageTag } from '../../i18n/LanguageProvider';
import { LANGUAGES } from '../../i18n/languages';
import { useAppDispatch } from '../../store/hooks';
import { updateSettings } from '../../store/settings/slice';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Stack';
import { ChoiceCard } from '../molecules/ChoiceCard';
import { Sheet } from './Sheet';

/** Latin-script names come first, as they do in the phone's own language list. */
const SORTED_TAGS = [...LANGUAGE_TAGS].sort((first, second) =>
  LANGUAGES[first].nativeName < LANGUAGES[second].nativeName ? -1 : 1,
);

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentTag = useLanguageTag();

  function selectLanguage(lang: LanguageTag): void {
    dispatch(updateSettings({ lang }));
    onClose();
  }

  return (
    <Sheet title={t('language.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('language.hint')}</AppText>
      <Column role="radiogroup" aria-label={t('language.title')} gap="sm">
        {SORTED_TAGS.map((tag) => (
          <ChoiceCard key={tag} isSelected={tag === currentTag} onPress={() => selectLanguage(tag)}>
            <AppText variant="label" accessibilityLanguage={tag}>
              {LANGUAGES[tag].nativeName}
            </AppText>
          </ChoiceCard>
        ))}
      </Column>
    </Sheet>
  );
}
