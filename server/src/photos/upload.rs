use actix_multipart::MultipartError;
use actix_multipart::form::{MultipartForm, MultipartFormConfig, bytes::Bytes, text::Text};
use actix_web::{FromRequest, HttpRequest, error::PayloadError, post, web};
use serde::Serialize;
use sha2::{Digest, Sha256};
use sqlx::PgPool;
use utoipa::ToSchema;

use super::files::PhotoFile;
use super::image_type::detect_content_type;
use super::registration::{check_registration, register_file};
use super::store::PhotoStore;
use crate::auth::current_user::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::sync::rows::Photo;

/// Above the sum of the limits in [`PhotoUpload`], so that those apply first.
const MAX_FORM_BYTES: usize = 21 * 1024 * 1024;

#[derive(MultipartForm, ToSchema)]
#[multipart(duplicate_field = "deny")]
pub struct PhotoUpload {
    /// The `Photo` row as JSON text.
    #[multipart(limit = "64 KiB")]
    #[schema(value_type = String)]
    metadata: Text<String>,
    /// A JPEG, PNG or WebP image of at most 20 MiB.
    #[multipart(limit = "20 MiB")]
    #[schema(value_type = String, format = Binary)]
    file: Bytes,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PhotoUploadResponse {
    remote_id: String,
}

/// Stores a photo's image and sets the `remoteId` of its row.
///
/// Idempotent on the photo's `id` and `sha256`. The row may be pushed before or after the upload.
#[utoipa::path(
    tag = "photos",
    security(("bearer" = [])),
    request_body(content = PhotoUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = PhotoUploadResponse), (status = "default", body = ApiError))
)]
#[post("/photos")]
pub async fn upload_photo(
    pool: web::Data<PgPool>,
    store: web::Data<PhotoStore>,
    user: CurrentUser,
    request: HttpRequest,
    payload: web::Payload,
) -> actix_web::Result<web::Json<PhotoUploadResponse>> {
    // Extracted here, so that no body is buffered before the user is authenticated.
    let MultipartForm(upload) =
        MultipartForm::<PhotoUpload>::from_request(&request, &mut payload.into_inner()).await?;
    let image = upload.file.data.clone();
    let file = web::block(move || verify_upload(&upload))
        .await
        .map_err(ApiError::from_internal)??;

    check_registration(&pool, &user, &file).await?;
    // Written on a repeated upload too, which repairs a store that was restored without this image.
    store
        .write_image(&file, image)
        .await
        .map_err(ApiError::from_internal)?;
    register_file(&pool, &user, &file).await?;
    Ok(web::Json(PhotoUploadResponse {
        remote_id: file.remote_id(),
    }))
}

pub fn build_multipart_config() -> MultipartFormConfig {
    MultipartFormConfig::default()
        .total_limit(MAX_FORM_BYTES)
        .memory_limit(MAX_FORM_BYTES)
        .error_handler(|error, _| convert_multipart_error(&error).into())
}

fn convert_multipart_error(error: &MultipartError) -> ApiError {
    match error {
        MultipartError::Payload(PayloadError::Overflow) => ApiError::new(
            ErrorCode::LimitExceeded,
            "the upload exceeds the limit of 20 MiB for file or 64 KiB for metadata",
        ),
        _ => ApiError::new(ErrorCode::InvalidRequest, error.to_string()),
    }
}

fn verify_upload(upload: &PhotoUpload) -> ApiResult<PhotoFile> {
    let photo: Photo = serde_json::from_str(&upload.metadata).map_err(|error| {
        ApiError::new(
            ErrorCode::InvalidRequest,
            format!("metadata is invalid: {error}"),
        )
    })?;
    let content_type = detect_content_type(&upload.file.data).ok_or_else(|| {
        ApiError::new(
            ErrorCode::UnsupportedMediaType,
            "file is not a JPEG, PNG or WebP image",
        )
    })?;
    let sha256 = hex::encode(Sha256::digest(&upload.file.data));
    if sha256 != photo.sha256 {
        return Err(ApiError::new(
            ErrorCode::InvalidRequest,
            format!("file has the SHA-256 {sha256}, which differs from metadata.sha256"),
        ));
    }
    Ok(PhotoFile {
        photo_id: photo.id,
        project_id: photo.project_id,
        sha256,
        content_type: content_type.to_owned(),
    })
}
