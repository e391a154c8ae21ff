use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::types::Invitation;
use crate::auth::one_time_code::OneTimeCode;
use crate::users::types::Role;
use crate::validation::Email;

const INVITATION_LIFETIME_DAYS: i32 = 7;

pub struct IssuedInvitation {
    pub code: OneTimeCode,
    pub org_name: String,
    pub expires_at: DateTime<Utc>,
}

pub struct RedeemedInvitation {
    pub org_id: Uuid,
    pub email: String,
    pub role: Role,
    pub project_ids: Vec<Uuid>,
}

pub async fn fetch_invitations(
    executor: impl PgExecutor<'_>,
    org_id: Uuid,
) -> sqlx::Result<Vec<Invitation>> {
    sqlx::query_as!(
        Invitation,
        r#"SELECT id, email, role AS "role: Role", project_ids, created_at, sent_at, expires_at
           FROM invitations WHERE org_id = $1 ORDER BY created_at DESC"#,
        org_id,
    )
    .fetch_all(executor)
    .await
}

/// Creates an invitation without a code, replacing the organisation's earlier one for `email`.
pub async fn upsert_invitation(
    executor: impl PgExecutor<'_>,
    org_id: Uuid,
    email: &Email,
    role: Role,
    project_ids: &[Uuid],
) -> sqlx::Result<Invitation> {
    sqlx::query_as!(
        Invitation,
        r#"INSERT INTO invitations (org_id, email, role, project_ids, expires_at)
           VALUES ($1, $2, $3, $4, now() + make_interval(days => $5))
           ON CONFLICT (org_id, email) DO UPDATE SET
             role = excluded.role, project_ids = excluded.project_ids,
             expires_at = excluded.expires_at, code_hash = NULL, sent_at = NULL
           RETURNING id, email, role AS "role: Role", project_ids, created_at, sent_at, expires_at"#,
        org_id,
        email.as_str(),
        role as Role,
        project_ids,
        INVITATION_LIFETIME_DAYS,
    )
    .fetch_one(executor)
    .await
}

/// Invalidates the invitation's code and restarts its lifetime.
pub async fn renew_invitation(
    executor: impl PgExecutor<'_>,
    org_id: Uuid,
    invitation_id: Uuid,
) -> sqlx::Result<Option<Invitation>> {
    sqlx::query_as!(
        Invitation,
        r#"UPDATE invitations
           SET expires_at = now() + make_interval(days => $3), code_hash = NULL, sent_at = NULL
           WHERE org_id = $1 AND id = $2
           RETURNING id, email, role AS "role: Role", project_ids, created_at, sent_at, expires_at"#,
        org_id,
        invitation_id,
        INVITATION_LIFETIME_DAYS,
    )
    .fetch_optional(executor)
    .await
}

/// Replaces the invitation's code. Returns `None` if the invitation is deleted or expired.
pub async fn issue_invitation_code(
    executor: impl PgExecutor<'_>,
    invitation_id: Uuid,
) -> sqlx::Result<Option<IssuedInvitation>> {
    let code = OneTimeCode::generate();
    let row = sqlx::query!(
        "UPDATE invitations SET code_hash = $2
         FROM organizations
         WHERE invitations.id = $1 AND expires_at > now() AND organizations.id = org_id
         RETURNING organizations.name AS org_name, expires_at",
        invitation_id,
        code.to_hash(),
    )
    .fetch_optional(executor)
    .await?;
    Ok(row.map(|row| IssuedInvitation {
        code,
        org_name: row.org_name,
        expires_at: row.expires_at,
    }))
}

/// Deletes the unexpired invitation that has this `code`. Of concurrent calls, one gets the row.
pub async fn redeem_invitation_code(
    executor: impl PgExecutor<'_>,
    code: &OneTimeCode,
) -> sqlx::Result<Option<RedeemedInvitation>> {
    sqlx::query_as!(
        RedeemedInvitation,
        r#"DELETE FROM invitations WHERE code_hash = $1 AND expires_at > now()
           RETURNING org_id, email, role AS "role: Role", project_ids"#,
        code.to_hash(),
    )
    .fetch_optional(executor)
    .await
}

pub async fn mark_invitation_sent(
    executor: impl PgExecutor<'_>,
    invitation_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invitations SET sent_at = now() WHERE id = $1",
        invitation_id
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Returns whether the invitation existed.
pub async fn delete_invitation(
    executor: impl PgExecutor<'_>,
    org_id: Uuid,
    invitation_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM invitations WHERE org_id = $1 AND id = $2",
        org_id,
        invitation_id
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() > 0)
}
