//! Invitations, the only way to create an account.

mod handlers;
pub mod queries;
pub mod types;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_invitations)
        .service(handlers::create_invitation)
        .service(handlers::accept_invitation)
        .service(handlers::resend_invitation)
        .service(handlers::revoke_invitation);
}
