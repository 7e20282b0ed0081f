import type { PoolClient } from 'pg';
import { SITTINGS_PER_MONTH } from '../limits.js';
import { getQuotaPeriod } from '../quotaPeriod.js';
import type { Caller } from '../receipts/CallerIdentifier.js';
import { getOnlyRow, type Queryable } from './connection.js';
import { getSubscriberParameters, SUBSCRIBER_ID_SQL } from './subscribers.js';

/** Writes nothing, so that reading the quota after a deletion creates no row. */
export async function getUsedCount(
  database: Queryable,
  caller: Caller,
  periodStart: string,
): Promise<number> {
  const result = await database.query<{ used: number }>({
    name: 'get-used-count',
    text: `SELECT GREATEST(0,
      (SELECT used FROM quota_usage WHERE subscriber_id = ${SUBSCRIBER_ID_SQL} AND period_start = $3),
      (SELECT max(used) FROM retained_usage
       WHERE purchase_month_hash = ANY((SELECT $4::text[])::text[]))) AS used`,
    values: [...getSubscriberParameters(caller), periodStart, caller.purchaseMonthHashes],
  });
  return getOnlyRow(result).used;
}

/** Returns the new count, or null when the quota is spent. */
export async function incrementUsedCount(
  client: PoolClient,
  subscriberId: string,
  periodStart: string,
): Promise<number | null> {
  const { rows } = await client.query<{ used: number }>(
    `INSERT INTO quota_usage (subscriber_id, period_start, used) VALUES ($1, $2, 1)
     ON CONFLICT (subscriber_id, period_start)
     DO UPDATE SET used = quota_usage.used + 1 WHERE quota_usage.used < $3
     RETURNING used`,
    [subscriberId, periodStart, SITTINGS_PER_MONTH],
  );
  return rows[0]?.used ?? null;
}

export async function deleteExpiredUsage(database: Queryable, now: Date): Promise<void> {
  await database.query('DELETE FROM retained_usage WHERE expires_at <= $1', [now]);
  await database.query('DELETE FROM quota_usage WHERE period_start < $1', [
    getQuotaPeriod(now).periodStart,
  ]);
}
