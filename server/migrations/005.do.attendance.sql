CREATE TABLE attendance_devices (
  session_id uuid NOT NULL REFERENCES classroom_sessions ON DELETE CASCADE,
  device_id text NOT NULL,
  -- When the join token with which the device opened the form expires.
  typing_until timestamptz,
  -- The next four are written together by a mark. The number is normalized.
  student_number text,
  name text,
  attempt_id uuid,
  marked_at timestamptz,
  -- Other numbers that the device tried after its mark.
  refused_numbers text[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (session_id, device_id),
  UNIQUE (session_id, student_number)
);

-- Finds the sessions against which a typed code is checked.
CREATE INDEX ON classroom_sessions (ended_at) WHERE kind = 'attendance';
