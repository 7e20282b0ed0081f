import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Column } from '../../../../components/atoms/Stack';
import { ChoiceCard } from '../../../../components/molecules/ChoiceCard';
import { Sheet } from '../../../../components/organisms/Sheet';
import { MODULES } from '../../../../content/syllabus';

interface ScopeSheetProps {
  /** Empty is the whole syllabus. */
  moduleIds: string[];
  onChange: (moduleIds: string[]) => void;
  onClose: () => void;
}

export function ScopeSheet({ moduleIds, onChange, onClose }: ScopeSheetProps): ReactElement {
  const { t } = useTranslation();

  function toggleModule(moduleId: string): void {
    const isSelected = moduleIds.includes(moduleId);
    onChange(isSelected ? moduleIds.filter((id) => id !== moduleId) : [...moduleIds, moduleId]);
  }

  return (
    <Sheet title={t('oral.lobby.scope')} onClose={onClose}>
      <ChoiceCard isSelected={moduleIds.length === 0} onPress={() => onChange([])}>
        <AppText variant="label">{t('oral.lobby.wholeSyllabus')}</AppText>
      </ChoiceCard>
      <AppText variant="overline" color="textSecondary">
        {t('oral.lobby.chosenModules')}
      </AppText>
      <Column gap="sm">
        {MODULES.map(({ id, title }) => (
          <ChoiceCard
            key={id}
            role="checkbox"
            isSelected={moduleIds.includes(id)}
            onPress={() => toggleModule(id)}
          >
            <AppText variant="label" isEnglish>
              {title}
            </AppText>
          </ChoiceCard>
        ))}
      </Column>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
