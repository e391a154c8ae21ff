/** The result of checking each location's records. Any write of one of those records deletes it. */
export const REVIEW_OUTLINES_MIGRATION = `
CREATE TABLE review_outlines (
  location_id TEXT PRIMARY KEY,
  input_key TEXT NOT NULL,
  data TEXT NOT NULL
);
CREATE TRIGGER invalidate_review_on_insert AFTER INSERT ON records BEGIN
  DELETE FROM review_outlines WHERE location_id = new.location_id;
END;
CREATE TRIGGER invalidate_review_on_update AFTER UPDATE ON records BEGIN
  DELETE FROM review_outlines WHERE location_id = old.location_id OR location_id = new.location_id;
END;
`;
