import { useEffect, useState } from 'react';
import { useServices } from '../../../../services/ServicesContext';

interface NotificationPermission {
  isDenied: boolean;
  requestPermission: () => Promise<void>;
}

/** Checks again on foreground, because the user may have changed the system settings. */
export function useNotificationPermission(): NotificationPermission {
  const { appLifecycle, reminders } = useServices();
  const [isGranted, setIsGranted] = useState(true);

  useEffect(() => {
    const checkPermission = (): void =>
      void reminders.hasPermission().then(setIsGranted, () => setIsGranted(false));
    checkPermission();
    return appLifecycle.subscribe(checkPermission);
  }, [appLifecycle, reminders]);

  return {
    isDenied: !isGranted,
    requestPermission: () =>
      reminders.requestPermission().then(setIsGranted, () => setIsGranted(false)),
  };
}
