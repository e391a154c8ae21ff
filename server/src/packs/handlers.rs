use actix_web::{HttpResponse, get, post, put, web};
use sqlx::PgPool;
use uuid::Uuid;

use super::definition::PackDefinition;
use super::drafts::{increment_revision, insert_pack, publish_draft, upsert_draft};
use super::queries::{fetch_pack_summaries, require_pack};
use super::types::{ConfigPack, PackQuery, PackSummary, PublishPackRequest, SavePackDraftRequest};
use crate::auth::current_user::{CurrentAdmin, CurrentUser};
use crate::error::{ApiError, ApiResult};
use crate::optional_json::OptionalJson;

/// Lists the organisation's packs by name. Admins only.
#[utoipa::path(
    tag = "packs",
    security(("bearer" = [])),
    responses((status = OK, body = Vec<PackSummary>), (status = "default", body = ApiError))
)]
#[get("/packs")]
pub async fn list_packs(
    CurrentAdmin(admin): CurrentAdmin,
    pool: web::Data<PgPool>,
) -> ApiResult<web::Json<Vec<PackSummary>>> {
    let summaries = fetch_pack_summaries(pool.get_ref(), admin.org_id).await?;
    Ok(web::Json(summaries))
}

/// Creates a pack with the draft of version 1. Admins only.
#[utoipa::path(
    tag = "packs",
    security(("bearer" = [])),
    responses((status = CREATED, body = ConfigPack), (status = "default", body = ApiError))
)]
#[post("/packs")]
pub async fn create_pack(
    CurrentAdmin(admin): CurrentAdmin,
    pool: web::Data<PgPool>,
    body: web::Json<PackDefinition>,
) -> ApiResult<HttpResponse> {
    let mut transaction = pool.begin().await?;
    let pack_id = insert_pack(&mut transaction, admin.org_id).await?;
    upsert_draft(&mut transaction, pack_id, body.into_inner()).await?;
    let pack = require_pack(&mut *transaction, &admin, pack_id, None).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(pack))
}

/// Returns one version. Only admins get drafts, and packs that none of their projects uses.
#[utoipa::path(
    tag = "packs",
    params(PackQuery),
    security(("bearer" = [])),
    responses((status = OK, body = ConfigPack), (status = "default", body = ApiError))
)]
#[get("/packs/{id}")]
pub async fn get_pack(
    user: CurrentUser,
    pool: web::Data<PgPool>,
    id: web::Path<Uuid>,
    query: web::Query<PackQuery>,
) -> ApiResult<web::Json<ConfigPack>> {
    let pack = require_pack(pool.get_ref(), &user, *id, query.version).await?;
    Ok(web::Json(pack))
}

/// Replaces the draft, or starts the next version's. A stale `revision` gets 409. Admins only.
#[utoipa::path(
    tag = "packs",
    security(("bearer" = [])),
    responses((status = OK, body = ConfigPack), (status = "default", body = ApiError))
)]
#[put("/packs/{id}")]
pub async fn save_pack_draft(
    CurrentAdmin(admin): CurrentAdmin,
    pool: web::Data<PgPool>,
    id: web::Path<Uuid>,
    body: web::Json<SavePackDraftRequest>,
) -> ApiResult<web::Json<ConfigPack>> {
    let mut transaction = pool.begin().await?;
    increment_revision(&mut transaction, admin.org_id, *id, Some(body.revision)).await?;
    upsert_draft(&mut transaction, *id, body.into_inner().definition).await?;
    let pack = require_pack(&mut *transaction, &admin, *id, None).await?;
    transaction.commit().await?;
    Ok(web::Json(pack))
}

/// Publishes the draft as the next version. A pack without a draft gets 409. Admins only.
#[utoipa::path(
    tag = "packs",
    request_body = Option<PublishPackRequest>,
    security(("bearer" = [])),
    responses((status = OK, body = ConfigPack), (status = "default", body = ApiError))
)]
#[post("/packs/{id}/publish")]
pub async fn publish_pack(
    CurrentAdmin(admin): CurrentAdmin,
    pool: web::Data<PgPool>,
    id: web::Path<Uuid>,
    body: OptionalJson<PublishPackRequest>,
) -> ApiResult<web::Json<ConfigPack>> {
    let expected_revision = body.0.and_then(|request| request.revision);
    let mut transaction = pool.begin().await?;
    increment_revision(&mut transaction, admin.org_id, *id, expected_revision).await?;
    publish_draft(&mut transaction, *id).await?;
    let pack = require_pack(&mut *transaction, &admin, *id, None).await?;
    transaction.commit().await?;
    Ok(web::Json(pack))
}
