CREATE TABLE profiles (
  id uuid PRIMARY KEY,
  auth_id uuid NOT NULL UNIQUE REFERENCES accounts ON DELETE CASCADE,
  -- Incremented by every write transaction. It is the sync cursor, and its row lock serializes a player's writes.
  rev bigint NOT NULL DEFAULT 1,
  position text NOT NULL,
  level text NOT NULL,
  height_cm integer NOT NULL,
  weight_kg numeric NOT NULL,
  birth_date date NOT NULL,
  training_days integer[] NOT NULL,
  goals text[] NOT NULL,
  dietary_needs text[] NOT NULL,
  units text NOT NULL,
  time_zone text NOT NULL,
  reminders_enabled boolean NOT NULL,
  archetype text NOT NULL,
  handle text NOT NULL UNIQUE,
  leaderboard_opt_in boolean NOT NULL,
  xp integer NOT NULL CHECK (xp >= 0),
  tier integer NOT NULL,
  celebrated_tier integer NOT NULL,
  pro_until timestamptz,
  disclaimer_accepted_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE tombstones (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  kind text NOT NULL,
  id uuid NOT NULL,
  rev bigint NOT NULL,
  PRIMARY KEY (profile_id, kind, id)
);
CREATE INDEX ON tombstones (profile_id, rev);

CREATE TABLE athlete_snapshots (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  rev bigint NOT NULL,
  effective_date date NOT NULL,
  weight_kg numeric NOT NULL,
  position text NOT NULL,
  level text NOT NULL,
  PRIMARY KEY (profile_id, id),
  UNIQUE (profile_id, effective_date)
);

CREATE TABLE xp_events (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  rev bigint NOT NULL,
  source text NOT NULL,
  source_id uuid NOT NULL CHECK (source_id = id),
  points integer NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (profile_id, id)
);
CREATE INDEX ON xp_events (profile_id, rev);

-- VOLATILE gives each call a new snapshot. A statement that has just waited for the profile's lock
-- therefore sees a tombstone committed during that wait, which an inline subquery would miss.
CREATE FUNCTION has_tombstone(owner_id uuid, record_kind text, record_id uuid, before_rev bigint)
RETURNS boolean LANGUAGE plpgsql VOLATILE AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM tombstones WHERE profile_id = owner_id AND kind = record_kind AND id = record_id AND rev < before_rev
  );
END
$$;
