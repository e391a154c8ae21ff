use serde_json::json;

use crate::support::{TestApp, build_pack_definition};

#[tokio::test]
async fn a_new_pack_is_the_draft_of_version_1_with_its_definition_intact() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let definition = build_pack_definition("Standard");

    let pack = admin.post("/packs", &definition).await.into_success();

    assert_eq!(pack["version"], 1);
    assert_eq!(pack["status"], "draft");
    assert_eq!(pack["profiles"], definition["profiles"]);
}

#[tokio::test]
async fn each_publish_raises_the_version_by_one() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let pack_id = admin.create_draft_pack().await;
    assert_eq!(admin.publish_pack(pack_id).await["version"], 1);
    admin.save_pack_draft(pack_id, "First edit").await;
    admin.save_pack_draft(pack_id, "Second edit").await;

    let pack = admin.publish_pack(pack_id).await;

    assert_eq!(pack["version"], 2);
    assert_eq!(pack["status"], "published");
}

#[tokio::test]
async fn a_published_version_stays_fetchable_and_unchanged() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let pack_id = admin.create_published_pack().await;
    admin.save_pack_draft(pack_id, "Revised").await;
    admin.publish_pack(pack_id).await;

    let response = admin.get(&format!("/packs/{pack_id}?version=1")).await;

    assert_eq!(response.body["name"], "Standard");
}

#[tokio::test]
async fn only_admins_read_the_draft() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let driller = app.create_user(&admin, "driller").await;
    let pack_id = admin.create_published_pack().await;
    admin.create_project_on_pack(pack_id, &[&driller]).await;

    admin.save_pack_draft(pack_id, "Revised").await;

    let path = format!("/packs/{pack_id}");
    assert_eq!(admin.get(&path).await.body["name"], "Revised");
    assert_eq!(driller.get(&path).await.body["name"], "Standard");
    driller
        .get(&format!("{path}?version=2"))
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn saving_a_stale_revision_is_refused_and_changes_nothing() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let pack_id = admin.create_draft_pack().await;
    let path = format!("/packs/{pack_id}");
    let stale_pack = admin.get(&path).await.into_success();
    let current_pack = admin.save_pack_draft(pack_id, "Revised").await;

    admin
        .put(&path, stale_pack)
        .await
        .assert_error(409, "stale_draft");

    assert_eq!(admin.get(&path).await.body, current_pack);
}

#[tokio::test]
async fn publishing_checks_the_revision_when_one_is_given() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let pack_id = admin.create_draft_pack().await;
    admin.save_pack_draft(pack_id, "Revised").await;

    let path = format!("/packs/{pack_id}/publish");

    admin
        .post(&path, json!({ "revision": "2" }))
        .await
        .assert_error(400, "invalid_request");
    admin
        .post(&path, json!({ "revision": 1 }))
        .await
        .assert_error(409, "stale_draft");
    assert_eq!(
        admin.post(&path, json!({ "revision": 2 })).await.status,
        200
    );
}

#[tokio::test]
async fn publishing_without_a_draft_is_refused() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let pack_id = admin.create_published_pack().await;

    let response = admin
        .post_without_body(&format!("/packs/{pack_id}/publish"))
        .await;

    response.assert_error(409, "stale_draft");
}

#[tokio::test]
async fn the_list_shows_every_version_with_its_project_count() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let pack_id = admin.create_draft_pack().await;
    let published_at = admin.publish_pack(pack_id).await["publishedAt"].take();
    admin.create_project_on_pack(pack_id, &[]).await;
    admin.save_pack_draft(pack_id, "Revised").await;

    let packs = admin.get("/packs").await.into_success();

    let versions = json!([
        { "version": 2, "status": "draft", "publishedAt": null, "projectCount": 0 },
        { "version": 1, "status": "published", "publishedAt": published_at, "projectCount": 1 },
    ]);
    assert_eq!(
        packs,
        json!([{ "id": pack_id, "name": "Revised", "versions": versions }])
    );
}
