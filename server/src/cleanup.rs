//! Deletes expired rows, so that the authentication tables do not grow without bound.

use std::time::Duration;

use sqlx::PgPool;

const CLEANUP_INTERVAL: Duration = Duration::from_mins(15);

pub async fn run_periodic_cleanup(pool: PgPool) {
    loop {
        if let Err(error) = delete_expired_rows(&pool).await {
            tracing::error!(%error, "cannot delete expired rows");
        }
        tokio::time::sleep(CLEANUP_INTERVAL).await;
    }
}

async fn delete_expired_rows(pool: &PgPool) -> sqlx::Result<()> {
    let statements = [
        sqlx::query!("DELETE FROM access_tokens WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM refresh_tokens WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM password_resets WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM throttle_counters WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM mail_jobs WHERE created_at <= now() - interval '7 days'"),
        sqlx::query!(
            "DELETE FROM sessions
             WHERE NOT EXISTS (SELECT FROM refresh_tokens WHERE session_id = sessions.id)"
        ),
    ];
    for statement in statements {
        statement.execute(pool).await?;
    }
    Ok(())
}
