import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/organisms/ToastProvider';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { syncReminder } from '../store/settings/thunks';

/**
 * Reschedules the reminder at launch, on foreground and when its time or the language changes.
 * Android repeats it every 24 hours, so it would drift with a zone or daylight-saving change.
 */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { appLifecycle } = useServices();
  const reminderTime = useAppSelector((state) => state.settings.reminderTime);

  useEffect(() => {
    function reschedule(): void {
      const text = {
        title: t('reminder.notificationTitle'),
        body: t('reminder.notificationBody'),
        channelName: t('reminder.title'),
      };
      dispatch(syncReminder(text)).catch(() => showToast(t('reminder.failedMessage')));
    }
    reschedule();
    return appLifecycle.subscribe((isActive) => {
      if (isActive) reschedule();
    });
  }, [reminderTime, appLifecycle, dispatch, showToast, t]);
}
