CREATE TYPE connection_status AS ENUM ('requested', 'accepted', 'declined');

CREATE TABLE connections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  from_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  to_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status connection_status NOT NULL,
  created_at timestamptz(3) NOT NULL,
  responded_at timestamptz(3),
  CHECK (from_id <> to_id)
);
CREATE UNIQUE INDEX connections_pair ON connections (least(from_id, to_id), greatest(from_id, to_id));
CREATE INDEX connections_by_sender ON connections (from_id, to_id) INCLUDE (status);
CREATE INDEX connections_by_recipient ON connections (to_id, from_id) INCLUDE (status);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id, blocker_id);
