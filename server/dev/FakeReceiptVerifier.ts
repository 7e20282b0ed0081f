import type { Receipt } from '../src/api/httpSchemas.js';
import {
  INVALID_RECEIPT,
  type ReceiptVerification,
  type ReceiptVerifier,
} from '../src/receipts/ReceiptVerifier.js';

const TOKEN_PATTERN = /^(fake|fake-expired|fake-refunded):(.+)$/;

/** `fake:<purchaseId>` is active; `fake-expired:` and `fake-refunded:` are authentic but not. */
export class FakeReceiptVerifier implements ReceiptVerifier {
  async verify({ token }: Receipt): Promise<ReceiptVerification> {
    const [, prefix, purchaseId] = TOKEN_PATTERN.exec(token) ?? [];
    if (purchaseId === undefined) return INVALID_RECEIPT;
    return { isActive: prefix === 'fake', purchaseIds: [purchaseId] };
  }
}
