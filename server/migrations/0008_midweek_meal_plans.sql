ALTER TABLE meal_plans ADD COLUMN shopping_day integer NOT NULL DEFAULT -1;
ALTER TABLE shopping_items ADD COLUMN owned_pack_count integer NOT NULL DEFAULT 0;

UPDATE meal_plans
SET prep = (
  SELECT jsonb_agg(
    step - 'session' || jsonb_build_object('day', CASE step ->> 'session' WHEN 'sunday' THEN -1 ELSE 2 END)
    ORDER BY (step ->> 'order')::integer
  )
  FROM jsonb_array_elements(prep) AS step
)
WHERE prep <> '[]';
