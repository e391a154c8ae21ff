//! Projects and their members.

pub mod access;
mod details;
mod handlers;
pub mod members;
mod queries;
pub mod types;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_projects)
        .service(handlers::create_project)
        .service(handlers::update_project)
        .service(handlers::accept_pack_version);
}
