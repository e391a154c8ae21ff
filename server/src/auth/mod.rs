//! Passwords, sessions and throttling.

pub mod client_network;
pub mod code_attempt;
pub mod current_user;
mod handlers;
pub mod one_time_code;
mod password;
pub mod secret;
pub mod sessions;
pub mod throttle;
pub mod types;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::sign_in)
        .service(handlers::refresh_session)
        .service(handlers::sign_out);
}
