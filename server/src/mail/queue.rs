use std::time::Duration;

use sqlx::PgExecutor;
use uuid::Uuid;

use crate::invitations::types::Invitation;
use crate::validation::Email;

pub(super) struct MailJob {
    pub id: Uuid,
    pub recipient: String,
    /// `None` for a password reset.
    pub invitation_id: Option<Uuid>,
    /// Includes the current attempt.
    pub attempt_count: i32,
}

/// Replaces the invitation's queued job, if any. The id changes, so a worker that is still
/// delivering the old job cannot complete the new one.
pub async fn enqueue_invitation(
    executor: impl PgExecutor<'_>,
    invitation: &Invitation,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO mail_jobs (recipient, invitation_id) VALUES ($1, $2)
         ON CONFLICT (invitation_id) DO UPDATE
           SET id = DEFAULT, attempt_count = DEFAULT, run_at = DEFAULT, created_at = DEFAULT",
        invitation.email,
        invitation.id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn enqueue_password_reset(
    executor: impl PgExecutor<'_>,
    email: &Email,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO mail_jobs (recipient) VALUES ($1)",
        email.as_str()
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Takes the oldest due job and hides it from other workers for `lease_duration`.
pub(super) async fn claim_job(
    executor: impl PgExecutor<'_>,
    lease_duration: Duration,
) -> sqlx::Result<Option<MailJob>> {
    sqlx::query_as!(
        MailJob,
        "UPDATE mail_jobs
         SET attempt_count = attempt_count + 1, run_at = now() + make_interval(secs => $1)
         WHERE id = (SELECT id FROM mail_jobs WHERE run_at <= now()
                     ORDER BY run_at LIMIT 1 FOR UPDATE SKIP LOCKED)
         RETURNING id, recipient, invitation_id, attempt_count",
        lease_duration.as_secs_f64(),
    )
    .fetch_optional(executor)
    .await
}

pub(super) async fn reschedule_job(
    executor: impl PgExecutor<'_>,
    job_id: Uuid,
    delay: Duration,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE mail_jobs SET run_at = now() + make_interval(secs => $2) WHERE id = $1",
        job_id,
        delay.as_secs_f64(),
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub(super) async fn delete_job(executor: impl PgExecutor<'_>, job_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM mail_jobs WHERE id = $1", job_id)
        .execute(executor)
        .await?;
    Ok(())
}
