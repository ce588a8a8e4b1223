CREATE TABLE fixes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  beacon_id uuid NOT NULL REFERENCES beacons,
  fix_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  lat latitude NOT NULL,
  lon longitude NOT NULL,
  accuracy_m integer NOT NULL CHECK (accuracy_m >= 0),
  battery_pct percent,
  moving boolean NOT NULL,
  transport text NOT NULL CHECK (transport IN ('data', 'sms')),
  UNIQUE (beacon_id, fix_at)
);

-- The alarm numbers that have been acted on.
CREATE TABLE alarms (
  beacon_id uuid NOT NULL REFERENCES beacons,
  number bigint NOT NULL,
  PRIMARY KEY (beacon_id, number)
);

CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  beacon_id uuid NOT NULL REFERENCES beacons,
  type alert_type NOT NULL,
  state text NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'acknowledged', 'closed')),
  started_at timestamptz NOT NULL,
  start_fix_id bigint REFERENCES fixes ON DELETE SET NULL,
  acknowledged_by uuid REFERENCES users ON DELETE SET NULL,
  acknowledged_at timestamptz,
  closed_by uuid REFERENCES users ON DELETE SET NULL,
  closed_at timestamptz,
  close_reason text CHECK (close_reason IN ('rescued', 'falseAlarm', 'other')),
  rescue_handoff_at timestamptz,
  CONSTRAINT acknowledged_has_time CHECK (state <> 'acknowledged' OR acknowledged_at IS NOT NULL),
  CONSTRAINT closed_has_reason CHECK ((state = 'closed') = ((closed_at, close_reason) IS NOT NULL))
);
CREATE INDEX ON alerts (beacon_id, started_at);
CREATE INDEX ON alerts (start_fix_id);
CREATE UNIQUE INDEX one_open_alert_per_type ON alerts (beacon_id, type) WHERE state <> 'closed';
