import { useEffect, useState } from 'react';
import { useServices } from '../../../../services/ServicesContext';

export interface MicrophoneAccess {
  isDenied: boolean;
  /** Shows the system's prompt if it can, and resolves to whether access is granted. */
  request(): Promise<boolean>;
  openSettings(): Promise<void>;
}

/** Checks the permission on mount and on return from the system settings. */
export function useMicrophonePermission(): MicrophoneAccess {
  const { appLifecycle, microphonePermission } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    // Android reports a refusal as `requestable`, which therefore leaves the last result in place.
    const check = async (): Promise<void> => {
      const status = await microphonePermission.check();
      if (status !== 'requestable') setIsDenied(status === 'denied');
    };
    void check();
    return appLifecycle.subscribe((isActive) => isActive && void check());
  }, [appLifecycle, microphonePermission]);

  return {
    isDenied,
    async request() {
      const isGranted = (await microphonePermission.request()) === 'granted';
      setIsDenied(!isGranted);
      return isGranted;
    },
    openSettings: () => microphonePermission.openSettings(),
  };
}
