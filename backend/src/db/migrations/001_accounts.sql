-- Turkish alphabetical order, with 9/A before 10/A. It also suits English names.
CREATE COLLATION name_order (provider = icu, locale = 'tr-u-kn-true');

CREATE TABLE institutions (
  id uuid PRIMARY KEY,
  code text NOT NULL UNIQUE,
  name text NOT NULL,
  time_zone text NOT NULL,
  language text NOT NULL CHECK (language IN ('en', 'tr')),
  licence_type text NOT NULL CHECK (licence_type = 'K12_IT'),
  licence_expires date NOT NULL,
  gap_threshold numeric NOT NULL CHECK (gap_threshold BETWEEN 0 AND 100),
  version integer NOT NULL
);

CREATE TABLE users (
  institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
  id uuid NOT NULL,
  external_subject uuid NOT NULL UNIQUE,
  username text NOT NULL,
  display_name text COLLATE name_order NOT NULL,
  role text NOT NULL CHECK (role IN ('admin', 'manager', 'teacher')),
  active boolean NOT NULL,
  archived boolean NOT NULL,
  search_text text NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (institution_id, id)
);
CREATE UNIQUE INDEX ON users (institution_id, username) WHERE NOT archived;

CREATE TABLE passwords (
  institution_id uuid NOT NULL,
  user_id uuid NOT NULL,
  hash text NOT NULL,
  temporary_until timestamptz,
  PRIMARY KEY (institution_id, user_id),
  FOREIGN KEY (institution_id, user_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE authorization_codes (
  hash text PRIMARY KEY,
  institution_id uuid NOT NULL,
  user_id uuid NOT NULL,
  redirect_uri text NOT NULL,
  code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (institution_id, user_id) REFERENCES users ON DELETE CASCADE
);

-- One user on one phone. Deleting the row ends its access and refresh tokens at once.
CREATE TABLE sign_ins (
  institution_id uuid NOT NULL,
  id uuid NOT NULL UNIQUE,
  user_id uuid NOT NULL,
  PRIMARY KEY (institution_id, id),
  FOREIGN KEY (institution_id, user_id) REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON sign_ins (institution_id, user_id);

CREATE TABLE refresh_tokens (
  hash text PRIMARY KEY,
  institution_id uuid NOT NULL,
  sign_in_id uuid NOT NULL,
  parent_hash text,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (institution_id, sign_in_id) REFERENCES sign_ins ON DELETE CASCADE
);
CREATE INDEX ON refresh_tokens (sign_in_id);

CREATE TABLE rate_counts (
  key text PRIMARY KEY,
  hits integer NOT NULL,
  resets_at timestamptz NOT NULL
);
