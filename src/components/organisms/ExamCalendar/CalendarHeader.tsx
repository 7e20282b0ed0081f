import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectNow } from '../../../store/environment/selectors';
import { useAppSelector } from '../../../store/hooks';
import { AppText } from '../../atoms/AppText';
import { IconButton } from '../../atoms/IconButton';
import { Column, Row } from '../../atoms/Stack';

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

interface CalendarHeaderProps {
  month: Pick<Date, 'getFullYear' | 'getMonth'>;
  addMonth: (monthCount: number) => void;
}

export function CalendarHeader({ month, addMonth }: CalendarHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useAppSelector(selectNow);
  const monthStart = new Date(month.getFullYear(), month.getMonth());

  return (
    <Column gap="sm">
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('examDate.previousMonth')}
          isDirectional
          isDisabled={monthStart <= now}
          onPress={() => addMonth(-1)}
        />
        <AppText role="heading" variant="heading" isCentered style={styles.cell}>
          {formatDate(monthStart, 'monthYear')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('examDate.nextMonth')}
          isDirectional
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row aria-hidden style={styles.weekdays}>
        {WEEKDAY_OFFSETS.map((offset) => (
          <AppText
            key={offset}
            variant="caption"
            color="textSecondary"
            isCentered
            style={styles.cell}
          >
            {formatDate(addDays(startOfISOWeek(now), offset), 'weekdayNarrow')}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 }, weekdays: { gap: 0 } });
