-- Up Migration

CREATE TABLE subscribers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The purchase that last started a sitting; the retained count is keyed on it at deletion.
  current_purchase_hash text NOT NULL
);

CREATE TABLE purchases (
  purchase_hash text PRIMARY KEY,
  subscriber_id uuid NOT NULL REFERENCES subscribers ON DELETE CASCADE
);
CREATE INDEX ON purchases (subscriber_id);

CREATE TABLE installs (
  install_hash text NOT NULL,
  subscriber_id uuid NOT NULL REFERENCES subscribers ON DELETE CASCADE,
  last_seen_at timestamptz NOT NULL,
  PRIMARY KEY (install_hash, subscriber_id)
);
CREATE INDEX ON installs (subscriber_id);

CREATE TABLE quota_usage (
  subscriber_id uuid NOT NULL REFERENCES subscribers ON DELETE CASCADE,
  period_start date NOT NULL,
  used integer NOT NULL CHECK (used >= 0),
  PRIMARY KEY (subscriber_id, period_start)
);

-- Survives DELETE /me until expires_at, the end of the month.
CREATE TABLE retained_usage (
  purchase_month_hash text PRIMARY KEY,
  used integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sittings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  subscriber_id uuid NOT NULL REFERENCES subscribers ON DELETE CASCADE,
  install_hash text NOT NULL,
  state text NOT NULL DEFAULT 'starting'
    CHECK (state IN ('starting', 'live', 'ended', 'failed', 'reported')),
  scope text[] NOT NULL,
  -- A snapshot, so that a later edit of the bank cannot change how this sitting is marked.
  questions jsonb NOT NULL,
  socket_token_hash text,
  lease_expires_at timestamptz NOT NULL,
  -- Set in the transaction that claims the quota.
  started_at timestamptz,
  ended_at timestamptz,
  end_reason text,
  report_due_at timestamptz,
  report_attempt_count integer NOT NULL DEFAULT 0,
  report jsonb
);
CREATE INDEX ON sittings (subscriber_id, started_at);
CREATE UNIQUE INDEX sittings_one_open_per_subscriber ON sittings (subscriber_id)
  WHERE state IN ('starting', 'live');
CREATE INDEX ON sittings (report_due_at) WHERE report_due_at IS NOT NULL;

CREATE TABLE turns (
  sitting_id uuid NOT NULL REFERENCES sittings ON DELETE CASCADE,
  prompt_id integer NOT NULL,
  question_index integer NOT NULL,
  probed_point_id text,
  prompt_text text NOT NULL,
  answer_text text NOT NULL,
  answer_kind text NOT NULL CHECK (answer_kind IN ('spoken', 'typed', 'dont_know')),
  asked_at timestamptz NOT NULL,
  answered_at timestamptz NOT NULL,
  marking jsonb,
  -- True when marking failed during the sitting and the examiner moved on without probing.
  is_marking_deferred boolean NOT NULL DEFAULT false,
  PRIMARY KEY (sitting_id, prompt_id)
);

-- Down Migration

DROP TABLE turns, sittings, retained_usage, quota_usage, installs, purchases, subscribers;
