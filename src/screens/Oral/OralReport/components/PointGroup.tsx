import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { DirectionView } from '../../../../components/atoms/DirectionView';
import { Column, Row } from '../../../../components/atoms/Stack';
import { StudyText } from '../../../../components/molecules/StudyText';
import type { ReportPoint } from '../../../../domain/oral/report';
import { IconLine } from './IconLine';

const GROUPS = {
  right: { outcomes: ['made', 'prompted'], icon: CircleCheck, tone: 'success' },
  missed: { outcomes: ['missed'], icon: CircleX, tone: 'error' },
  unmarked: { outcomes: ['unmarked'], icon: CircleDashed, tone: 'neutral' },
} as const;

function PointNotes({ point }: { point: ReportPoint }): ReactElement | null {
  const { t } = useTranslation();
  if (point.outcome === 'prompted') {
    return (
      <Row>
        <Badge label={t('oral.report.prompted')} />
      </Row>
    );
  }
  if (point.outcome !== 'missed') return null;
  return (
    <Row isWrapping>
      {point.isCritical && <Badge label={t('oral.report.critical')} tone="error" />}
      <AppText variant="caption" color="textSecondary" isEnglish style={{ flexShrink: 1 }}>
        {point.citations.join(' · ')}
      </AppText>
    </Row>
  );
}

interface PointGroupProps {
  group: keyof typeof GROUPS;
  markingPoints: ReportPoint[];
}

/** The marking points of one outcome, each with the candidate's own words for it. */
export function PointGroup({ group, markingPoints }: PointGroupProps): ReactElement {
  const { t } = useTranslation();
  const { outcomes, icon, tone } = GROUPS[group];
  const points = markingPoints.filter((point) => outcomes.some((value) => value === point.outcome));
  return (
    <Column gap="sm">
      <AppText role="heading" variant="overline" tone={tone}>
        {t(`oral.report.${group}`)}
      </AppText>
      {points.length === 0 && <AppText color="textSecondary">{t('oral.report.nothing')}</AppText>}
      {points.map((point) => (
        <DirectionView key={point.id} direction="ltr">
          <IconLine icon={icon} tone={tone}>
            <StudyText>{point.text}</StudyText>
            {point.evidence !== null && (
              <StudyText variant="chip" weight="regular" color="textSecondary">
                {`“${point.evidence}”`}
              </StudyText>
            )}
            <PointNotes point={point} />
          </IconLine>
        </DirectionView>
      ))}
    </Column>
  );
}
