import type { Pool, PoolClient } from 'pg';
import type { EndReason } from '../api/socketSchemas.js';
import type { ModuleId, OralQuestion } from '../examiner/questionBank.js';
import { getQuotaPeriod } from '../quotaPeriod.js';
import { runTransaction } from './connection.js';
import { incrementUsedCount } from './quota.js';

const NORMAL_END_REASONS: EndReason[] = ['completed', 'time_limit', 'candidate_ended'];

export interface OpenSitting {
  id: string;
  subscriberId: string;
  questions: OralQuestion[];
}

interface NewSitting {
  subscriberId: string;
  installHash: string;
  scope: ModuleId[];
  questions: OralQuestion[];
  socketTokenHash: string;
  leaseExpiresAt: Date;
}

/** Replaces any sitting that never started. Returns null when the subscriber has a live one. */
export async function insertSitting(
  client: PoolClient,
  sitting: NewSitting,
): Promise<string | null> {
  await client.query('DELETE FROM sittings WHERE subscriber_id = $1 AND started_at IS NULL', [
    sitting.subscriberId,
  ]);
  const { rows } = await client.query<{ id: string }>(
    `INSERT INTO sittings
       (subscriber_id, install_hash, scope, questions, socket_token_hash, lease_expires_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING RETURNING id`,
    [
      sitting.subscriberId,
      sitting.installHash,
      sitting.scope,
      JSON.stringify(sitting.questions),
      sitting.socketTokenHash,
      sitting.leaseExpiresAt,
    ],
  );
  return rows[0]?.id ?? null;
}

export async function consumeSocketToken(
  pool: Pool,
  sittingId: string,
  socketTokenHash: string,
  now: Date,
  leaseExpiresAt: Date,
): Promise<OpenSitting | null> {
  const { rows } = await pool.query<OpenSitting>(
    `UPDATE sittings SET socket_token_hash = NULL, lease_expires_at = $4
     WHERE id = $1 AND socket_token_hash = $2 AND state = 'starting' AND lease_expires_at > $3
     RETURNING id, subscriber_id AS "subscriberId", questions`,
    [sittingId, socketTokenHash, now, leaseExpiresAt],
  );
  return rows[0] ?? null;
}

export type StartResult = { used: number } | { refusal: 'cancelled' | 'quota_spent' };

/** Counts the sitting against the quota and makes it live, both or neither. */
export function startSitting(pool: Pool, sitting: OpenSitting, now: Date): Promise<StartResult> {
  return runTransaction(pool, async (client) => {
    // The subscriber is locked before the sitting, in the same order as creation and deletion.
    await client.query('SELECT FROM subscribers WHERE id = $1 FOR UPDATE', [sitting.subscriberId]);
    const starting = await client.query(
      "SELECT FROM sittings WHERE id = $1 AND state = 'starting' FOR UPDATE",
      [sitting.id],
    );
    if (starting.rowCount === 0) return { refusal: 'cancelled' };

    const used = await incrementUsedCount(
      client,
      sitting.subscriberId,
      getQuotaPeriod(now).periodStart,
    );
    if (used === null) return { refusal: 'quota_spent' };

    await client.query("UPDATE sittings SET state = 'live', started_at = $2 WHERE id = $1", [
      sitting.id,
      now,
    ]);
    return { used };
  });
}

/** Returns false when the sitting was replaced, deleted or closed elsewhere. */
export async function renewLease(pool: Pool, sittingId: string, expiresAt: Date): Promise<boolean> {
  const { rowCount } = await pool.query(
    "UPDATE sittings SET lease_expires_at = $2 WHERE id = $1 AND state IN ('starting', 'live')",
    [sittingId, expiresAt],
  );
  return rowCount === 1;
}

/** Closes the sitting and, if it was live, queues its report job in the same statement. */
export async function closeSitting(
  pool: Pool,
  sittingId: string,
  reason: EndReason,
  now: Date,
): Promise<void> {
  await pool.query(
    `UPDATE sittings SET state = $2, end_reason = $3, ended_at = $4,
       report_due_at = CASE WHEN state = 'live' THEN $4::timestamptz END
     WHERE id = $1 AND state IN ('starting', 'live')`,
    [sittingId, NORMAL_END_REASONS.includes(reason) ? 'ended' : 'failed', reason, now],
  );
}

/** Fails the sittings that no process holds: after a crash, or when no socket ever connected. */
export async function closeAbandonedSittings(pool: Pool, now: Date): Promise<void> {
  await pool.query(
    `UPDATE sittings SET state = 'failed',
       end_reason = CASE WHEN state = 'live' THEN 'server_error' ELSE 'start_timeout' END,
       ended_at = COALESCE(
         (SELECT max(answered_at) FROM turns WHERE sitting_id = sittings.id), started_at, $1),
       report_due_at = CASE WHEN state = 'live' THEN $1::timestamptz END
     WHERE state IN ('starting', 'live') AND lease_expires_at <= $1`,
    [now],
  );
}
