import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface StoreProduct {
  productId: string;
  displayPrice: string;
  price: number;
  currencyCode: string;
}

export interface StorePurchase {
  store: 'app_store' | 'google_play';
  productId: string;
  /** What the server verifies: StoreKit's signed transaction or Play's purchase token. */
  token: string;
  /** `pending` awaits payment. `replaced` was upgraded to another plan. */
  state: 'purchased' | 'pending' | 'replaced';
  /** Always true on the App Store, where the module finishes each transaction on arrival. */
  isAcknowledged: boolean;
  purchasedAtMs: number;
  /** Absent on Play, which gives the device no expiry. */
  expiresAtMs?: number;
}

export interface PurchaseFlowResult {
  status: 'completed' | 'pending' | 'cancelled' | 'alreadyOwned';
  /** Empty unless `status` is `completed`. */
  purchases: StorePurchase[];
}

/** The contract of the Swift and Kotlin modules. Each method rejects when the store fails. */
export interface Spec extends TurboModule {
  fetchProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Resolves with the subscriptions that are not expired, refunded, paused or on hold. */
  fetchPurchases(): Promise<StorePurchase[]>;
  /** Play needs `replacedToken` for a plan change. StoreKit uses the subscription group. */
  launchPurchaseFlow(productId: string, replacedToken: string | null): Promise<PurchaseFlowResult>;
  acknowledgePurchase(token: string): Promise<void>;
  /** Reloads the account's purchases. The App Store may ask the user to sign in. */
  syncPurchases(): Promise<void>;
  /** Reports a change outside a purchase flow, such as a renewal or an approved payment. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
