//! Another organisation's data, in lists and in request bodies. `authorization` covers paths.

use serde_json::json;

use crate::support::{TestApp, read_id};

#[tokio::test]
async fn lists_omit_other_organizations() {
    let app = TestApp::start().await;
    let foreign_admin = app.create_organization().await;
    foreign_admin.create_project(&[]).await;
    foreign_admin
        .create_invitation("driller@example.com", "driller")
        .await;

    let admin = app.create_organization().await;

    for path in ["/projects", "/packs", "/invitations"] {
        assert_eq!(admin.get(path).await.body, json!([]), "{path}");
    }
    let users = admin.get("/users").await.into_success();
    let user_ids: Vec<_> = users.as_array().unwrap().iter().map(read_id).collect();
    assert_eq!(user_ids, [admin.id]);
}

#[tokio::test]
async fn a_foreign_project_cannot_be_assigned() {
    let app = TestApp::start().await;
    let project_id = app.create_organization().await.create_project(&[]).await;
    let admin = app.create_organization().await;

    let body = json!({ "email": "a@example.com", "role": "admin", "projectIds": [project_id] });

    admin
        .post("/invitations", &body)
        .await
        .assert_error(400, "invalid_request");
    admin
        .patch(&format!("/users/{}", admin.id), &body)
        .await
        .assert_error(400, "invalid_request");
}

#[tokio::test]
async fn a_foreign_user_cannot_become_a_member() {
    let app = TestApp::start().await;
    let foreign_admin = app.create_organization().await;
    let admin = app.create_organization().await;
    let pack_id = admin.create_published_pack().await;
    let project_id = admin.create_project_on_pack(pack_id, &[]).await;

    let mut body = json!({ "code": "P01", "name": "Mill Lane", "packId": pack_id, "crs": "local" });
    body["memberIds"] = json!([foreign_admin.id]);

    admin
        .post("/projects", &body)
        .await
        .assert_error(400, "invalid_request");
    admin
        .patch(&format!("/projects/{project_id}"), &body)
        .await
        .assert_error(400, "invalid_request");
}

#[tokio::test]
async fn a_project_cannot_use_a_foreign_pack() {
    let app = TestApp::start().await;
    let pack_id = app
        .create_organization()
        .await
        .create_published_pack()
        .await;
    let admin = app.create_organization().await;

    let body = json!({ "code": "P01", "name": "Mill Lane", "packId": pack_id, "crs": "local" });

    admin
        .post("/projects", body)
        .await
        .assert_error(409, "pack_not_published");
}
