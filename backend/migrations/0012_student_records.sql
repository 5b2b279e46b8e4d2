CREATE TABLE record_imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  file_name text,
  added_count integer NOT NULL,
  updated_count integer NOT NULL,
  created_at timestamptz(3) NOT NULL
);

-- The server derives the keys, sort_name and search_document (student-records/record-keys.ts).
CREATE TABLE student_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  import_id uuid NOT NULL,
  full_name text NOT NULL,
  grad_year integer NOT NULL CHECK (grad_year >= 1950),
  student_id text,
  email text COLLATE "C",
  student_id_key text COLLATE "C",
  name_key text COLLATE "C" NOT NULL,
  sort_name text COLLATE "C" NOT NULL,
  search_document tsvector NOT NULL
);
CREATE INDEX student_records_by_name ON student_records (sort_name, id);
CREATE INDEX student_records_by_student_id ON student_records (student_id_key) WHERE student_id_key IS NOT NULL;
CREATE INDEX student_records_by_email ON student_records (email) WHERE email IS NOT NULL;
CREATE INDEX student_records_by_search_document ON student_records USING gin (search_document);

-- In place of a foreign key on import_id, which would run one check for each imported row.
CREATE FUNCTION delete_imported_records() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM student_records WHERE import_id = OLD.id;
  RETURN NULL;
END $$;
CREATE TRIGGER delete_imported_records AFTER DELETE ON record_imports
  FOR EACH ROW EXECUTE FUNCTION delete_imported_records();

-- What a record held before an import updated it, so that the import can be undone.
CREATE TABLE record_revisions (
  import_id uuid NOT NULL REFERENCES record_imports ON DELETE CASCADE,
  record_id uuid NOT NULL REFERENCES student_records ON DELETE CASCADE,
  records_version integer NOT NULL,
  adds_student_id boolean NOT NULL,
  changes_email boolean NOT NULL,
  previous_email text,
  PRIMARY KEY (record_id, import_id)
);
CREATE INDEX record_revisions_by_import ON record_revisions (import_id);

-- Increases with every change to the records. Its row lock serializes those changes.
CREATE TABLE records_version_counter (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  last_value integer NOT NULL
);
INSERT INTO records_version_counter (last_value) VALUES (0);

-- The best record, or none, for an account under review. Valid while both versions are current.
CREATE TABLE record_matches (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  user_version integer NOT NULL,
  records_version integer NOT NULL,
  record_id uuid REFERENCES student_records ON DELETE CASCADE,
  reasons text[] NOT NULL,
  is_conclusive boolean NOT NULL,
  is_ambiguous boolean NOT NULL,
  -- The sort_name values under which the record's owner may already be a member.
  name_variants text[] NOT NULL
);
CREATE INDEX record_matches_by_record ON record_matches (record_id);

-- The record that an account matched when it was approved.
CREATE TABLE record_claims (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  record_id uuid NOT NULL REFERENCES student_records ON DELETE CASCADE
);
CREATE INDEX record_claims_by_record ON record_claims (record_id);
