import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { IconTile } from '../../../../components/atoms/IconTile';
import { Column } from '../../../../components/atoms/Stack';
import { LockMark } from '../../../../components/molecules/LockMark';
import { FULL_SCOPE, getPaperFormat } from '../../../../domain/mockExams/mockAttempt';
import { selectHasPaidAccess } from '../../../../store/entitlement/selectors';
import { useAppSelector } from '../../../../store/hooks';
import { selectOralQuota } from '../../../../store/oral/selectors';
import { Tile, TileGrid } from './Tile';

function TileText({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return (
    <Column>
      <AppText variant="button">{title}</AppText>
      <AppText variant="caption" color="textSecondary">
        {subtitle}
      </AppText>
    </Column>
  );
}

export function ExamTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPaidAccess = useAppSelector(selectHasPaidAccess);
  const quota = useAppSelector(selectOralQuota);
  const { questionCount, minutes } = getPaperFormat(FULL_SCOPE);
  const lockMark = !hasPaidAccess && <LockMark />;

  return (
    <TileGrid>
      <Tile
        icon={<IconTile icon={Timer} tone="info" />}
        status={lockMark}
        onPress={() => navigation.navigate('MockSetup', { scope: FULL_SCOPE })}
      >
        <TileText
          title={t('home.sitFullPaper')}
          subtitle={t('mock.format', { count: questionCount, minutes })}
        />
      </Tile>
      <Tile
        icon={<IconTile icon={Mic} tone="violet" />}
        status={lockMark}
        onPress={() => navigation.navigate('OralLobby')}
      >
        <TileText
          title={t('home.mockOral')}
          subtitle={
            hasPaidAccess && quota
              ? t('home.sittingsLeft', { remaining: quota.remainingCount, limit: quota.limit })
              : t('home.sittingsOffer')
          }
        />
      </Tile>
    </TileGrid>
  );
}
