import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/atoms/Button';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { listLightsConfigurations } from '../../../../content/referenceSets';
import { listLookAlikes } from '../../../../domain/lights/lookAlikes';
import type { AtlasView } from '../../../../domain/lights/types';
import { EnglishRow } from '../../components/EnglishRow';

const COLLAPSED_COUNT = 4;

interface LookAlikesProps extends AtlasView {
  onSelect: (configurationId: string) => void;
}

export function LookAlikes({
  configuration,
  aspect,
  period,
  onSelect,
}: LookAlikesProps): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const lookAlikes = listLookAlikes(configuration, listLightsConfigurations(), aspect, period);
  const shownLookAlikes = isExpanded ? lookAlikes : lookAlikes.slice(0, COLLAPSED_COUNT);
  if (lookAlikes.length === 0) return null;

  return (
    <>
      <SectionTitle>{t(period === 'night' ? 'atlas.sameLights' : 'atlas.sameShapes')}</SectionTitle>
      <ListPanel>
        {shownLookAlikes.map(({ id, title, citation }) => (
          <EnglishRow key={id} title={title} subtitle={citation} onPress={() => onSelect(id)} />
        ))}
      </ListPanel>
      {shownLookAlikes.length < lookAlikes.length && (
        <Button
          variant="subtle"
          label={t('atlas.showAll', { total: lookAlikes.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
