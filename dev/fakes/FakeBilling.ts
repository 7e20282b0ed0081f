import { addMonths } from 'date-fns/addMonths';
import type { StoreSubscription } from '../../src/domain/entitlement/entitlement';
import {
  PRODUCT_IDS,
  type Billing,
  type Product,
  type PurchaseResult,
} from '../../src/services/billing/Billing';
import type { Clock } from '../../src/services/clock/Clock';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { DeviceSimulator, SimulatedConditions } from './DeviceSimulator';

const PRODUCTS: Product[] = [
  {
    productId: PRODUCT_IDS.monthly,
    period: 'monthly',
    displayPrice: '£14.99',
    price: 14.99,
    currencyCode: 'GBP',
  },
  {
    productId: PRODUCT_IDS.annual,
    period: 'annual',
    displayPrice: '£89.99',
    price: 89.99,
    currencyCode: 'GBP',
  },
];

type FakeSubscription = NonNullable<SimulatedConditions['subscription']>;

export function createFakeSubscription(
  now: Date,
  productId: string = PRODUCT_IDS.annual,
): FakeSubscription {
  const monthCount = productId === PRODUCT_IDS.annual ? 12 : 1;
  return {
    purchaseId: Math.random().toString(36).slice(2),
    productId,
    expiresAt: addMonths(now, monthCount).toISOString(),
  };
}

function toStoreSubscription({
  purchaseId,
  productId,
  expiresAt,
}: FakeSubscription): StoreSubscription {
  return { productId, expiresAt, receipt: { store: 'app_store', token: `fake:${purchaseId}` } };
}

export class FakeBilling implements Billing {
  constructor(
    private readonly simulator: DeviceSimulator,
    private readonly clock: Clock,
  ) {}

  async getProducts(): Promise<Product[]> {
    await this.connect();
    return PRODUCTS;
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    const { nextPurchase } = await this.connect();
    if (nextPurchase === 'hang') return new Promise(() => undefined);
    if (nextPurchase === 'failed') throw new Error('The fake store refused the purchase');
    if (nextPurchase !== 'purchased') return { status: nextPurchase };

    const subscription = createFakeSubscription(this.clock.now(), productId);
    this.simulator.update({ subscription });
    return { status: 'purchased', subscription: toStoreSubscription(subscription) };
  }

  restore(): Promise<StoreSubscription | null> {
    return this.currentEntitlement();
  }

  async currentEntitlement(): Promise<StoreSubscription | null> {
    const { subscription } = await this.connect();
    const isCurrent = subscription !== null && new Date(subscription.expiresAt) > this.clock.now();
    return isCurrent ? toStoreSubscription(subscription) : null;
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.simulator.subscribe((change) => {
      if ('subscription' in change) listener();
    });
  }

  private connect(): Promise<SimulatedConditions> {
    const conditions = this.simulator.getConditions();
    return conditions.isOffline || conditions.isStoreUnavailable
      ? Promise.reject(new Error('The fake store is unreachable'))
      : Promise.resolve(conditions);
  }
}
