CREATE TABLE meals (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  rev bigint NOT NULL,
  taken_at timestamptz NOT NULL,
  time_zone text NOT NULL,
  local_date date NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'scored', 'failed')),
  photo_key text,
  title text,
  items jsonb NOT NULL,
  kcal integer NOT NULL,
  protein_g numeric NOT NULL,
  carbs_g numeric NOT NULL,
  fat_g numeric NOT NULL,
  slot text,
  context jsonb,
  fuel_score integer CHECK (fuel_score BETWEEN 0 AND 100),
  tip text,
  PRIMARY KEY (profile_id, id)
);
CREATE INDEX ON meals (profile_id, rev);
CREATE INDEX ON meals (profile_id, local_date);
-- Serves the periodic search for unfinished scans across all players.
CREATE INDEX ON meals (taken_at) WHERE status = 'pending';

CREATE TABLE meal_photos (
  profile_id uuid NOT NULL,
  meal_id uuid NOT NULL,
  photo bytea NOT NULL,
  thumbnail bytea NOT NULL,
  PRIMARY KEY (profile_id, meal_id),
  FOREIGN KEY (profile_id, meal_id) REFERENCES meals ON DELETE CASCADE
);
-- JPEG data does not compress further.
ALTER TABLE meal_photos ALTER photo SET STORAGE EXTERNAL, ALTER thumbnail SET STORAGE EXTERNAL;

CREATE TABLE scan_reservations (
  profile_id uuid NOT NULL,
  meal_id uuid NOT NULL,
  local_date date NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (profile_id, meal_id),
  FOREIGN KEY (profile_id, meal_id) REFERENCES meals ON DELETE CASCADE
);

CREATE TABLE scan_charges (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  rev bigint NOT NULL,
  local_date date NOT NULL,
  PRIMARY KEY (profile_id, id)
);
CREATE INDEX ON scan_charges (profile_id, rev);
CREATE INDEX ON scan_charges (profile_id, local_date);

CREATE TABLE hydration_entries (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  rev bigint NOT NULL,
  at timestamptz NOT NULL,
  local_date date NOT NULL,
  ml integer NOT NULL CHECK (ml > 0),
  PRIMARY KEY (profile_id, id)
);
CREATE INDEX ON hydration_entries (profile_id, rev);

CREATE TABLE schedule_events (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  rev bigint NOT NULL,
  type text NOT NULL CHECK (type IN ('game', 'practice')),
  starts_at timestamptz NOT NULL,
  time_zone text NOT NULL,
  local_date date NOT NULL,
  title text NOT NULL,
  opponent text,
  location text,
  series_id uuid,
  PRIMARY KEY (profile_id, id)
);
CREATE INDEX ON schedule_events (profile_id, rev);
CREATE INDEX ON schedule_events (profile_id, local_date);

CREATE TABLE game_logs (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  rev bigint NOT NULL,
  -- Not a foreign key: a log outlives its event.
  event_id uuid,
  opponent text,
  played_on date NOT NULL,
  minutes integer NOT NULL,
  pts integer NOT NULL,
  reb integer NOT NULL,
  ast integer NOT NULL,
  fgm integer NOT NULL,
  fga integer NOT NULL,
  tpm integer NOT NULL,
  tpa integer NOT NULL,
  ftm integer NOT NULL,
  fta integer NOT NULL,
  PRIMARY KEY (profile_id, id),
  UNIQUE (profile_id, event_id)
);
CREATE INDEX ON game_logs (profile_id, rev);
