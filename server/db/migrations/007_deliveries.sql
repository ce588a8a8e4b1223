-- For an alert that opened with a stale position or none: which fix its referents are to be told of.
ALTER TABLE alerts ADD COLUMN awaited_fix text CHECK (awaited_fix IN ('any', 'fresh'));

CREATE TABLE deliveries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
  -- Removing a referent removes their deliveries, so they get nothing more.
  membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
  channel text NOT NULL CHECK (channel IN ('email', 'sms', 'push')),
  occasion text NOT NULL
    CHECK (occasion IN ('opened', 'unacknowledged', 'press', 'firstFix', 'closed')),
  pressed_at timestamptz CHECK ((pressed_at IS NOT NULL) = (occasion = 'press')),
  status text NOT NULL DEFAULT 'sending'
    CHECK (status IN ('sending', 'sent', 'delivered', 'failed', 'dropped')),
  queued_at timestamptz NOT NULL
);
CREATE INDEX ON deliveries (alert_id);
CREATE INDEX ON deliveries (membership_id);

-- By session, so that each of a referent's phones gets every push.
CREATE TABLE push_confirmations (
  delivery_id uuid NOT NULL REFERENCES deliveries ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  PRIMARY KEY (delivery_id, session_id)
);
CREATE INDEX ON push_confirmations (session_id);
