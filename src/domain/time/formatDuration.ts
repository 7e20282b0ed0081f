/** Formats a duration as `mm:ss`, rounding up so that 00:00 means that it has run out. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.ceil(durationMs / 1000);
  return [Math.floor(totalSeconds / 60), totalSeconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
