-- The Idempotency-Key of each save, so that a retry whose first answer was lost saves nothing twice.
CREATE TABLE settings_saves (
  beacon_id uuid NOT NULL REFERENCES beacons,
  key_hash bytea NOT NULL,
  PRIMARY KEY (beacon_id, key_hash)
);
