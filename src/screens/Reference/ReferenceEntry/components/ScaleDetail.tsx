import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { DirectionView } from '../../../../components/atoms/DirectionView';
import { SeaFigure } from '../../../../components/figures/Sea';
import type { ScaleStep } from '../../../../domain/reference/setItems';
import { FigureFrame } from '../../components/FigureFrame';
import { EntryHeading } from './EntryHeading';
import { MeasureGrid } from './MeasureGrid';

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
      <DirectionView direction="ltr">
        <MeasureGrid measures={step.measures} isLabelEnglish />
      </DirectionView>
    </>
  );
}
