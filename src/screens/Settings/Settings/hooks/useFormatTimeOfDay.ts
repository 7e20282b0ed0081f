import type { TimeOfDay } from '../../../../domain/settings/reminderTime';
import { useFormatters } from '../../../../i18n/useFormatters';

export function useFormatTimeOfDay(): (time: TimeOfDay) => string {
  const { formatDate } = useFormatters();
  // A fixed date, because a daylight-saving change would shift some times on its own day.
  return ({ hour, minute }) => formatDate(new Date(2001, 0, 1, hour, minute), 'time');
}
