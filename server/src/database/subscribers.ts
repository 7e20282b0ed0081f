import type { Pool, PoolClient } from 'pg';
import { hashPurchaseMonth } from '../hashing.js';
import type { QuotaPeriod } from '../quotaPeriod.js';
import type { Caller } from '../receipts/CallerIdentifier.js';
import { getOnlyRow, runTransaction } from './connection.js';

/**
 * An SQL expression for the caller's subscriber id; it takes getSubscriberParameters as $1, $2.
 * Array parameters of a prepared statement are passed through a subquery: when the planner can see
 * an array's length, it plans the statement again on every execution.
 */
export const SUBSCRIBER_ID_SQL = `COALESCE(
  (SELECT subscriber_id FROM purchases WHERE purchase_hash = ANY((SELECT $1::text[])::text[])
   ORDER BY array_position($1, purchase_hash) LIMIT 1),
  (SELECT subscriber_id FROM installs WHERE install_hash = $2 ORDER BY last_seen_at DESC LIMIT 1))`;

export function getSubscriberParameters(caller: Caller): [string[], string | null] {
  return [caller.purchaseHashes, caller.canMatchByInstall ? caller.installHash : null];
}

/** Serialises transactions on the same purchase or install, even before either has a row. */
async function lockCaller(client: PoolClient, caller: Caller): Promise<void> {
  await client.query(
    'SELECT pg_advisory_xact_lock(hashtextextended(key, 0)) FROM unnest($1::text[]) key',
    [[...caller.purchaseHashes, caller.installHash].sort()],
  );
}

/**
 * Finds or creates the subscriber of a caller with an authentic receipt, locks it until the
 * transaction ends, and restores any count that an earlier deletion retained.
 */
export async function upsertSubscriber(
  client: PoolClient,
  caller: Caller,
  periodStart: string,
  now: Date,
): Promise<string> {
  await lockCaller(client, caller);
  const { id } = getOnlyRow(
    await client.query<{ id: string }>(
      `INSERT INTO subscribers (id, current_purchase_hash)
       VALUES (COALESCE(${SUBSCRIBER_ID_SQL}, gen_random_uuid()), $3)
       ON CONFLICT (id) DO UPDATE SET current_purchase_hash = $3
       RETURNING id`,
      [...getSubscriberParameters(caller), caller.purchaseHashes[0]],
    ),
  );
  await client.query(
    'INSERT INTO purchases (purchase_hash, subscriber_id) SELECT unnest($1::text[]), $2 ON CONFLICT DO NOTHING',
    [caller.purchaseHashes, id],
  );
  await client.query(
    `INSERT INTO installs (install_hash, subscriber_id, last_seen_at) VALUES ($1, $2, $3)
     ON CONFLICT (install_hash, subscriber_id) DO UPDATE SET last_seen_at = $3`,
    [caller.installHash, id, now],
  );
  await client.query(
    `WITH retained AS (DELETE FROM retained_usage WHERE purchase_month_hash = ANY($1) RETURNING used)
     INSERT INTO quota_usage (subscriber_id, period_start, used)
     SELECT $2, $3, max(used) FROM retained HAVING count(*) > 0
     ON CONFLICT (subscriber_id, period_start)
     DO UPDATE SET used = GREATEST(quota_usage.used, excluded.used)`,
    [caller.purchaseMonthHashes, id, periodStart],
  );
  return id;
}

/** Deletes every subscriber of the caller's install or purchase, retaining this month's count. */
export async function deleteSubscribers(
  pool: Pool,
  caller: Caller,
  period: QuotaPeriod,
  hashSecret: string,
): Promise<void> {
  await runTransaction(pool, async (client) => {
    await lockCaller(client, caller);
    const subscribers = await client.query<{ id: string; purchaseHash: string }>(
      `SELECT id, current_purchase_hash AS "purchaseHash" FROM subscribers
       WHERE id IN (SELECT subscriber_id FROM purchases WHERE purchase_hash = ANY($1)
                    UNION SELECT subscriber_id FROM installs WHERE install_hash = $2)
       ORDER BY id FOR UPDATE`,
      [caller.purchaseHashes, caller.installHash],
    );
    for (const { id, purchaseHash } of subscribers.rows) {
      await client.query(
        `INSERT INTO retained_usage (purchase_month_hash, used, expires_at)
         SELECT $1, used, $2 FROM quota_usage WHERE subscriber_id = $3 AND period_start = $4
         ON CONFLICT (purchase_month_hash)
         DO UPDATE SET used = GREATEST(retained_usage.used, excluded.used)`,
        [
          hashPurchaseMonth(hashSecret, purchaseHash, period.periodStart),
          new Date(period.resetDate),
          id,
          period.periodStart,
        ],
      );
      await client.query('DELETE FROM subscribers WHERE id = $1', [id]);
    }
  });
}
