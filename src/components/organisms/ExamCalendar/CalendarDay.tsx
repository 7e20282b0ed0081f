import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import type { DateData } from 'react-native-calendars';
import { countDaysUntil } from '../../../domain/time/studyDay';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectNow } from '../../../store/environment/selectors';
import { useAppSelector } from '../../../store/hooks';
import { NumberCell } from '../../molecules/NumberCell';

interface CalendarDayProps {
  date?: DateData;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

export function CalendarDay({ date, marking, onPress }: CalendarDayProps): ReactElement | null {
  const { formatDate, formatNumber } = useFormatters();
  const now = useAppSelector(selectNow);
  if (!date) return null;

  const dayOffset = countDaysUntil(date.dateString, now);
  return (
    <NumberCell
      text={formatNumber(date.day)}
      label={formatDate(parseISO(date.dateString), 'date')}
      isSelected={marking?.selected === true}
      isOutlined={dayOffset === 0}
      isDisabled={dayOffset < 0}
      onPress={() => onPress?.(date)}
    />
  );
}
