use actix_web::{get, web};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, ErrorCode};

#[derive(Serialize, ToSchema)]
pub struct Health {
    version: &'static str,
}

/// Succeeds when the database answers.
#[utoipa::path(tag = "health", responses((status = OK, body = Health), (status = "default", body = ApiError)))]
#[get("/health")]
pub async fn get_health(pool: web::Data<PgPool>) -> ApiResult<web::Json<Health>> {
    sqlx::query("SELECT 1")
        .execute(pool.get_ref())
        .await
        .map_err(|_| ApiError::new(ErrorCode::Unavailable, "the database is unreachable"))?;
    Ok(web::Json(Health {
        version: env!("CARGO_PKG_VERSION"),
    }))
}
