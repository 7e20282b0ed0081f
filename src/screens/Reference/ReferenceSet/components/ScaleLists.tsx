import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { SeaFigure } from '../../../../components/figures/Sea';
import { listBeaufortSteps, listDouglasSteps } from '../../../../content/referenceSets';
import type { ScaleStep } from '../../../../domain/reference/setItems';
import { ItemSections } from './ItemSections';

function ScaleList({ intro, steps }: { intro: string; steps: ScaleStep[] }): ReactElement {
  return (
    <>
      <AppText color="textSecondary">{intro}</AppText>
      <ItemSections
        layout="rows"
        items={steps}
        getPreview={({ degree, term, summary, surface }) => ({
          title: `${degree} · ${term}`,
          subtitle: summary,
          picture: <SeaFigure surface={surface} />,
        })}
      />
    </>
  );
}

export function BeaufortList(): ReactElement {
  const { t } = useTranslation();
  return <ScaleList intro={t('referenceSets.scales.beaufortIntro')} steps={listBeaufortSteps()} />;
}

export function DouglasList(): ReactElement {
  const { t } = useTranslation();
  return <ScaleList intro={t('referenceSets.scales.douglasIntro')} steps={listDouglasSteps()} />;
}
