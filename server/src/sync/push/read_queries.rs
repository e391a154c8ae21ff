//! The queries that a push runs before it folds its mutations. An empty input runs no query.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::mutation::{Mutation, select_row_ids};
use super::stored_row::StoredRow;
use crate::error::ApiResult;
use crate::sync::rows::RowType;
use crate::sync::types::Conflict;

pub struct TableDepthKeys {
    pub pack_version: i32,
    pub activity_code: String,
    pub table_key: String,
    pub top_key: Option<String>,
    pub base_key: Option<String>,
}

/// The latest edit time and the highest version among some mutations.
pub struct LatestChange {
    pub edited_at: DateTime<Utc>,
    pub version: i64,
}

/// Returns the project id of each of `mutations` that is already in the log, by mutation id.
pub async fn load_accepted_mutations(
    connection: &mut PgConnection,
    mutations: &[Mutation],
) -> sqlx::Result<HashMap<Uuid, Uuid>> {
    let ids: Vec<Uuid> = mutations.iter().map(|mutation| mutation.id).collect();
    let rows = sqlx::query!(
        "SELECT id, project_id FROM mutations WHERE id = ANY($1)",
        &ids
    )
    .fetch_all(connection)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| (row.id, row.project_id))
        .collect())
}

pub async fn load_rows(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<StoredRow>> {
    sqlx::query_as!(
        StoredRow,
        r#"SELECT id, project_id, version, created_version, created_at, created_by,
                  row_type AS "row_type: RowType", parent_id, is_deleted, row_json, field_edits_json
           FROM project_rows WHERE id = ANY($1)"#,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// Returns at most one child per parent that is neither deleted nor in `excluded_ids`.
pub async fn find_live_child_ids(
    connection: &mut PgConnection,
    project_id: Uuid,
    parent_ids: &[Uuid],
    excluded_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    if parent_ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_scalar!(
        r#"SELECT child.id AS "id!"
           FROM unnest($2::uuid[]) AS requested_id, LATERAL (
             SELECT id FROM project_rows
             WHERE parent_id = requested_id AND project_id = $1 AND NOT is_deleted AND id <> ALL($3)
             LIMIT 1) AS child"#,
        project_id,
        parent_ids,
        excluded_ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn load_open_conflicts(
    connection: &mut PgConnection,
    mutations: &[Mutation],
) -> ApiResult<Vec<Conflict>> {
    let location_ids = select_row_ids(mutations, |mutation| {
        mutation.header.row_type == RowType::Location
    });
    if location_ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_scalar!(
        "SELECT conflict_json FROM conflicts WHERE row_id = ANY($1) AND is_open",
        &location_ids,
    )
    .fetch_all(connection)
    .await?
    .iter()
    .map(|json| Ok(serde_json::from_str(json)?))
    .collect()
}

pub async fn load_depth_keys(
    connection: &mut PgConnection,
    project_id: Uuid,
    pack_versions: &[i32],
) -> sqlx::Result<Vec<TableDepthKeys>> {
    if pack_versions.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        TableDepthKeys,
        r#"SELECT version AS pack_version, profile ->> 'code' AS "activity_code!",
                  table_def ->> 'key' AS "table_key!",
                  table_def #>> '{depthKeys,top}' AS top_key,
                  table_def #>> '{depthKeys,base}' AS base_key
           FROM pack_versions,
                jsonb_array_elements(definition -> 'profiles') AS profile,
                jsonb_array_elements(profile -> 'tables') AS table_def
           WHERE pack_id = (SELECT pack_id FROM projects WHERE id = $1) AND version = ANY($2)"#,
        project_id,
        pack_versions,
    )
    .fetch_all(connection)
    .await
}

/// Returns, by location id, the latest change to the location or a descendant that `user_id` did
/// not make. The location's own creation does not count.
pub async fn load_other_user_changes(
    connection: &mut PgConnection,
    project_id: Uuid,
    user_id: Uuid,
    location_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, LatestChange>> {
    if location_ids.is_empty() {
        return Ok(HashMap::new());
    }
    // OFFSET 0 keeps the subquery a lookup per parent, instead of a join over the whole project.
    let changes = sqlx::query!(
        r#"WITH RECURSIVE subtree (location_id, row_id, created_by, created_at, created_version) AS (
             SELECT id, id, NULL::uuid, NULL::timestamptz, NULL::bigint FROM unnest($3::uuid[]) AS id
             UNION
             SELECT location_id, child.* FROM subtree, LATERAL (
               SELECT id, created_by, created_at, created_version
               FROM project_rows WHERE parent_id = row_id AND project_id = $1 OFFSET 0) AS child)
           SELECT location_id AS "location_id!", max(edited_at) AS "edited_at!",
                  max(version) AS "version!"
           FROM subtree, LATERAL (
             SELECT created_at AS edited_at, created_version AS version WHERE created_by <> $2
             UNION ALL
             SELECT edited_at, version FROM mutations
             WHERE row_id = subtree.row_id AND NOT is_creation AND user_id <> $2) AS change
           GROUP BY location_id"#,
        project_id,
        user_id,
        location_ids,
    )
    .map(|row| {
        let change = LatestChange {
            edited_at: row.edited_at,
            version: row.version,
        };
        (row.location_id, change)
    })
    .fetch_all(connection)
    .await?;
    Ok(changes.into_iter().collect())
}
