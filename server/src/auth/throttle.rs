//! Limits failed attempts, with counters in PostgreSQL that all instances share.
//!
//! Every counter belongs to one account or one code. None belongs to a network address alone,
//! because a whole site can share one address.

use std::time::Duration;

use sqlx::{PgExecutor, PgPool};

use super::client_network::ClientNetwork;
use super::one_time_code::OneTimeCode;
use super::secret::hash_secret;
use crate::error::{ApiError, ApiResult, ErrorCode};

const WINDOW_DURATION: Duration = Duration::from_mins(15);
/// The `client_network` of the counter that totals a subject's attempts.
const ALL_CLIENTS: &str = "*";

pub struct Throttle {
    subject_hash: Vec<u8>,
    client_limit: i32,
    total_limit: i32,
}

impl Throttle {
    pub fn for_sign_in(email: &str) -> Self {
        Self {
            subject_hash: hash_secret(&format!("sign-in:{email}")),
            client_limit: 10,
            total_limit: 100,
        }
    }

    pub fn for_password_reset(email: &str) -> Self {
        Self {
            subject_hash: hash_secret(&format!("password-reset:{email}")),
            client_limit: 5,
            total_limit: 15,
        }
    }

    /// A guess can match only a code with the same first group, so this bounds the guesses at each code.
    pub fn for_code(code: &OneTimeCode) -> Self {
        Self {
            subject_hash: hash_secret(&format!("code:{}", code.first_group())),
            client_limit: 10,
            total_limit: 30,
        }
    }

    /// Counts an attempt as failed until [`Self::clear_attempts`] is called. Counting before the
    /// outcome is known keeps concurrent attempts within the limits.
    pub async fn record_attempt(&self, pool: &PgPool, client: ClientNetwork) -> ApiResult<()> {
        // A refused client does not reach the total, so it cannot lock out other clients.
        self.increment_counter(pool, &client.0.to_string(), self.client_limit)
            .await?;
        self.increment_counter(pool, ALL_CLIENTS, self.total_limit)
            .await
    }

    pub async fn clear_attempts(&self, executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
        sqlx::query!(
            "DELETE FROM throttle_counters WHERE subject_hash = $1",
            self.subject_hash
        )
        .execute(executor)
        .await?;
        Ok(())
    }

    async fn increment_counter(
        &self,
        pool: &PgPool,
        client_network: &str,
        limit: i32,
    ) -> ApiResult<()> {
        let attempt_count = sqlx::query_scalar!(
            "INSERT INTO throttle_counters AS counter
               (subject_hash, client_network, attempt_count, expires_at)
             VALUES ($1, $2, 1, now() + make_interval(secs => $3))
             ON CONFLICT (subject_hash, client_network) DO UPDATE SET
               attempt_count = CASE WHEN counter.expires_at > now()
                 THEN counter.attempt_count + 1 ELSE 1 END,
               expires_at = CASE WHEN counter.expires_at > now()
                 THEN counter.expires_at ELSE excluded.expires_at END
             RETURNING attempt_count",
            self.subject_hash,
            client_network,
            WINDOW_DURATION.as_secs_f64(),
        )
        .fetch_one(pool)
        .await?;

        if attempt_count > limit {
            let window_seconds = WINDOW_DURATION.as_secs();
            return Err(ApiError::new(
                ErrorCode::TooManyAttempts,
                format!("the limit is {limit} attempts in {window_seconds} seconds"),
            ));
        }
        Ok(())
    }
}
