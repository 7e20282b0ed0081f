import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import { refreshEntitlement } from '../store/entitlement/thunks';
import { useAppDispatch } from '../store/hooks';

/** Checks the subscription at launch, on foreground, on reconnect and when the store changes it. */
export function useEntitlementRefresh(): void {
  const dispatch = useAppDispatch();
  const { appLifecycle, billing, network } = useServices();

  useEffect(() => {
    const refresh = (): void => void dispatch(refreshEntitlement());
    const refreshIf = (condition: boolean): void => {
      if (condition) refresh();
    };
    const unsubscribes = [
      billing.subscribe(refresh),
      appLifecycle.subscribe(refreshIf),
      network.subscribe(refreshIf),
    ];
    refresh();
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [appLifecycle, billing, network, dispatch]);
}
