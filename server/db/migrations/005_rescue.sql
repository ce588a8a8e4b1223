CREATE TABLE rescue_cases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  beacon_id uuid NOT NULL REFERENCES beacons,
  opened_at timestamptz NOT NULL,
  closed_at timestamptz
);
CREATE UNIQUE INDEX one_open_case_per_beacon ON rescue_cases (beacon_id) WHERE closed_at IS NULL;

ALTER TABLE alerts ADD COLUMN case_id uuid REFERENCES rescue_cases;
CREATE INDEX ON alerts (case_id);

CREATE TABLE handoffs (
  alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  handoff_at timestamptz NOT NULL,
  -- Null for a handoff that came when no alert was open, and so was not forwarded.
  case_id uuid REFERENCES rescue_cases,
  UNIQUE (alert_id, user_id)
);
CREATE INDEX ON handoffs (case_id);

CREATE TABLE rescue_messages (
  -- The CAP identifier.
  id uuid PRIMARY KEY,
  case_id uuid NOT NULL REFERENCES rescue_cases,
  number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  sent_at timestamptz NOT NULL,
  accepted_at timestamptz,
  -- Erased once accepted, so that no copy of a name or position outlives its owner's wish.
  xml text,
  CONSTRAINT kept_until_accepted CHECK ((xml IS NULL) = (accepted_at IS NOT NULL))
);
CREATE INDEX ON rescue_messages (case_id, number);
