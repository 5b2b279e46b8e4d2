CREATE TABLE credential_codes (
  code text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- When the app replaces the code; it still verifies for a grace period afterwards.
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX credential_codes_by_user ON credential_codes (user_id, expires_at);
