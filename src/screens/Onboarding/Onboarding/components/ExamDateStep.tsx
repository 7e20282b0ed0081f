import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Panel } from '../../../../components/atoms/Panel';
import { ExamCalendar } from '../../../../components/organisms/ExamCalendar';
import { SPACING } from '../../../../theme/metrics';
import { ExamCountdown } from './ExamCountdown';

export function ExamDateStep(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText role="heading" variant="title">
        {t('onboarding.examTitle')}
      </AppText>
      <Panel style={{ marginTop: SPACING.xs, padding: SPACING.sm }}>
        <ExamCalendar />
      </Panel>
      <ExamCountdown />{' '}
    </>
  );
}
