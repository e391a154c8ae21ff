//! The S3 photo store, against a loopback mock that implements PutObject and GetObject.

use std::collections::BTreeMap;
use std::sync::Mutex;

use actix_web::http::header;
use actix_web::{App, HttpRequest, HttpResponse, HttpServer, guard, web};

use super::{build_image_row, build_jpeg, download_image, get_photo, upload_image};
use crate::support::{TestApp, read_id};
use crate::sync::device::TestProject;

const ACCESS_KEY_ID: &str = "rockhead-test";

/// The stored objects, by request path.
type Objects = web::Data<Mutex<BTreeMap<String, web::Bytes>>>;

#[tokio::test]
async fn an_image_is_stored_under_the_prefix_of_the_bucket() {
    let (project, objects) = start_project(ACCESS_KEY_ID).await;
    let image = build_jpeg(100);
    let photo = build_image_row(&project.driller, &image);

    upload_image(&project.driller, &photo, &image)
        .await
        .into_success();

    let expected_path = format!(
        "/site-data/photos/{}/{}-{}",
        project.driller.project_id,
        read_id(&photo),
        photo["sha256"].as_str().unwrap(),
    );
    let expected_objects = BTreeMap::from([(expected_path, image.into())]);
    assert_eq!(*objects.lock().unwrap(), expected_objects);
}

#[tokio::test]
async fn an_image_downloads_unchanged() {
    let (project, _) = start_project(ACCESS_KEY_ID).await;
    let image = build_jpeg(100_000);
    let photo = build_image_row(&project.driller, &image);
    let upload = upload_image(&project.driller, &photo, &image).await;

    let response = download_image(&project.engineer, &upload.into_success()).await;

    assert!(response.bytes().await.unwrap() == image);
}

#[tokio::test]
async fn an_image_that_the_bucket_refuses_does_not_count_as_uploaded() {
    let (project, _) = start_project("revoked-key").await;
    let image = build_jpeg(100);
    let photo = build_image_row(&project.driller, &image);

    let upload = upload_image(&project.driller, &photo, &image).await;

    upload.assert_error(500, "internal");
    get_photo(&project.driller, &photo)
        .await
        .assert_error(404, "not_found");
}

async fn start_project(access_key_id: &str) -> (TestProject, Objects) {
    let objects = Objects::default();
    let endpoint = start_mock(objects.clone());
    let app = TestApp::start_with_env(&[
        ("PHOTO_STORE_URL", "s3://site-data/photos"),
        ("AWS_ENDPOINT", &endpoint),
        ("AWS_ALLOW_HTTP", "true"),
        ("AWS_REGION", "eu-west-2"),
        ("AWS_ACCESS_KEY_ID", access_key_id),
        ("AWS_SECRET_ACCESS_KEY", "secret"),
        ("NO_PROXY", "127.0.0.1"),
    ])
    .await;
    (TestProject::create(app).await, objects)
}

/// Returns the mock's URL. It checks a request's access key id, but not its signature.
fn start_mock(objects: Objects) -> String {
    let server = HttpServer::new(move || {
        let object_resource = web::resource("/{path:.*}")
            .guard(guard::fn_guard(has_access_key))
            .put(put_object)
            .get(get_object);
        App::new()
            .app_data(objects.clone())
            .service(object_resource)
            .default_service(web::to(HttpResponse::Forbidden))
    });
    let server = server.workers(1).disable_signals();
    let server = server.bind("127.0.0.1:0").unwrap();
    let url = format!("http://{}", server.addrs()[0]);
    tokio::spawn(server.run());
    url
}

fn has_access_key(context: &guard::GuardContext) -> bool {
    let expected_prefix = format!("AWS4-HMAC-SHA256 Credential={ACCESS_KEY_ID}/");
    let authorization = context.head().headers.get(header::AUTHORIZATION);
    authorization.is_some_and(|value| value.as_bytes().starts_with(expected_prefix.as_bytes()))
}

async fn put_object(objects: Objects, request: HttpRequest, body: web::Bytes) -> HttpResponse {
    let path = request.path().to_owned();
    objects.lock().unwrap().insert(path, body);
    HttpResponse::Ok()
        .insert_header((header::ETAG, r#""1""#))
        .finish()
}

async fn get_object(objects: Objects, request: HttpRequest) -> Option<web::Bytes> {
    objects.lock().unwrap().get(request.path()).cloned()
}
