//! Sets a new password with a mailed code.

mod handlers;
pub mod queries;
mod types;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::request_password_reset)
        .service(handlers::confirm_password_reset);
}
