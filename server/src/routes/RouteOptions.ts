import type { CallerIdentifier } from '../receipts/CallerIdentifier.js';
import type { Services } from '../services.js';

export interface RouteOptions {
  services: Services;
  callerIdentifier: CallerIdentifier;
  publicUrl: string | undefined;
}
