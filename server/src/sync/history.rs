//! `GET /projects/{id}/history`: the mutation log as field changes.

use actix_web::{get, web};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::Value;
use sqlx::{PgConnection, PgPool};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::merge::{Fields, PathKind, are_values_equal, classify_path};
use super::rows::RowType;
use super::timestamp::serialize_timestamp;
use super::transaction::begin_read;
use crate::auth::current_user::CurrentUser;
use crate::error::{ApiError, ApiResult};

const PAGE_SIZE: usize = 100;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct HistoryQuery {
    /// Limits the history to one location, record or photo.
    row_id: Option<Uuid>,
    /// The `nextCursor` of the previous page.
    cursor: Option<i64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HistoryPage {
    entries: Vec<HistoryEntry>,
    /// Null on the last page.
    #[schema(required)]
    next_cursor: Option<i64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct HistoryEntry {
    mutation_id: Uuid,
    row_type: RowType,
    row_id: Uuid,
    user_id: Uuid,
    /// When the user saved, corrected for the device's clock skew.
    #[serde(serialize_with = "serialize_timestamp")]
    edited_at: DateTime<Utc>,
    #[serde(serialize_with = "serialize_timestamp")]
    received_at: DateTime<Utc>,
    is_creation: bool,
    changes: Vec<FieldChange>,
}

/// One field as the user found it and as they saved it. Null is blank.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FieldChange {
    /// A field path, such as `plannedDepth` or `values.description`.
    path: String,
    before: Value,
    after: Value,
    /// False if the merge kept another value.
    is_applied: bool,
}

struct LogRow {
    id: Uuid,
    row_type: RowType,
    row_id: Uuid,
    user_id: Uuid,
    edited_at: DateTime<Utc>,
    received_at: DateTime<Utc>,
    is_creation: bool,
    before_json: Option<String>,
    after_json: String,
    merged_json: Option<String>,
}

/// Lists who changed what and when, latest arrival first, 100 entries to a page.
#[utoipa::path(
    tag = "sync",
    security(("bearer" = [])),
    params(("id" = Uuid, Path, description = "The project's id"), HistoryQuery),
    responses((status = OK, body = HistoryPage), (status = "default", body = ApiError))
)]
#[get("/projects/{id}/history")]
pub async fn get_history(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    id: web::Path<Uuid>,
    query: web::Query<HistoryQuery>,
) -> ApiResult<web::Json<HistoryPage>> {
    let project_id = id.into_inner();
    let (mut transaction, _) = begin_read(&pool, &user, project_id).await?;
    let mut versions = list_versions(&mut transaction, project_id, &query).await?;
    let next_cursor = (versions.len() > PAGE_SIZE).then(|| versions[PAGE_SIZE - 1]);
    versions.truncate(PAGE_SIZE);
    let log_rows = load_log_rows(&mut transaction, project_id, &versions).await?;
    transaction.commit().await?;

    let entries = log_rows.iter().map(build_entry).collect::<Result<_, _>>()?;
    Ok(web::Json(HistoryPage {
        entries,
        next_cursor,
    }))
}

/// Returns the versions of one page in descending order, plus one if another page follows.
async fn list_versions(
    connection: &mut PgConnection,
    project_id: Uuid,
    query: &HistoryQuery,
) -> sqlx::Result<Vec<i64>> {
    let cursor = query.cursor.unwrap_or(i64::MAX);
    let limit = PAGE_SIZE as i64 + 1;
    let Some(row_id) = query.row_id else {
        return sqlx::query_scalar!(
            "SELECT version FROM mutations WHERE project_id = $1 AND version < $2
             ORDER BY version DESC LIMIT $3",
            project_id,
            cursor,
            limit,
        )
        .fetch_all(connection)
        .await;
    };
    sqlx::query_scalar!(
        r#"WITH target AS MATERIALIZED (SELECT * FROM project_rows WHERE id = $4)
           SELECT entry.version AS "version!" FROM target, LATERAL (
             SELECT created_version AS version
             UNION ALL
             SELECT version FROM mutations WHERE row_id = $4 AND NOT is_creation) AS entry
           WHERE project_id = $1 AND entry.version < $2 ORDER BY 1 DESC LIMIT $3"#,
        project_id,
        cursor,
        limit,
        row_id,
    )
    .fetch_all(connection)
    .await
}

async fn load_log_rows(
    connection: &mut PgConnection,
    project_id: Uuid,
    versions: &[i64],
) -> sqlx::Result<Vec<LogRow>> {
    sqlx::query_as!(
        LogRow,
        r#"SELECT id, row_type AS "row_type: RowType", row_id, user_id, edited_at, received_at,
                  is_creation, before_json, after_json, merged_json
           FROM unnest($2::bigint[]) AS page_version, LATERAL (
             SELECT * FROM mutations WHERE project_id = $1 AND version = page_version LIMIT 1) AS entry
           ORDER BY version DESC"#,
        project_id,
        versions,
    )
    .fetch_all(connection)
    .await
}

fn build_entry(log_row: &LogRow) -> serde_json::Result<HistoryEntry> {
    Ok(HistoryEntry {
        mutation_id: log_row.id,
        row_type: log_row.row_type,
        row_id: log_row.row_id,
        user_id: log_row.user_id,
        edited_at: log_row.edited_at,
        received_at: log_row.received_at,
        is_creation: log_row.is_creation,
        changes: list_changes(log_row)?,
    })
}

fn list_changes(log_row: &LogRow) -> serde_json::Result<Vec<FieldChange>> {
    // An edit that created its row introduced every value, not only the edited ones.
    let before_json = log_row
        .before_json
        .as_deref()
        .filter(|_| !log_row.is_creation);
    let before = Fields::parse_row(before_json.unwrap_or("{}"))?;
    let after = Fields::parse_row(&log_row.after_json)?;
    let merged = Fields::parse_row(log_row.merged_json.as_ref().unwrap_or(&log_row.after_json))?;

    Ok(before
        .list_differing_paths(&after)
        .into_iter()
        .filter(|path| classify_path(path) != PathKind::Metadata)
        .map(|path| FieldChange {
            path: path.to_owned(),
            before: before.get(path).clone(),
            after: after.get(path).clone(),
            is_applied: classify_path(path) == PathKind::Set
                || are_values_equal(after.get(path), merged.get(path)),
        })
        .collect())
}
