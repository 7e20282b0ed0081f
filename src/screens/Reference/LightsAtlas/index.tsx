import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { LightsFigure } from '../../../components/figures/Lights';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { Screen } from '../../../components/organisms/Screen';
import { getById } from '../../../content/getById';
import { listLightsConfigurations } from '../../../content/referenceSets';
import { ASPECTS, type Aspect, type Period } from '../../../domain/figures/parseFigure';
import { FigureFrame } from '../components/FigureFrame';
import { ConfigurationPicker } from './components/ConfigurationPicker';
import { Legend } from './components/Legend';
import { LookAlikes } from './components/LookAlikes';
import { PeriodToggle } from './components/PeriodToggle';

const DEFAULT_CONFIGURATION_ID = 'power-50m-or-more';

export function LightsAtlas({
  initialConfigurationId = DEFAULT_CONFIGURATION_ID,
}: {
  initialConfigurationId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [configurationId, setConfigurationId] = useState(initialConfigurationId);
  const [aspect, setAspect] = useState<Aspect>('starboard');
  const [period, setPeriod] = useState<Period>('night');
  const configuration = getById(listLightsConfigurations(), configurationId);
  const view = { configuration, aspect, period };

  function showLookAlike(lookAlikeId: string): void {
    setConfigurationId(lookAlikeId);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('referenceSets.titles.lights')} />}
    >
      <ConfigurationPicker configuration={configuration} onSelect={setConfigurationId} />
      <FigureFrame>
        <LightsFigure {...view} isAtlas />
        <PeriodToggle period={period} onChange={setPeriod} />
      </FigureFrame>
      <SegmentedControl
        label={t('atlas.aspect')}
        options={ASPECTS.map((value) => ({ value, label: t(`atlas.aspects.${value}`) }))}
        value={aspect}
        onChange={setAspect}
      />
      <Legend {...view} />
      <LookAlikes key={configurationId} {...view} onSelect={showLookAlike} />
    </Screen>
  );
}
