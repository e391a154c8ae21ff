use std::time::Duration;

use actix_web::{get, web};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, ErrorCode};

const DATABASE_TIMEOUT: Duration = Duration::from_secs(5);

#[derive(Serialize, ToSchema)]
pub struct Health {
    version: &'static str,
}

/// Succeeds when the database answers.
#[utoipa::path(tag = "health", responses((status = OK, body = Health), (status = "default", body = ApiError)))]
#[get("/health")]
pub async fn get_health(pool: web::Data<PgPool>) -> ApiResult<web::Json<Health>> {
    let query = sqlx::query("SELECT 1").execute(pool.get_ref());
    let result = tokio::time::timeout(DATABASE_TIMEOUT, query).await;
    if !matches!(result, Ok(Ok(_))) {
        return Err(ApiError::new(
            ErrorCode::Unavailable,
            "the database is unreachable",
        ));
    }
    Ok(web::Json(Health {
        version: env!("CARGO_PKG_VERSION"),
    }))
}
