use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

pub struct Credentials {
    pub user_id: Uuid,
    pub password_hash: String,
}

/// Deactivated users have no credentials.
pub async fn find_credentials(
    executor: impl PgExecutor<'_>,
    email: &str,
) -> sqlx::Result<Option<Credentials>> {
    sqlx::query_as!(
        Credentials,
        "SELECT id AS user_id, password_hash FROM users WHERE email = $1 AND is_active",
        email,
    )
    .fetch_optional(executor)
    .await
}

/// Returns whether `credentials` are still current, and keeps them so until the transaction ends.
pub async fn lock_credentials(
    connection: &mut PgConnection,
    credentials: &Credentials,
) -> sqlx::Result<bool> {
    let user_id = sqlx::query_scalar!(
        "SELECT id FROM users WHERE id = $1 AND password_hash = $2 AND is_active FOR SHARE",
        credentials.user_id,
        credentials.password_hash,
    )
    .fetch_optional(connection)
    .await?;
    Ok(user_id.is_some())
}
