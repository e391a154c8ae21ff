//! Issues, rotates and revokes tokens. Functions that take a connection expect a transaction.

use std::time::Duration;

use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::secret::{generate_token, hash_secret};
use super::types::Session;
use crate::users::queries::fetch_user;

const ACCESS_TOKEN_LIFETIME: Duration = Duration::from_hours(1);
const REFRESH_TOKEN_LIFETIME: Duration = Duration::from_hours(90 * 24);

pub async fn create_session(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Session> {
    let session_id = sqlx::query_scalar!(
        "INSERT INTO sessions (user_id) VALUES ($1) RETURNING id",
        user_id
    )
    .fetch_one(&mut *connection)
    .await?;
    issue_tokens(connection, session_id, user_id, None).await
}

/// Exchanges `refresh_token` for new tokens, or returns `None` if it is invalid.
///
/// The token stays valid until a successor is used, so a device can repeat a request whose
/// response was lost.
pub async fn rotate_tokens(
    connection: &mut PgConnection,
    refresh_token: &str,
) -> sqlx::Result<Option<Session>> {
    let token_hash = hash_secret(refresh_token);
    let session = sqlx::query!(
        "SELECT sessions.id, sessions.user_id
         FROM refresh_tokens
         JOIN sessions ON sessions.id = refresh_tokens.session_id
         JOIN users ON users.id = sessions.user_id
         WHERE token_hash = $1 AND expires_at > now() AND users.is_active
         FOR NO KEY UPDATE OF sessions",
        token_hash,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(session) = session else {
        return Ok(None);
    };

    sqlx::query!(
        "DELETE FROM refresh_tokens
         WHERE session_id = $1 AND token_hash <> $2 AND predecessor_hash IS DISTINCT FROM $2",
        session.id,
        token_hash,
    )
    .execute(&mut *connection)
    .await?;
    issue_tokens(connection, session.id, session.user_id, Some(&token_hash))
        .await
        .map(Some)
}

pub async fn revoke_session(
    executor: impl PgExecutor<'_>,
    refresh_token: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions
         WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)",
        hash_secret(refresh_token),
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn revoke_user_sessions(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE user_id = $1", user_id)
        .execute(executor)
        .await?;
    Ok(())
}

async fn issue_tokens(
    connection: &mut PgConnection,
    session_id: Uuid,
    user_id: Uuid,
    predecessor_hash: Option<&[u8]>,
) -> sqlx::Result<Session> {
    let (access_token, refresh_token) = (generate_token(), generate_token());
    sqlx::query!(
        "INSERT INTO access_tokens (token_hash, session_id, expires_at)
         VALUES ($1, $2, now() + make_interval(secs => $3))",
        hash_secret(&access_token),
        session_id,
        ACCESS_TOKEN_LIFETIME.as_secs_f64(),
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO refresh_tokens (token_hash, session_id, predecessor_hash, expires_at)
         VALUES ($1, $2, $3, now() + make_interval(secs => $4))",
        hash_secret(&refresh_token),
        session_id,
        predecessor_hash,
        REFRESH_TOKEN_LIFETIME.as_secs_f64(),
    )
    .execute(&mut *connection)
    .await?;

    let user = fetch_user(connection, user_id).await?;
    Ok(Session {
        access_token,
        refresh_token,
        user,
    })
}
