//! Extractors that authenticate a request by its bearer token.

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header, web};
use futures_util::future::LocalBoxFuture;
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
    .ok_or_else(|| {
        ApiError::new(
            ErrorCode::Unauthenticated,
            "the access token is missing, unknown or expired",
        )
    })
}

impl FromRequest for CurrentUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let pool = request
                .app_data::<web::Data<PgPool>>()
                .ok_or_else(|| ApiError::from_internal("PgPool is missing from app data"))?;
            authenticate_token(pool, read_bearer_token(&request).unwrap_or_default()).await
        })
    }
}

impl FromRequest for CurrentAdmin {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let authentication = CurrentUser::from_request(request, payload);
        Box::pin(async move {
            let user = authentication.await?;
            if user.role != Role::Admin {
                return Err(ApiError::new(
                    ErrorCode::AdminRequired,
                    "this route requires the admin role",
                ));
            }
            Ok(Self(user))
        })
    }
}

fn read_bearer_token(request: &HttpRequest) -> Option<&str> {
    let header_value = request.headers().get(header::AUTHORIZATION)?;
    header_value.to_str().ok()?.strip_prefix("Bearer ")
}
