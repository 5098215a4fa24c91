CREATE TABLE families (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  owner_id uuid NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  disclaimer_accepted_at timestamptz NOT NULL
);

CREATE TABLE guardians (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null between sign-up and family setup.
  family_id uuid REFERENCES families ON DELETE CASCADE,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  display_name text,
  locale text NOT NULL CHECK (locale IN ('mn', 'en')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON guardians (family_id);

ALTER TABLE families ADD FOREIGN KEY (owner_id) REFERENCES guardians;

CREATE TABLE children (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  nickname text NOT NULL CHECK (char_length(nickname) BETWEEN 1 AND 20),
  birth_date date NOT NULL,
  avatar text NOT NULL,
  code text NOT NULL UNIQUE,
  pin_hash text NOT NULL,
  failed_pins smallint NOT NULL DEFAULT 0,
  locked_until timestamptz,
  locale text NOT NULL CHECK (locale IN ('mn', 'en')),
  reminder_time time,
  daily_target_min smallint NOT NULL CHECK (daily_target_min BETWEEN 15 AND 20),
  -- As last reported by the child's device. It decides the child's "today".
  utc_offset_min smallint NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON children (family_id);

-- One row for each sign-in on each device. Deleting it revokes its tokens.
CREATE TABLE sign_ins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  guardian_id uuid REFERENCES guardians ON DELETE CASCADE,
  child_id uuid REFERENCES children ON DELETE CASCADE,
  device_name text,
  -- Counts refreshes. A refresh token names the generation that it belongs to.
  generation integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  refreshed_at timestamptz NOT NULL,
  CHECK (num_nonnulls(guardian_id, child_id) = 1)
);
CREATE INDEX ON sign_ins (guardian_id) WHERE guardian_id IS NOT NULL;
CREATE INDEX ON sign_ins (child_id) WHERE child_id IS NOT NULL;

-- The layout is rate-limiter-flexible's.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
