-- terms_accepted_at is null for staff accounts, which are created from the command line.
ALTER TABLE users
  ADD is_email_confirmed boolean NOT NULL DEFAULT false,
  ADD terms_accepted_at timestamptz(3);
CREATE INDEX users_with_change_request ON users (created_at, id)
  WHERE requested_full_name IS NOT NULL OR requested_grad_year IS NOT NULL;
CREATE INDEX users_by_email_prefix ON users (email text_pattern_ops);
CREATE INDEX users_by_student_id ON users (student_id) WHERE student_id IS NOT NULL;
CREATE INDEX users_by_status_and_grad_year ON users (status, grad_year);

-- People appear by reference only, so deleting an account removes it from the log.
CREATE TABLE audit_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number integer NOT NULL GENERATED ALWAYS AS IDENTITY UNIQUE,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  -- The endpoint's operation id, HTTP method, and the path segment that names its resource.
  action text NOT NULL,
  method text NOT NULL,
  resource text,
  has_target_user boolean NOT NULL,
  target_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- Only for content that belongs to the school, such as an event.
  target_title text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX audit_entries_by_actor ON audit_entries (actor_id);
CREATE INDEX audit_entries_by_target_user ON audit_entries (target_user_id);
