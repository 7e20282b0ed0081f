import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import { selectIsPastExpiry } from '../store/entitlement/selectors';
import { refreshEntitlement } from '../store/entitlement/thunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/**
 * Checks the subscription at launch, on foreground, on reconnect, when the store changes it and
 * when it expires while the app is open.
 */
export function useEntitlementRefresh(): void {
  const dispatch = useAppDispatch();
  const { appLifecycle, billing, network } = useServices();
  const isPastExpiry = useAppSelector(selectIsPastExpiry);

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
  }, [appLifecycle, billing, network, isPastExpiry, dispatch]);
}
