import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Column, Row } from '../../../components/atoms/Stack';
import { ChoiceCard } from '../../../components/molecules/ChoiceCard';
import { ListPanel } from '../../../components/molecules/ListPanel';
import { ListRow } from '../../../components/molecules/ListRow';
import { LockMark } from '../../../components/molecules/LockMark';
import { ModuleIcon } from '../../../components/molecules/ModuleIcon';
import { ModuleList } from '../../../components/organisms/ModuleList';
import { Sheet } from '../../../components/organisms/Sheet';
import { getModule } from '../../../content/syllabus';
import { FULL_SCOPE } from '../../../domain/mockExams/mockAttempt';
import { selectIsUnlocked } from '../../../store/entitlement/selectors';
import { useAppSelector } from '../../../store/hooks';
import { selectOverallProgress } from '../../../store/readiness/selectors';

interface ScopePickerProps {
  scope: string;
  onChange: (scope: string) => void;
}

export function ScopePicker({ scope, onChange }: ScopePickerProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosingModule, setIsChoosingModule] = useState(false);
  const weakestModuleId = useAppSelector((state) => selectOverallProgress(state).weakestModuleId);
  const module = getModule(scope === FULL_SCOPE ? weakestModuleId : scope);
  const isFullPaperUnlocked = useAppSelector((state) => selectIsUnlocked(state, FULL_SCOPE));
  const isModuleUnlocked = useAppSelector((state) => selectIsUnlocked(state, module.id));
  const options = [
    {
      value: FULL_SCOPE,
      title: t('mock.fullPaper'),
      detail: t('mock.fullPaperDetail'),
      isUnlocked: isFullPaperUnlocked,
    },
    {
      value: module.id,
      title: t('plan.mock', { module: module.shortTitle }),
      detail: t('mock.moduleDetail'),
      isUnlocked: isModuleUnlocked,
    },
  ];

  return (
    <Column role="radiogroup" gap="md">
      {options.map(({ value, title, detail, isUnlocked }) => (
        <ChoiceCard key={value} isSelected={scope === value} onPress={() => onChange(value)}>
          <Row>
            <Column isFlexible>
              <AppText variant="heading">{title}</AppText>
              <AppText color="textSecondary">{detail}</AppText>
            </Column>
            {!isUnlocked && <LockMark />}
          </Row>
        </ChoiceCard>
      ))}
      {scope !== FULL_SCOPE && (
        <ListPanel>
          <ListRow
            title={t('mock.changeModule')}
            subtitle={module.title}
            isSubtitleEnglish
            leading={<ModuleIcon moduleId={module.id} />}
            onPress={() => setIsChoosingModule(true)}
          />
        </ListPanel>
      )}
      {isChoosingModule && (
        <Sheet title={t('mock.changeModule')} onClose={() => setIsChoosingModule(false)}>
          <ModuleList
            onSelect={({ id }) => {
              onChange(id);
              setIsChoosingModule(false);
            }}
          />
        </Sheet>
      )}
    </Column>
  );
}
