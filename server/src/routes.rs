//! The route table, from which the OpenAPI document is also derived.

use actix_web::App;
use utoipa::OpenApi;
use utoipa_actix_web::{AppExt, service_config::ServiceConfig};

use crate::{auth, health, packs, projects, sync};

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Rockhead API",
        description = "Accounts, configuration packs, projects, sync and photos.",
        license(name = "MIT")
    ),
    components(schemas(
        auth::types::Session,
        packs::types::ConfigPack,
        projects::types::Project,
        sync::types::PushRequest,
        sync::types::PushResponse,
        sync::types::PullResponse
    ))
)]
struct ApiDocument;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(health::get_health);
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let (_, document) = App::new()
        .into_utoipa_app()
        .openapi(ApiDocument::openapi())
        .configure(configure_routes)
        .split_for_parts();
    document
}
