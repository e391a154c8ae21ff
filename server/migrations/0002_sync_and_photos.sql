-- A push inserts up to 1,000 rows into project_rows and mutations, so these two have no foreign
-- keys, which are checked per row. The writer holds the project's row lock instead.
-- JSON is stored as text, because PostgreSQL never reads it and a pull sends it unparsed.

CREATE TYPE row_type AS ENUM ('location', 'record', 'photo');

-- The current state of every location, record and photo.
CREATE TABLE project_rows (
    id uuid PRIMARY KEY,
    project_id uuid NOT NULL,
    version bigint NOT NULL,
    -- The version, edit time and author of the mutation that created the row.
    created_version bigint NOT NULL,
    created_at timestamptz NOT NULL,
    created_by uuid NOT NULL,
    row_type row_type NOT NULL,
    -- Null for a location. A child may arrive before its parent.
    parent_id uuid,
    is_deleted boolean NOT NULL,
    row_json text NOT NULL,
    -- The latest edit of each field. Null until the row is first edited.
    field_edits_json text
);
CREATE INDEX ON project_rows (project_id, version);
CREATE INDEX ON project_rows (parent_id, project_id);

-- The history. Append-only.
CREATE TABLE mutations (
    id uuid PRIMARY KEY,
    project_id uuid NOT NULL,
    version bigint NOT NULL,
    -- Corrected for the device's clock skew.
    edited_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    user_id uuid NOT NULL,
    row_id uuid NOT NULL,
    row_type row_type NOT NULL,
    is_creation boolean NOT NULL,
    before_json text,
    after_json text NOT NULL,
    -- The row that was stored, if it differs from after_json.
    merged_json text
);
CREATE INDEX ON mutations (project_id, version);
-- A row's creation is found through project_rows.created_version.
CREATE INDEX ON mutations (row_id) WHERE NOT is_creation;

CREATE TABLE conflicts (
    id uuid PRIMARY KEY,
    project_id uuid NOT NULL REFERENCES projects,
    version bigint NOT NULL,
    row_id uuid NOT NULL,
    is_open boolean NOT NULL,
    conflict_json text NOT NULL
);
CREATE INDEX ON conflicts (project_id, version);
CREATE INDEX ON conflicts (row_id) WHERE is_open;

-- One token per write transaction. A device that holds an unknown one is ahead of this database.
CREATE TABLE checkpoints (
    project_id uuid NOT NULL REFERENCES projects,
    token uuid NOT NULL,
    PRIMARY KEY (project_id, token)
);

-- The images in the object store. An image may arrive before its photo row.
CREATE TABLE photo_files (
    photo_id uuid PRIMARY KEY,
    project_id uuid NOT NULL REFERENCES projects,
    sha256 text NOT NULL,
    content_type text NOT NULL
);
