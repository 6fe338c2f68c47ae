// Synced tables are keyed by (owner_id, id), so that one account cannot address another's row. They have no
// foreign keys between them and no unique names: the devices resolve references and duplicates.
const RECORD_COLUMNS = `
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  revision integer NOT NULL,
  updated_at text NOT NULL,
  deleted boolean NOT NULL,
  deleted_at timestamptz,
  row_byte_count integer NOT NULL,
  PRIMARY KEY (owner_id, id)`;

export const INITIAL_SCHEMA = `
CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  password_hash text,
  apple_subject text UNIQUE,
  encrypted_apple_token text,
  revision integer NOT NULL DEFAULT 0,
  commit_id uuid,
  live_row_count integer NOT NULL DEFAULT 0,
  total_row_count integer NOT NULL DEFAULT 0
);
CREATE TABLE account_deletions (owner_id uuid PRIMARY KEY, encrypted_apple_token text);
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  refresh_token_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (owner_id);
CREATE TABLE email_codes (
  address_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE TABLE apple_nonces (nonce_hash text PRIMARY KEY, expires_at timestamptz NOT NULL);
CREATE TABLE rate_limits (
  key_hash text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE commits (
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  revision integer NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE TABLE artists (${RECORD_COLUMNS}, name text NOT NULL);
CREATE TABLE venues (${RECORD_COLUMNS},
  name text NOT NULL,
  city text,
  country_code text,
  lat double precision,
  lng double precision,
  location_precision text NOT NULL,
  provider_place_id text
);
CREATE TABLE events (${RECORD_COLUMNS},
  date text NOT NULL,
  end_date text,
  role text NOT NULL,
  artist_ids uuid[] NOT NULL,
  venue_id uuid NOT NULL,
  title text,
  tour_name text,
  note text,
  rating integer,
  companions text,
  setlist text,
  cancelled boolean NOT NULL,
  created_at text NOT NULL
);
CREATE TABLE photos (${RECORD_COLUMNS},
  event_id uuid NOT NULL,
  source text NOT NULL,
  dismissed boolean NOT NULL,
  created_at text NOT NULL,
  remote_url text,
  file_byte_count integer NOT NULL DEFAULT 0
);
CREATE TABLE tombstones (
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  table_name text NOT NULL,
  revision integer NOT NULL,
  updated_at text NOT NULL,
  PRIMARY KEY (owner_id, id, table_name)
);

-- The condition restricts these indexes to queries by revision. Otherwise, for an account that its statistics
-- lack, the planner can answer a lookup by id with a scan of the whole account.
CREATE INDEX ON artists (owner_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON venues (owner_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON events (owner_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON photos (owner_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON tombstones (owner_id, revision) WHERE revision IS NOT NULL;
CREATE INDEX ON artists (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX ON venues (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX ON events (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX ON photos (deleted_at) WHERE deleted_at IS NOT NULL;
`;
