-- A second salted hash of the PIN, quick enough for a phone. Only the child's own devices get it.
ALTER TABLE children ADD device_pin_hash text NOT NULL;

-- The reminder that a child's device has planned, and how its system lets it ring.
ALTER TABLE sign_ins
  ADD planned_reminder time,
  ADD reminder_delivery text CHECK (reminder_delivery IN ('on_time', 'late', 'blocked'));
