use std::time::Duration;

use anyhow::Context;
use lettre::message::{Mailbox, header::ContentType};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use sqlx::PgPool;
use tokio::sync::Notify;
use tokio_util::sync::CancellationToken;
use url::Url;

use super::content::{MailContent, render_invitation, render_password_reset};
use super::queue::{MailJob, claim_job, delete_job, reschedule_job};
use crate::configuration::ServerConfig;
use crate::invitations::queries::{issue_invitation_code, mark_invitation_sent};
use crate::password_resets::queries::issue_reset_code;

const POLL_INTERVAL: Duration = Duration::from_secs(1);
const SEND_TIMEOUT: Duration = Duration::from_secs(20);
/// Longer than `SEND_TIMEOUT`, so a claimed job becomes due again only if its worker died.
const LEASE_DURATION: Duration = Duration::from_mins(2);
const MAX_RETRY_DELAY: Duration = Duration::from_mins(5);

pub struct MailWorker {
    pool: PgPool,
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    public_url: Url,
    new_job: Notify,
}

impl MailWorker {
    pub fn new(pool: PgPool, config: &ServerConfig) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("SMTP_URL is invalid")?
            .build();
        Ok(Self {
            pool,
            transport,
            sender: config.mail_from.clone(),
            public_url: config.public_url.clone(),
            new_job: Notify::new(),
        })
    }

    /// Makes the worker poll at once. Call it after the job's transaction has committed.
    pub fn notify_new_job(&self) {
        self.new_job.notify_one();
    }

    /// Delivers due jobs until `shutdown` is cancelled, and finishes the job in progress.
    pub async fn process_queue(&self, shutdown: &CancellationToken) {
        while !shutdown.is_cancelled() {
            match self.process_next_job().await {
                Ok(true) => continue,
                Ok(false) => {}
                Err(error) => tracing::error!(%error, "cannot access the mail queue"),
            }
            tokio::select! {
                () = self.new_job.notified() => {}
                () = tokio::time::sleep(POLL_INTERVAL) => {}
                () = shutdown.cancelled() => {}
            }
        }
    }

    /// Returns whether a job was due.
    async fn process_next_job(&self) -> sqlx::Result<bool> {
        let Some(job) = claim_job(&self.pool, LEASE_DURATION).await? else {
            return Ok(false);
        };
        match self.deliver_job(&job).await {
            Ok(()) => delete_job(&self.pool, job.id).await?,
            Err(error) => {
                tracing::warn!(
                    job_id = %job.id,
                    attempt_count = job.attempt_count,
                    %error,
                    "mail delivery failed"
                );
                reschedule_job(&self.pool, job.id, compute_retry_delay(job.attempt_count)).await?;
            }
        }
        Ok(true)
    }

    /// Sends nothing for an expired invitation, or for an address without an active account.
    async fn deliver_job(&self, job: &MailJob) -> anyhow::Result<()> {
        match job.invitation_id {
            Some(invitation_id) => {
                if let Some(invitation) = issue_invitation_code(&self.pool, invitation_id).await? {
                    self.send_mail(job, render_invitation(&self.public_url, &invitation))
                        .await?;
                    mark_invitation_sent(&self.pool, invitation_id).await?;
                }
            }
            None => {
                if let Some(code) = issue_reset_code(&self.pool, &job.recipient).await? {
                    self.send_mail(job, render_password_reset(&self.public_url, &code))
                        .await?;
                }
            }
        }
        Ok(())
    }

    async fn send_mail(&self, job: &MailJob, content: MailContent) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, job.recipient.parse()?))
            .subject(content.subject)
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(content.body)?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .context("the SMTP exchange timed out")??;
        tracing::info!(job_id = %job.id, "mail delivered");
        Ok(())
    }
}

fn compute_retry_delay(attempt_count: i32) -> Duration {
    let exponent = (attempt_count - 1).unsigned_abs();
    Duration::from_secs(2_u64.saturating_pow(exponent)).min(MAX_RETRY_DELAY)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn the_retry_delay_doubles_from_one_second_to_five_minutes() {
        let delays = [1, 2, 3, 9, 10, 2000].map(|count| compute_retry_delay(count).as_secs());
        assert_eq!(delays, [1, 2, 4, 256, 300, 300]);
    }
}
