-- Up Migration

CREATE TYPE spreadsheet_target AS ENUM ('excel', 'sheets', 'numbers');

CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  is_guest boolean NOT NULL DEFAULT true,
  locale text NOT NULL DEFAULT 'en',
  last_target spreadsheet_target NOT NULL DEFAULT 'excel',
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (is_guest = (email IS NULL))
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);
CREATE INDEX sessions_expires_at_index ON sessions (expires_at);

CREATE TABLE entitlements (
  user_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  tier text NOT NULL CHECK (tier IN ('free', 'premium')),
  expires_at timestamptz,
  source text NOT NULL CHECK (source IN ('app_store', 'play_store')),
  -- The store's identifier of the subscription, constant across renewals.
  subscription_id text NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (source, subscription_id),
  CHECK (tier = 'free' OR expires_at IS NOT NULL)
);

CREATE TABLE conversions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  request_id text,
  description text NOT NULL CHECK (char_length(description) BETWEEN 3 AND 500),
  target spreadsheet_target NOT NULL,
  excel_version text NOT NULL CHECK (excel_version IN ('2016', '2019', '2021', '2024', '365')),
  -- Commas, decimal points and English function names.
  formula text NOT NULL CHECK (formula LIKE '=%' AND char_length(formula) <= 2000),
  search_text text NOT NULL,
  details jsonb NOT NULL,
  explanation jsonb,
  -- While in the future, one request is generating the explanation and others wait for it.
  explanation_lease_expires_at timestamptz,
  share_slug text UNIQUE CHECK (share_slug ~ '^[A-Za-z0-9]{10}$'),
  -- Millisecond precision, so that a JavaScript Date is an exact pagination cursor.
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  deleted_at timestamptz,
  UNIQUE (user_id, request_id)
);
-- A search scans only the user's entries of this index, whatever the term. A trigram index takes
-- seconds for terms of one or two characters, and for punctuation such as ")(".
CREATE INDEX conversions_history_index ON conversions (user_id, created_at DESC, id DESC)
  INCLUDE (search_text) WHERE deleted_at IS NULL;
CREATE INDEX conversions_deleted_at_index ON conversions (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE daily_usage (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  day date NOT NULL,
  count integer NOT NULL CHECK (count >= 0),
  PRIMARY KEY (user_id, day)
);

CREATE TABLE rate_limits (
  name text NOT NULL,
  subject_hash bytea NOT NULL,
  -- Set when the subject identifies a user: the row is erased with the profile, and a request
  -- that is still running cannot write it afterwards.
  user_id uuid REFERENCES profiles ON DELETE CASCADE,
  count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (name, subject_hash)
);
CREATE INDEX rate_limits_user_id_index ON rate_limits (user_id) WHERE user_id IS NOT NULL;

-- Down Migration

DROP TABLE rate_limits, daily_usage, conversions, entitlements, sessions, profiles;
DROP TYPE spreadsheet_target;
