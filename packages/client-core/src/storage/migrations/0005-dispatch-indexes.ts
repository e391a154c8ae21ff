const IS_UNDISPATCHED_SAMPLE =
  "table_key = 'samples' AND data ->> '$.values.dispatchRef' IS NULL AND NOT deleted";

/** A query uses these indexes only if it repeats their expressions exactly. */
export const DISPATCH_INDEXES_MIGRATION = `
CREATE INDEX dispatched_samples_by_time
  ON records (project_id, data ->> '$.values.dispatchedAt', data ->> '$.values.dispatchRef')
  WHERE table_key = 'samples' AND data ->> '$.values.dispatchRef' IS NOT NULL;
CREATE INDEX signed_samples ON records (project_id, data ->> '$.values.handoverRef')
  WHERE table_key = 'samples' AND data ->> '$.values.handoverRef' IS NOT NULL;

DROP INDEX undispatched_samples;
CREATE INDEX undispatched_samples
  ON records (location_id, table_key, data ->> '$.values.dispatchRef',
              lower(data ->> '$.values.ref'), lower(data ->> '$.values.type'))
  WHERE ${IS_UNDISPATCHED_SAMPLE};
CREATE INDEX undispatched_samples_by_ref ON records (project_id, lower(data ->> '$.values.ref'))
  WHERE ${IS_UNDISPATCHED_SAMPLE};
CREATE INDEX undispatched_samples_by_type ON records (project_id, lower(data ->> '$.values.type'))
  WHERE ${IS_UNDISPATCHED_SAMPLE};
`;
