import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { SeaFigure } from '../../../../components/figures/Sea';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import type { ScaleStep } from '../../../../domain/reference/setItems';
import { EnglishRow } from '../../components/EnglishRow';
import { FigureFrame } from '../../components/FigureFrame';
import { EntryHeading } from './EntryHeading';

export function ScaleDetail({ item: step }: { item: ScaleStep }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FigureFrame>
        <SeaFigure surface={step.surface} description={step.appearance ?? step.summary} />
      </FigureFrame>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('referenceSets.scales.yachtCaption')}
      </AppText>
      <EntryHeading
        overline={`${step.category} ${step.degree}`}
        title={step.term}
        lead={step.appearance}
      />
      <ListPanel>
        {step.measures.map(({ label, value }) => (
          <EnglishRow key={label} title={value} subtitle={label} />
        ))}
      </ListPanel>
    </>
  );
}
