use actix_web::{HttpResponse, body::SizedStream, get, web};
use sqlx::PgPool;
use uuid::Uuid;

use super::files::{PhotoFile, load_photo_files};
use super::store::PhotoStore;
use crate::auth::current_user::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::projects::access::require_project_access;

/// Returns a photo's image to the project's members and admins.
#[utoipa::path(
    tag = "photos",
    security(("bearer" = [])),
    params(("id" = Uuid, Path, description = "The photo's `remoteId`")),
    responses(
        (status = OK, description = "The image as uploaded", content_type = "image/*"),
        (status = "default", body = ApiError)
    )
)]
#[get("/photos/{id}")]
pub async fn download_photo(
    pool: web::Data<PgPool>,
    store: web::Data<PhotoStore>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let file = load_accessible_file(&pool, &user, id.into_inner()).await?;
    let image = store
        .read_image(&file)
        .await
        .map_err(ApiError::from_internal)?;
    Ok(HttpResponse::Ok()
        .content_type(file.content_type)
        .body(SizedStream::new(image.meta.size, image.into_stream())))
}

async fn load_accessible_file(
    pool: &PgPool,
    user: &CurrentUser,
    photo_id: Uuid,
) -> ApiResult<PhotoFile> {
    let mut connection = pool.acquire().await?;
    let file = load_photo_files(&mut connection, &[photo_id])
        .await?
        .pop()
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::NotFound,
                format!("photo {photo_id} has no uploaded image"),
            )
        })?;
    require_project_access(&mut *connection, user, file.project_id).await?;
    Ok(file)
}
