CREATE TYPE opportunity_type AS ENUM ('job', 'benefit');

CREATE TABLE opportunities (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type opportunity_type NOT NULL,
  title text NOT NULL,
  organization text NOT NULL,
  city text NOT NULL,
  -- normalizeSearchText(city), which the city filter compares.
  normalized_city text NOT NULL,
  description text NOT NULL CHECK (char_length(description) <= 3000),
  contact text NOT NULL,
  expires_at date NOT NULL,
  is_official boolean NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX opportunities_by_creation ON opportunities (created_at, id);
CREATE INDEX opportunities_by_expiry ON opportunities (expires_at);
CREATE INDEX opportunities_by_city ON opportunities (normalized_city, expires_at);
CREATE INDEX opportunities_by_author ON opportunities (author_id);

CREATE TRIGGER propagate_target_change AFTER DELETE OR UPDATE OF hidden ON opportunities
  FOR EACH ROW EXECUTE FUNCTION propagate_target_change();
