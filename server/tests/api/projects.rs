use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, read_id};

#[tokio::test]
async fn a_new_project_is_pinned_to_the_latest_published_version() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let pack_id = admin.create_published_pack().await;
    admin.save_pack_draft(pack_id, "Revised").await;

    let project = admin
        .post("/projects", build_project("P01", pack_id))
        .await
        .into_success();

    assert_eq!(project["packVersion"], 1);
    assert_eq!(project["packName"], "Standard");
    assert_eq!(admin.get("/projects").await.body, json!([project]));
}

#[tokio::test]
async fn a_project_needs_a_published_pack() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let pack_id = admin.create_draft_pack().await;

    let response = admin.post("/projects", build_project("P01", pack_id)).await;

    response.assert_error(409, "pack_not_published");
}

#[tokio::test]
async fn codes_are_unique_ignoring_case_and_outer_spaces() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let pack_id = admin.create_published_pack().await;
    admin
        .post("/projects", build_project("P01", pack_id))
        .await
        .into_success();

    let response = admin
        .post("/projects", build_project(" p01 ", pack_id))
        .await;

    response.assert_error(409, "project_code_in_use");
}

#[tokio::test]
async fn a_code_must_be_short_printable_ascii() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let pack_id = admin.create_published_pack().await;

    for code in [" ", "Môr-1", "P\t1", &"P".repeat(41)] {
        let response = admin.post("/projects", build_project(code, pack_id)).await;
        response.assert_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn the_code_can_change_only_until_the_project_has_data() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let path = format!("/projects/{}", admin.create_project(&[]).await);
    assert_eq!(
        admin.patch(&path, json!({ "code": "P02" })).await.body["code"],
        "P02"
    );

    app.execute_sql("UPDATE projects SET latest_cursor = 1")
        .await;

    admin
        .patch(&path, json!({ "code": "P03" }))
        .await
        .assert_error(409, "project_code_locked");
    assert_eq!(
        admin.patch(&path, json!({ "code": "P02" })).await.status,
        200
    );
}

#[tokio::test]
async fn an_update_keeps_omitted_properties_and_clears_null_ones() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let body = build_project("P01", admin.create_published_pack().await);
    let mut project = admin.post("/projects", body).await.into_success();

    let path = format!("/projects/{}", read_id(&project));
    let response = admin.patch(&path, json!({ "clientName": null })).await;

    assert_eq!(project["clientName"].take(), "Calder Homes");
    assert_eq!(response.body, project);
}

#[tokio::test]
async fn a_removed_member_loses_the_project_but_stays_a_participant() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let driller = app.create_user(&admin, "driller").await;
    let path = format!("/projects/{}", admin.create_project(&[&driller]).await);

    let project = admin
        .patch(&path, json!({ "memberIds": [] }))
        .await
        .into_success();

    assert_eq!(driller.get("/projects").await.body, json!([]));
    assert_eq!(project["memberIds"], json!([]));
    let participant = json!({ "id": driller.id, "displayName": "Sam Holt" });
    assert!(
        project["participants"]
            .as_array()
            .unwrap()
            .contains(&participant)
    );
}

#[tokio::test]
async fn a_new_pack_version_is_offered_without_being_applied() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let pack_id = admin.create_published_pack().await;
    admin.create_project_on_pack(pack_id, &[]).await;

    admin.save_pack_draft(pack_id, "Revised").await;
    admin.publish_pack(pack_id).await;

    let projects = admin.get("/projects").await.into_success();
    assert_eq!(projects[0]["packVersion"], 1);
    assert_eq!(projects[0]["latestPackVersion"], 2);
}

#[tokio::test]
async fn a_member_can_raise_the_pack_version_but_not_lower_it() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let driller = app.create_user(&admin, "driller").await;
    let pack_id = admin.create_published_pack().await;
    let project_id = admin.create_project_on_pack(pack_id, &[&driller]).await;
    admin.save_pack_draft(pack_id, "Revised").await;
    admin.publish_pack(pack_id).await;

    let path = format!("/projects/{project_id}/pack-version");
    for version in [2, 1] {
        let response = driller.post(&path, json!({ "version": version })).await;
        assert_eq!(response.body["packVersion"], 2);
    }
}

#[tokio::test]
async fn a_draft_version_cannot_be_accepted() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let pack_id = admin.create_published_pack().await;
    let project_id = admin.create_project_on_pack(pack_id, &[]).await;
    admin.save_pack_draft(pack_id, "Revised").await;

    let path = format!("/projects/{project_id}/pack-version");
    let response = admin.post(&path, json!({ "version": 2 })).await;

    response.assert_error(409, "pack_not_published");
}

fn build_project(code: &str, pack_id: Uuid) -> Value {
    json!({
        "code": code,
        "name": "Mill Lane",
        "clientName": "Calder Homes",
        "packId": pack_id,
        "crs": "local",
        "epsgCode": 27700,
        "memberIds": [],
    })
}
