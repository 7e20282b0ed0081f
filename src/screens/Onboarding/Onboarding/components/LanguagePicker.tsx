import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../../components/atoms/Icon';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { ListRow } from '../../../../components/molecules/ListRow';
import { LanguageSheet } from '../../../../components/organisms/LanguageSheet';
import { useLanguage } from '../../../../i18n/LanguageProvider';

export function LanguagePicker(): ReactElement {
  const { t } = useTranslation();
  const { nativeName } = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListPanel>
        <ListRow
          title={t('language.title')}
          subtitle={nativeName}
          leading={<Icon icon={Languages} size={22} />}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListPanel>
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
