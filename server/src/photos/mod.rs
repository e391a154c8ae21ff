//! Photo images. Their metadata syncs as rows; the bytes are uploaded and downloaded here.

mod download;
pub mod files;
mod image_type;
mod registration;
mod store;
mod upload;

use utoipa_actix_web::service_config::ServiceConfig;

pub use store::PhotoStore;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .app_data(upload::build_multipart_config())
        .service(upload::upload_photo)
        .service(download::download_photo);
}
