//! Push, pull, history and live updates. Every saved value is either current or in the history.

pub mod field_value;
mod history;
mod live;
mod merge;
mod page_encoding;
mod pull;
mod push;
mod row;
pub mod rows;
mod timestamp;
pub mod transaction;
pub mod types;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::request_errors::build_json_config;
pub use live::LiveHub;

pub fn configure_routes(config: &mut ServiceConfig) {
    let sync_scope = utoipa_actix_web::scope("/sync")
        .app_data(build_json_config(push::MAX_BODY_BYTES))
        .service(push::push_mutations)
        .service(pull::pull_changes)
        .service(live::open_live_socket);
    config.service(sync_scope).service(history::get_history);
}
