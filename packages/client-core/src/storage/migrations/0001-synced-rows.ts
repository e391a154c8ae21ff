/**
 * A synced row is stored as its wire JSON in `data`. The columns that queries filter on are
 * generated from it, so one `json_each` statement writes a whole page of rows.
 */
export const SYNCED_ROWS_MIGRATION = `
CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  data TEXT NOT NULL,
  is_hidden INTEGER NOT NULL DEFAULT 0,
  is_subscribed INTEGER NOT NULL DEFAULT 0,
  cursor INTEGER NOT NULL DEFAULT 0,
  checkpoint TEXT,
  last_synced_at TEXT
);

CREATE TABLE packs (
  id TEXT NOT NULL,
  version INTEGER NOT NULL,
  data TEXT NOT NULL,
  PRIMARY KEY (id, version)
);

CREATE TABLE locations (
  id TEXT NOT NULL UNIQUE AS (data ->> 'id') STORED,
  project_id TEXT NOT NULL AS (data ->> 'projectId') STORED,
  status TEXT NOT NULL AS (data ->> 'status') STORED,
  type TEXT NOT NULL AS (data ->> 'type') STORED,
  activity_code TEXT NOT NULL AS (data ->> 'activityCode') STORED,
  deleted INTEGER NOT NULL AS (data ->> 'deleted') STORED,
  loc_id TEXT AS (data ->> 'locId'),
  lat REAL AS (data ->> 'lat'),
  lon REAL AS (data ->> 'lon'),
  easting REAL AS (data ->> 'easting'),
  northing REAL AS (data ->> 'northing'),
  normalized_loc_id TEXT NOT NULL,
  sort_key TEXT NOT NULL,
  data TEXT NOT NULL
);
-- Holds every column that search, filters and the map read, so that they parse no JSON.
CREATE INDEX locations_by_sort_key
  ON locations (project_id, sort_key, id, normalized_loc_id, status, type, activity_code,
                loc_id, lat, lon, easting, northing)
  WHERE NOT deleted;

CREATE TABLE location_counts (
  project_id TEXT NOT NULL,
  status TEXT NOT NULL,
  type TEXT NOT NULL,
  activity_code TEXT NOT NULL,
  location_count INTEGER NOT NULL,
  PRIMARY KEY (project_id, status, type, activity_code)
) WITHOUT ROWID;
CREATE TRIGGER count_inserted_location AFTER INSERT ON locations BEGIN
  INSERT INTO location_counts
  VALUES (new.project_id, new.status, new.type, new.activity_code, 1 - new.deleted)
  ON CONFLICT DO UPDATE SET location_count = location_count + excluded.location_count;
END;
CREATE TRIGGER count_updated_location AFTER UPDATE ON locations BEGIN
  INSERT INTO location_counts
  VALUES (old.project_id, old.status, old.type, old.activity_code, old.deleted - 1),
         (new.project_id, new.status, new.type, new.activity_code, 1 - new.deleted)
  ON CONFLICT DO UPDATE SET location_count = location_count + excluded.location_count;
END;

CREATE TABLE records (
  id TEXT NOT NULL UNIQUE AS (data ->> 'id') STORED,
  project_id TEXT NOT NULL AS (data ->> 'projectId') STORED,
  location_id TEXT NOT NULL AS (data ->> 'locationId') STORED,
  table_key TEXT NOT NULL AS (data ->> 'tableKey') STORED,
  deleted INTEGER NOT NULL AS (data ->> 'deleted') STORED,
  barcode TEXT COLLATE NOCASE AS (data ->> 'barcode') STORED,
  previous_barcodes TEXT AS (data ->> 'previousBarcodes') STORED,
  top REAL AS (data ->> 'top'),
  base REAL AS (data ->> 'base'),
  created_at REAL AS (julianday(data ->> 'createdAt')),
  data TEXT NOT NULL
);
CREATE INDEX records_by_location ON records (location_id, table_key) WHERE NOT deleted;
CREATE INDEX records_by_project ON records (project_id, table_key) WHERE NOT deleted;
CREATE INDEX records_by_barcode ON records (barcode) WHERE barcode IS NOT NULL;
-- A query uses these two only if it repeats their expressions exactly.
CREATE INDEX dispatched_samples
  ON records (project_id, data ->> '$.values.dispatchRef', data ->> '$.values.dispatchedAt',
              data ->> '$.values.laboratory', data ->> '$.values.carrier')
  WHERE table_key = 'samples' AND data ->> '$.values.dispatchRef' IS NOT NULL;
CREATE INDEX undispatched_samples
  ON records (location_id, table_key, data ->> '$.values.dispatchRef', barcode,
              data ->> '$.values.type')
  WHERE table_key = 'samples' AND data ->> '$.values.dispatchRef' IS NULL AND NOT deleted;

CREATE TABLE previous_barcodes (
  barcode TEXT NOT NULL COLLATE NOCASE,
  record_id TEXT NOT NULL
);
CREATE INDEX previous_barcodes_by_barcode ON previous_barcodes (barcode, record_id);
CREATE TRIGGER index_inserted_barcodes AFTER INSERT ON records
WHEN new.previous_barcodes <> '[]' BEGIN
  INSERT INTO previous_barcodes SELECT value, new.id FROM json_each(new.previous_barcodes);
END;
CREATE TRIGGER index_updated_barcodes AFTER UPDATE ON records
WHEN new.previous_barcodes <> old.previous_barcodes BEGIN
  DELETE FROM previous_barcodes
  WHERE record_id = old.id AND barcode IN (SELECT value FROM json_each(old.previous_barcodes));
  INSERT INTO previous_barcodes SELECT value, new.id FROM json_each(new.previous_barcodes);
END;

CREATE TABLE photos (
  id TEXT NOT NULL UNIQUE AS (data ->> 'id') STORED,
  project_id TEXT NOT NULL AS (data ->> 'projectId') STORED,
  parent_id TEXT NOT NULL AS (data ->> 'parentId') STORED,
  deleted INTEGER NOT NULL AS (data ->> 'deleted') STORED,
  taken_at REAL AS (julianday(data ->> 'takenAt')),
  -- These three are null unless this device holds the image file.
  local_uri TEXT,
  byte_size INTEGER,
  upload_state TEXT,
  -- The latest pulled version of the row has a remoteId, so the stored checkpoint covers the upload.
  is_upload_confirmed INTEGER NOT NULL DEFAULT 0,
  data TEXT NOT NULL
);
CREATE INDEX photos_by_parent ON photos (parent_id) WHERE NOT deleted;
CREATE INDEX photos_by_project ON photos (project_id, upload_state) WHERE NOT deleted;
CREATE INDEX unconfirmed_uploads_by_project ON photos (project_id)
  WHERE upload_state = 'uploaded' AND NOT is_upload_confirmed;
CREATE VIEW photos_to_upload AS
  SELECT * FROM photos WHERE NOT deleted AND upload_state IN ('pending', 'failed');

CREATE TABLE drafts (key TEXT PRIMARY KEY, data TEXT NOT NULL);
`;
