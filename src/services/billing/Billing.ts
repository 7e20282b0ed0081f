import type { StoreSubscription } from '../../domain/entitlement/entitlement';
import type { Unsubscribe } from '../Unsubscribe';

export const PRODUCT_IDS = { monthly: 'masthead.monthly', annual: 'masthead.annual' } as const;
export type PlanPeriod = keyof typeof PRODUCT_IDS;

export interface Product {
  productId: string;
  period: PlanPeriod;
  /** The store's own localised price text. */
  displayPrice: string;
  /** The price in major units of `currencyCode`. */
  price: number;
  currencyCode: string;
}

export type PurchaseResult =
  | { status: 'purchased'; subscription: StoreSubscription }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** Each method rejects when the store is unreachable or fails. Null is a definite "none". */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<StoreSubscription | null>;
  currentEntitlement(): Promise<StoreSubscription | null>;
  /** Calls `listener` when the store changes a purchase, such as approving a pending one. */
  subscribe(listener: () => void): Unsubscribe;
}
