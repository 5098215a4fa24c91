-- Where each placement and each exercise left a skill. Charts and reports read only the dates that they show.
CREATE TABLE level_steps (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  skill_key text NOT NULL,
  played_on date NOT NULL,
  played_at timestamptz NOT NULL,
  -- Orders the steps of one instant, which a clock that was set back makes.
  position bigint GENERATED ALWAYS AS IDENTITY,
  level smallint NOT NULL,
  rolling_accuracy double precision NOT NULL,
  PRIMARY KEY (child_id, skill_key, played_on, played_at, position)
);

ALTER TABLE attempts DROP level_after;

ALTER TABLE sessions
  -- Null once the session's day is over.
  ADD plan jsonb,
  -- Of two devices' sessions on one day, the one that grew last is being played.
  ADD grew_at timestamptz NOT NULL DEFAULT now();

CREATE TABLE weekly_reports (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  week_start date NOT NULL,
  minutes integer NOT NULL,
  sessions smallint NOT NULL,
  level_deltas jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (child_id, week_start)
);

ALTER TABLE children
  -- The Monday after the last week that has a report.
  ADD reported_until date,
  -- When the first week without a report ends, by the child's clock.
  ADD report_due_at timestamptz GENERATED ALWAYS AS (
    (coalesce(reported_until, date_trunc('week', created_at AT TIME ZONE make_interval(mins => utc_offset_min)))
      + interval '7 days') AT TIME ZONE make_interval(mins => utc_offset_min)
  ) STORED;
CREATE INDEX ON children (report_due_at);
