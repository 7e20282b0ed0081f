import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../../components/atoms/Chip';
import { CitationChips } from '../../../../components/molecules/CitationChips';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { ListRow } from '../../../../components/molecules/ListRow';
import { getById } from '../../../../content/getById';
import { listSignals } from '../../../../content/referenceSets';
import { getArcDegrees, isArcVisible } from '../../../../domain/lights/arcs';
import type { AtlasView, LightFitting } from '../../../../domain/lights/types';
import type { Signal } from '../../../../domain/signals/types';
import { SPACING } from '../../../../theme/metrics';
import { EnglishRow } from '../../components/EnglishRow';
import { FactRow } from '../../components/FactRow';
import { useOpenSetItem } from '../../hooks/useOpenSetItem';
import { LightSwatch, ShapeSwatch } from './Swatches';

function describeLight({ arc, detail }: LightFitting): string {
  const degrees = getArcDegrees(arc);
  return degrees === null ? detail : `${degrees}° · ${detail}`;
}

function describeSignal({ pattern, qualifier }: Signal): string {
  return pattern.toLowerCase() + (qualifier ? ` (${qualifier})` : '');
}

function joinLabels(lights: { label: string }[]): string {
  return lights.map(({ label }) => label).join(' · ');
}

/** Names what the figure shows, then gives the Rule, the fog signals and what is not drawn. */
export function Legend({ configuration, aspect, period }: AtlasView): ReactElement {
  const { t } = useTranslation();
  const openItem = useOpenSetItem();
  const isNight = period === 'night';
  const lights = isNight ? configuration.lights : [];
  const optionalLights = isNight ? configuration.optionalLights : [];
  const shapes = isNight ? [] : configuration.shapes;
  const visibleLights = lights.filter(({ arc }) => isArcVisible(arc, aspect));
  const hiddenLights = lights.filter((light) => !visibleLights.includes(light));
  const fogSignals = configuration.fogSignalIds.map((id) => getById(listSignals(), id));

  return (
    <>
      <ListPanel>
        {visibleLights.map((light) => (
          <EnglishRow
            key={light.id}
            title={light.label}
            subtitle={describeLight(light)}
            leading={<LightSwatch colours={light.colours} />}
          />
        ))}
        {shapes.map((shape) => (
          <EnglishRow
            key={shape.id}
            title={shape.label}
            subtitle={shape.detail}
            leading={<ShapeSwatch shapes={shape.shapes} />}
          />
        ))}
        {visibleLights.length + shapes.length === 0 && (
          <ListRow title={t(isNight ? 'atlas.noLights' : 'atlas.noShapes')} />
        )}
        <View style={{ paddingVertical: SPACING.sm }}>
          <CitationChips citation={configuration.citation}>
            {fogSignals.map((signal) => (
              <Chip
                key={signal.id}
                icon={Volume2}
                label={t('atlas.fogSignal', { pattern: describeSignal(signal) })}
                onPress={() => openItem(signal)}
              />
            ))}
          </CitationChips>
        </View>
      </ListPanel>
      <ListPanel>
        <FactRow label={t('referenceSets.remember')}>{configuration.note}</FactRow>
        {hiddenLights.length > 0 && (
          <FactRow label={t('atlas.hiddenLights')}>{joinLabels(hiddenLights)}</FactRow>
        )}
        {optionalLights.length > 0 && (
          <FactRow label={t('atlas.optionalLights')}>{joinLabels(optionalLights)}</FactRow>
        )}
      </ListPanel>
    </>
  );
}
