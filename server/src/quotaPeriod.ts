/** A UTC calendar month. Both fields are ISO dates; `resetDate` is the next month's first day. */
export interface QuotaPeriod {
  periodStart: string;
  resetDate: string;
}

/** `monthCount` counts months from January of year 0. */
function formatMonthStart(monthCount: number): string {
  const month = String((monthCount % 12) + 1).padStart(2, '0');
  return `${Math.floor(monthCount / 12)}-${month}-01`;
}

export function getQuotaPeriod(now: Date): QuotaPeriod {
  const monthCount = now.getUTCFullYear() * 12 + now.getUTCMonth();
  return { periodStart: formatMonthStart(monthCount), resetDate: formatMonthStart(monthCount + 1) };
}
