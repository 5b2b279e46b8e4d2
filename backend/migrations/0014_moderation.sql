CREATE TYPE report_target_type AS ENUM ('post', 'comment', 'photo', 'opportunity', 'user');
CREATE TYPE case_status AS ENUM ('open', 'hidden', 'closed');

-- One row for each item that was reported or hidden, with that item's id.
CREATE TABLE moderation_cases (
  id uuid PRIMARY KEY,
  target_type report_target_type NOT NULL,
  status case_status NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  -- These exist for their foreign keys, which delete the case with its target.
  post_id uuid REFERENCES posts ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE target_type WHEN 'post' THEN id END) STORED,
  comment_id uuid REFERENCES comments ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE target_type WHEN 'comment' THEN id END) STORED,
  photo_id uuid REFERENCES photos ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE target_type WHEN 'photo' THEN id END) STORED,
  opportunity_id uuid REFERENCES opportunities ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE target_type WHEN 'opportunity' THEN id END) STORED,
  user_id uuid REFERENCES users ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE target_type WHEN 'user' THEN id END) STORED
);
CREATE INDEX moderation_cases_by_status ON moderation_cases (status, updated_at, id);
CREATE INDEX moderation_cases_by_post ON moderation_cases (post_id);
CREATE INDEX moderation_cases_by_comment ON moderation_cases (comment_id);
CREATE INDEX moderation_cases_by_photo ON moderation_cases (photo_id);
CREATE INDEX moderation_cases_by_opportunity ON moderation_cases (opportunity_id);
CREATE INDEX moderation_cases_by_user ON moderation_cases (user_id);

-- A case outlives its reports, so that an item is still reviewed after its reporter has left.
CREATE TABLE reports (
  id uuid PRIMARY KEY,
  target_id uuid NOT NULL REFERENCES moderation_cases ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (target_id, reporter_id)
);
CREATE INDEX reports_by_reporter ON reports (reporter_id);

CREATE FUNCTION close_profile_case() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE moderation_cases SET status = 'closed', updated_at = now()
  WHERE user_id = NEW.id AND status = 'open';
  RETURN NULL;
END $$;
CREATE TRIGGER close_profile_case AFTER UPDATE OF status ON users
  FOR EACH ROW WHEN (NEW.status = 'suspended') EXECUTE FUNCTION close_profile_case();

-- An administrator is on neither side of a block.
CREATE FUNCTION delete_admin_blocks() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM blocks WHERE blocker_id = NEW.id OR blocked_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER delete_admin_blocks AFTER UPDATE OF role ON users
  FOR EACH ROW WHEN (NEW.role = 'admin') EXECUTE FUNCTION delete_admin_blocks();
