import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BuoyDayFigure, BuoyNightFigure } from '../../../../components/figures/Buoy';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import type { BuoyMark } from '../../../../domain/buoyage/types';
import { CategoryChips } from '../../components/CategoryChips';
import { FactRow } from '../../components/FactRow';
import { FigureFrame } from '../../components/FigureFrame';
import { EntryHeading } from './EntryHeading';

const DAY_SIZE = { width: 350, height: 214 };

export function MarkDetail({ item: mark }: { item: BuoyMark }): ReactElement {
  const { t } = useTranslation();
  const [rhythmLabel, setRhythmLabel] = useState(mark.rhythms[0].label);
  const rhythm = mark.rhythms.find(({ label }) => label === rhythmLabel) ?? mark.rhythms[0];
  return (
    <>
      <FigureFrame>
        <BuoyDayFigure mark={mark} size={DAY_SIZE} />
      </FigureFrame>
      <EntryHeading
        overline={mark.regions.map((region) => `Region ${region}`).join(' and ')}
        title={mark.name}
        lead={mark.meaning}
      />
      <ListPanel>
        <FactRow label={t('referenceSets.buoyage.body')}>{mark.bodyText}</FactRow>
        <FactRow label={t('referenceSets.buoyage.topmark')}>{mark.topmarkText}</FactRow>
      </ListPanel>
      <SectionTitle>{t('atlas.periods.night')}</SectionTitle>
      <CategoryChips
        label={t('referenceSets.buoyage.light')}
        categories={mark.rhythms.map(({ label }) => label)}
        selectedCategory={rhythmLabel}
        onSelect={setRhythmLabel}
      />
      <FigureFrame>
        <BuoyNightFigure key={rhythmLabel} rhythm={rhythm} />
      </FigureFrame>
      <ListPanel>
        <FactRow label={t('referenceSets.buoyage.light')}>{mark.lightText}</FactRow>
        <FactRow label={t('referenceSets.remember')}>{mark.note}</FactRow>
      </ListPanel>
    </>
  );
}
