import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, LocaleConfig } from 'react-native-calendars';
import { toLocalIsoDate } from '../../../domain/time/studyDay';
import { useLanguage } from '../../../i18n/LanguageProvider';
import { selectNow } from '../../../store/environment/selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { updateSettings } from '../../../store/settings/slice';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

const MONDAY_INDEX = 1;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The library announces each month change to screen readers, with names from `LocaleConfig`. */
function setAnnouncementLocale(locale: string): void {
  const monthFormat = new Intl.DateTimeFormat(locale, { month: 'long' });
  const monthNames = Array.from({ length: 12 }, (_, monthIndex) =>
    monthFormat.format(new Date(2000, monthIndex, 15)),
  );
  LocaleConfig.locales[locale] = { ...LocaleConfig.locales[''], monthNames };
  LocaleConfig.defaultLocale = locale;
}

/** A month grid that reads and writes `settings.examDate`. Past days are disabled. */
export function ExamCalendar(): ReactElement {
  const dispatch = useAppDispatch();
  const { formatLocale } = useLanguage();
  const examDate = useAppSelector((state) => state.settings.examDate);
  const today = toLocalIsoDate(useAppSelector(selectNow));

  useEffect(() => setAnnouncementLocale(formatLocale), [formatLocale]);

  return (
    <Calendar
      current={examDate !== null && examDate > today ? examDate : today}
      firstDay={MONDAY_INDEX}
      hideExtraDays
      markedDates={examDate === null ? {} : { [examDate]: { selected: true } }}
      customHeader={CalendarHeader}
      dayComponent={CalendarDay}
      onDayPress={({ dateString }) => dispatch(updateSettings({ examDate: dateString }))}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({ calendar: { paddingLeft: 0, paddingRight: 0 } });
