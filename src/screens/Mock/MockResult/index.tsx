import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { Skeleton } from '../../../components/atoms/Skeleton';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { Screen } from '../../../components/organisms/Screen';
import { useScopeTitle } from '../../../hooks/useScopeTitle';
import type { RootScreenProps } from '../../../navigation/routes';
import { AttemptReview } from './components/AttemptReview';
import { useAttempt } from './hooks/useAttempt';

export function MockResultScreen({
  route,
  navigation,
}: RootScreenProps<'MockResult'>): ReactElement {
  const { t } = useTranslation();
  const getScopeTitle = useScopeTitle();
  const attempt = useAttempt(route.params.attemptId);

  if (typeof attempt === 'object') {
    return (
      <Screen
        isScrollable={false}
        header={<ScreenHeader exit="close" title={getScopeTitle(attempt.scope)} />}
      >
        <AttemptReview attempt={attempt} />
      </Screen>
    );
  }
  return (
    <Screen header={<ScreenHeader exit="close" />}>
      {attempt === 'loading' ? (
        <Skeleton heights={[210, 130, 240]} />
      ) : (
        <EmptyState
          icon={FileX}
          tone="error"
          title={t('mock.unreadableTitle')}
          message={t('mock.unreadableMessage')}
        >
          <Button label={t('common.back')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
