//! Compresses a pull page. The `Compress` middleware is fixed at gzip's fastest level, which is a
//! poor trade for the largest responses on the slowest links.

use std::io::{self, Write};

use actix_web::http::header::{self, AcceptEncoding, ContentEncoding, ContentType, Encoding};
use actix_web::{HttpMessage, HttpRequest, HttpResponse, web};
use flate2::{Compression, write::GzEncoder};

use crate::error::{ApiError, ApiResult};

const GZIP_LEVEL: u32 = 6;

pub async fn build_page_response(request: &HttpRequest, json: String) -> ApiResult<HttpResponse> {
    let mut response = HttpResponse::Ok();
    response.content_type(ContentType::json());
    if !accepts_gzip(request) {
        return Ok(response.body(json));
    }
    let body = web::block(move || compress_json(&json))
        .await
        .map_err(ApiError::from_internal)?
        .map_err(ApiError::from_internal)?;
    Ok(response
        .insert_header(ContentEncoding::Gzip)
        .insert_header((header::VARY, header::ACCEPT_ENCODING.as_str()))
        .body(body))
}

fn accepts_gzip(request: &HttpRequest) -> bool {
    let supported_encodings = [Encoding::gzip(), Encoding::identity()];
    let encoding = request
        .get_header::<AcceptEncoding>()
        .and_then(|accepted| accepted.negotiate(supported_encodings.iter()));
    encoding == Some(Encoding::gzip())
}

fn compress_json(json: &str) -> io::Result<Vec<u8>> {
    let mut encoder = GzEncoder::new(Vec::new(), Compression::new(GZIP_LEVEL));
    encoder.write_all(json.as_bytes())?;
    encoder.finish()
}
