-- A child is sharing exactly while this holds a row, which is the latest point.
CREATE TABLE locations (
  child_id uuid PRIMARY KEY REFERENCES children ON DELETE CASCADE,
  -- A signed-out device can no longer switch off, so its point goes with it.
  sign_in_id uuid NOT NULL UNIQUE REFERENCES sign_ins ON DELETE CASCADE,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m double precision NOT NULL,
  recorded_at timestamptz NOT NULL
);

ALTER TABLE children
  ADD switch_offs integer NOT NULL DEFAULT 0,
  ADD switched_off_at timestamptz;

CREATE FUNCTION notify_sharing_ended() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('sharing_ended', c.family_id || ' ' || c.id)
  FROM locations l JOIN children c ON c.id = l.child_id
  WHERE l.sign_in_id = OLD.id;
  RETURN OLD;
END $$;

CREATE TRIGGER sharing_ended BEFORE DELETE ON sign_ins
  FOR EACH ROW WHEN (OLD.child_id IS NOT NULL)
  EXECUTE FUNCTION notify_sharing_ended();
