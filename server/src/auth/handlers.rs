use actix_web::{HttpResponse, post, web};
use sqlx::PgPool;

use super::client_network::ClientNetwork;
use super::password::HashingPermit;
use super::sessions::{create_session, revoke_session, rotate_tokens};
use super::throttle::Throttle;
use super::types::{RefreshTokenRequest, Session, SignInRequest};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::users::credentials::{Credentials, find_credentials, lock_credentials};
use crate::validation::normalize_email;

/// An unknown address, a wrong password and a deactivated account get the same error.
#[utoipa::path(
    tag = "auth",
    responses((status = OK, body = Session), (status = "default", body = ApiError))
)]
#[post("/auth/sign-in")]
pub async fn sign_in(
    pool: web::Data<PgPool>,
    client: ClientNetwork,
    body: web::Json<SignInRequest>,
) -> ApiResult<web::Json<Session>> {
    let credentials = verify_credentials(&pool, client, body.into_inner()).await?;

    let mut transaction = pool.begin().await?;
    // A password reset or a deactivation may have committed while the hash was computed.
    if !lock_credentials(&mut transaction, &credentials).await? {
        return Err(build_invalid_credentials_error());
    }
    let session = create_session(&mut transaction, credentials.user_id).await?;
    transaction.commit().await?;
    Ok(web::Json(session))
}

/// Issues new tokens. A refresh token stays valid until its successor is first used.
#[utoipa::path(
    tag = "auth",
    responses((status = OK, body = Session), (status = "default", body = ApiError))
)]
#[post("/auth/refresh")]
pub async fn refresh_session(
    pool: web::Data<PgPool>,
    body: web::Json<RefreshTokenRequest>,
) -> ApiResult<web::Json<Session>> {
    let mut transaction = pool.begin().await?;
    let session = rotate_tokens(&mut transaction, &body.refresh_token)
        .await?
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::Unauthenticated,
                "refreshToken is unknown, revoked or expired",
            )
        })?;
    transaction.commit().await?;
    Ok(web::Json(session))
}

/// Revokes every token of the session. Also succeeds for an unknown token.
#[utoipa::path(
    tag = "auth",
    responses((status = NO_CONTENT), (status = "default", body = ApiError))
)]
#[post("/auth/sign-out")]
pub async fn sign_out(
    pool: web::Data<PgPool>,
    body: web::Json<RefreshTokenRequest>,
) -> ApiResult<HttpResponse> {
    revoke_session(pool.get_ref(), &body.refresh_token).await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn verify_credentials(
    pool: &PgPool,
    client: ClientNetwork,
    request: SignInRequest,
) -> ApiResult<Credentials> {
    let email = normalize_email(&request.email);
    let throttle = Throttle::for_sign_in(&email);

    // The permit comes first, so that valid sign-ins waiting for it do not count as failures.
    let permit = HashingPermit::acquire().await?;
    throttle.record_attempt(pool, client).await?;

    let credentials = find_credentials(pool, &email).await?;
    let stored_hash = credentials
        .as_ref()
        .map(|stored| stored.password_hash.as_str());
    let is_valid = permit
        .verify_password(request.password, stored_hash)
        .await?;
    match credentials {
        Some(credentials) if is_valid => {
            throttle.clear_attempts(pool).await?;
            Ok(credentials)
        }
        _ => Err(build_invalid_credentials_error()),
    }
}

fn build_invalid_credentials_error() -> ApiError {
    ApiError::new(
        ErrorCode::InvalidCredentials,
        "email and password match no active account",
    )
}
