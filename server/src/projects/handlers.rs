use actix_web::{HttpResponse, get, patch, post, web};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::access::{build_forbidden_error, require_project_access};
use super::details::ProjectDetails;
use super::members::{replace_project_members, require_org_users};
use super::queries;
use super::types::{AcceptPackVersionRequest, CreateProjectRequest, Project, UpdateProjectRequest};
use crate::auth::current_user::{CurrentAdmin, CurrentUser};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::packs::queries::find_latest_published_version;

/// Lists the user's projects. Admins get every project of the organisation.
#[utoipa::path(
    tag = "projects",
    security(("bearer" = [])),
    responses((status = OK, body = Vec<Project>), (status = "default", body = ApiError))
)]
#[get("/projects")]
pub async fn list_projects(
    user: CurrentUser,
    pool: web::Data<PgPool>,
) -> ApiResult<web::Json<Vec<Project>>> {
    let projects = queries::fetch_projects(pool.get_ref(), &user, None).await?;
    Ok(web::Json(projects))
}

/// Creates a project pinned to the pack's latest published version. Admins only.
#[utoipa::path(
    tag = "projects",
    security(("bearer" = [])),
    responses((status = CREATED, body = Project), (status = "default", body = ApiError))
)]
#[post("/projects")]
pub async fn create_project(
    CurrentAdmin(admin): CurrentAdmin,
    pool: web::Data<PgPool>,
    body: web::Json<CreateProjectRequest>,
) -> ApiResult<HttpResponse> {
    let details = ProjectDetails::parse_new(&body)?;
    let (org_id, pack_id) = (admin.org_id, body.pack_id);

    let mut transaction = pool.begin().await?;
    require_org_users(&mut *transaction, org_id, &body.member_ids).await?;
    let pack_version = find_latest_published_version(&mut *transaction, org_id, pack_id)
        .await?
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::PackNotPublished,
                format!("pack {pack_id} has no published version"),
            )
        })?;

    let project_id =
        queries::insert_project(&mut *transaction, org_id, &details, pack_id, pack_version).await?;
    replace_project_members(&mut *transaction, project_id, &body.member_ids).await?;
    let project = require_project(&mut transaction, &admin, project_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(project))
}

/// Changes a project's details and members. Admins only.
#[utoipa::path(
    tag = "projects",
    security(("bearer" = [])),
    responses((status = OK, body = Project), (status = "default", body = ApiError))
)]
#[patch("/projects/{id}")]
pub async fn update_project(
    CurrentAdmin(admin): CurrentAdmin,
    pool: web::Data<PgPool>,
    id: web::Path<Uuid>,
    body: web::Json<UpdateProjectRequest>,
) -> ApiResult<web::Json<Project>> {
    let mut transaction = pool.begin().await?;
    queries::lock_project(&mut transaction, *id).await?;
    let project = require_project(&mut transaction, &admin, *id).await?;

    let details = ProjectDetails::parse_update(&project, &body)?;
    queries::update_details(&mut *transaction, *id, &details).await?;
    if let Some(member_ids) = &body.member_ids {
        require_org_users(&mut *transaction, admin.org_id, member_ids).await?;
        replace_project_members(&mut *transaction, *id, member_ids).await?;
    }

    let updated_project = require_project(&mut transaction, &admin, *id).await?;
    transaction.commit().await?;
    Ok(web::Json(updated_project))
}

/// Pins the project to a newer published version of its pack. An older version changes nothing.
#[utoipa::path(
    tag = "projects",
    security(("bearer" = [])),
    responses((status = OK, body = Project), (status = "default", body = ApiError))
)]
#[post("/projects/{id}/pack-version")]
pub async fn accept_pack_version(
    user: CurrentUser,
    pool: web::Data<PgPool>,
    id: web::Path<Uuid>,
    body: web::Json<AcceptPackVersionRequest>,
) -> ApiResult<web::Json<Project>> {
    let mut transaction = pool.begin().await?;
    require_project_access(&mut *transaction, &user, *id).await?;
    if !queries::raise_pack_version(&mut *transaction, *id, body.version).await? {
        return Err(ApiError::new(
            ErrorCode::PackNotPublished,
            format!("pack version {} is not published", body.version),
        ));
    }
    let project = require_project(&mut transaction, &user, *id).await?;
    transaction.commit().await?;
    Ok(web::Json(project))
}

async fn require_project(
    connection: &mut PgConnection,
    user: &CurrentUser,
    project_id: Uuid,
) -> ApiResult<Project> {
    queries::fetch_projects(connection, user, Some(project_id))
        .await?
        .pop()
        .ok_or_else(|| build_forbidden_error(project_id))
}
