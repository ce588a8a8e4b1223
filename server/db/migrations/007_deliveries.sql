-- For an alert that opened with a stale position or none: which fix its referents are to be told of.
ALTER TABLE alerts ADD COLUMN awaited_fix text CHECK (awaited_fix IN ('any', 'fresh'));

CREATE TABLE deliveries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
  -- Removing a referent removes their deliveries, so they get nothing more.
  membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
  -- The membership's own, repeated so that a phone's pushes are found without a join.
  user_id uuid NOT NULL,
  channel text NOT NULL CHECK (channel IN ('email', 'sms', 'push')),
  occasion text NOT NULL
    CHECK (occasion IN ('opened', 'unacknowledged', 'press', 'firstFix', 'closed')),
  pressed_at timestamptz CHECK ((pressed_at IS NOT NULL) = (occasion = 'press')),
  status text NOT NULL DEFAULT 'sending'
    CHECK (status IN ('sending', 'sent', 'delivered', 'failed', 'dropped')),
  queued_at timestamptz NOT NULL,
  -- When it stops being worth sending: at its alert's closing, or an hour on for a closing notice.
  expires_at timestamptz NOT NULL,
  -- The sessions that confirmed a push, so that each of a referent's phones gets it.
  confirmed_by uuid[] NOT NULL DEFAULT '{}'
);
CREATE INDEX ON deliveries (alert_id);
CREATE INDEX ON deliveries (membership_id);
CREATE INDEX ON deliveries (user_id, expires_at) WHERE channel = 'push';
