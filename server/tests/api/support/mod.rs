mod app;
mod client;
mod database;
mod server_process;
mod smtp_sink;
mod user;

use std::time::Duration;

pub use app::{PASSWORD, TestApp, generate_email};
pub use client::{ApiClient, ApiResponse, send_request};
pub use database::TestDatabase;
pub use server_process::{ServerProcess, build_server_command};
pub use user::{TestUser, build_pack_definition, read_id};

/// Only a failing test waits this long.
const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

/// Polls `probe` until it returns a value.
pub async fn wait_until<T>(description: &str, mut probe: impl AsyncFnMut() -> Option<T>) -> T {
    let polling = async {
        loop {
            match probe().await {
                Some(value) => return value,
                None => tokio::time::sleep(POLL_INTERVAL).await,
            }
        }
    };
    let result = tokio::time::timeout(WAIT_TIMEOUT, polling).await;
    result.unwrap_or_else(|_| panic!("timed out waiting until {description}"))
}
