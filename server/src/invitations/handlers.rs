use actix_web::{HttpResponse, delete, get, post, web};
use sqlx::PgPool;
use uuid::Uuid;

use super::queries;
use super::types::{AcceptInvitationRequest, CreateInvitationRequest, Invitation};
use crate::auth::client_network::ClientNetwork;
use crate::auth::code_attempt::CodeAttempt;
use crate::auth::current_user::CurrentAdmin;
use crate::auth::one_time_code::build_invalid_code_error;
use crate::auth::sessions::create_session;
use crate::auth::types::Session;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::mail::{MailWorker, queue::enqueue_invitation};
use crate::projects::members::{replace_user_projects, require_org_projects};
use crate::users::queries::{NewUser, find_org_id_by_email, insert_user};
use crate::validation::{Email, parse_name};

/// Lists the invitations that have not been accepted, expired ones included. Admins only.
#[utoipa::path(
    tag = "invitations",
    security(("bearer" = [])),
    responses((status = OK, body = Vec<Invitation>), (status = "default", body = ApiError))
)]
#[get("/invitations")]
pub async fn list_invitations(
    CurrentAdmin(admin): CurrentAdmin,
    pool: web::Data<PgPool>,
) -> ApiResult<web::Json<Vec<Invitation>>> {
    let invitations = queries::fetch_invitations(pool.get_ref(), admin.org_id).await?;
    Ok(web::Json(invitations))
}

/// Mails an invitation, which replaces an earlier one to the same address. Admins only.
#[utoipa::path(
    tag = "invitations",
    security(("bearer" = [])),
    responses((status = CREATED, body = Invitation), (status = "default", body = ApiError))
)]
#[post("/invitations")]
pub async fn create_invitation(
    CurrentAdmin(admin): CurrentAdmin,
    pool: web::Data<PgPool>,
    mail_worker: web::Data<MailWorker>,
    body: web::Json<CreateInvitationRequest>,
) -> ApiResult<HttpResponse> {
    let email = Email::parse(&body.email)?;
    let mut transaction = pool.begin().await?;
    require_org_projects(&mut *transaction, admin.org_id, &body.project_ids).await?;
    // An account in another organisation is revealed only to its owner, on acceptance.
    if find_org_id_by_email(&mut *transaction, &email).await? == Some(admin.org_id) {
        return Err(build_email_in_use_error());
    }

    let invitation = queries::upsert_invitation(
        &mut *transaction,
        admin.org_id,
        &email,
        body.role,
        &body.project_ids,
    )
    .await?;
    enqueue_invitation(&mut *transaction, &invitation).await?;
    transaction.commit().await?;
    mail_worker.notify_new_job();
    Ok(HttpResponse::Created().json(invitation))
}

/// Mails a new code, which invalidates the previous one. Admins only.
#[utoipa::path(
    tag = "invitations",
    security(("bearer" = [])),
    responses((status = OK, body = Invitation), (status = "default", body = ApiError))
)]
#[post("/invitations/{id}/resend")]
pub async fn resend_invitation(
    CurrentAdmin(admin): CurrentAdmin,
    pool: web::Data<PgPool>,
    mail_worker: web::Data<MailWorker>,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<Invitation>> {
    let mut transaction = pool.begin().await?;
    let invitation = queries::renew_invitation(&mut *transaction, admin.org_id, *id)
        .await?
        .ok_or_else(|| build_not_found_error(*id))?;
    enqueue_invitation(&mut *transaction, &invitation).await?;
    transaction.commit().await?;
    mail_worker.notify_new_job();
    Ok(web::Json(invitation))
}

/// Invalidates the code and cancels its mail if that is still queued. Admins only.
#[utoipa::path(
    tag = "invitations",
    security(("bearer" = [])),
    responses((status = NO_CONTENT), (status = "default", body = ApiError))
)]
#[delete("/invitations/{id}")]
pub async fn revoke_invitation(
    CurrentAdmin(admin): CurrentAdmin,
    pool: web::Data<PgPool>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    if !queries::delete_invitation(pool.get_ref(), admin.org_id, *id).await? {
        return Err(build_not_found_error(*id));
    }
    Ok(HttpResponse::NoContent().finish())
}

/// Creates the invited account and signs it in.
#[utoipa::path(
    tag = "invitations",
    responses((status = OK, body = Session), (status = "default", body = ApiError))
)]
#[post("/invitations/accept")]
pub async fn accept_invitation(
    pool: web::Data<PgPool>,
    client: ClientNetwork,
    body: web::Json<AcceptInvitationRequest>,
) -> ApiResult<web::Json<Session>> {
    let display_name = parse_name("displayName", &body.display_name)?;
    let attempt = CodeAttempt::begin(&pool, client, &body.code, &body.password).await?;

    let mut transaction = pool.begin().await?;
    let invitation = queries::redeem_invitation_code(&mut *transaction, &attempt.code)
        .await?
        .ok_or_else(build_invalid_code_error)?;
    let new_user = NewUser {
        org_id: invitation.org_id,
        email: &invitation.email,
        display_name,
        role: invitation.role,
        password_hash: &attempt.password_hash,
    };
    let user_id = insert_user(&mut *transaction, &new_user)
        .await?
        .ok_or_else(build_email_in_use_error)?;
    replace_user_projects(&mut *transaction, user_id, &invitation.project_ids).await?;
    let session = create_session(&mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(web::Json(session))
}

fn build_email_in_use_error() -> ApiError {
    ApiError::new(ErrorCode::EmailInUse, "email already has an account")
}

fn build_not_found_error(invitation_id: Uuid) -> ApiError {
    ApiError::new(
        ErrorCode::NotFound,
        format!("invitation {invitation_id} not found"),
    )
}
