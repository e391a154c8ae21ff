use serde_json::json;

use crate::support::{PASSWORD, TestApp};

#[tokio::test]
async fn sign_in_returns_the_user_and_a_working_token() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;

    let response = app.anonymous.sign_in(&admin.email, PASSWORD).await;

    assert_eq!(response.body["user"]["role"], "admin");
    assert_eq!(response.body["user"]["orgName"], "Pennine Ground");
    assert_eq!(
        app.parse_session(response)
            .get("/projects")
            .await
            .into_success(),
        json!([])
    );
}

#[tokio::test]
async fn sign_in_ignores_the_case_and_outer_spaces_of_the_email() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;

    let typed_email = format!(" {} ", admin.email.to_uppercase());
    let response = app.anonymous.sign_in(&typed_email, PASSWORD).await;

    assert_eq!(app.parse_session(response).id, admin.id);
}

#[tokio::test]
async fn sign_in_failures_do_not_reveal_whether_the_account_exists() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let driller = app.create_user(&admin, "driller").await;
    admin
        .update_user(&driller, json!({ "isActive": false }))
        .await
        .into_success();

    let wrong_password = app.anonymous.sign_in(&admin.email, "wrong password").await;

    wrong_password.assert_error(401, "invalid_credentials");
    for email in ["unknown@example.com", "not an address", &driller.email] {
        assert_eq!(app.anonymous.sign_in(email, PASSWORD).await, wrong_password);
    }
}

#[tokio::test]
async fn refresh_replaces_an_expired_access_token() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    app.execute_sql("UPDATE access_tokens SET expires_at = expires_at - interval '1 hour'")
        .await;
    admin
        .get("/projects")
        .await
        .assert_error(401, "unauthenticated");

    let response = app.anonymous.refresh_session(&admin.refresh_token).await;

    assert_eq!(
        app.parse_session(response).get("/projects").await.status,
        200
    );
}

#[tokio::test]
async fn a_refresh_can_be_repeated_after_its_response_was_lost() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    app.anonymous
        .refresh_session(&admin.refresh_token)
        .await
        .into_success();

    let retried = app.parse_session(app.anonymous.refresh_session(&admin.refresh_token).await);

    assert_eq!(
        app.anonymous
            .refresh_session(&retried.refresh_token)
            .await
            .status,
        200
    );
}

#[tokio::test]
async fn a_delayed_duplicate_refresh_does_not_revoke_the_successor() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let successor = app.parse_session(app.anonymous.refresh_session(&admin.refresh_token).await);

    app.anonymous
        .refresh_session(&admin.refresh_token)
        .await
        .into_success();

    assert_eq!(
        app.anonymous
            .refresh_session(&successor.refresh_token)
            .await
            .status,
        200
    );
}

#[tokio::test]
async fn using_a_refresh_token_revokes_its_predecessor_and_siblings() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let sibling = app.parse_session(app.anonymous.refresh_session(&admin.refresh_token).await);
    let successor = app.parse_session(app.anonymous.refresh_session(&admin.refresh_token).await);

    app.anonymous
        .refresh_session(&successor.refresh_token)
        .await
        .into_success();

    for token in [&admin.refresh_token, &sibling.refresh_token] {
        app.anonymous
            .refresh_session(token)
            .await
            .assert_error(401, "unauthenticated");
    }
}

#[tokio::test]
async fn a_refresh_token_expires_after_90_days() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;

    app.execute_sql("UPDATE refresh_tokens SET expires_at = expires_at - interval '2159 hours'")
        .await;
    app.anonymous
        .refresh_session(&admin.refresh_token)
        .await
        .into_success();
    app.execute_sql("UPDATE refresh_tokens SET expires_at = expires_at - interval '1 hour'")
        .await;

    let response = app.anonymous.refresh_session(&admin.refresh_token).await;
    response.assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn sign_out_revokes_only_its_own_session() {
    let app = TestApp::start().await;
    let tablet = app.create_organization().await;
    let phone = app.parse_session(app.anonymous.sign_in(&tablet.email, PASSWORD).await);

    let body = json!({ "refreshToken": tablet.refresh_token });
    app.anonymous
        .post("/auth/sign-out", body)
        .await
        .into_success();

    tablet.assert_session_revoked().await;
    assert_eq!(phone.get("/projects").await.status, 200);
}
