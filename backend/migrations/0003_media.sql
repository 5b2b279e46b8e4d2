CREATE TYPE media_kind AS ENUM ('photo', 'video');

CREATE TABLE media (
  key uuid PRIMARY KEY,
  -- The uploader; NULL once the file belongs to the school.
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  -- The id of the row, in any table, that shows the file; NULL until attached.
  target_id uuid,
  kind media_kind NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  thumbhash text,
  -- The length of each stored size; NULL until every file has been stored.
  byte_counts jsonb,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX media_by_target ON media (target_id);
CREATE INDEX media_by_owner ON media (owner_id);

ALTER TABLE users ADD FOREIGN KEY (photo_key) REFERENCES media ON DELETE SET NULL;
CREATE INDEX users_by_photo ON users (photo_key) WHERE photo_key IS NOT NULL;

-- However a row is deleted, the job that removes its files commits with it.
CREATE FUNCTION enqueue_media_file_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('delete_media_files', json_build_object('key', OLD.key), priority => 10);
  RETURN NULL;
END $$;
CREATE TRIGGER enqueue_media_file_deletion AFTER DELETE ON media
  FOR EACH ROW EXECUTE FUNCTION enqueue_media_file_deletion();
