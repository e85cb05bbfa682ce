CREATE TABLE sync_workspaces (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  workspace_id uuid NOT NULL,
  format_version integer NOT NULL,
  -- The sync key, encrypted under the recovery code, which the server never receives.
  wrapped_key text NOT NULL,
  -- Raised while this row is locked, so revisions commit in order and a pull skips none.
  revision bigint NOT NULL DEFAULT 0,
  used_bytes bigint NOT NULL DEFAULT 0
);

-- One row for each push. A restored database reuses revisions, but never their epochs.
CREATE TABLE sync_epochs (
  account_id uuid NOT NULL REFERENCES sync_workspaces ON DELETE CASCADE,
  last_revision bigint NOT NULL,
  epoch uuid NOT NULL,
  PRIMARY KEY (account_id, last_revision)
);

CREATE TABLE sync_blobs (
  account_id uuid NOT NULL REFERENCES sync_workspaces ON DELETE CASCADE,
  id text NOT NULL,
  revision bigint NOT NULL,
  -- Milliseconds, by the clock of the device that made the edit.
  updated_at bigint NOT NULL,
  format_version integer NOT NULL,
  ciphertext bytea NOT NULL,
  file_id text,
  file_chunk_count integer,
  PRIMARY KEY (account_id, id)
);
CREATE INDEX ON sync_blobs (account_id, revision);
CREATE INDEX ON sync_blobs (account_id, file_id) WHERE file_id IS NOT NULL;

CREATE TABLE sync_chunks (
  account_id uuid NOT NULL REFERENCES sync_workspaces ON DELETE CASCADE,
  file_id text NOT NULL,
  chunk_index integer NOT NULL,
  ciphertext bytea NOT NULL,
  PRIMARY KEY (account_id, file_id, chunk_index)
);
