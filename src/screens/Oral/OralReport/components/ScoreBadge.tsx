import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components/atoms/Badge';
import { getItemBand, type ReportItem } from '../../../../domain/oral/report';
import { useFormatters } from '../../../../i18n/useFormatters';
import { GRADE_STYLES } from '../../gradeStyles';

export function ScoreBadge({ item }: { item: ReportItem }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { status, points, maxPoints } = item;
  const band = getItemBand(item);
  if (status !== 'scored' || band === null) return <Badge label={t('oral.report.notScored')} />;
  return (
    <Badge
      label={t('oral.report.score', {
        points: formatNumber(points),
        maxPoints: formatNumber(maxPoints),
      })}
      tone={GRADE_STYLES[band].tone}
    />
  );
}
