import type { PurchaseFlowResult, StoreProduct, StorePurchase } from './NativeStoreBilling';
import { StoreBilling } from './StoreBilling';

const NOW = new Date('2027-03-15T12:00:00Z');
const STORE_ERROR = new Error('store_error');

function buildProduct(productId: string): StoreProduct {
  return { productId, displayPrice: '14,99 €', price: 14.99, currencyCode: 'EUR' };
}

function buildPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return {
    store: 'google_play',
    productId: 'masthead.monthly',
    token: 'token-1',
    state: 'purchased',
    isAcknowledged: true,
    purchasedAtMs: Date.parse('2027-01-10T09:00:00Z'),
    ...overrides,
  };
}

function createBilling(
  ownedPurchases: StorePurchase[] = [],
  flowResult: PurchaseFlowResult = { status: 'cancelled', purchases: [] },
) {
  const listeners = new Set<() => void>();
  const nativeModule = {
    fetchProducts: jest.fn(),
    fetchPurchases: jest.fn().mockResolvedValue(ownedPurchases),
    launchPurchaseFlow: jest.fn().mockResolvedValue(flowResult),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    onPurchasesChanged: jest.fn().mockImplementation((listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    }),
  };
  const emitChange = () => listeners.forEach((listener) => listener());
  return { billing: new StoreBilling(nativeModule, { now: () => NOW }), nativeModule, emitChange };
}

describe('getProducts', () => {
  it('returns the monthly plan first, with the prices of the store', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.fetchProducts.mockResolvedValue(
      ['masthead.annual', 'masthead.monthly'].map(buildProduct),
    );

    expect(await billing.getProducts()).toMatchObject([
      { productId: 'masthead.monthly', period: 'monthly', displayPrice: '14,99 €', price: 14.99 },
      { productId: 'masthead.annual', period: 'annual', currencyCode: 'EUR' },
    ]);
  });

  it('rejects when the store offers no plan', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.fetchProducts.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toThrow('masthead.monthly, masthead.annual');
  });
});

describe('currentEntitlement', () => {
  it('computes expiresAt from the purchase time on Play', async () => {
    const { billing } = createBilling([buildPurchase()]);

    expect(await billing.currentEntitlement()).toEqual({
      productId: 'masthead.monthly',
      expiresAt: '2027-04-10T09:00:00.000Z',
      receipt: { store: 'google_play', token: 'token-1' },
    });
  });

  it('keeps the past expiry of an App Store subscription in its billing grace period', async () => {
    const expiresAtMs = Date.parse('2027-03-12T08:00:00Z');
    const { billing } = createBilling([buildPurchase({ store: 'app_store', expiresAtMs })]);

    expect(await billing.currentEntitlement()).toMatchObject({
      expiresAt: '2027-03-12T08:00:00.000Z',
      receipt: { store: 'app_store' },
    });
  });

  it.each([{ state: 'pending' }, { state: 'replaced' }, { productId: 'other.product' }] as const)(
    'returns null for a purchase with %j',
    async (overrides) => {
      const { billing } = createBilling([buildPurchase(overrides)]);

      expect(await billing.currentEntitlement()).toBeNull();
    },
  );

  it('returns the newer of two plans', async () => {
    const annual = buildPurchase({ productId: 'masthead.annual', purchasedAtMs: NOW.getTime() });
    const { billing } = createBilling([buildPurchase(), annual]);

    expect(await billing.currentEntitlement()).toMatchObject({ productId: 'masthead.annual' });
  });

  it('rejects instead of returning null when the store fails', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.fetchPurchases.mockRejectedValue(STORE_ERROR);

    await expect(billing.currentEntitlement()).rejects.toThrow('store_error');
  });
});

describe('purchase', () => {
  it('returns the subscription of a completed flow', async () => {
    const { billing } = createBilling([], { status: 'completed', purchases: [buildPurchase()] });

    expect(await billing.purchase('masthead.monthly')).toMatchObject({
      status: 'purchased',
      subscription: { receipt: { token: 'token-1' } },
    });
  });

  it.each(['cancelled', 'pending'] as const)('reports a %s flow', async (status) => {
    const { billing } = createBilling([], { status, purchases: [] });

    expect(await billing.purchase('masthead.monthly')).toEqual({ status });
  });

  it('reports a completed flow that awaits payment as pending', async () => {
    const purchases = [buildPurchase({ state: 'pending' })];
    const { billing } = createBilling([], { status: 'completed', purchases });

    expect(await billing.purchase('masthead.monthly')).toEqual({ status: 'pending' });
  });

  it('rejects when the flow fails', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.launchPurchaseFlow.mockRejectedValue(STORE_ERROR);

    await expect(billing.purchase('masthead.monthly')).rejects.toThrow('store_error');
  });

  it.each(['purchased', 'pending'] as const)('reports an owned plan that is %s', async (state) => {
    const { billing } = createBilling([buildPurchase({ state })], {
      status: 'alreadyOwned',
      purchases: [],
    });

    expect(await billing.purchase('masthead.monthly')).toMatchObject({ status: state });
  });

  it('rejects when the store calls a plan owned but does not list it', async () => {
    const { billing } = createBilling([buildPurchase()], { status: 'alreadyOwned', purchases: [] });

    await expect(billing.purchase('masthead.annual')).rejects.toThrow('without a purchase');
  });

  it('passes the token of the current plan on a plan change', async () => {
    const { billing, nativeModule } = createBilling([buildPurchase()]);

    await billing.purchase('masthead.annual');

    expect(nativeModule.launchPurchaseFlow).toHaveBeenCalledWith('masthead.annual', 'token-1');
  });

  it('passes no token when the same plan is bought again', async () => {
    const { billing, nativeModule } = createBilling([buildPurchase()]);

    await billing.purchase('masthead.monthly');

    expect(nativeModule.launchPurchaseFlow).toHaveBeenCalledWith('masthead.monthly', null);
  });
});

describe('acknowledgement', () => {
  const unacknowledged = buildPurchase({ isAcknowledged: false });

  it('acknowledges the purchase of a completed flow', async () => {
    const flowResult: PurchaseFlowResult = { status: 'completed', purchases: [unacknowledged] };
    const { billing, nativeModule } = createBilling([], flowResult);

    await billing.purchase('masthead.monthly');

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
  });

  it('acknowledges a purchase that completed outside a flow', async () => {
    const { billing, nativeModule } = createBilling([unacknowledged]);

    await billing.currentEntitlement();

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
  });

  it('skips pending and acknowledged purchases', async () => {
    const pending = buildPurchase({ state: 'pending', isAcknowledged: false });
    const { billing, nativeModule } = createBilling([pending, buildPurchase()]);

    await billing.currentEntitlement();

    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('grants access when the acknowledgement fails', async () => {
    const { billing, nativeModule } = createBilling([unacknowledged]);
    nativeModule.acknowledgePurchase.mockRejectedValue(STORE_ERROR);

    expect(await billing.currentEntitlement()).toMatchObject({ productId: 'masthead.monthly' });
  });

  it('repeats a failed acknowledgement at the next check', async () => {
    const { billing, nativeModule } = createBilling([unacknowledged]);
    nativeModule.acknowledgePurchase.mockRejectedValueOnce(STORE_ERROR);

    await billing.currentEntitlement();
    await billing.currentEntitlement();

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});

describe('restore', () => {
  it('returns the purchase that the sync found', async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.syncPurchases.mockImplementation(async () => {
      nativeModule.fetchPurchases.mockResolvedValue([buildPurchase()]);
    });

    expect(await billing.restore()).toMatchObject({ productId: 'masthead.monthly' });
  });

  it('is the only method that syncs, since a sync can ask the user to sign in', async () => {
    const { billing, nativeModule } = createBilling();

    await billing.currentEntitlement();
    await billing.purchase('masthead.monthly');

    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('subscribe', () => {
  it('forwards changes until it is unsubscribed', () => {
    const { billing, emitChange } = createBilling();
    const listener = jest.fn();
    const unsubscribe = billing.subscribe(listener);

    emitChange();
    unsubscribe();
    emitChange();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
