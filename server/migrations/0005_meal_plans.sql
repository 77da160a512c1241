CREATE TABLE meal_plans (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id uuid NOT NULL,
  rev bigint NOT NULL,
  week_start date NOT NULL,
  stores text[] NOT NULL,
  budget numeric NOT NULL,
  currency text NOT NULL,
  cook_effort text NOT NULL,
  likes text[] NOT NULL,
  dietary text[] NOT NULL,
  weight_kg numeric NOT NULL,
  shopping_day integer NOT NULL,
  days jsonb NOT NULL,
  meals jsonb NOT NULL,
  prep jsonb NOT NULL,
  est_cost numeric NOT NULL,
  is_over_budget boolean NOT NULL,
  budget_message text NOT NULL,
  store_message text NOT NULL,
  PRIMARY KEY (profile_id, id),
  UNIQUE (profile_id, week_start)
);

CREATE TABLE shopping_items (
  profile_id uuid NOT NULL,
  id uuid NOT NULL,
  rev bigint NOT NULL,
  plan_id uuid NOT NULL,
  week_start date NOT NULL,
  ingredient_key text NOT NULL,
  name text NOT NULL,
  qty text NOT NULL,
  purchase jsonb NOT NULL,
  required jsonb NOT NULL,
  aisle text NOT NULL,
  is_pantry boolean NOT NULL,
  est_cost numeric,
  checked boolean NOT NULL,
  owned_pack_count integer NOT NULL,
  PRIMARY KEY (profile_id, id),
  FOREIGN KEY (profile_id, plan_id) REFERENCES meal_plans ON DELETE CASCADE
);
CREATE INDEX ON shopping_items (profile_id, rev);
CREATE INDEX ON shopping_items (profile_id, plan_id);
