import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { Column, Row } from '../../../components/atoms/Stack';
import { PART_WEIGHTS, type ReadinessPart } from '../../../domain/readiness/readiness';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme/metrics';

interface ReadinessPartRowProps {
  part: ReadinessPart;
  points: number;
}

export function ReadinessPartRow({ part, points }: ReadinessPartRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Column accessible gap="sm" style={{ paddingVertical: SPACING.md + 2 }}>
      <Row>
        <AppText variant="label" style={{ flex: 1 }}>
          {t(`readiness.part.${part}`)}
        </AppText>
        <AppText variant="label">
          {t('common.outOf', {
            value: formatNumber(points, { maximumFractionDigits: 1 }),
            total: PART_WEIGHTS[part],
          })}
        </AppText>
      </Row>
      <ProgressBar progress={points / PART_WEIGHTS[part]} height={8} />
      <AppText variant="caption" color="textSecondary">
        {t(`readiness.partDetail.${part}`)}
      </AppText>
    </Column>
  );
}
