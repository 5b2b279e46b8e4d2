CREATE TYPE rsvp_answer AS ENUM ('going', 'maybe', 'no');

CREATE TABLE events (
  id uuid PRIMARY KEY,
  title text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  place text NOT NULL,
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 3000),
  -- Not checked against going_count, because lowering it removes nobody.
  capacity integer CHECK (capacity > 0),
  cover_key uuid UNIQUE REFERENCES media ON DELETE SET NULL,
  going_count integer NOT NULL DEFAULT 0 CHECK (going_count >= 0),
  is_cancelled boolean NOT NULL DEFAULT false,
  -- The iCalendar SEQUENCE, by which a calendar replaces its earlier copy.
  revision integer NOT NULL DEFAULT 0,
  -- The starts_at that the last reminder announced.
  reminded_starts_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CHECK (ends_at > starts_at)
);
CREATE INDEX events_by_start ON events (starts_at, id);
CREATE INDEX events_by_end ON events (ends_at);
CREATE TRIGGER propagate_target_change AFTER DELETE ON events
  FOR EACH ROW EXECUTE FUNCTION propagate_target_change();

CREATE TABLE rsvps (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  answer rsvp_answer NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX rsvps_by_user ON rsvps (user_id);
CREATE INDEX rsvps_going ON rsvps (event_id, updated_at, user_id) WHERE answer = 'going';

CREATE FUNCTION update_going_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  count_change integer := (NEW.answer = 'going' IS TRUE)::integer - (OLD.answer = 'going' IS TRUE)::integer;
BEGIN
  UPDATE events SET going_count = going_count + count_change
  WHERE id = coalesce(NEW.event_id, OLD.event_id) AND count_change <> 0;
  RETURN NULL;
END $$;
CREATE TRIGGER update_going_count AFTER INSERT OR DELETE OR UPDATE OF answer ON rsvps
  FOR EACH ROW EXECUTE FUNCTION update_going_count();

-- Apart from rsvps, because a member can be admitted without having answered.
CREATE TABLE check_ins (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  checked_in_at timestamptz(3) NOT NULL,
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX check_ins_by_user ON check_ins (user_id);
