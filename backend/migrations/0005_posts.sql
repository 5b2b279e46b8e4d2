CREATE TABLE posts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A copy of users.grad_year, so that one index serves a class's feed.
  author_grad_year integer,
  -- NULL for a post on the wall.
  tournament_id uuid,
  text text NOT NULL CHECK (char_length(text) <= 2000),
  -- These three never change, and spare the feed a lookup for each post.
  attachments jsonb,
  has_mentions boolean NOT NULL DEFAULT false,
  poll_closes_at timestamptz(3),
  like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  comment_count integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
) WITH (fillfactor = 90);
CREATE INDEX posts_wall ON posts (created_at, id) WHERE tournament_id IS NULL AND NOT hidden;
CREATE INDEX posts_by_class ON posts (author_grad_year, created_at, id)
  WHERE tournament_id IS NULL AND NOT hidden;
CREATE INDEX posts_by_tournament ON posts (tournament_id, created_at, id) WHERE tournament_id IS NOT NULL;
CREATE INDEX posts_by_author ON posts (author_id);

CREATE TABLE mentions (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- UTF-16 offsets into posts.text.
  start_offset integer NOT NULL,
  end_offset integer NOT NULL CHECK (end_offset > start_offset),
  PRIMARY KEY (post_id, start_offset)
);
CREATE INDEX mentions_by_user ON mentions (user_id);

CREATE TABLE poll_options (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  position integer NOT NULL,
  label text NOT NULL,
  vote_count integer NOT NULL DEFAULT 0 CHECK (vote_count >= 0),
  PRIMARY KEY (post_id, id)
);

CREATE TABLE poll_votes (
  post_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  option_id uuid NOT NULL,
  PRIMARY KEY (post_id, user_id),
  FOREIGN KEY (post_id, option_id) REFERENCES poll_options ON DELETE CASCADE
);
CREATE INDEX poll_votes_by_user ON poll_votes (user_id);

CREATE TABLE likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (user_id, post_id)
);
CREATE INDEX likes_by_post ON likes (post_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX comments_by_post ON comments (post_id, created_at, id);
CREATE INDEX comments_by_author ON comments (author_id);

-- Triggers maintain the counters, so that they also follow cascading deletes and moderation.
CREATE FUNCTION update_like_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET like_count = like_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END $$;
CREATE TRIGGER update_like_count AFTER INSERT OR DELETE ON likes
  FOR EACH ROW EXECUTE FUNCTION update_like_count();

CREATE FUNCTION update_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts
  SET comment_count = comment_count + (NEW.hidden IS FALSE)::integer - (OLD.hidden IS FALSE)::integer
  WHERE id = coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END $$;
CREATE TRIGGER update_comment_count AFTER INSERT OR DELETE OR UPDATE OF hidden ON comments
  FOR EACH ROW EXECUTE FUNCTION update_comment_count();

CREATE FUNCTION update_vote_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE poll_options SET vote_count = vote_count - 1 WHERE post_id = OLD.post_id AND id = OLD.option_id;
  UPDATE poll_options SET vote_count = vote_count + 1 WHERE post_id = NEW.post_id AND id = NEW.option_id;
  RETURN NULL;
END $$;
CREATE TRIGGER update_vote_count AFTER INSERT OR DELETE OR UPDATE ON poll_votes
  FOR EACH ROW EXECUTE FUNCTION update_vote_count();

CREATE FUNCTION update_author_grad_year() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET author_grad_year = NEW.grad_year WHERE author_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER update_author_grad_year AFTER UPDATE OF grad_year ON users
  FOR EACH ROW WHEN (NEW.grad_year IS DISTINCT FROM OLD.grad_year)
  EXECUTE FUNCTION update_author_grad_year();

CREATE TRIGGER propagate_target_change AFTER DELETE OR UPDATE OF hidden ON posts
  FOR EACH ROW EXECUTE FUNCTION propagate_target_change();
CREATE TRIGGER propagate_target_change AFTER DELETE OR UPDATE OF hidden ON comments
  FOR EACH ROW EXECUTE FUNCTION propagate_target_change();
