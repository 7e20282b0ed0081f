/** A UTC calendar month. Both fields are ISO dates; `resetDate` is the next month's first day. */
export interface QuotaPeriod {
  periodStart: string;
  resetDate: string;
}

export function getQuotaPeriod(now: Date): QuotaPeriod {
  const formatMonthStart = (monthOffset: number): string =>
    new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + monthOffset))
      .toISOString()
      .slice(0, 10);
  return { periodStart: formatMonthStart(0), resetDate: formatMonthStart(1) };
}
