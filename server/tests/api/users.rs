use serde_json::json;

use crate::support::{PASSWORD, TestApp, read_id};

#[tokio::test]
async fn the_list_shows_each_users_projects() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let project_id = admin.create_project(&[&admin]).await;
    admin.create_project(&[]).await;

    let users = admin.get("/users").await.into_success();

    assert_eq!(users[0]["email"], admin.email);
    assert_eq!(users[0]["projectIds"], json!([project_id]));
}

#[tokio::test]
async fn project_ids_replace_the_users_assignments() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let driller = app.create_user(&admin, "driller").await;
    admin.create_project(&[&driller]).await;
    let project_id = admin.create_project(&[]).await;

    let response = admin
        .update_user(&driller, json!({ "projectIds": [project_id] }))
        .await;

    assert_eq!(response.body["projectIds"], json!([project_id]));
    assert_eq!(read_id(&driller.get("/projects").await.body[0]), project_id);
}

#[tokio::test]
async fn a_role_change_applies_to_existing_sessions() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let second_admin = app.create_user(&admin, "admin").await;

    admin
        .update_user(&second_admin, json!({ "role": "engineer" }))
        .await
        .into_success();

    second_admin
        .get("/users")
        .await
        .assert_error(403, "admin_required");
}

#[tokio::test]
async fn deactivation_revokes_sessions_permanently() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let driller = app.create_user(&admin, "driller").await;

    for is_active in [false, true] {
        admin
            .update_user(&driller, json!({ "isActive": is_active }))
            .await
            .into_success();

        driller.assert_session_revoked().await;
    }
}

#[tokio::test]
async fn a_reactivated_user_signs_in_to_the_same_projects() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let driller = app.create_user(&admin, "driller").await;
    let project_id = admin.create_project(&[&driller]).await;
    admin
        .update_user(&driller, json!({ "isActive": false }))
        .await
        .into_success();

    admin
        .update_user(&driller, json!({ "isActive": true }))
        .await
        .into_success();

    let driller = app.parse_session(app.anonymous.sign_in(&driller.email, PASSWORD).await);
    assert_eq!(read_id(&driller.get("/projects").await.body[0]), project_id);
}

#[tokio::test]
async fn the_last_admin_cannot_be_demoted_or_deactivated() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;

    for changes in [json!({ "role": "driller" }), json!({ "isActive": false })] {
        admin
            .update_user(&admin, changes)
            .await
            .assert_error(409, "last_admin");
    }

    assert_eq!(admin.get("/users").await.status, 200);
}

#[tokio::test]
async fn two_admins_who_demote_each_other_leave_one_admin() {
    let app = TestApp::start().await;
    let first_admin = app.create_organization().await;
    let second_admin = app.create_user(&first_admin, "admin").await;

    let (first, second) = tokio::join!(
        first_admin.update_user(&second_admin, json!({ "role": "driller" })),
        second_admin.update_user(&first_admin, json!({ "role": "driller" })),
    );

    assert_ne!(first.status == 200, second.status == 200);
}

#[tokio::test]
async fn a_demoted_admin_stays_a_participant_without_access() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let demoted = app.create_user(&admin, "admin").await;
    admin.create_project(&[]).await;

    admin
        .update_user(&demoted, json!({ "role": "engineer" }))
        .await
        .into_success();

    let projects = admin.get("/projects").await.into_success();
    assert_eq!(projects[0]["participants"].as_array().unwrap().len(), 2);
    assert_eq!(demoted.get("/projects").await.body, json!([]));
}
