-- Up Migration

-- Null for a guest, and for a member who signs in with Google only.
ALTER TABLE profiles ADD COLUMN password_hash text CHECK (password_hash IS NULL OR NOT is_guest);

CREATE TABLE linked_identities (
  provider text NOT NULL CHECK (provider IN ('google')),
  -- The provider's stable identifier of the person: the "sub" claim.
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  PRIMARY KEY (provider, subject),
  UNIQUE (user_id, provider)
);

CREATE TABLE email_codes (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('passwordReset', 'accountDeletion')),
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, purpose)
);

-- Set when the subject contains an email, which can be counted before its account exists.
ALTER TABLE rate_limits ADD COLUMN email_hash bytea;
CREATE INDEX rate_limits_email_hash_index ON rate_limits (email_hash) WHERE email_hash IS NOT NULL;

-- Down Migration

ALTER TABLE rate_limits DROP COLUMN email_hash;
DROP TABLE email_codes, linked_identities;
ALTER TABLE profiles DROP COLUMN password_hash;
