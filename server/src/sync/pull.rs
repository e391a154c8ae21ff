//! `GET /sync/pull`. A page is concatenated from the stored JSON, which is never parsed.

use actix_web::{HttpRequest, HttpResponse, get, web};
use futures_util::TryStreamExt;
use serde::Deserialize;
use sqlx::{PgConnection, PgPool};
use utoipa::IntoParams;
use uuid::Uuid;

use super::page_encoding::build_page_response;
use super::rows::RowType;
use super::transaction::{ProjectHead, begin_read, require_known_checkpoint};
use super::types::PullResponse;
use crate::auth::current_user::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};

const VERSIONS_PER_PAGE: i64 = 1000;
/// A page of unusually large rows ends early, at the first row that reaches this size.
const MAX_PAGE_BYTES: usize = 4 * 1024 * 1024;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct PullQuery {
    project_id: Uuid,
    /// The `cursor` of the previous page. Zero if omitted.
    cursor: Option<i64>,
    /// The checkpoint of the device's latest push or pull.
    checkpoint: Option<Uuid>,
}

/// Each string holds the comma-separated elements of one array of [`PullResponse`].
#[derive(Default)]
struct Page {
    locations: String,
    records: String,
    photos: String,
    conflicts: String,
    cursor: i64,
}

/// Returns up to 1,000 rows and conflicts that changed after `cursor`.
///
/// A page may be short or empty while `hasMore` is true.
#[utoipa::path(
    tag = "sync",
    security(("bearer" = [])),
    params(PullQuery),
    responses((status = OK, body = PullResponse), (status = "default", body = ApiError))
)]
#[get("/pull")]
pub async fn pull_changes(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    query: web::Query<PullQuery>,
    request: HttpRequest,
) -> ApiResult<HttpResponse> {
    let cursor = query.cursor.unwrap_or(0);
    let (mut transaction, head) = begin_read(&pool, &user, query.project_id).await?;
    require_known_checkpoint(&mut transaction, query.project_id, head, query.checkpoint).await?;
    check_cursor(cursor, head)?;

    let last_version = head.latest_cursor.min(cursor + VERSIONS_PER_PAGE);
    let page = read_page(&mut transaction, query.project_id, cursor, last_version).await?;
    transaction.commit().await?;
    build_page_response(&request, serialize_page(page, head)?).await
}

fn check_cursor(cursor: i64, head: ProjectHead) -> ApiResult<()> {
    if cursor < 0 {
        return Err(ApiError::new(
            ErrorCode::InvalidRequest,
            format!("cursor {cursor} is negative"),
        ));
    }
    if cursor > head.latest_cursor {
        return Err(ApiError::new(
            ErrorCode::CheckpointUnknown,
            format!("cursor {cursor} is ahead of the project; replay the retained mutations"),
        ));
    }
    Ok(())
}

async fn read_page(
    connection: &mut PgConnection,
    project_id: Uuid,
    cursor: i64,
    last_version: i64,
) -> sqlx::Result<Page> {
    let mut rows = sqlx::query!(
        r#"SELECT version AS "version!", row_type AS "row_type?: RowType", row_json AS "json!"
           FROM project_rows WHERE project_id = $1 AND version > $2 AND version <= $3
           UNION ALL
           SELECT version, NULL, conflict_json
           FROM conflicts WHERE project_id = $1 AND version > $2 AND version <= $3
           ORDER BY 1"#,
        project_id,
        cursor,
        last_version,
    )
    .fetch(connection);

    let mut page = Page {
        cursor: last_version,
        ..Page::default()
    };
    let mut byte_count = 0;
    while let Some(row) = rows.try_next().await? {
        let elements = match row.row_type {
            Some(RowType::Location) => &mut page.locations,
            Some(RowType::Record) => &mut page.records,
            Some(RowType::Photo) => &mut page.photos,
            None => &mut page.conflicts,
        };
        if !elements.is_empty() {
            elements.push(',');
        }
        elements.push_str(&row.json);
        byte_count += row.json.len();
        if byte_count >= MAX_PAGE_BYTES {
            page.cursor = row.version;
            break;
        }
    }
    Ok(page)
}

fn serialize_page(page: Page, head: ProjectHead) -> serde_json::Result<String> {
    let Page {
        locations,
        records,
        photos,
        conflicts,
        cursor,
    } = page;
    let checkpoint = serde_json::to_string(&head.checkpoint)?;
    let has_more = cursor < head.latest_cursor;
    Ok(format!(
        r#"{{"cursor":{cursor},"checkpoint":{checkpoint},"hasMore":{has_more},"locations":[{locations}],"records":[{records}],"photos":[{photos}],"conflicts":[{conflicts}]}}"#
    ))
}
