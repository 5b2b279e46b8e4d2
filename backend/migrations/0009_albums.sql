CREATE TABLE albums (
  id uuid PRIMARY KEY,
  title text NOT NULL,
  year integer NOT NULL,
  -- While it is NULL or hidden, the first visible photo is the cover.
  cover_photo_id uuid UNIQUE,
  photo_count integer NOT NULL DEFAULT 0 CHECK (photo_count >= 0),
  is_draft boolean NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX albums_by_year ON albums (year, created_at, id);
CREATE TRIGGER propagate_target_change AFTER DELETE ON albums
  FOR EACH ROW EXECUTE FUNCTION propagate_target_change();

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  album_id uuid NOT NULL REFERENCES albums ON DELETE CASCADE,
  key uuid NOT NULL UNIQUE REFERENCES media,
  position integer NOT NULL,
  caption text CHECK (char_length(caption) BETWEEN 1 AND 200),
  is_announced boolean NOT NULL DEFAULT false,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX photos_by_album ON photos (album_id, position, id);
CREATE INDEX photos_unannounced ON photos (album_id) WHERE NOT is_announced;
CREATE TRIGGER propagate_target_change AFTER DELETE OR UPDATE OF hidden ON photos
  FOR EACH ROW EXECUTE FUNCTION propagate_target_change();

ALTER TABLE albums ADD FOREIGN KEY (cover_photo_id) REFERENCES photos ON DELETE SET NULL;

CREATE FUNCTION update_photo_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE albums
  SET photo_count = photo_count + (NEW.hidden IS FALSE)::integer - (OLD.hidden IS FALSE)::integer
  WHERE id = coalesce(NEW.album_id, OLD.album_id);
  RETURN NULL;
END $$;
CREATE TRIGGER update_photo_count AFTER INSERT OR DELETE OR UPDATE OF hidden ON photos
  FOR EACH ROW EXECUTE FUNCTION update_photo_count();
