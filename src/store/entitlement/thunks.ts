import { applyStoreAnswer, type StoreSubscription } from '../../domain/entitlement/entitlement';
import type { PurchaseResult } from '../../services/billing/Billing';
import { withTimeout } from '../../services/withTimeout';
import type { AppThunk } from '../createStore';
import { selectEntitlement } from './selectors';
import { setEntitlement } from './slice';

export const STORE_TIMEOUT_MS = 15_000;

function saveStoreAnswer(subscription: StoreSubscription | null): AppThunk {
  return (dispatch, getState, { services }) => {
    const cached = selectEntitlement(getState());
    dispatch(setEntitlement(applyStoreAnswer(cached, subscription, services.clock.now())));
  };
}

/** Asks the store for the subscription. An error or a timeout leaves the cached one in force. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const cachedBefore = selectEntitlement(getState());
    const [answer, isOnline] = await Promise.all([
      withTimeout(services.billing.currentEntitlement(), STORE_TIMEOUT_MS).catch(() => undefined),
      services.network.fetchIsOnline(),
    ]);
    if (answer === undefined) return;

    // Offline, a store answers from its own cache, which knows nothing of a renewal or a lapse.
    const isStale = !isOnline && cachedBefore !== null;
    // A purchase that finished during the request is newer than an empty answer.
    const isSuperseded = answer === null && selectEntitlement(getState()) !== cachedBefore;
    if (!isStale && !isSuperseded) dispatch(saveStoreAnswer(answer));
  };
}

export type PurchaseOutcome = PurchaseResult['status'] | 'failed';

export function purchasePlan(productId: string): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const result = await services.billing.purchase(productId);
      if (result.status === 'purchased') dispatch(saveStoreAnswer(result.subscription));
      return result.status;
    } catch {
      return 'failed';
    }
  };
}

export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'restoreFailed';

export function restorePurchases(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const subscription = await services.billing.restore();
      if (subscription === null) return 'nothingToRestore';
      dispatch(saveStoreAnswer(subscription));
      return 'restored';
    } catch {
      return 'restoreFailed';
    }
  };
}
