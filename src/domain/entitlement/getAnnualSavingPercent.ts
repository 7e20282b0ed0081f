/** Returns the whole percent saved against twelve monthly payments. It never overstates. */
export function getAnnualSavingPercent(annualPrice: number, monthlyPrice: number): number {
  const twelveMonthPrice = monthlyPrice * 12;
  if (annualPrice >= twelveMonthPrice) return 0;
  return Math.floor(((twelveMonthPrice - annualPrice) * 100) / twelveMonthPrice);
}
