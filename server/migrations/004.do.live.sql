-- Users' text is kept as json, not jsonb, which cannot hold every JavaScript string.
CREATE TABLE live_activities (
  session_id uuid PRIMARY KEY REFERENCES classroom_sessions ON DELETE CASCADE,
  -- A hash of everything that is locked at the start.
  digest text NOT NULL,
  kind text NOT NULL,
  language text NOT NULL,
  score_visibility text NOT NULL,
  rules json NOT NULL,
  prompts json NOT NULL,
  hidden_words json NOT NULL DEFAULT '[]',
  -- Both are written at the end.
  response_count integer NOT NULL DEFAULT 0,
  average_points double precision
);

CREATE TABLE live_pictures (
  session_id uuid NOT NULL REFERENCES live_activities ON DELETE CASCADE,
  file_id text NOT NULL,
  data_uri text NOT NULL,
  PRIMARY KEY (session_id, file_id)
);

CREATE TABLE live_participants (
  session_id uuid NOT NULL REFERENCES live_activities ON DELETE CASCADE,
  device_id text NOT NULL,
  -- Normalized.
  student_number text NOT NULL,
  name text NOT NULL,
  -- The next four are written on submission, and rank at the end.
  attempt_id uuid,
  answers json,
  points integer,
  submitted_at timestamptz,
  rank integer,
  PRIMARY KEY (session_id, device_id)
);
-- Joining reserves no number, so a student whose phone dies can go on with another.
CREATE UNIQUE INDEX ON live_participants (session_id, student_number)
  WHERE submitted_at IS NOT NULL;
