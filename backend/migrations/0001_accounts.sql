-- A row is 'deleted' from its owner's request until a job has removed it with its data.
CREATE TYPE user_status AS ENUM ('pending', 'approved', 'rejected', 'suspended', 'deleted');
CREATE TYPE user_role AS ENUM ('member', 'admin');

-- Instants have millisecond precision so that a keyset cursor survives JSON unchanged.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  password_hash text NOT NULL,
  full_name text NOT NULL,
  grad_year integer CHECK (grad_year >= 1950),
  country text CHECK (country ~ '^[A-Z]{2}$'),
  city text,
  student_id text,
  photo_key uuid,
  company text,
  career text,
  job_title text,
  bio text CHECK (char_length(bio) <= 300),
  status user_status NOT NULL DEFAULT 'pending',
  role user_role NOT NULL DEFAULT 'member',
  reject_reason text,
  suspend_reason text,
  member_number text UNIQUE,
  requested_full_name text,
  requested_grad_year integer,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  CHECK ((status = 'rejected') = (reject_reason IS NOT NULL))
);
CREATE INDEX users_by_status ON users (status, created_at, id);
CREATE INDEX users_by_creation ON users (created_at, id);
CREATE INDEX users_admins ON users (id) WHERE role = 'admin';

-- A single row instead of a sequence: a rolled-back approval leaves no gap.
CREATE TABLE member_number_counter (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  last_value integer NOT NULL
);
INSERT INTO member_number_counter (last_value) VALUES (0);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TYPE email_code_purpose AS ENUM ('password_reset', 'email_confirmation');

-- code_hash and expires_at are set by the job that sends the code.
CREATE TABLE email_codes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose email_code_purpose NOT NULL,
  request_id uuid NOT NULL UNIQUE,
  email text NOT NULL,
  code_hash text,
  expires_at timestamptz(3),
  attempt_count integer NOT NULL,
  PRIMARY KEY (user_id, purpose)
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  route text NOT NULL,
  key text NOT NULL,
  resource_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, route, key)
);

-- The layout that rate-limiter-flexible expects. Unlogged, so that counting a write costs no fsync.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
