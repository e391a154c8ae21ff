CREATE TYPE user_role AS ENUM ('engineer', 'driller', 'admin');
CREATE TYPE coordinate_system AS ENUM ('latlong', 'local');

CREATE TABLE organizations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    -- Stored in lower case.
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    role user_role NOT NULL,
    password_hash text NOT NULL,
    is_active boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON users (org_id);

-- One sign-in on one device. Deleting the row revokes its tokens.
CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE access_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON access_tokens (session_id);

CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    -- The token that was exchanged for this one.
    predecessor_hash bytea,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (session_id);

CREATE TABLE password_resets (
    user_id uuid PRIMARY KEY REFERENCES users,
    code_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);

CREATE TABLE invitations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    email text NOT NULL,
    role user_role NOT NULL,
    project_ids uuid[] NOT NULL,
    -- Null until a code is issued.
    code_hash bytea UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now(),
    sent_at timestamptz,
    expires_at timestamptz NOT NULL,
    UNIQUE (org_id, email)
);

-- A job holds no code: the worker generates one for each delivery attempt and stores its hash.
CREATE TABLE mail_jobs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    recipient text NOT NULL,
    -- Null for a password reset.
    invitation_id uuid UNIQUE REFERENCES invitations ON DELETE CASCADE,
    attempt_count integer NOT NULL DEFAULT 0,
    run_at timestamptz NOT NULL DEFAULT now(),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON mail_jobs (run_at);

-- Unlogged: losing the counters in a crash is harmless.
CREATE UNLOGGED TABLE throttle_counters (
    subject_hash bytea NOT NULL,
    client_network text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (subject_hash, client_network)
);

CREATE TABLE packs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    -- Incremented by each save and publish, so that a stale draft is detected.
    revision integer NOT NULL DEFAULT 1
);
CREATE INDEX ON packs (org_id);

-- The version without published_at is the draft. Published versions never change.
CREATE TABLE pack_versions (
    pack_id uuid NOT NULL REFERENCES packs,
    version integer NOT NULL,
    name text NOT NULL,
    -- A serialized PackDefinition.
    definition jsonb NOT NULL,
    published_at timestamptz,
    PRIMARY KEY (pack_id, version)
);
CREATE UNIQUE INDEX ON pack_versions (pack_id) WHERE published_at IS NULL;

CREATE TABLE projects (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    code text NOT NULL,
    name text NOT NULL,
    client_name text,
    pack_id uuid NOT NULL,
    pack_version integer NOT NULL,
    crs coordinate_system NOT NULL,
    epsg_code integer,
    -- The source of row versions. Writers lock this row, so versions commit in order.
    latest_cursor bigint NOT NULL DEFAULT 0,
    checkpoint uuid,
    created_at timestamptz NOT NULL DEFAULT now(),
    FOREIGN KEY (pack_id, pack_version) REFERENCES pack_versions
);
CREATE UNIQUE INDEX projects_code_key ON projects (org_id, lower(code));

-- A removed member keeps their row, so that devices can still name the author of old work.
CREATE TABLE project_members (
    project_id uuid NOT NULL REFERENCES projects,
    user_id uuid NOT NULL REFERENCES users,
    removed_at timestamptz,
    PRIMARY KEY (project_id, user_id)
);
CREATE INDEX ON project_members (user_id);
