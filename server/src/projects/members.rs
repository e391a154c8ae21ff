//! Project membership, which admins edit from either side.

use sqlx::PgExecutor;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};

pub async fn require_org_users(
    executor: impl PgExecutor<'_>,
    org_id: Uuid,
    member_ids: &[Uuid],
) -> ApiResult<()> {
    let known_ids = sqlx::query_scalar!(
        "SELECT id FROM users WHERE org_id = $1 AND id = ANY($2)",
        org_id,
        member_ids
    )
    .fetch_all(executor)
    .await?;
    require_known_ids("memberIds", member_ids, &known_ids)
}

pub async fn require_org_projects(
    executor: impl PgExecutor<'_>,
    org_id: Uuid,
    project_ids: &[Uuid],
) -> ApiResult<()> {
    let known_ids = sqlx::query_scalar!(
        "SELECT id FROM projects WHERE org_id = $1 AND id = ANY($2)",
        org_id,
        project_ids
    )
    .fetch_all(executor)
    .await?;
    require_known_ids("projectIds", project_ids, &known_ids)
}

/// `member_ids` must have passed [`require_org_users`].
pub async fn replace_project_members(
    executor: impl PgExecutor<'_>,
    project_id: Uuid,
    member_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH removed AS (
           UPDATE project_members SET removed_at = now()
           WHERE project_id = $1 AND user_id <> ALL($2) AND removed_at IS NULL
         )
         INSERT INTO project_members (project_id, user_id)
         SELECT $1, id FROM users WHERE id = ANY($2)
         ON CONFLICT (project_id, user_id) DO UPDATE SET removed_at = NULL",
        project_id,
        member_ids,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// `project_ids` must have passed [`require_org_projects`].
pub async fn replace_user_projects(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    project_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH removed AS (
           UPDATE project_members SET removed_at = now()
           WHERE user_id = $1 AND project_id <> ALL($2) AND removed_at IS NULL
         )
         INSERT INTO project_members (project_id, user_id)
         SELECT id, $1 FROM projects WHERE id = ANY($2)
         ON CONFLICT (project_id, user_id) DO UPDATE SET removed_at = NULL",
        user_id,
        project_ids,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// An admin can write to any project, so a demoted one stays a participant of each, as a removed member.
pub async fn add_former_admin(
    executor: impl PgExecutor<'_>,
    org_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO project_members (project_id, user_id, removed_at)
         SELECT id, $2, now() FROM projects WHERE org_id = $1
         ON CONFLICT DO NOTHING",
        org_id,
        user_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

fn require_known_ids(parameter: &str, ids: &[Uuid], known_ids: &[Uuid]) -> ApiResult<()> {
    match ids.iter().find(|id| !known_ids.contains(id)) {
        Some(id) => Err(ApiError::new(
            ErrorCode::InvalidRequest,
            format!("{parameter} contains {id}, which is not in this organisation"),
        )),
        None => Ok(()),
    }
}
