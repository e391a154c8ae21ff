//! Authenticates a request by its bearer token. A route requires this by taking an extractor.

use std::future::{Ready, ready};

use actix_web::body::MessageBody;
use actix_web::dev::{Payload, ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use actix_web::{FromRequest, HttpMessage, HttpRequest, http::header, web};
use sqlx::PgPool;
use uuid::Uuid;

use super::secret::hash_secret;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::users::types::Role;

#[derive(Clone, Copy, Debug)]
pub struct CurrentUser {
    pub id: Uuid,
    pub org_id: Uuid,
    pub role: Role,
}

/// A [`CurrentUser`] whose role is admin. Any other role is refused with 403.
pub struct CurrentAdmin(pub CurrentUser);

/// Verifies the bearer token, if any, and stores the result for the extractors.
///
/// Actix Web runs a handler's extractors concurrently. With the result ready, they refuse a
/// request before its body is read or validated.
pub async fn authenticate_request(
    pool: web::Data<PgPool>,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    if let Some(access_token) = read_bearer_token(request.request()) {
        let authentication = authenticate_token(&pool, access_token).await;
        request.extensions_mut().insert(authentication);
    }
    next.call(request).await
}

pub async fn authenticate_token(pool: &PgPool, access_token: &str) -> ApiResult<CurrentUser> {
    sqlx::query_as!(
        CurrentUser,
        r#"SELECT users.id, users.org_id, users.role AS "role: Role"
           FROM access_tokens
           JOIN sessions ON sessions.id = access_tokens.session_id
           JOIN users ON users.id = sessions.user_id
           WHERE token_hash = $1 AND expires_at > now() AND users.is_active"#,
        hash_secret(access_token),
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(build_unauthenticated_error)
}

impl FromRequest for CurrentUser {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(require_user(request))
    }
}

impl FromRequest for CurrentAdmin {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(require_user(request).and_then(require_admin))
    }
}

fn require_user(request: &HttpRequest) -> ApiResult<CurrentUser> {
    match request.extensions().get::<ApiResult<CurrentUser>>() {
        Some(authentication) => authentication.clone(),
        None => Err(build_unauthenticated_error()),
    }
}

fn require_admin(user: CurrentUser) -> ApiResult<CurrentAdmin> {
    if user.role != Role::Admin {
        return Err(ApiError::new(
            ErrorCode::AdminRequired,
            "this route requires the admin role",
        ));
    }
    Ok(CurrentAdmin(user))
}

fn build_unauthenticated_error() -> ApiError {
    ApiError::new(
        ErrorCode::Unauthenticated,
        "the access token is missing, unknown or expired",
    )
}

fn read_bearer_token(request: &HttpRequest) -> Option<&str> {
    let header_value = request.headers().get(header::AUTHORIZATION)?;
    header_value.to_str().ok()?.strip_prefix("Bearer ")
}
