import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { SignalPattern } from '../../../../components/figures/Signal/SignalPattern';
import { listSignals } from '../../../../content/referenceSets';
import { ItemSections } from './ItemSections';

export function SignalList(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="textSecondary">{t('referenceSets.sound.intro')}</AppText>
      <ItemSections
        layout="rows"
        items={listSignals()}
        getPreview={(signal) => ({
          title: signal.pattern,
          subtitle: signal.summary,
          picture: <SignalPattern signal={signal} />,
        })}
      />
    </>
  );
}
