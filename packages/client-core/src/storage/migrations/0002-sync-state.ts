export const SYNC_STATE_MIGRATION = `
CREATE TABLE outbox (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  project_id TEXT NOT NULL,
  row_type TEXT NOT NULL,
  row_id TEXT NOT NULL,
  location_id TEXT,
  -- The row changed between opening and saving, so the stored row differs from the payload's.
  is_rebased INTEGER NOT NULL,
  acknowledged_at TEXT,
  -- The server's error body. A rejected mutation stays unacknowledged and is not sent again.
  rejection TEXT,
  -- The mutation's wire JSON.
  payload TEXT NOT NULL
);
CREATE INDEX outbox_by_project ON outbox (project_id, rejection) WHERE acknowledged_at IS NULL;
-- Not partial: row ids are random, so each acknowledged batch would rewrite most of its pages.
CREATE INDEX outbox_by_row ON outbox (row_id);
CREATE INDEX outbox_by_location ON outbox (location_id) WHERE acknowledged_at IS NULL;
CREATE INDEX outbox_by_age ON outbox (acknowledged_at) WHERE acknowledged_at IS NOT NULL;
CREATE VIEW unacknowledged_mutations AS SELECT * FROM outbox WHERE acknowledged_at IS NULL;

-- Counts the rows that have an unacknowledged mutation, so a large import slows no screen.
CREATE TABLE pending_counts (
  project_id TEXT NOT NULL,
  row_type TEXT NOT NULL,
  row_count INTEGER NOT NULL,
  PRIMARY KEY (project_id, row_type)
) WITHOUT ROWID;
CREATE TRIGGER count_inserted_mutation AFTER INSERT ON outbox BEGIN
  ${buildCountUpdate("new", "1")}
END;
CREATE TRIGGER count_updated_mutation AFTER UPDATE OF acknowledged_at ON outbox BEGIN
  ${buildCountUpdate("new", "(new.acknowledged_at IS NULL) - (old.acknowledged_at IS NULL)")}
END;
CREATE TRIGGER count_deleted_mutation AFTER DELETE ON outbox WHEN old.acknowledged_at IS NULL BEGIN
  ${buildCountUpdate("old", "-1")}
END;
-- The waiting images that pending_counts leaves out.
CREATE VIEW acknowledged_photos_to_upload AS
  SELECT * FROM photos_to_upload
  WHERE NOT EXISTS (SELECT 1 FROM unacknowledged_mutations WHERE row_id = photos_to_upload.id);

CREATE TABLE sync_logs (
  id TEXT PRIMARY KEY,
  started_at TEXT NOT NULL,
  finished_at TEXT NOT NULL,
  pushed INTEGER NOT NULL DEFAULT 0,
  pulled INTEGER NOT NULL DEFAULT 0,
  errors TEXT NOT NULL DEFAULT '[]'
);
CREATE INDEX sync_logs_by_age ON sync_logs (started_at);

CREATE TABLE conflicts (
  id TEXT NOT NULL UNIQUE AS (data ->> 'id') STORED,
  project_id TEXT NOT NULL AS (data ->> 'projectId') STORED,
  row_id TEXT NOT NULL AS (data ->> 'rowId') STORED,
  is_open INTEGER NOT NULL AS (data ->> 'isOpen' AND NOT is_resolved) STORED,
  -- This device's user chose a position or restored the losing value.
  is_resolved INTEGER NOT NULL DEFAULT 0,
  sync_log_id TEXT NOT NULL,
  data TEXT NOT NULL
);
CREATE INDEX conflicts_by_row ON conflicts (row_id);
CREATE INDEX conflicts_by_sync_log ON conflicts (sync_log_id);
CREATE INDEX open_conflicts_by_project ON conflicts (project_id) WHERE is_open;
`;

/** Adds `difference` to the count, unless another mutation keeps the same row pending. */
function buildCountUpdate(mutation: "old" | "new", difference: string): string {
  return `INSERT INTO pending_counts
    SELECT ${mutation}.project_id, ${mutation}.row_type, ${difference}
    WHERE NOT EXISTS (SELECT 1 FROM unacknowledged_mutations
                      WHERE row_id = ${mutation}.row_id AND sequence <> ${mutation}.sequence)
    ON CONFLICT DO UPDATE SET row_count = row_count + excluded.row_count;`;
}
