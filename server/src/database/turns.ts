import type { Pool } from 'pg';
import type { Turn } from '../examiner/turn.js';

/**
 * Returns false, storing nothing, when the sitting is no longer live. A repeated `promptId`
 * replaces the answer, because an insert that reported a failure may have been committed.
 */
export async function insertTurn(pool: Pool, sittingId: string, turn: Turn): Promise<boolean> {
  const { rowCount } = await pool.query({
    name: 'insert-turn',
    text: `INSERT INTO turns (sitting_id, prompt_id, question_index, probed_point_id, prompt_text,
             answer_text, answer_kind, asked_at, answered_at)
           SELECT id, $2, $3, $4, $5, $6, $7, $8, $9
           FROM sittings WHERE id = $1 AND state = 'live' FOR SHARE
           ON CONFLICT (sitting_id, prompt_id) DO UPDATE
             SET answer_text = $6, answer_kind = $7, answered_at = $9`,
    values: [
      sittingId,
      turn.promptId,
      turn.questionIndex,
      turn.probedPointId,
      turn.promptText,
      turn.answerText,
      turn.answerKind,
      turn.askedAt,
      turn.answeredAt,
    ],
  });
  return rowCount === 1;
}

export async function updateTurnMarking(pool: Pool, sittingId: string, turn: Turn): Promise<void> {
  await pool.query({
    name: 'update-turn-marking',
    text: `UPDATE turns SET marking = $3, is_marking_deferred = $4
           WHERE sitting_id = $1 AND prompt_id = $2 AND marking IS NULL`,
    values: [sittingId, turn.promptId, turn.marking, turn.isMarkingDeferred],
  });
}

export async function listTurns(pool: Pool, sittingId: string): Promise<Turn[]> {
  const { rows } = await pool.query<Turn>(
    `SELECT prompt_id AS "promptId", question_index AS "questionIndex",
       probed_point_id AS "probedPointId", prompt_text AS "promptText",
       answer_text AS "answerText", answer_kind AS "answerKind", asked_at AS "askedAt",
       answered_at AS "answeredAt", marking, is_marking_deferred AS "isMarkingDeferred"
     FROM turns WHERE sitting_id = $1 ORDER BY prompt_id`,
    [sittingId],
  );
  return rows;
}
