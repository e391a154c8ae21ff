//! Relays PostgreSQL notifications to this instance's WebSocket connections.

use std::collections::HashSet;
use std::sync::Arc;
use std::time::Duration;

use sqlx::PgPool;
use sqlx::postgres::{PgListener, PgPoolOptions};
use tokio::sync::broadcast;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

/// The payload of each notification is a project id.
pub const CHANGE_CHANNEL: &str = "project_changed";

const EVENT_BUFFER_SIZE: usize = 1024;
const RETRY_DELAY: Duration = Duration::from_secs(1);

#[derive(Clone)]
pub enum LiveEvent {
    ProjectChanged {
        project_id: Uuid,
        recipient_ids: Arc<HashSet<Uuid>>,
    },
    Disconnect,
}

pub struct LiveHub {
    sender: broadcast::Sender<LiveEvent>,
}

impl LiveHub {
    /// Listens on a connection outside `pool`. On `shutdown`, closes every WebSocket.
    pub async fn start(pool: &PgPool, shutdown: CancellationToken) -> sqlx::Result<Self> {
        let listener = connect_listener(pool).await?;
        let sender = broadcast::Sender::new(EVENT_BUFFER_SIZE);
        let relay = relay_notifications(listener, pool.clone(), sender.clone());
        let shutdown_sender = sender.clone();
        tokio::spawn(async move {
            shutdown.run_until_cancelled(relay).await;
            publish_event(&shutdown_sender, LiveEvent::Disconnect);
        });
        Ok(Self { sender })
    }

    pub(super) fn subscribe(&self) -> broadcast::Receiver<LiveEvent> {
        self.sender.subscribe()
    }
}

async fn relay_notifications(
    mut listener: PgListener,
    pool: PgPool,
    sender: broadcast::Sender<LiveEvent>,
) {
    loop {
        if let Err(error) = relay_next_notification(&mut listener, &pool, &sender).await {
            tracing::warn!(%error, "the live update listener failed");
            listener = reconnect_listener(&pool).await;
            // Notifications may have been missed. A device syncs when it reconnects.
            publish_event(&sender, LiveEvent::Disconnect);
        }
    }
}

async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let listener_pool = PgPoolOptions::new()
        .max_connections(1)
        .connect_lazy_with(pool.connect_options().as_ref().clone());
    let mut listener = PgListener::connect_with(&listener_pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANGE_CHANNEL).await?;
    Ok(listener)
}

async fn reconnect_listener(pool: &PgPool) -> PgListener {
    loop {
        tokio::time::sleep(RETRY_DELAY).await;
        match connect_listener(pool).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!(%error, "the live update listener cannot reconnect"),
        }
    }
}

async fn relay_next_notification(
    listener: &mut PgListener,
    pool: &PgPool,
    sender: &broadcast::Sender<LiveEvent>,
) -> anyhow::Result<()> {
    let Some(notification) = listener.try_recv().await? else {
        anyhow::bail!("the database connection was lost");
    };
    if sender.receiver_count() > 0 {
        let project_id = notification.payload().parse()?;
        let recipient_ids = Arc::new(load_recipient_ids(pool, project_id).await?);
        publish_event(
            sender,
            LiveEvent::ProjectChanged {
                project_id,
                recipient_ids,
            },
        );
    }
    Ok(())
}

/// Returns the project's active members and admins. Read per change, so a removal applies at once.
async fn load_recipient_ids(pool: &PgPool, project_id: Uuid) -> sqlx::Result<HashSet<Uuid>> {
    let user_ids = sqlx::query_scalar!(
        "SELECT users.id FROM projects JOIN users USING (org_id)
         WHERE projects.id = $1 AND users.is_active AND (users.role = 'admin' OR EXISTS (
           SELECT FROM project_members
           WHERE project_id = $1 AND user_id = users.id AND removed_at IS NULL))",
        project_id,
    )
    .fetch_all(pool)
    .await?;
    Ok(user_ids.into_iter().collect())
}

fn publish_event(sender: &broadcast::Sender<LiveEvent>, event: LiveEvent) {
    // Sending fails only when no device is connected.
    sender.send(event).ok();
}
