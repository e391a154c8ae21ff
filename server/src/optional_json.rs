//! An extractor for a JSON body that may be omitted.

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header, web};
use futures_util::future::LocalBoxFuture;
use serde::de::DeserializeOwned;

/// Holds `None` for a request without a body. Unlike `Option<web::Json<T>>`, which discards
/// errors, it refuses a malformed body.
pub struct OptionalJson<T>(pub Option<T>);

impl<T: DeserializeOwned + 'static> FromRequest for OptionalJson<T> {
    type Error = actix_web::Error;
    type Future = LocalBoxFuture<'static, actix_web::Result<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        if !has_body(request) {
            return Box::pin(async { Ok(Self(None)) });
        }
        let extraction = web::Json::<Option<T>>::from_request(request, payload);
        Box::pin(async { Ok(Self(extraction.await?.into_inner())) })
    }
}

fn has_body(request: &HttpRequest) -> bool {
    match request.headers().get(header::CONTENT_LENGTH) {
        Some(content_length) => content_length != "0",
        None => request.headers().contains_key(header::TRANSFER_ENCODING),
    }
}
