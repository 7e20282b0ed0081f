import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Panel } from '../../../../components/atoms/Panel';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { Column, Row } from '../../../../components/atoms/Stack';
import { getScoreBand, type OralReport } from '../../../../domain/oral/report';
import { useFormatters } from '../../../../i18n/useFormatters';
import { GRADE_STYLES } from '../../gradeStyles';
import { getModuleLabel } from '../../syllabusLookup';

export function ModuleScores({ modules }: Pick<OralReport['summary'], 'modules'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Panel>
      <AppText role="heading" variant="label">
        {t('oral.report.byModule')}
      </AppText>
      {modules.map(({ moduleId, points, maxPoints }) => (
        <Column key={moduleId} accessible gap="xs">
          <Row>
            <AppText isEnglish style={{ flex: 1 }}>
              {getModuleLabel(moduleId)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('oral.report.score', {
                points: formatNumber(points),
                maxPoints: formatNumber(maxPoints),
              })}
            </AppText>
          </Row>
          <ProgressBar
            progress={points / maxPoints}
            color={GRADE_STYLES[getScoreBand(points, maxPoints)].color}
          />
        </Column>
      ))}
    </Panel>
  );
}
