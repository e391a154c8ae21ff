use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use crate::support::{PASSWORD, TestApp, TestUser, read_id};

const EMAIL: &str = "driller@example.com";

#[tokio::test]
async fn the_mailed_code_creates_an_account_with_the_invited_role_and_projects() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let project_id = admin.create_project(&[]).await;
    let body =
        json!({ "email": " Driller@Example.com", "role": "driller", "projectIds": [project_id] });
    admin.post("/invitations", body).await.into_success();

    let code = app.smtp_sink.receive_code(EMAIL).await;
    let session = app.accept_invitation(&code).await.into_success();

    assert_eq!(session["user"]["role"], "driller");
    let driller = app.parse_session(app.anonymous.sign_in(EMAIL, PASSWORD).await);
    assert_eq!(read_id(&driller.get("/projects").await.body[0]), project_id);
}

#[tokio::test]
async fn concurrent_uses_of_a_code_create_the_account_exactly_once() {
    let app = TestApp::start().await;
    let (admin, _, code) = invite_driller(&app).await;

    let responses = join_all((0..4).map(|_| app.accept_invitation(&code))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 400, 400, 400]);
    assert_eq!(admin.get("/users").await.body.as_array().unwrap().len(), 2);
}

#[tokio::test]
async fn a_code_can_be_typed_in_lower_case_without_hyphens() {
    let app = TestApp::start().await;
    let (_, _, code) = invite_driller(&app).await;

    let typed_code = code.to_lowercase().replace('-', "");

    assert_eq!(app.accept_invitation(&typed_code).await.status, 200);
}

#[tokio::test]
async fn a_code_expires_after_seven_days() {
    let app = TestApp::start().await;
    let (_, _, code) = invite_driller(&app).await;

    app.execute_sql("UPDATE invitations SET expires_at = expires_at - interval '7 days'")
        .await;

    app.accept_invitation(&code)
        .await
        .assert_error(400, "invalid_code");
}

#[tokio::test]
async fn invalid_account_details_are_refused_without_using_the_code() {
    let app = TestApp::start().await;
    let (_, _, code) = invite_driller(&app).await;

    for (name, password, error_code) in [
        (" ", PASSWORD, "invalid_request"),
        ("Sam", "short", "weak_password"),
    ] {
        let body = json!({ "code": code, "displayName": name, "password": password });
        app.anonymous
            .post("/invitations/accept", body)
            .await
            .assert_error(400, error_code);
    }

    assert_eq!(app.accept_invitation(&code).await.status, 200);
}

#[tokio::test]
async fn an_invitation_is_listed_until_it_is_accepted() {
    let app = TestApp::start().await;
    let (admin, _, code) = invite_driller(&app).await;
    assert_eq!(admin.get("/invitations").await.body[0]["email"], EMAIL);

    app.accept_invitation(&code).await.into_success();

    assert_eq!(admin.get("/invitations").await.body, json!([]));
}

#[tokio::test]
async fn resending_renews_an_expired_invitation_with_a_new_code() {
    let app = TestApp::start().await;
    let (admin, invitation_id, old_code) = invite_driller(&app).await;
    app.execute_sql("UPDATE invitations SET expires_at = now()")
        .await;

    admin
        .post_without_body(&format!("/invitations/{invitation_id}/resend"))
        .await
        .into_success();

    app.accept_invitation(&old_code)
        .await
        .assert_error(400, "invalid_code");
    let new_code = app.smtp_sink.receive_code(EMAIL).await;
    assert_eq!(app.accept_invitation(&new_code).await.status, 200);
}

#[tokio::test]
async fn inviting_an_address_again_replaces_its_invitation() {
    let app = TestApp::start().await;
    let (admin, _, old_code) = invite_driller(&app).await;

    admin.create_invitation(EMAIL, "engineer").await;

    app.accept_invitation(&old_code)
        .await
        .assert_error(400, "invalid_code");
    let new_code = app.smtp_sink.receive_code(EMAIL).await;
    assert_eq!(
        app.accept_invitation(&new_code).await.body["user"]["role"],
        "engineer"
    );
}

#[tokio::test]
async fn revoking_invalidates_the_code() {
    let app = TestApp::start().await;
    let (admin, invitation_id, code) = invite_driller(&app).await;

    admin
        .delete(&format!("/invitations/{invitation_id}"))
        .await
        .into_success();

    app.accept_invitation(&code)
        .await
        .assert_error(400, "invalid_code");
}

#[tokio::test]
async fn a_user_of_the_organization_cannot_be_invited() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;

    let response = admin
        .post(
            "/invitations",
            json!({ "email": admin.email, "role": "driller" }),
        )
        .await;

    response.assert_error(409, "email_in_use");
}

#[tokio::test]
async fn an_account_in_another_organization_is_revealed_only_to_the_recipient() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let foreign_admin = app.create_organization().await;

    admin
        .create_invitation(&foreign_admin.email, "driller")
        .await;

    let code = app.smtp_sink.receive_code(&foreign_admin.email).await;
    app.accept_invitation(&code)
        .await
        .assert_error(409, "email_in_use");
}

#[tokio::test]
async fn a_malformed_address_is_refused() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;

    for email in ["", "driller", "a@example.com\r\nBcc: b@example.com"] {
        let response = admin
            .post("/invitations", json!({ "email": email, "role": "driller" }))
            .await;
        response.assert_error(400, "invalid_request");
    }
}

/// Returns the inviting admin, the invitation's id and its mailed code.
async fn invite_driller(app: &TestApp) -> (TestUser, Uuid, String) {
    let admin = app.create_organization().await;
    let invitation_id = admin.create_invitation(EMAIL, "driller").await;
    (
        admin,
        invitation_id,
        app.smtp_sink.receive_code(EMAIL).await,
    )
}
