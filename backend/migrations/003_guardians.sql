-- An unconfirmed account cannot keep an address from the person who reads its mail:
-- the two may exist side by side, each with its own password.
ALTER TABLE guardians
  ADD email_confirmed boolean NOT NULL DEFAULT false,
  ADD last_seen_alert bigint NOT NULL DEFAULT 0,
  DROP CONSTRAINT guardians_email_key,
  ADD CONSTRAINT guardians_email_key UNIQUE (email, email_confirmed);

CREATE TABLE email_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  purpose text NOT NULL CHECK (purpose IN ('confirm', 'reset', 'invitation')),
  -- For an invitation, the guardian who sent it.
  guardian_id uuid NOT NULL REFERENCES guardians ON DELETE CASCADE,
  family_id uuid REFERENCES families ON DELETE CASCADE,
  email text NOT NULL,
  locale text NOT NULL CHECK (locale IN ('mn', 'en')),
  created_at timestamptz NOT NULL,
  -- Set anew by each try at sending.
  code_hash bytea,
  expires_at timestamptz,
  misses smallint NOT NULL DEFAULT 0,
  sent boolean NOT NULL DEFAULT false,
  CHECK ((purpose = 'invitation') = (family_id IS NOT NULL)),
  UNIQUE (family_id, email)
);
CREATE INDEX ON email_codes (email);
CREATE INDEX ON email_codes (guardian_id);

-- Changes in who can get into a family, for its guardians to see.
CREATE TABLE alerts (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('new_device', 'pin_lock', 'guardian_joined', 'guardian_left')),
  child_id uuid REFERENCES children ON DELETE CASCADE,
  guardian_id uuid REFERENCES guardians ON DELETE CASCADE,
  device_name text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON alerts (family_id, id);
CREATE INDEX ON alerts (child_id);
CREATE INDEX ON alerts (guardian_id);
