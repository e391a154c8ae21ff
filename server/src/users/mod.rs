//! The accounts of an organisation.

pub mod credentials;
mod handlers;
pub mod queries;
pub mod types;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_users)
        .service(handlers::update_user);
}
