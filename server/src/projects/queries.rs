use sqlx::{PgConnection, PgExecutor, types::Json};
use uuid::Uuid;

use super::details::ProjectDetails;
use super::types::{CoordinateSystem, Participant, Project};
use crate::auth::current_user::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::users::types::Role;

/// Returns the projects that `user` may see, or only `project_id` if it is given.
///
/// Every sync starts with this query, so it is one statement and reads no project data.
pub async fn fetch_projects(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    project_id: Option<Uuid>,
) -> sqlx::Result<Vec<Project>> {
    sqlx::query!(
        r#"SELECT projects.id, projects.org_id, code, projects.name, client_name, projects.pack_id,
                  pinned.name AS pack_name, pack_version, crs AS "crs: CoordinateSystem", epsg_code,
                  projects.created_at, latest_cursor, checkpoint,
                  (SELECT max(version) FROM pack_versions
                   WHERE pack_id = projects.pack_id AND published_at IS NOT NULL
                  ) AS "latest_pack_version!",
                  ARRAY(SELECT user_id FROM project_members
                        WHERE project_id = projects.id AND removed_at IS NULL ORDER BY user_id
                  ) AS "member_ids!",
                  (SELECT json_agg(json_build_object('id', id, 'displayName', display_name) ORDER BY id)
                   FROM users
                   WHERE users.org_id = projects.org_id AND (role = 'admin' OR users.id IN (
                     SELECT user_id FROM project_members WHERE project_id = projects.id))
                  ) AS "participants!: Json<Vec<Participant>>"
           FROM projects
           JOIN pack_versions AS pinned
             ON pinned.pack_id = projects.pack_id AND pinned.version = projects.pack_version
           WHERE projects.org_id = $1 AND ($2::uuid IS NULL OR projects.id = $2)
             AND ($3 OR projects.id IN (
               SELECT project_id FROM project_members WHERE user_id = $4 AND removed_at IS NULL))
           ORDER BY lower(code)"#,
        user.org_id,
        project_id,
        user.role == Role::Admin,
        user.id,
    )
    .map(|row| Project {
        id: row.id,
        org_id: row.org_id,
        code: row.code,
        name: row.name,
        client_name: row.client_name,
        pack_id: row.pack_id,
        pack_name: row.pack_name,
        pack_version: row.pack_version,
        latest_pack_version: row.latest_pack_version,
        crs: row.crs,
        epsg_code: row.epsg_code,
        member_ids: row.member_ids,
        participants: row.participants.0,
        created_at: row.created_at,
        latest_cursor: row.latest_cursor,
        checkpoint: row.checkpoint,
    })
    .fetch_all(executor)
    .await
}

pub async fn insert_project(
    executor: impl PgExecutor<'_>,
    org_id: Uuid,
    details: &ProjectDetails<'_>,
    pack_id: Uuid,
    pack_version: i32,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO projects (org_id, code, name, client_name, crs, epsg_code, pack_id, pack_version)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         RETURNING id",
        org_id,
        details.code,
        details.name,
        details.client_name,
        details.crs as CoordinateSystem,
        details.epsg_code,
        pack_id,
        pack_version,
    )
    .fetch_one(executor)
    .await
    .map_err(convert_write_error)
}

/// Blocks pushes and other edits of the project until the transaction ends.
pub async fn lock_project(connection: &mut PgConnection, project_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM projects WHERE id = $1 FOR NO KEY UPDATE",
        project_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_details(
    executor: impl PgExecutor<'_>,
    project_id: Uuid,
    details: &ProjectDetails<'_>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE projects SET code = $2, name = $3, client_name = $4, crs = $5, epsg_code = $6
         WHERE id = $1",
        project_id,
        details.code,
        details.name,
        details.client_name,
        details.crs as CoordinateSystem,
        details.epsg_code,
    )
    .execute(executor)
    .await
    .map_err(convert_write_error)?;
    Ok(())
}

/// Pins the project to `version` unless it has a newer one. Returns whether `version` is published.
pub async fn raise_pack_version(
    executor: impl PgExecutor<'_>,
    project_id: Uuid,
    version: i32,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE projects SET pack_version = greatest(pack_version, $2)
         WHERE id = $1 AND EXISTS (
           SELECT FROM pack_versions
           WHERE pack_id = projects.pack_id AND version = $2 AND published_at IS NOT NULL)",
        project_id,
        version,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() > 0)
}

fn convert_write_error(error: sqlx::Error) -> ApiError {
    match error
        .as_database_error()
        .and_then(|error| error.constraint())
    {
        Some("projects_code_key") => ApiError::new(
            ErrorCode::ProjectCodeInUse,
            "another project of the organisation has this code",
        ),
        _ => error.into(),
    }
}
