//! Queues the pushes of one project before they take a database connection.
//!
//! The project's row lock orders them in any case. Without this queue, each would wait for that
//! lock on a pooled connection, and one busy project could leave none for the others.

use tokio::sync::{Mutex, MutexGuard};
use uuid::Uuid;

/// Projects that share a stripe only wait for each other.
const STRIPE_COUNT: usize = 1024;

static STRIPES: [Mutex<()>; STRIPE_COUNT] = [const { Mutex::const_new(()) }; STRIPE_COUNT];

pub async fn acquire_push_permit(project_id: Uuid) -> MutexGuard<'static, ()> {
    let stripe_index = project_id.as_u128() as usize % STRIPE_COUNT;
    STRIPES[stripe_index].lock().await
}
