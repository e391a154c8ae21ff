mod s3;

use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};

use crate::support::{ApiResponse, read_id, send_request};
use crate::sync::device::{Device, TestProject};
use crate::sync::rows::{build_location, build_photo, patch_row};

const MIB: usize = 1024 * 1024;

#[tokio::test]
async fn another_member_downloads_an_identical_image() {
    let project = TestProject::start().await;
    let (photo, image) = create_photo(&project.driller, 3 * MIB).await;
    let upload = upload_image(&project.driller, &photo, &image)
        .await
        .into_success();

    let response = download_image(&project.engineer, &upload).await;

    assert_eq!(response.headers()["content-type"], "image/jpeg");
    assert!(response.bytes().await.unwrap() == image);
}

#[tokio::test]
async fn an_upload_sets_the_remote_id_in_a_new_row_version() {
    let project = TestProject::start().await;
    let (photo, image) = create_photo(&project.driller, 100).await;

    let upload = upload_image(&project.driller, &photo, &image)
        .await
        .into_success();

    assert_eq!(
        project.engineer.pull_page(1).await["photos"][0]["remoteId"],
        upload["remoteId"]
    );
}

#[tokio::test]
async fn a_row_pushed_after_its_image_gets_the_remote_id() {
    let project = TestProject::start().await;
    let image = build_jpeg(100);
    let photo = build_image_row(&project.driller, &image);
    let upload = upload_image(&project.driller, &photo, &image)
        .await
        .into_success();

    let photo = project.driller.create_row(photo).await;

    assert_eq!(
        project.engineer.pull_row(&photo).await["remoteId"],
        upload["remoteId"]
    );
}

#[tokio::test]
async fn a_repeated_upload_changes_nothing() {
    let project = TestProject::start().await;
    let (photo, image) = create_photo(&project.driller, 100).await;
    let first = upload_image(&project.driller, &photo, &image)
        .await
        .into_success();

    let second = upload_image(&project.driller, &photo, &image)
        .await
        .into_success();

    assert_eq!(second, first);
    assert_eq!(project.driller.pull_page(0).await["cursor"], 2);
    assert_eq!(count_stored_files(&project), 1);
}

#[tokio::test]
async fn refuses_a_truncated_image() {
    let project = TestProject::start().await;
    let image = build_jpeg(100);
    let photo = build_image_row(&project.driller, &image);

    upload_image(&project.driller, &photo, &image[..50])
        .await
        .assert_error(400, "invalid_request");

    assert_eq!(count_stored_files(&project), 0);
}

#[tokio::test]
async fn refuses_a_different_image_for_an_existing_photo() {
    let project = TestProject::start().await;
    let (photo, _) = create_photo(&project.driller, 100).await;
    let other_image = build_jpeg(200);
    let metadata = patch_row(
        &build_image_row(&project.driller, &other_image),
        json!({ "id": photo["id"] }),
    );

    upload_image(&project.driller, &metadata, &other_image)
        .await
        .assert_error(400, "invalid_request");
}

#[tokio::test]
async fn refuses_a_file_that_only_claims_to_be_an_image() {
    let project = TestProject::start().await;
    let document = b"<html>Sign in to the site network</html>";
    let photo = build_image_row(&project.driller, document);

    upload_image(&project.driller, &photo, document)
        .await
        .assert_error(415, "unsupported_media_type");
}

#[tokio::test]
async fn refuses_an_image_over_20_mib() {
    let project = TestProject::start().await;
    let photo = build_photo(&build_location(&project.driller));

    upload_image(&project.driller, &photo, &build_jpeg(20 * MIB + 1))
        .await
        .assert_error(413, "limit_exceeded");
}

#[tokio::test]
async fn refuses_invalid_metadata() {
    let project = TestProject::start().await;

    upload_image(&project.driller, &json!({}), &build_jpeg(100))
        .await
        .assert_error(400, "invalid_request");
}

#[tokio::test]
async fn a_non_member_cannot_upload() {
    let project = TestProject::start().await;
    let image = build_jpeg(100);
    let photo = build_image_row(&project.create_other_project().await, &image);

    upload_image(&project.driller, &photo, &image)
        .await
        .assert_error(403, "project_forbidden");
}

#[tokio::test]
async fn refuses_the_id_of_another_projects_photo() {
    let project = TestProject::start().await;
    let other_project = project.create_other_project().await;
    let (photo, image) = create_photo(&other_project, 100).await;
    let metadata = patch_row(&photo, json!({ "projectId": project.driller.project_id }));

    upload_image(&project.driller, &metadata, &image)
        .await
        .assert_error(403, "project_forbidden");
}

#[tokio::test]
async fn a_non_member_cannot_download() {
    let project = TestProject::start().await;
    let other_project = project.create_other_project().await;
    let image = build_jpeg(100);
    let photo = build_image_row(&other_project, &image);
    upload_image(&other_project, &photo, &image)
        .await
        .into_success();

    let response = get_photo(&project.driller, &photo).await;

    response.assert_error(403, "project_forbidden");
}

#[tokio::test]
async fn a_photo_without_an_uploaded_image_is_not_found() {
    let project = TestProject::start().await;
    let photo = project
        .driller
        .create_row(build_photo(&build_location(&project.driller)))
        .await;

    let response = get_photo(&project.driller, &photo).await;

    response.assert_error(404, "not_found");
}

fn build_jpeg(byte_count: usize) -> Vec<u8> {
    let mut image = vec![0xAB; byte_count];
    image[..4].copy_from_slice(b"\xFF\xD8\xFF\xE0");
    image
}

fn build_image_row(device: &Device, image: &[u8]) -> Value {
    let sha256 = hex::encode(Sha256::digest(image));
    patch_row(
        &build_photo(&build_location(device)),
        json!({ "sha256": sha256 }),
    )
}

/// Pushes a photo row, and returns it with its image, which is not uploaded.
async fn create_photo(device: &Device, byte_count: usize) -> (Value, Vec<u8>) {
    let image = build_jpeg(byte_count);
    let photo = device.create_row(build_image_row(device, &image)).await;
    (photo, image)
}

async fn upload_image(device: &Device, metadata: &Value, image: &[u8]) -> ApiResponse {
    let file = Part::bytes(image.to_vec())
        .file_name("photo.jpg")
        .mime_str("image/jpeg")
        .unwrap();
    let form = Form::new()
        .text("metadata", metadata.to_string())
        .part("file", file);
    send_request(
        device
            .user
            .build_request(Method::POST, "/photos")
            .multipart(form),
    )
    .await
}

async fn download_image(device: &Device, upload: &Value) -> reqwest::Response {
    let path = format!("/photos/{}", upload["remoteId"].as_str().unwrap());
    let request = device.user.build_request(Method::GET, &path);
    request.send().await.unwrap()
}

/// For a download that is expected to fail, with a JSON body.
async fn get_photo(device: &Device, photo: &Value) -> ApiResponse {
    let path = format!("/photos/{}", read_id(photo));
    device.user.get(&path).await
}

fn count_stored_files(project: &TestProject) -> usize {
    let directory = project
        .app
        .photo_directory
        .path()
        .join(project.driller.project_id.to_string());
    std::fs::read_dir(directory).map_or(0, Iterator::count)
}
