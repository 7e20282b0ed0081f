import type { Billing } from './Billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('The store is unavailable'));
}

export const nativeBilling: Billing = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  currentEntitlement: rejectAsUnavailable,
  subscribe: () => () => undefined,
};
