import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DirectionView } from '../../../../components/atoms/DirectionView';
import { Icon } from '../../../../components/atoms/Icon';
import { Panel } from '../../../../components/atoms/Panel';
import { Column } from '../../../../components/atoms/Stack';
import { Touchable } from '../../../../components/atoms/Touchable';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { StudyText } from '../../../../components/molecules/StudyText';
import { Sheet } from '../../../../components/organisms/Sheet';
import { listLightsConfigurations } from '../../../../content/referenceSets';
import type { LightsConfiguration } from '../../../../domain/lights/types';
import { listCategories } from '../../../../domain/reference/groupByCategory';
import { SPACING, TOUCH_TARGET } from '../../../../theme/metrics';
import { CategoryChips } from '../../components/CategoryChips';
import { FigureFrame } from '../../components/FigureFrame';
import { LightsThumbnail } from '../../components/LightsThumbnail';

interface ConfigurationPickerProps {
  configuration: LightsConfiguration;
  onSelect: (configurationId: string) => void;
}

/** Chips choose the type of vessel, and a sheet chooses her condition. */
export function ConfigurationPicker({
  configuration,
  onSelect,
}: ConfigurationPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const configurations = listLightsConfigurations();
  const conditions = configurations.filter(({ category }) => category === configuration.category);

  function selectCategory(category: string): void {
    const first = configurations.find((candidate) => candidate.category === category);
    if (first && category !== configuration.category) onSelect(first.id);
  }

  function selectCondition(configurationId: string): void {
    setIsSheetOpen(false);
    onSelect(configurationId);
  }

  return (
    <>
      <CategoryChips
        label={t('atlas.vesselType')}
        categories={listCategories(configurations)}
        selectedCategory={configuration.category}
        onSelect={selectCategory}
      />
      <Panel
        aria-label={t('atlas.condition', { condition: configuration.condition })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.selector}
      >
        <Column isFlexible align="flex-start">
          <StudyText variant="label">{configuration.condition}</StudyText>
        </Column>
        <Icon icon={ChevronDown} size={18} />
      </Panel>
      {isSheetOpen && (
        <Sheet title={configuration.category} isTitleEnglish onClose={() => setIsSheetOpen(false)}>
          <ListPanel>
            {conditions.map((option) => (
              <Touchable
                key={option.id}
                role="radio"
                aria-label={option.condition}
                aria-checked={option === configuration}
                onPress={() => selectCondition(option.id)}
              >
                <DirectionView direction="ltr" style={styles.option}>
                  <FigureFrame isThumbnail>
                    <LightsThumbnail
                      configuration={option}
                      aspect="starboard"
                      aspectRatio={4 / 3}
                    />
                  </FigureFrame>
                  <Column isFlexible>
                    <StudyText variant="label">{option.condition}</StudyText>
                    <StudyText variant="caption" color="textSecondary">
                      {option.citation}
                    </StudyText>
                  </Column>
                  {option === configuration && <Icon icon={Check} color="accentText" />}
                </DirectionView>
              </Touchable>
            ))}
          </ListPanel>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selector: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACING.md,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
