import { useState } from 'react';
import {
  purchasePlan,
  restorePurchases,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '../../../../store/entitlement/thunks';
import { useAppDispatch } from '../../../../store/hooks';

export type CheckoutStatus = 'idle' | 'purchasing' | 'restoring' | PurchaseOutcome | RestoreOutcome;

export interface Checkout {
  status: CheckoutStatus;
  startPurchase: (productId: string) => void;
  startRestore: () => void;
}

export function useCheckout(): Checkout {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<CheckoutStatus>('idle');
  return {
    status,
    startPurchase(productId) {
      setStatus('purchasing');
      void dispatch(purchasePlan(productId)).then(setStatus);
    },
    startRestore() {
      setStatus('restoring');
      void dispatch(restorePurchases()).then(setStatus);
    },
  };
}
