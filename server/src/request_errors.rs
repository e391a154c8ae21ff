//! Gives the errors that Actix Web raises before a handler runs the API's `{code, message}` body.

use actix_web::error::{JsonPayloadError, PayloadError};
use actix_web::{HttpRequest, HttpResponse, web};

use crate::error::{ApiError, ApiResult, ErrorCode};

/// The limit of a pack, the largest body of the routes that set no limit of their own.
const DEFAULT_BODY_LIMIT_BYTES: usize = 2 * 1024 * 1024;

pub fn configure_request_errors(config: &mut web::ServiceConfig) {
    config
        .app_data(build_json_config(DEFAULT_BODY_LIMIT_BYTES))
        .app_data(web::QueryConfig::default().error_handler(|error, _| {
            ApiError::new(ErrorCode::InvalidRequest, error.to_string()).into()
        }))
        .app_data(web::PathConfig::default().error_handler(|error, _| {
            ApiError::new(ErrorCode::InvalidRequest, error.to_string()).into()
        }))
        .default_service(web::to(reject_unknown_route));
}

/// `limit_bytes` applies to the body after decompression.
pub fn build_json_config(limit_bytes: usize) -> web::JsonConfig {
    web::JsonConfig::default()
        .limit(limit_bytes)
        .error_handler(move |error, _| convert_json_error(&error, limit_bytes).into())
}

fn convert_json_error(error: &JsonPayloadError, limit_bytes: usize) -> ApiError {
    match error {
        JsonPayloadError::Overflow { .. }
        | JsonPayloadError::OverflowKnownLength { .. }
        | JsonPayloadError::Payload(PayloadError::Overflow) => ApiError::new(
            ErrorCode::LimitExceeded,
            format!("the request body exceeds the limit of {limit_bytes} bytes"),
        ),
        JsonPayloadError::ContentType => ApiError::new(
            ErrorCode::UnsupportedMediaType,
            "Content-Type must be application/json",
        ),
        _ => ApiError::new(ErrorCode::InvalidRequest, error.to_string()),
    }
}

async fn reject_unknown_route(request: HttpRequest) -> ApiResult<HttpResponse> {
    Err(ApiError::new(
        ErrorCode::NotFound,
        format!("no route matches {} {}", request.method(), request.path()),
    ))
}
