CREATE TYPE member_role AS ENUM ('owner', 'wearer', 'referent');
CREATE TYPE alert_type AS ENUM ('manual', 'zone', 'immobility');
CREATE DOMAIN gps_interval AS smallint CHECK (VALUE IN (5, 10, 15, 20));
CREATE DOMAIN percent AS smallint CHECK (VALUE BETWEEN 0 AND 100);
CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);

CREATE TABLE beacons (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),

  -- From the factory.
  number bigint NOT NULL UNIQUE,
  serial text NOT NULL,
  code_hash bytea NOT NULL,
  sealed_key bytea NOT NULL,
  sim_number text NOT NULL,
  firmware text NOT NULL,

  -- From linking. A beacon without an owner is unlinked.
  owner_id uuid REFERENCES users,
  owner_role member_role NOT NULL DEFAULT 'owner' CHECK (owner_role = 'owner'),
  name text CHECK (char_length(name) BETWEEN 1 AND 80),
  subscription_ends_at date,
  erased_at timestamptz,

  -- From its reports.
  last_sequence bigint,
  powered_on boolean NOT NULL DEFAULT false,
  battery_pct percent,
  reported_interval_min gps_interval NOT NULL DEFAULT 10,
  applied_version integer NOT NULL DEFAULT 0,
  last_fix_at timestamptz
);
CREATE INDEX ON beacons (owner_id);

CREATE TABLE beacon_settings (
  beacon_id uuid PRIMARY KEY REFERENCES beacons,
  version integer NOT NULL DEFAULT 0,
  gps_interval_min gps_interval NOT NULL DEFAULT 10,
  immobility_enabled boolean NOT NULL DEFAULT false,
  share_mode text NOT NULL DEFAULT 'alertOnly' CHECK (share_mode IN ('always', 'alertOnly')),
  zone_enabled boolean NOT NULL DEFAULT false,
  zone_lat latitude,
  zone_lon longitude,
  zone_radius_m integer NOT NULL DEFAULT 1000 CHECK (zone_radius_m BETWEEN 100 AND 20000),
  updated_by uuid REFERENCES users ON DELETE SET NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT zone_has_centre CHECK (NOT zone_enabled OR (zone_lat, zone_lon) IS NOT NULL)
);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  beacon_id uuid NOT NULL REFERENCES beacons,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role member_role NOT NULL,
  slot smallint NOT NULL,
  status text NOT NULL CHECK (status IN ('invited', 'active', 'declined')),
  invited_at timestamptz NOT NULL,
  UNIQUE (beacon_id, user_id, role),
  CONSTRAINT slot_exists CHECK (slot = 1 OR (role = 'referent' AND slot IN (2, 3)))
);
CREATE INDEX ON memberships (user_id);

-- With slot_exists: at most one owner, one wearer and three referents, invited or active.
CREATE UNIQUE INDEX one_member_per_slot ON memberships (beacon_id, role, slot)
  WHERE status <> 'declined';

-- And at least one owner. A foreign key cannot hold a constant, hence the owner_role column.
ALTER TABLE beacons ADD CONSTRAINT owner_is_member
  FOREIGN KEY (id, owner_id, owner_role) REFERENCES memberships (beacon_id, user_id, role)
  DEFERRABLE INITIALLY DEFERRED;

-- Without a row, every channel is on.
CREATE TABLE channel_prefs (
  membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
  alert_type alert_type NOT NULL,
  email boolean NOT NULL,
  sms boolean NOT NULL,
  push boolean NOT NULL,
  PRIMARY KEY (membership_id, alert_type)
);
