import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getModule } from '../../content/syllabus';
import { selectIsUnlocked } from '../../store/entitlement/selectors';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../atoms/Button';
import { EmptyState } from '../molecules/EmptyState';
import { ScreenHeader } from '../molecules/ScreenHeader';
import { Screen } from './Screen';

interface ModuleGateProps {
  /** Undefined for a screen that covers whichever modules are unlocked. */
  moduleId: string | undefined;
  children: ReactNode;
}

/** Shows `children` while the module is unlocked, and the locked state otherwise. */
export function ModuleGate({ moduleId, children }: ModuleGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnlocked = useAppSelector(
    (state) => moduleId === undefined || selectIsUnlocked(state, moduleId),
  );
  if (isUnlocked || moduleId === undefined) return <>{children}</>;

  return (
    <Screen header={<ScreenHeader title={getModule(moduleId).shortTitle} isTitleEnglish />}>
      <EmptyState
        icon={Lock}
        tone="violet"
        title={t('module.lockedTitle')}
        message={t('module.lockedMessage')}
      >
        <Button label={t('common.seePlans')} onPress={() => navigation.navigate('Paywall')} />
      </EmptyState>
    </Screen>
  );
}
