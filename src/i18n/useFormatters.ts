import { useMemo } from 'react';
import { useLanguage } from './LanguageProvider';

/** Crew keep a 24-hour clock in every language. */
const TIME_STYLE = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

const DATE_STYLES = {
  date: { day: 'numeric', month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  weekdayNarrow: { weekday: 'narrow' },
  time: TIME_STYLE,
  dateTime: { day: 'numeric', month: 'short', ...TIME_STYLE },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface Formatters {
  /** `date` is a `Date` or an ISO instant. It is shown in the device's time zone. */
  formatDate(date: Date | string, style: keyof typeof DATE_STYLES): string;
  formatNumber(value: number, options?: Intl.NumberFormatOptions): string;
  /** `percent` is from 0 to 100. */
  formatPercent(percent: number): string;
}

export function useFormatters(): Formatters {
  const { formatLocale } = useLanguage();
  return useMemo(
    (): Formatters => ({
      formatDate: (date, style) =>
        new Intl.DateTimeFormat(formatLocale, DATE_STYLES[style]).format(new Date(date)),
      formatNumber: (value, options) => value.toLocaleString(formatLocale, options),
      formatPercent: (percent) =>
        (percent / 100).toLocaleString(formatLocale, { style: 'percent' }),
    }),
    [formatLocale],
  );
}
