//! `POST /sync/push`: lock the project, parse, load, fold in memory, write.

mod batch;
mod changeset;
mod conflicts;
mod context;
mod mutation;
mod parent_rules;
mod project_queue;
mod read_queries;
mod stored_row;
mod write_queries;

use actix_web::{FromRequest, HttpRequest, post, web};
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::IntoParams;
use uuid::Uuid;

use super::transaction::{begin_write, commit_write, require_known_checkpoint};
use super::types::{CursorRange, PushRequest, PushResponse};
use crate::auth::current_user::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use changeset::Changeset;
use context::{PushContext, load_affected_rows};

pub const MAX_BODY_BYTES: usize = 4 * 1024 * 1024;
const MAX_MUTATION_COUNT: usize = 1000;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PushQuery {
    /// The checkpoint of the device's latest push or pull.
    checkpoint: Option<Uuid>,
}

/// Merges a device's mutations into a project.
///
/// Takes up to 1,000 mutations or 4 MiB after decompression. An invalid mutation is rejected and
/// the others proceed. A mutation that was accepted before counts as accepted and changes nothing.
#[utoipa::path(
    tag = "sync",
    security(("bearer" = [])),
    params(PushQuery),
    request_body = PushRequest,
    responses((status = OK, body = PushResponse), (status = "default", body = ApiError))
)]
#[post("/push")]
pub async fn push_mutations(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    query: web::Query<PushQuery>,
    http_request: HttpRequest,
    payload: web::Payload,
) -> actix_web::Result<web::Json<PushResponse>> {
    // Taken before the body is read, so that a slow upload does not count as clock skew.
    let received_at = Utc::now();
    let web::Json(request) =
        web::Json::from_request(&http_request, &mut payload.into_inner()).await?;
    check_mutation_count(&request)?;
    Ok(web::Json(
        apply_push(&pool, user, request, query.checkpoint, received_at).await?,
    ))
}

async fn apply_push(
    pool: &PgPool,
    user: CurrentUser,
    request: PushRequest,
    device_checkpoint: Option<Uuid>,
    received_at: DateTime<Utc>,
) -> ApiResult<PushResponse> {
    let project_id = request.project_id;
    let _permit = project_queue::acquire_push_permit(project_id).await;
    let (mut transaction, head) = begin_write(pool, &user, project_id).await?;
    require_known_checkpoint(&mut transaction, project_id, head, device_checkpoint).await?;

    // Parsed rows are several times larger than their text, so a push that is waiting holds none.
    let (mutations, mut rejections) = mutation::parse_mutations(request, user.id, received_at);
    let context = PushContext::load(&mut transaction, project_id, user, &mutations).await?;
    let rows = load_affected_rows(&mut transaction, project_id, &mutations).await?;
    let open_conflicts = read_queries::load_open_conflicts(&mut transaction, &mutations).await?;

    let mut changeset = Changeset::new(
        project_id,
        head.latest_cursor,
        received_at,
        rows,
        open_conflicts,
    );
    let outcome = batch::fold_mutations(&mut changeset, context, mutations)?;
    rejections.extend(outcome.rejections);

    let mut checkpoint = head.checkpoint;
    if changeset.latest_cursor > head.latest_cursor {
        write_queries::write_changeset(&mut transaction, &changeset).await?;
        checkpoint = Some(commit_write(transaction, project_id, changeset.latest_cursor).await?);
    }
    Ok(PushResponse {
        accepted_count: outcome.accepted_count,
        rejections,
        checkpoint,
        cursor_range: outcome.is_stored_as_sent.then_some(CursorRange {
            from: head.latest_cursor,
            to: changeset.latest_cursor,
        }),
        conflicts: changeset.changed_conflicts.into_values().collect(),
    })
}

fn check_mutation_count(request: &PushRequest) -> ApiResult<()> {
    let mutation_count = request.locations.len() + request.records.len() + request.photos.len();
    if mutation_count > MAX_MUTATION_COUNT {
        return Err(ApiError::new(
            ErrorCode::LimitExceeded,
            format!("{mutation_count} mutations exceed the limit of {MAX_MUTATION_COUNT} per push"),
        ));
    }
    Ok(())
}
