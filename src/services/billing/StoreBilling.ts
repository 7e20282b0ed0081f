import type { StoreSubscription } from '../../domain/entitlement/entitlement';
import type { Clock } from '../clock/Clock';
import type { Unsubscribe } from '../Unsubscribe';
import {
  PRODUCT_IDS,
  type Billing,
  type PlanPeriod,
  type Product,
  type PurchaseResult,
} from './Billing';
import { getNextRenewal } from './getNextRenewal';
import type { Spec, StorePurchase } from './NativeStoreBilling';

const PLAN_PERIODS = Object.keys(PRODUCT_IDS) as PlanPeriod[];

interface PlanPurchase extends StorePurchase {
  period: PlanPeriod;
}

/** Keeps the purchases of our plans, newest first. */
function selectPlanPurchases(purchases: StorePurchase[]): PlanPurchase[] {
  return purchases
    .flatMap((purchase) => {
      const period = PLAN_PERIODS.find((key) => PRODUCT_IDS[key] === purchase.productId);
      return period ? [{ ...purchase, period }] : [];
    })
    .sort((first, second) => second.purchasedAtMs - first.purchasedAtMs);
}

function isPaid(purchase: StorePurchase): boolean {
  return purchase.state === 'purchased';
}

/** `Billing` over the app's own StoreKit and Play Billing module. */
export class StoreBilling implements Billing {
  constructor(
    private readonly nativeModule: Spec,
    private readonly clock: Clock,
  ) {}

  async getProducts(): Promise<Product[]> {
    const productIds = Object.values(PRODUCT_IDS);
    const storeProducts = await this.nativeModule.fetchProducts(productIds);
    const products = PLAN_PERIODS.flatMap((period) => {
      const product = storeProducts.find(({ productId }) => productId === PRODUCT_IDS[period]);
      return product ? [{ ...product, period }] : [];
    });
    if (products.length === 0) {
      throw new Error(`The store offers none of productIds ${productIds.join(', ')}`);
    }
    return products;
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    // Without the old token, Play would bill the new plan alongside the current one.
    const replacedPurchase = (await this.fetchPurchases()).find(
      (purchase) => isPaid(purchase) && purchase.productId !== productId,
    );
    const flow = await this.nativeModule.launchPurchaseFlow(
      productId,
      replacedPurchase?.token ?? null,
    );
    if (flow.status === 'cancelled' || flow.status === 'pending') return { status: flow.status };

    const purchases =
      flow.status === 'completed'
        ? this.acceptPurchases(flow.purchases)
        : (await this.fetchPurchases()).filter((purchase) => purchase.productId === productId);
    const subscription = this.findSubscription(purchases);
    if (subscription) return { status: 'purchased', subscription };
    if (purchases.some(({ state }) => state === 'pending')) return { status: 'pending' };
    throw new Error(`The flow for productId ${productId} was ${flow.status} without a purchase`);
  }

  async restore(): Promise<StoreSubscription | null> {
    await this.nativeModule.syncPurchases();
    return this.currentEntitlement();
  }

  async currentEntitlement(): Promise<StoreSubscription | null> {
    return this.findSubscription(await this.fetchPurchases());
  }

  subscribe(listener: () => void): Unsubscribe {
    const subscription = this.nativeModule.onPurchasesChanged(listener);
    return () => subscription.remove();
  }

  private async fetchPurchases(): Promise<PlanPurchase[]> {
    return this.acceptPurchases(await this.nativeModule.fetchPurchases());
  }

  /**
   * Play refunds a purchase that is not acknowledged within three days. Access does not wait for
   * the acknowledgement: one that fails is repeated when the store next reports the purchase.
   */
  private acceptPurchases(storePurchases: StorePurchase[]): PlanPurchase[] {
    const purchases = selectPlanPurchases(storePurchases);
    void Promise.allSettled(
      purchases
        .filter((purchase) => isPaid(purchase) && !purchase.isAcknowledged)
        .map(({ token }) => this.nativeModule.acknowledgePurchase(token)),
    );
    return purchases;
  }

  private findSubscription(purchases: PlanPurchase[]): StoreSubscription | null {
    const purchase = purchases.find(isPaid);
    if (!purchase) return null;

    const { store, token, productId, period, purchasedAtMs, expiresAtMs } = purchase;
    const expiresAt =
      expiresAtMs === undefined
        ? getNextRenewal(new Date(purchasedAtMs), period, this.clock.now())
        : new Date(expiresAtMs);
    return { productId, expiresAt: expiresAt.toISOString(), receipt: { store, token } };
  }
}
