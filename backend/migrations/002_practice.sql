-- Kept up to date by each upload, so that no read has to walk a child's history.
ALTER TABLE children
  ADD streak_last_day date,
  ADD streak_length integer NOT NULL DEFAULT 0,
  ADD completed_days integer NOT NULL DEFAULT 0,
  ADD synced_at timestamptz;

CREATE TABLE skill_levels (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  skill_key text NOT NULL,
  level smallint NOT NULL CHECK (level BETWEEN 1 AND 20),
  rolling_accuracy double precision NOT NULL CHECK (rolling_accuracy BETWEEN 0 AND 1),
  start_level smallint NOT NULL,
  best_level smallint NOT NULL,
  practised_on date,
  recent_exercises text[] NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (child_id, skill_key)
);

-- Devices make the ids below, so each is unique only within its child.

CREATE TABLE placement_tests (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  id uuid NOT NULL,
  state text NOT NULL CHECK (state IN ('in_progress', 'completed', 'abandoned')),
  age smallint NOT NULL,
  answers boolean[] NOT NULL,
  results jsonb,
  started_at timestamptz NOT NULL,
  completed_at timestamptz,
  PRIMARY KEY (child_id, id)
);

CREATE TABLE sessions (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  id uuid NOT NULL,
  date date NOT NULL,
  state text NOT NULL CHECK (state IN ('planned', 'active', 'paused', 'completed', 'expired')),
  target_min smallint NOT NULL,
  active_seconds integer NOT NULL,
  PRIMARY KEY (child_id, id)
);
CREATE INDEX ON sessions (child_id, date);

CREATE TABLE attempts (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  id uuid NOT NULL,
  -- No foreign keys: an attempt may arrive in an earlier upload than its session or test.
  session_id uuid,
  test_id uuid,
  exercise_id text NOT NULL,
  skill_key text NOT NULL,
  level smallint NOT NULL,
  level_after smallint NOT NULL,
  correct smallint NOT NULL,
  total smallint NOT NULL,
  reaction_ms_avg integer NOT NULL,
  played_on date NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (child_id, id)
);

CREATE TABLE completed_days (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  date date NOT NULL,
  PRIMARY KEY (child_id, date)
);

-- Keeps one device's records in order across uploads, whatever its clock does.
CREATE TABLE practice_devices (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  id uuid NOT NULL,
  last_played_at timestamptz NOT NULL,
  PRIMARY KEY (child_id, id)
);
