import { Emitter } from './Emitter';

/** The conditions that the fakes simulate. The developer panel and the tests change them. */
export interface SimulatedConditions {
  isOffline: boolean;
  isMicrophoneDenied: boolean;
  /** Another app holds the microphone, as during a phone call. */
  isMicrophoneBusy: boolean;
  /** What the fake recorder hears. Empty is silence. */
  spokenAnswer: string;
  areNotificationsDenied: boolean;
  clockOffsetMs: number;
  isStoreUnavailable: boolean;
  /** `hang` never settles, as when the store's payment sheet stays open. */
  nextPurchase: 'purchased' | 'pending' | 'cancelled' | 'failed' | 'hang';
  /** The subscription that the fake store holds. Its id keys the oral quota on the server. */
  subscription: { purchaseId: string; productId: string; expiresAt: string } | null;
}

export const DEFAULT_CONDITIONS: SimulatedConditions = {
  isOffline: false,
  isMicrophoneDenied: false,
  isMicrophoneBusy: false,
  spokenAnswer: 'I would keep a proper look-out, slow to a safe speed and call the Master.',
  areNotificationsDenied: false,
  clockOffsetMs: 0,
  isStoreUnavailable: false,
  nextPurchase: 'purchased',
  subscription: null,
};

export class DeviceSimulator {
  private readonly changes = new Emitter<Partial<SimulatedConditions>>();
  private conditions: SimulatedConditions;

  readonly subscribe = this.changes.subscribe;

  constructor(initialConditions: Partial<SimulatedConditions> = {}) {
    this.conditions = { ...DEFAULT_CONDITIONS, ...initialConditions };
  }

  getConditions = (): SimulatedConditions => this.conditions;

  update(change: Partial<SimulatedConditions>): void {
    this.conditions = { ...this.conditions, ...change };
    this.changes.emit(change);
  }
}
