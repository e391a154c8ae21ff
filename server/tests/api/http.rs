use std::io::Write;

use flate2::{Compression, write::GzEncoder};
use reqwest::{Method, header};
use serde_json::json;

use crate::support::{ApiClient, TestApp, build_pack_definition, send_request};

const ORIGIN: &str = "https://preview.example";

#[tokio::test]
async fn an_unknown_route_or_method_gets_an_error_body() {
    let app = TestApp::start().await;

    app.anonymous
        .get("/unknown")
        .await
        .assert_error(404, "not_found");
    app.anonymous
        .delete("/health")
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn a_malformed_body_gets_an_error_body() {
    let app = TestApp::start().await;

    for body in ["", "{", "{}", r#"{"email":"\ud800","password":""}"#] {
        let request = app.anonymous.build_request(Method::POST, "/auth/sign-in");
        let request = request
            .header(header::CONTENT_TYPE, "application/json")
            .body(body);
        send_request(request)
            .await
            .assert_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn a_body_that_is_not_declared_as_json_gets_415() {
    let app = TestApp::start().await;

    let request = app
        .anonymous
        .build_request(Method::POST, "/auth/sign-in")
        .body("{}");

    send_request(request)
        .await
        .assert_error(415, "unsupported_media_type");
}

#[tokio::test]
async fn a_malformed_path_or_query_parameter_gets_an_error_body() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;

    for path in ["/packs/abc", &format!("/packs/{}?version=abc", admin.id)] {
        admin.get(path).await.assert_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn a_nul_in_text_gets_400() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let mut pack = build_pack_definition("Standard");
    pack["profiles"][0]["name"] = json!("a\0b");

    admin
        .post("/packs", pack)
        .await
        .assert_error(400, "invalid_request");
    admin
        .post("/packs", build_pack_definition("a\0b"))
        .await
        .assert_error(400, "invalid_request");
    app.anonymous
        .sign_in("a\0b@example.com", "password")
        .await
        .assert_error(400, "invalid_request");
}

#[tokio::test]
async fn the_pack_size_limit_applies_after_decompression() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let pack = build_pack_definition(&"a".repeat(2 * 1024 * 1024));
    let mut encoder = GzEncoder::new(Vec::new(), Compression::fast());
    encoder.write_all(pack.to_string().as_bytes()).unwrap();

    let request = admin
        .build_request(Method::POST, "/packs")
        .header(header::CONTENT_TYPE, "application/json")
        .header(header::CONTENT_ENCODING, "gzip")
        .body(encoder.finish().unwrap());
    let response = send_request(request).await;

    response.assert_error(413, "limit_exceeded");
    assert!(
        response.body["message"]
            .as_str()
            .unwrap()
            .contains("2097152")
    );
}

#[tokio::test]
async fn responses_are_compressed() {
    let app = TestApp::start().await;
    let client = reqwest::Client::builder()
        .no_proxy()
        .no_gzip()
        .build()
        .unwrap();

    let request = client.get(format!("{}/health", app.server.url));
    let response = request
        .header(header::ACCEPT_ENCODING, "gzip")
        .send()
        .await
        .unwrap();

    assert_eq!(response.headers()[header::CONTENT_ENCODING], "gzip");
}

#[tokio::test]
async fn cors_is_off_by_default() {
    let app = TestApp::start().await;

    assert!(!is_preflight_allowed(&app.anonymous, ORIGIN).await);
}

#[tokio::test]
async fn cors_admits_only_the_configured_origins() {
    let app = TestApp::start().await;
    let instance = app.start_instance_with_env(&[("CORS_ALLOWED_ORIGINS", ORIGIN)]);
    let client = ApiClient::new(&instance.url, None);

    assert!(is_preflight_allowed(&client, ORIGIN).await);
    assert!(!is_preflight_allowed(&client, "https://other.example").await);
}

async fn is_preflight_allowed(client: &ApiClient, origin: &str) -> bool {
    let request = client
        .build_request(Method::OPTIONS, "/sync/push")
        .header(header::ORIGIN, origin)
        .header(header::ACCESS_CONTROL_REQUEST_METHOD, "POST")
        .header(
            header::ACCESS_CONTROL_REQUEST_HEADERS,
            "authorization,content-encoding,content-type",
        );
    let response = request.send().await.unwrap();
    response
        .headers()
        .contains_key(header::ACCESS_CONTROL_ALLOW_ORIGIN)
}
