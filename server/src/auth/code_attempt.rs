//! The first step of accepting an invitation and of confirming a password reset.

use sqlx::PgPool;

use super::client_network::ClientNetwork;
use super::one_time_code::OneTimeCode;
use super::password::NewPassword;
use super::throttle::Throttle;
use crate::error::ApiResult;

/// A well-formed code, not yet looked up, and the hash of the password that it is to set.
pub struct CodeAttempt {
    pub code: OneTimeCode,
    pub password_hash: String,
}

impl CodeAttempt {
    /// Invalid input uses no attempt, and a throttled attempt computes no hash.
    pub async fn begin(
        pool: &PgPool,
        client: ClientNetwork,
        code: &str,
        password: &str,
    ) -> ApiResult<Self> {
        let password = NewPassword::parse(password)?;
        let code = OneTimeCode::parse(code)?;
        Throttle::for_code(&code)
            .record_attempt(pool, client)
            .await?;
        Ok(Self {
            code,
            password_hash: password.into_hash().await?,
        })
    }
}
