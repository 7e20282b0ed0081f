import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../../components/atoms/IconTile';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { ListRow } from '../../../../components/molecules/ListRow';
import type { SittingChange } from '../../../../domain/oral/report';
import { useFormatters } from '../../../../i18n/useFormatters';
import { GRADE_STYLES } from '../../gradeStyles';

const TRENDS = {
  up: { key: 'oral.report.changeUp', icon: TrendingUp, tone: 'success' },
  down: { key: 'oral.report.changeDown', icon: TrendingDown, tone: 'warning' },
  level: { key: 'oral.report.changeLevel', icon: Equal, tone: 'neutral' },
} as const;

function getTrend(scorePctChange: number): keyof typeof TRENDS {
  if (scorePctChange === 0) return 'level';
  return scorePctChange > 0 ? 'up' : 'down';
}

export function ChangePanel({ change }: { change: SittingChange }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatPercent } = useFormatters();
  const { key, icon, tone } = TRENDS[getTrend(change.scorePctChange)];
  return (
    <ListPanel>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={t(key, {
          percent: formatPercent(change.previousScorePct),
          date: formatDate(change.previousStartedAt, 'dayMonth'),
        })}
        subtitle={
          change.recoveredPointCount > 0
            ? t('oral.report.recovered', { total: formatNumber(change.recoveredPointCount) })
            : t('oral.report.previousGrade', {
                grade: t(GRADE_STYLES[change.previousGrade].labelKey),
              })
        }
      />
    </ListPanel>
  );
}
