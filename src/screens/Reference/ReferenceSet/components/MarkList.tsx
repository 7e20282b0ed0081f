import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { BuoyDayFigure } from '../../../../components/figures/Buoy';
import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import { listBuoyMarks } from '../../../../content/referenceSets';
import { REGIONS, type Region } from '../../../../domain/buoyage/types';
import { ItemSections } from './ItemSections';

const TILE_SIZE = { width: 260, height: 218 };

export function MarkList(): ReactElement {
  const { t } = useTranslation();
  const [region, setRegion] = useState<Region>('A');
  return (
    <>
      <SegmentedControl
        label={t('referenceSets.buoyage.region')}
        options={REGIONS.map((value) => ({
          value,
          label: t('referenceSets.buoyage.regionName', { region: value }),
        }))}
        value={region}
        onChange={setRegion}
      />
      <AppText color="textSecondary">{t(`referenceSets.buoyage.coverage.${region}`)}</AppText>
      <ItemSections
        layout="tiles"
        items={listBuoyMarks().filter((mark) => mark.regions.includes(region))}
        getPreview={(mark) => ({
          title: mark.name,
          subtitle: mark.summary,
          picture: <BuoyDayFigure mark={mark} size={TILE_SIZE} />,
        })}
      />
    </>
  );
}
