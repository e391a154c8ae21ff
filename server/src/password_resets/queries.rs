use sqlx::PgExecutor;
use uuid::Uuid;

use crate::auth::one_time_code::OneTimeCode;

pub const RESET_LIFETIME_MINUTES: i32 = 60;

/// Replaces the code of the active user with this `email`. Returns `None` if there is no such user.
pub async fn issue_reset_code(
    executor: impl PgExecutor<'_>,
    email: &str,
) -> sqlx::Result<Option<OneTimeCode>> {
    let code = OneTimeCode::generate();
    let result = sqlx::query!(
        "INSERT INTO password_resets (user_id, code_hash, expires_at)
         SELECT id, $2, now() + make_interval(mins => $3) FROM users WHERE email = $1 AND is_active
         ON CONFLICT (user_id) DO UPDATE
           SET code_hash = excluded.code_hash, expires_at = excluded.expires_at",
        email,
        code.to_hash(),
        RESET_LIFETIME_MINUTES,
    )
    .execute(executor)
    .await?;
    Ok((result.rows_affected() > 0).then_some(code))
}

/// Consumes `code`, stores `password_hash` and returns the user's id, or `None` if the code is invalid.
pub async fn redeem_reset_code(
    executor: impl PgExecutor<'_>,
    code: &OneTimeCode,
    password_hash: &str,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "WITH redeemed AS (
           DELETE FROM password_resets WHERE code_hash = $1 AND expires_at > now() RETURNING user_id
         )
         UPDATE users SET password_hash = $2
         FROM redeemed WHERE users.id = redeemed.user_id AND users.is_active
         RETURNING users.id",
        code.to_hash(),
        password_hash,
    )
    .fetch_optional(executor)
    .await
}
