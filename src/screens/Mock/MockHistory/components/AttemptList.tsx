import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Badge } from '../../../../components/atoms/Badge';
import { IconTile } from '../../../../components/atoms/IconTile';
import { Column } from '../../../../components/atoms/Stack';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { ListRow } from '../../../../components/molecules/ListRow';
import { ModuleIcon } from '../../../../components/molecules/ModuleIcon';
import { StatRow } from '../../../../components/molecules/StatRow';
import { useBottomClearance } from '../../../../components/organisms/Screen';
import { FULL_SCOPE, PASS_PERCENT } from '../../../../domain/mockExams/mockAttempt';
import type { AttemptSummary } from '../../../../domain/mockExams/mockHistory';
import { getMean } from '../../../../domain/readiness/readiness';
import { roundScore } from '../../../../domain/readiness/roundScore';
import { useScopeTitle } from '../../../../hooks/useScopeTitle';
import { useFormatters } from '../../../../i18n/useFormatters';
import { GUTTER, SPACING } from '../../../../theme/metrics';
import { TrendChart } from './TrendChart';

const TREND_ATTEMPT_COUNT = 15;

function AttemptRow({ id, scope, scorePct, submittedAt }: AttemptSummary): ReactElement {
  const { formatDate, formatPercent } = useFormatters();
  const navigation = useNavigation();
  const getScopeTitle = useScopeTitle();
  return (
    <ListPanel>
      <ListRow
        title={getScopeTitle(scope)}
        subtitle={formatDate(submittedAt, 'dateTime')}
        leading={
          scope === FULL_SCOPE ? (
            <IconTile icon={Timer} tone="neutral" />
          ) : (
            <ModuleIcon moduleId={scope} />
          )
        }
        trailing={
          <Badge
            label={formatPercent(roundScore(scorePct))}
            tone={scorePct >= PASS_PERCENT ? 'success' : 'error'}
          />
        }
        onPress={() => navigation.navigate('MockResult', { attemptId: id })}
      />
    </ListPanel>
  );
}

export function AttemptList({ summaries }: { summaries: AttemptSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const paddingBottom = useBottomClearance();
  const scores = summaries.map((summary) => summary.scorePct);

  return (
    <FlatList
      data={[...summaries].reverse()}
      keyExtractor={(summary) => summary.id}
      contentContainerStyle={{
        gap: SPACING.sm,
        paddingHorizontal: GUTTER,
        paddingTop: SPACING.sm,
        paddingBottom,
      }}
      renderItem={({ item }) => <AttemptRow {...item} />}
      ListHeaderComponent={
        <Column gap="md" style={{ marginBottom: SPACING.xs }}>
          <TrendChart summaries={summaries.slice(-TREND_ATTEMPT_COUNT)} />
          <StatRow
            stats={[
              { value: formatNumber(scores.length), label: t('mock.papersSat') },
              { value: formatPercent(roundScore(getMean(scores))), label: t('mock.average') },
              { value: formatPercent(roundScore(Math.max(...scores))), label: t('mock.best') },
            ]}
          />
        </Column>
      }
    />
  );
}
