-- An address that waits for its mailed code.
CREATE TABLE email_changes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  email text NOT NULL,
  code_hash bytea NOT NULL,
  sent_at timestamptz NOT NULL
);
