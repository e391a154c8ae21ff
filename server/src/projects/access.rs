use sqlx::PgExecutor;
use uuid::Uuid;

use crate::auth::current_user::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::users::types::Role;

/// Admits the project's members and its organisation's admins.
///
/// An unknown `project_id` gets the same error as a forbidden one, so ids cannot be probed.
pub async fn require_project_access(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    project_id: Uuid,
) -> ApiResult<()> {
    let has_access = sqlx::query_scalar!(
        r#"SELECT EXISTS (
             SELECT FROM projects
             WHERE id = $1 AND org_id = $2 AND ($3 OR EXISTS (
               SELECT FROM project_members
               WHERE project_id = $1 AND user_id = $4 AND removed_at IS NULL))
           ) AS "has_access!""#,
        project_id,
        user.org_id,
        user.role == Role::Admin,
        user.id,
    )
    .fetch_one(executor)
    .await?;

    if !has_access {
        return Err(build_forbidden_error(project_id));
    }
    Ok(())
}

pub fn build_forbidden_error(project_id: Uuid) -> ApiError {
    ApiError::new(
        ErrorCode::ProjectForbidden,
        format!("the user has no access to project {project_id}"),
    )
}
