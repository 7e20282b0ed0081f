import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { StartFailure } from '../../../../domain/oral/startFailure';
import { useServices } from '../../../../services/ServicesContext';
import { refreshEntitlement } from '../../../../store/entitlement/thunks';
import { useAppDispatch } from '../../../../store/hooks';
import { createSitting } from '../../../../store/oral/thunks';

/** `not_subscribed` opens the Paywall instead. */
export type ShownFailure = Exclude<StartFailure, 'not_subscribed'>;

interface SittingStarter {
  isStarting: boolean;
  failure: ShownFailure | null;
  start(moduleIds: string[]): Promise<void>;
  dismissFailure(): void;
}

export function useStartSitting(requestMicrophone: () => Promise<boolean>): SittingStarter {
  const dispatch = useAppDispatch();
  const { appLifecycle } = useServices();
  const navigation = useNavigation();
  const [isStarting, setIsStarting] = useState(false);
  const [failure, setFailure] = useState<ShownFailure | null>(null);

  async function openSitting(moduleIds: string[]): Promise<void> {
    if (!(await requestMicrophone())) return;
    let isAppActive = true;
    const unsubscribe = appLifecycle.subscribe((isActive) => (isAppActive = isActive));
    const result = await dispatch(createSitting(moduleIds));
    unsubscribe();
    // An abandoned reservation expires on the server without being counted.
    if (!navigation.isFocused() || !isAppActive) return;

    if (!('failure' in result)) {
      navigation.navigate('OralSession', { sittingId: result.sittingId, wsUrl: result.wsUrl });
    } else if (result.failure === 'not_subscribed') {
      void dispatch(refreshEntitlement());
      navigation.navigate('Paywall');
    } else {
      setFailure(result.failure);
    }
  }

  return {
    isStarting,
    failure,
    start(moduleIds) {
      setFailure(null);
      setIsStarting(true);
      return openSitting(moduleIds).finally(() => setIsStarting(false));
    },
    dismissFailure: () => setFailure(null),
  };
}
