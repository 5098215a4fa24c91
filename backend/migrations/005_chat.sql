-- The layout is @socket.io/postgres-adapter's.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);

-- Has every server close the sockets of a sign-in or of a guardian, whatever statement changed the row.
CREATE FUNCTION notify_access_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('access_changed', OLD.id::text);
  RETURN NULL;
END $$;

CREATE TRIGGER access_changed AFTER DELETE ON sign_ins
  FOR EACH ROW EXECUTE FUNCTION notify_access_changed();
CREATE TRIGGER access_changed AFTER UPDATE OF family_id ON guardians
  FOR EACH ROW WHEN (OLD.family_id IS DISTINCT FROM NEW.family_id)
  EXECUTE FUNCTION notify_access_changed();

-- Raising it locks the family's row, so messages are committed in the order of their numbers.
ALTER TABLE families ADD last_message_seq integer NOT NULL DEFAULT 0;
ALTER TABLE guardians ADD read_seq integer NOT NULL DEFAULT 0;
ALTER TABLE children ADD read_seq integer NOT NULL DEFAULT 0;

CREATE TABLE messages (
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  seq integer NOT NULL,
  -- Made by the device, which sends it again with each try.
  id uuid NOT NULL UNIQUE,
  guardian_id uuid REFERENCES guardians ON DELETE CASCADE,
  child_id uuid REFERENCES children ON DELETE CASCADE,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 500),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (family_id, seq),
  CHECK (num_nonnulls(guardian_id, child_id) = 1)
);
CREATE INDEX ON messages (guardian_id) WHERE guardian_id IS NOT NULL;
CREATE INDEX ON messages (child_id) WHERE child_id IS NOT NULL;

-- A guardian who leaves takes their messages along, as a removed child does.
CREATE FUNCTION leave_chat() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM messages WHERE guardian_id = OLD.id;
  NEW.read_seq := 0;
  RETURN NEW;
END $$;

CREATE TRIGGER leave_chat BEFORE UPDATE OF family_id ON guardians
  FOR EACH ROW WHEN (OLD.family_id IS DISTINCT FROM NEW.family_id)
  EXECUTE FUNCTION leave_chat();

CREATE FUNCTION notify_members_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('members_changed', family_id::text)
  FROM unnest(ARRAY[OLD.family_id, NEW.family_id]) family_id
  WHERE family_id IS NOT NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER came_or_went AFTER INSERT OR DELETE ON children
  FOR EACH ROW EXECUTE FUNCTION notify_members_changed();
CREATE TRIGGER came_or_went AFTER INSERT OR DELETE ON guardians
  FOR EACH ROW EXECUTE FUNCTION notify_members_changed();
CREATE TRIGGER member_changed AFTER UPDATE OF nickname, avatar ON children
  FOR EACH ROW WHEN ((OLD.nickname, OLD.avatar) IS DISTINCT FROM (NEW.nickname, NEW.avatar))
  EXECUTE FUNCTION notify_members_changed();
CREATE TRIGGER member_changed AFTER UPDATE OF family_id, display_name ON guardians
  FOR EACH ROW WHEN ((OLD.family_id, OLD.display_name) IS DISTINCT FROM (NEW.family_id, NEW.display_name))
  EXECUTE FUNCTION notify_members_changed();
