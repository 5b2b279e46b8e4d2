CREATE TYPE notification_category AS ENUM
  ('wall', 'connections', 'events', 'cup', 'opportunities', 'gallery', 'account');
CREATE TYPE push_platform AS ENUM ('ios', 'android');

-- The text is stored once, however many members receive it.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  category notification_category NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  target_route text NOT NULL,
  -- The ids of the rows, in any table, that the notification is about.
  target_ids uuid[] NOT NULL,
  hidden_target_count integer NOT NULL DEFAULT 0,
  hidden boolean NOT NULL GENERATED ALWAYS AS (hidden_target_count > 0) STORED,
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX notifications_by_target ON notifications USING gin (target_ids) WITH (fastupdate = off);
CREATE INDEX notifications_by_actor ON notifications (actor_id);

CREATE TABLE notification_recipients (
  notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  PRIMARY KEY (notification_id, user_id)
);
CREATE INDEX notification_recipients_by_user ON notification_recipients (user_id, created_at, notification_id);

CREATE TABLE muted_categories (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category notification_category NOT NULL CHECK (category <> 'account'),
  PRIMARY KEY (user_id, category)
);

-- A device's token belongs to the one session that registered it last.
CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  platform push_platform NOT NULL
);
CREATE INDEX push_tokens_by_session ON push_tokens (session_id);

-- For every table whose rows are targets of media or notifications, as a row trigger
-- AFTER DELETE, or AFTER DELETE OR UPDATE OF hidden: both follow their target.
CREATE FUNCTION propagate_target_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' THEN
    DELETE FROM media WHERE target_id = OLD.id;
    DELETE FROM notifications WHERE target_ids @> ARRAY[OLD.id];
  ELSIF NEW.hidden <> OLD.hidden THEN
    UPDATE media SET hidden = NEW.hidden WHERE target_id = NEW.id;
    UPDATE notifications
    SET hidden_target_count = greatest(hidden_target_count + CASE WHEN NEW.hidden THEN 1 ELSE -1 END, 0)
    WHERE target_ids @> ARRAY[NEW.id];
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER propagate_target_change AFTER DELETE ON users
  FOR EACH ROW EXECUTE FUNCTION propagate_target_change();
CREATE TRIGGER propagate_target_change AFTER DELETE ON connections
  FOR EACH ROW EXECUTE FUNCTION propagate_target_change();
