CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- A lowercase email address or an E.164 phone number.
  address text NOT NULL UNIQUE,
  plan_tier text NOT NULL DEFAULT 'free' CHECK (plan_tier IN ('free', 'pro')),
  plan_expires_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  address text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  is_redeemed boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL
);

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  -- Shared by a token and its successors, so that signing out revokes them all.
  session_id uuid NOT NULL DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (session_id);
CREATE INDEX ON refresh_tokens (account_id);

-- Unlogged, because concurrent requests increment the same rows and would queue for a disk flush each.
-- A database crash only resets the counters.
CREATE UNLOGGED TABLE rate_limits (
  key text PRIMARY KEY,
  event_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
