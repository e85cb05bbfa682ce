CREATE TABLE classroom_sessions (
  -- The id of the workspace's activity or attendance record.
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  course_id text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('live', 'attendance')),
  title text NOT NULL,
  join_code text NOT NULL,
  roster_size integer NOT NULL DEFAULT 0,
  started_at timestamptz NOT NULL,
  ended_at timestamptz,
  copy_confirmed_at timestamptz
);
CREATE INDEX ON classroom_sessions (account_id);
CREATE INDEX ON classroom_sessions (join_code);
CREATE UNIQUE INDEX ON classroom_sessions (join_code) WHERE ended_at IS NULL;

CREATE TABLE classroom_rosters (
  session_id uuid NOT NULL REFERENCES classroom_sessions ON DELETE CASCADE,
  number_hash text NOT NULL,
  PRIMARY KEY (session_id, number_hash)
);

CREATE TABLE projector_links (
  code text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES classroom_sessions ON DELETE CASCADE,
  -- The browser that opened the link first.
  device_id text,
  -- Applies only while device_id is null.
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON projector_links (session_id);

-- Returns whether the session is open, and keeps it so until the transaction ends. Closing takes
-- the same lock exclusively, so a write guarded by this commits before the end or not at all.
-- The check is a statement of its own because a snapshot predates any lock that it waits for.
CREATE FUNCTION hold_session_open(session_id uuid) RETURNS boolean VOLATILE LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock_shared(uuid_hash_extended(session_id, 0));
  RETURN EXISTS (SELECT FROM classroom_sessions WHERE id = session_id AND ended_at IS NULL);
END
$$;
