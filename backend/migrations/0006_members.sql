-- The server derives sort_name and search_document from the profile (members/search-document.ts),
-- so that neither depends on the database's locale or on an extension.
ALTER TABLE users
  ADD nickname text,
  ADD name_at_school text,
  ADD phone text,
  ADD shares_email boolean NOT NULL DEFAULT false,
  ADD shares_phone boolean NOT NULL DEFAULT false,
  ADD sort_name text COLLATE "C" NOT NULL DEFAULT '',
  ADD search_document tsvector NOT NULL DEFAULT '';
CREATE INDEX users_by_name ON users (sort_name, id);
CREATE INDEX users_by_grad_year ON users (grad_year, sort_name, id);
CREATE INDEX users_by_country ON users (country, sort_name, id);
CREATE INDEX users_by_search_document ON users USING gin (search_document) WITH (fastupdate = off);

-- The sender cancelled a request that was already declined. The row stays, to keep the waiting period.
ALTER TABLE connections ADD is_withdrawn boolean NOT NULL DEFAULT false;

-- Every word that some user's search_document holds: the dictionary for correcting typos.
CREATE TABLE search_words (
  word text COLLATE "C" PRIMARY KEY,
  user_count integer NOT NULL
) WITH (fillfactor = 70);

-- The word, and the word without each of its letters. Two words one edit apart share a variant.
-- The cost makes the planner prefer the index even while the table is small.
CREATE FUNCTION list_deletion_variants(word text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE COST 1000 AS $$
DECLARE
  variants text[] := ARRAY[word];
BEGIN
  FOR letter_index IN 1..char_length(word) LOOP
    variants := variants || overlay(word PLACING '' FROM letter_index FOR 1);
  END LOOP;
  RETURN variants;
END $$;
CREATE INDEX search_words_by_variant ON search_words
  USING gin (list_deletion_variants(word)) WITH (fastupdate = off);

CREATE FUNCTION update_search_words() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  added_words text[];
  removed_words text[];
BEGIN
  IF TG_OP <> 'DELETE' THEN
    added_words := array(SELECT unnest(tsvector_to_array(search_document)) FROM new_users);
  END IF;
  IF TG_OP <> 'INSERT' THEN
    removed_words := array(SELECT unnest(tsvector_to_array(search_document)) FROM old_users);
  END IF;
  -- Rows are locked in word order, so that concurrent writes cannot deadlock.
  INSERT INTO search_words (word, user_count)
  SELECT word, sum(delta)
  FROM (SELECT unnest(added_words), 1 UNION ALL SELECT unnest(removed_words), -1) AS changes (word, delta)
  WHERE left(word, 1) NOT IN ('@', '#')
  GROUP BY word HAVING sum(delta) <> 0 ORDER BY word
  ON CONFLICT (word) DO UPDATE SET user_count = search_words.user_count + excluded.user_count;
  DELETE FROM search_words WHERE word = ANY (removed_words) AND user_count = 0;
  RETURN NULL;
END $$;
CREATE TRIGGER add_search_words AFTER INSERT ON users
  REFERENCING NEW TABLE AS new_users EXECUTE FUNCTION update_search_words();
CREATE TRIGGER update_search_words AFTER UPDATE ON users
  REFERENCING OLD TABLE AS old_users NEW TABLE AS new_users EXECUTE FUNCTION update_search_words();
CREATE TRIGGER remove_search_words AFTER DELETE ON users
  REFERENCING OLD TABLE AS old_users EXECUTE FUNCTION update_search_words();
