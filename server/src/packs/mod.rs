//! Configuration packs: at most one draft, and immutable published versions.

pub mod definition;
mod drafts;
mod handlers;
pub mod queries;
pub mod types;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_packs)
        .service(handlers::create_pack)
        .service(handlers::get_pack)
        .service(handlers::save_pack_draft)
        .service(handlers::publish_pack);
}
