CREATE TYPE tournament_status AS ENUM ('upcoming', 'active', 'finished');
CREATE TYPE match_status AS ENUM ('scheduled', 'played', 'cancelled');
CREATE TYPE match_stage AS ENUM
  ('league', 'round_of_16', 'quarterfinal', 'semifinal', 'third_place', 'final');

CREATE TABLE tournaments (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  season text NOT NULL,
  sport text NOT NULL,
  status tournament_status NOT NULL DEFAULT 'upcoming',
  -- The list shows the highest priority first.
  priority integer NOT NULL
    GENERATED ALWAYS AS (CASE status WHEN 'active' THEN 2 WHEN 'upcoming' THEN 1 ELSE 0 END) STORED,
  champion_team_id uuid CHECK (champion_team_id IS NULL OR status = 'finished'),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX tournaments_by_priority ON tournaments (priority, created_at, id);

CREATE TABLE tournament_followers (
  tournament_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (tournament_id, user_id)
);
CREATE INDEX tournament_followers_by_user ON tournament_followers (user_id);

CREATE TABLE teams (
  id uuid PRIMARY KEY,
  tournament_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
  name text NOT NULL,
  group_name text,
  UNIQUE (tournament_id, name),
  -- The target of the foreign keys that keep a team's rows within its tournament.
  UNIQUE (tournament_id, id)
);

ALTER TABLE tournaments ADD FOREIGN KEY (id, champion_team_id)
  REFERENCES teams (tournament_id, id) ON DELETE SET NULL (champion_team_id);

-- A row with neither user_id nor guest_name is the anonymous entry of a deleted account.
CREATE TABLE players (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tournament_id uuid NOT NULL,
  team_id uuid NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  guest_name text CHECK (guest_name IS NULL OR user_id IS NULL),
  FOREIGN KEY (tournament_id, team_id) REFERENCES teams (tournament_id, id) ON DELETE CASCADE,
  UNIQUE (user_id, tournament_id)
);
CREATE INDEX players_by_team ON players (tournament_id, team_id);

CREATE TABLE matches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tournament_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
  home_team_id uuid NOT NULL,
  away_team_id uuid NOT NULL CHECK (away_team_id <> home_team_id),
  starts_at timestamptz(3) NOT NULL,
  status match_status NOT NULL DEFAULT 'scheduled',
  stage match_stage NOT NULL DEFAULT 'league',
  round integer CHECK (round >= 1),
  venue text,
  home_score integer CHECK (home_score >= 0),
  away_score integer CHECK (away_score >= 0),
  home_penalties integer CHECK (home_penalties >= 0),
  away_penalties integer CHECK (away_penalties >= 0),
  FOREIGN KEY (tournament_id, home_team_id) REFERENCES teams (tournament_id, id),
  FOREIGN KEY (tournament_id, away_team_id) REFERENCES teams (tournament_id, id),
  CHECK (status <> 'played' OR num_nulls(home_score, away_score) = 0),
  CHECK (
    num_nonnulls(home_penalties, away_penalties) = 0
    OR (stage <> 'league' AND (home_score = away_score) IS TRUE)
  )
);
CREATE INDEX matches_by_tournament ON matches (tournament_id, starts_at, id);
CREATE INDEX matches_scheduled ON matches (starts_at, id) WHERE status = 'scheduled';

ALTER TABLE posts ADD FOREIGN KEY (tournament_id) REFERENCES tournaments ON DELETE CASCADE;

CREATE TRIGGER propagate_target_change AFTER DELETE ON tournaments
  FOR EACH ROW EXECUTE FUNCTION propagate_target_change();
CREATE TRIGGER propagate_target_change AFTER DELETE ON matches
  FOR EACH ROW EXECUTE FUNCTION propagate_target_change();
