import { systemClock } from '../clock/systemClock';
import type { Billing } from './Billing';
import NativeStoreBilling from './NativeStoreBilling';
import { StoreBilling } from './StoreBilling';

export const nativeBilling: Billing = new StoreBilling(NativeStoreBilling, systemClock);
