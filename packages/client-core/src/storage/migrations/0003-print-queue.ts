export const PRINT_QUEUE_MIGRATION = `
CREATE TABLE print_jobs (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  sample_id TEXT NOT NULL,
  container_number INTEGER NOT NULL,
  error TEXT,
  UNIQUE (sample_id, container_number)
);
`;
