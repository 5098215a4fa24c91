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
