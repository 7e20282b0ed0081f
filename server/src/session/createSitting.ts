import { randomBytes } from 'node:crypto';
import { addMilliseconds } from '../addMilliseconds.js';
import { ApiError } from '../api/errors.js';
import { runTransaction } from '../database/connection.js';
import { getUsedCount } from '../database/quota.js';
import { listRecentReports } from '../database/reports.js';
import { insertSitting } from '../database/sittings.js';
import { upsertSubscriber } from '../database/subscribers.js';
import type { ModuleId } from '../examiner/questionBank.js';
import { selectQuestions } from '../examiner/selectQuestions.js';
import { hashToken } from '../hashing.js';
import { SITTINGS_PER_MONTH } from '../limits.js';
import type { QuotaPeriod } from '../quotaPeriod.js';
import type { Caller } from '../receipts/CallerIdentifier.js';
import type { Services } from '../services.js';

interface CreatedSitting {
  sittingId: string;
  socketToken: string;
  used: number;
}

/** Creates a sitting in the `starting` state. The quota is checked here but claimed later. */
export async function createSitting(
  services: Services,
  caller: Caller,
  scope: ModuleId[],
  { periodStart, resetDate }: QuotaPeriod,
): Promise<CreatedSitting> {
  if (!caller.isSubscribed) {
    throw new ApiError('not_subscribed', 'The receipt does not show an active subscription');
  }
  const { pool, questionBank, getNow, getRandom, timeouts } = services;
  const now = getNow();

  // A refusal is returned, not thrown, so that the transaction still links a new purchase to its
  // subscriber. Otherwise the same purchase would look unused from the next install.
  const result = await runTransaction(pool, async (client): Promise<CreatedSitting | ApiError> => {
    const subscriberId = await upsertSubscriber(client, caller, periodStart, now);
    const used = await getUsedCount(client, caller, periodStart);
    if (used >= SITTINGS_PER_MONTH) {
      return new ApiError(
        'quota_spent',
        `All ${SITTINGS_PER_MONTH} sittings of this month are used`,
        { resetDate },
      );
    }

    const recentReports = await listRecentReports(client, subscriberId, now);
    const questions = selectQuestions({ questionBank, scope, recentReports, getRandom });
    if (questions.length === 0) {
      return new ApiError('no_questions_in_scope', `No questions for scope ${scope.join(', ')}`);
    }

    const socketToken = randomBytes(32).toString('base64url');
    const sittingId = await insertSitting(client, {
      subscriberId,
      installHash: caller.installHash,
      scope,
      questions,
      socketTokenHash: hashToken(socketToken),
      leaseExpiresAt: addMilliseconds(now, timeouts.leaseMs),
    });
    if (sittingId === null) {
      return new ApiError('sitting_in_progress', 'This subscriber already has a live sitting');
    }
    return { sittingId, socketToken, used };
  });
  if (result instanceof ApiError) throw result;
  return result;
}
