import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CloudFigure } from '../../../../components/figures/Cloud';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import type { CloudGenus } from '../../../../domain/reference/setItems';
import { FactRow } from '../../components/FactRow';
import { FigureFrame } from '../../components/FigureFrame';
import { EntryHeading } from './EntryHeading';

export function CloudDetail({ item: genus }: { item: CloudGenus }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FigureFrame>
        <CloudFigure genus={genus} />
      </FigureFrame>
      <EntryHeading
        overline={genus.category}
        title={`${genus.name} (${genus.abbreviation})`}
        lead={`${genus.appearance}.`}
      />
      <ListPanel>
        <FactRow label={t('referenceSets.cloud.weather')}>{genus.weather}</FactRow>
        <FactRow label={t('referenceSets.cloud.baseHeight')}>{genus.baseHeight}</FactRow>
      </ListPanel>
    </>
  );
}
