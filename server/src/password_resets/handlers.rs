use actix_web::{HttpResponse, post, web};
use sqlx::PgPool;

use super::queries::redeem_reset_code;
use super::types::{ConfirmPasswordResetRequest, PasswordResetRequest};
use crate::auth::client_network::ClientNetwork;
use crate::auth::code_attempt::CodeAttempt;
use crate::auth::one_time_code::build_invalid_code_error;
use crate::auth::sessions::{create_session, revoke_user_sessions};
use crate::auth::throttle::Throttle;
use crate::auth::types::Session;
use crate::error::{ApiError, ApiResult};
use crate::mail::{MailWorker, queue::enqueue_password_reset};
use crate::validation::Email;

/// Mails a code if the address has an active account. The response is the same either way.
#[utoipa::path(
    tag = "auth",
    responses((status = NO_CONTENT), (status = "default", body = ApiError))
)]
#[post("/auth/password-reset")]
pub async fn request_password_reset(
    pool: web::Data<PgPool>,
    mail_worker: web::Data<MailWorker>,
    client: ClientNetwork,
    body: web::Json<PasswordResetRequest>,
) -> ApiResult<HttpResponse> {
    let email = Email::parse(&body.email)?;
    Throttle::for_password_reset(email.as_str())
        .record_attempt(&pool, client)
        .await?;

    // The worker looks the account up, so the response time does not depend on its existence.
    enqueue_password_reset(pool.get_ref(), &email).await?;
    mail_worker.notify_new_job();
    Ok(HttpResponse::NoContent().finish())
}

/// Sets the password, revokes the user's sessions and starts a new one.
#[utoipa::path(
    tag = "auth",
    responses((status = OK, body = Session), (status = "default", body = ApiError))
)]
#[post("/auth/password-reset/confirm")]
pub async fn confirm_password_reset(
    pool: web::Data<PgPool>,
    client: ClientNetwork,
    body: web::Json<ConfirmPasswordResetRequest>,
) -> ApiResult<web::Json<Session>> {
    let attempt = CodeAttempt::begin(&pool, client, &body.code, &body.password).await?;

    let mut transaction = pool.begin().await?;
    let user_id = redeem_reset_code(&mut *transaction, &attempt.code, &attempt.password_hash)
        .await?
        .ok_or_else(build_invalid_code_error)?;
    revoke_user_sessions(&mut *transaction, user_id).await?;
    let session = create_session(&mut transaction, user_id).await?;

    let email = &session.user.email;
    for throttle in [
        Throttle::for_sign_in(email),
        Throttle::for_password_reset(email),
    ] {
        throttle.clear_attempts(&mut *transaction).await?;
    }
    transaction.commit().await?;
    Ok(web::Json(session))
}
