-- Every write updates profiles.rev. Free space in each page, and no index on rev or xp, keep those updates heap-only (HOT).
ALTER TABLE profiles SET (fillfactor = 85);

-- The sort key of each opted-in player. A player's place is a count of these rows, which are narrow and,
-- unlike profiles, are not rewritten when only rev changes.
CREATE TABLE leaderboard_entries (
  profile_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  profile_created_at timestamptz NOT NULL,
  xp integer NOT NULL
);
CREATE INDEX ON leaderboard_entries (xp DESC, profile_created_at, profile_id);

CREATE FUNCTION sync_leaderboard_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.leaderboard_opt_in THEN
    INSERT INTO leaderboard_entries (profile_id, profile_created_at, xp) VALUES (NEW.id, NEW.created_at, NEW.xp)
    ON CONFLICT (profile_id) DO UPDATE SET xp = EXCLUDED.xp;
  ELSE
    DELETE FROM leaderboard_entries WHERE profile_id = NEW.id;
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER sync_leaderboard_entry_after_insert AFTER INSERT ON profiles FOR EACH ROW
WHEN (NEW.leaderboard_opt_in)
EXECUTE FUNCTION sync_leaderboard_entry();

CREATE TRIGGER sync_leaderboard_entry_after_update AFTER UPDATE OF leaderboard_opt_in, xp ON profiles FOR EACH ROW
WHEN (NEW.leaderboard_opt_in <> OLD.leaderboard_opt_in OR (NEW.leaderboard_opt_in AND NEW.xp <> OLD.xp))
EXECUTE FUNCTION sync_leaderboard_entry();
