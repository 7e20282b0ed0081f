import { parseISO } from 'date-fns/parseISO';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { IconTile } from '../../../../components/atoms/IconTile';
import { Column } from '../../../../components/atoms/Stack';
import { describeCountdown } from '../../../../i18n/describeCountdown';
import { useFormatters } from '../../../../i18n/useFormatters';
import { selectNow } from '../../../../store/environment/selectors';
import { useAppSelector } from '../../../../store/hooks';
import { SPACING } from '../../../../theme/metrics';

/** The chosen date and the days left until it, centred in the height that the calendar leaves. */
export function ExamCountdown(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const examDate = useAppSelector((state) => state.settings.examDate);
  const now = useAppSelector(selectNow);
  const hasExamDate = examDate !== null;
  return (
    <Column gap="sm" align="center" style={styles.countdown}>
      <IconTile
        icon={hasExamDate ? CalendarCheck : CalendarDays}
        tone={hasExamDate ? 'success' : 'info'}
        size={48}
      />
      <Column accessible aria-live="polite">
        <AppText variant="headline" color={hasExamDate ? 'accentText' : 'textPrimary'} isCentered>
          {describeCountdown(t, examDate, now)}
        </AppText>
        {hasExamDate && (
          <AppText variant="label" isCentered>
            {formatDate(parseISO(examDate), 'date')}
          </AppText>
        )}
      </Column>
      <AppText color="textSecondary" isCentered>
        {t('examDate.hint')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  countdown: { flexGrow: 1, justifyContent: 'center', padding: SPACING.md },
});
