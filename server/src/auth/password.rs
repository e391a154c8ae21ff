//! Argon2id hashing, off the async threads.

use std::ops::RangeInclusive;

use argon2::Argon2;
use argon2::password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash};
use tokio::sync::{Semaphore, SemaphorePermit};

use crate::error::{ApiError, ApiResult, ErrorCode};

const PASSWORD_LENGTH_RANGE: RangeInclusive<usize> = 8..=256;

/// Each hash allocates 19 MiB, so the number of concurrent hashes sets the peak memory use.
static HASHING_SEMAPHORE: Semaphore = Semaphore::const_new(2);

/// A password that satisfies the length policy.
pub struct NewPassword(String);

impl NewPassword {
    pub fn parse(value: &str) -> ApiResult<Self> {
        if !PASSWORD_LENGTH_RANGE.contains(&value.chars().count()) {
            let (min_length, max_length) = PASSWORD_LENGTH_RANGE.into_inner();
            return Err(ApiError::new(
                ErrorCode::WeakPassword,
                format!("password must have {min_length} to {max_length} characters"),
            ));
        }
        Ok(Self(value.to_owned()))
    }

    pub async fn into_hash(self) -> ApiResult<String> {
        HashingPermit::acquire().await?.hash_password(self.0).await
    }
}

/// The right to compute one hash at a time.
///
/// Acquire it before a database connection, never while holding one: its holders use the pool.
pub struct HashingPermit {
    _permit: SemaphorePermit<'static>,
}

impl HashingPermit {
    pub async fn acquire() -> ApiResult<Self> {
        let permit = HASHING_SEMAPHORE
            .acquire()
            .await
            .map_err(ApiError::from_internal)?;
        Ok(Self { _permit: permit })
    }

    /// Does the same work without a `stored_hash`, so that timing does not reveal which accounts exist.
    pub async fn verify_password(
        &self,
        password: String,
        stored_hash: Option<&str>,
    ) -> ApiResult<bool> {
        let Some(stored_hash) = stored_hash else {
            self.hash_password(password).await?;
            return Ok(false);
        };
        let expected_hash = PasswordHash::new(stored_hash).map_err(ApiError::from_internal)?;
        let verification = run_blocking(move || {
            Argon2::default().verify_password(password.as_bytes(), &expected_hash)
        });
        Ok(verification.await?.is_ok())
    }

    async fn hash_password(&self, password: String) -> ApiResult<String> {
        run_blocking(move || Argon2::default().hash_password(password.as_bytes()))
            .await?
            .map(|hash| hash.to_string())
            .map_err(ApiError::from_internal)
    }
}

async fn run_blocking<T: Send + 'static>(
    task: impl FnOnce() -> T + Send + 'static,
) -> ApiResult<T> {
    tokio::task::spawn_blocking(task)
        .await
        .map_err(ApiError::from_internal)
}
