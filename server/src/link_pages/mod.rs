//! The pages that mailed links open. They never read the database, so a mail scanner that
//! follows a link cannot use its code, and a page does not reveal whether a code exists.

use actix_web::http::header::{self, ContentType};
use actix_web::{HttpResponse, get, http::StatusCode, web};
use serde::Deserialize;
use url::Url;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::auth::one_time_code::OneTimeCode;
use crate::error::ApiError;

pub const INVITATION_PAGE: LinkPage = LinkPage {
    path: "accept-invitation",
    title: "Join your crew",
};
pub const PASSWORD_RESET_PAGE: LinkPage = LinkPage {
    path: "reset-password",
    title: "Reset your password",
};

const CONTENT_SECURITY_POLICY: &str =
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

pub struct LinkPage {
    /// Both the page's path and the app's route.
    path: &'static str,
    title: &'static str,
}

#[derive(Deserialize, IntoParams)]
struct LinkQuery {
    #[serde(default)]
    code: String,
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(show_invitation_page)
        .service(show_password_reset_page);
}

/// Shows an invitation code and a link that opens the app.
#[utoipa::path(
    tag = "pages",
    params(LinkQuery),
    responses(
        (status = OK, body = String, content_type = "text/html"),
        (status = BAD_REQUEST, body = String, content_type = "text/html"),
        (status = "default", body = ApiError)
    )
)]
#[get("/accept-invitation")]
async fn show_invitation_page(query: web::Query<LinkQuery>) -> HttpResponse {
    INVITATION_PAGE.build_response(&query.code)
}

/// Shows a password reset code and a link that opens the app.
#[utoipa::path(
    tag = "pages",
    params(LinkQuery),
    responses(
        (status = OK, body = String, content_type = "text/html"),
        (status = BAD_REQUEST, body = String, content_type = "text/html"),
        (status = "default", body = ApiError)
    )
)]
#[get("/reset-password")]
async fn show_password_reset_page(query: web::Query<LinkQuery>) -> HttpResponse {
    PASSWORD_RESET_PAGE.build_response(&query.code)
}

impl LinkPage {
    pub fn build_link(&self, public_url: &Url, code: &OneTimeCode) -> String {
        let base_url = public_url.as_str().trim_end_matches('/');
        format!("{base_url}/{}?code={code}", self.path)
    }

    fn build_response(&self, code: &str) -> HttpResponse {
        let (status, content) = match OneTimeCode::parse(code) {
            Ok(code) => (
                StatusCode::OK,
                format!(include_str!("code.html"), path = self.path, code = code),
            ),
            Err(_) => (
                StatusCode::BAD_REQUEST,
                include_str!("malformed_code.html").to_owned(),
            ),
        };
        HttpResponse::build(status)
            .content_type(ContentType::html())
            .insert_header((header::REFERRER_POLICY, "no-referrer"))
            .insert_header((header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY))
            .body(format!(
                include_str!("layout.html"),
                title = self.title,
                style = concat!("<style>", include_str!("style.css"), "</style>"),
                content = content,
            ))
    }
}
