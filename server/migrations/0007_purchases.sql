CREATE TABLE purchases (
  -- The app store's identifier, which is stable across renewals. As the key, it binds a purchase to one account.
  id text PRIMARY KEY,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  pro_until timestamptz NOT NULL
);
CREATE INDEX ON purchases (profile_id);
