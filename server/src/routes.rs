//! The route table, from which the OpenAPI document is also derived.

use actix_web::App;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::{Modify, OpenApi};
use utoipa_actix_web::{AppExt, service_config::ServiceConfig};

use crate::{
    auth, health, invitations, link_pages, packs, password_resets, photos, projects, sync, users,
};

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Rockhead API",
        description = "Accounts, configuration packs, projects, sync and photos.",
        license(name = "MIT")
    ),
    modifiers(&BearerScheme)
)]
struct ApiDocument;

struct BearerScheme;

impl Modify for BearerScheme {
    fn modify(&self, document: &mut utoipa::openapi::OpenApi) {
        let scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
        let components = document.components.get_or_insert_default();
        components.add_security_scheme("bearer", scheme);
    }
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(health::get_health)
        .configure(auth::configure_routes)
        .configure(password_resets::configure_routes)
        .configure(invitations::configure_routes)
        .configure(link_pages::configure_routes)
        .configure(users::configure_routes)
        .configure(packs::configure_routes)
        .configure(projects::configure_routes)
        .configure(sync::configure_routes)
        .configure(photos::configure_routes);
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let (_, document) = App::new()
        .into_utoipa_app()
        .openapi(ApiDocument::openapi())
        .configure(configure_routes)
        .split_for_parts();
    document
}
