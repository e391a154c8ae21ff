use actix_web::{get, patch, web};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::queries;
use super::types::{CrewMember, Role, UpdateUserRequest, User};
use crate::auth::current_user::CurrentAdmin;
use crate::auth::sessions::revoke_user_sessions;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::projects::members::{add_former_admin, replace_user_projects, require_org_projects};

/// Lists the organisation's users, deactivated ones included. Admins only.
#[utoipa::path(
    tag = "users",
    security(("bearer" = [])),
    responses((status = OK, body = Vec<CrewMember>), (status = "default", body = ApiError))
)]
#[get("/users")]
pub async fn list_users(
    CurrentAdmin(admin): CurrentAdmin,
    pool: web::Data<PgPool>,
) -> ApiResult<web::Json<Vec<CrewMember>>> {
    let members = queries::fetch_crew_members(pool.get_ref(), admin.org_id, None).await?;
    Ok(web::Json(members))
}

/// Sets a user's role, activation and projects. Deactivation revokes their sessions. Admins only.
#[utoipa::path(
    tag = "users",
    security(("bearer" = [])),
    responses((status = OK, body = CrewMember), (status = "default", body = ApiError))
)]
#[patch("/users/{id}")]
pub async fn update_user(
    CurrentAdmin(admin): CurrentAdmin,
    pool: web::Data<PgPool>,
    id: web::Path<Uuid>,
    body: web::Json<UpdateUserRequest>,
) -> ApiResult<web::Json<CrewMember>> {
    let mut transaction = pool.begin().await?;
    // Without the lock, two admins could demote each other and leave none.
    queries::lock_organization(&mut transaction, admin.org_id).await?;
    let member = require_crew_member(&mut transaction, admin.org_id, *id).await?;

    apply_changes(&mut transaction, &member.user, &body).await?;
    if !queries::has_active_admin(&mut *transaction, admin.org_id).await? {
        return Err(ApiError::new(
            ErrorCode::LastAdmin,
            "the organisation must keep one active admin",
        ));
    }

    let updated_member = require_crew_member(&mut transaction, admin.org_id, *id).await?;
    transaction.commit().await?;
    Ok(web::Json(updated_member))
}

async fn apply_changes(
    connection: &mut PgConnection,
    user: &User,
    changes: &UpdateUserRequest,
) -> ApiResult<()> {
    queries::update_user(&mut *connection, user.id, changes).await?;
    if changes.is_active == Some(false) {
        revoke_user_sessions(&mut *connection, user.id).await?;
    }
    if user.role == Role::Admin && changes.role.is_some_and(|role| role != Role::Admin) {
        add_former_admin(&mut *connection, user.org_id, user.id).await?;
    }
    if let Some(project_ids) = &changes.project_ids {
        require_org_projects(&mut *connection, user.org_id, project_ids).await?;
        replace_user_projects(&mut *connection, user.id, project_ids).await?;
    }
    Ok(())
}

async fn require_crew_member(
    connection: &mut PgConnection,
    org_id: Uuid,
    user_id: Uuid,
) -> ApiResult<CrewMember> {
    queries::fetch_crew_members(connection, org_id, Some(user_id))
        .await?
        .pop()
        .ok_or_else(|| ApiError::new(ErrorCode::NotFound, format!("user {user_id} not found")))
}
