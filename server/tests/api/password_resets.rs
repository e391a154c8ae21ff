use serde_json::json;

use crate::support::{ApiResponse, PASSWORD, TestApp, TestUser};

const NEW_PASSWORD: &str = "dense grey gravel";

#[tokio::test]
async fn the_mailed_code_replaces_the_password() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;

    reset_password(&app, &admin.email).await;

    for (password, expected_status) in [(NEW_PASSWORD, 200), (PASSWORD, 401)] {
        let response = app.anonymous.sign_in(&admin.email, password).await;
        assert_eq!(response.status, expected_status);
    }
}

#[tokio::test]
async fn a_reset_signs_the_user_in() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;

    let user = reset_password(&app, &admin.email).await;

    assert_eq!(user.get("/projects").await.status, 200);
}

#[tokio::test]
async fn a_reset_revokes_existing_sessions() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;

    reset_password(&app, &admin.email).await;

    admin.assert_session_revoked().await;
}

#[tokio::test]
async fn a_code_works_once() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let code = request_code(&app, &admin.email).await;
    confirm_reset(&app, &code, NEW_PASSWORD)
        .await
        .into_success();

    confirm_reset(&app, &code, PASSWORD)
        .await
        .assert_error(400, "invalid_code");
}

#[tokio::test]
async fn a_code_expires_after_an_hour() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let code = request_code(&app, &admin.email).await;

    app.execute_sql("UPDATE password_resets SET expires_at = expires_at - interval '1 hour'")
        .await;

    confirm_reset(&app, &code, NEW_PASSWORD)
        .await
        .assert_error(400, "invalid_code");
}

#[tokio::test]
async fn a_short_password_is_refused_without_using_the_code() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let code = request_code(&app, &admin.email).await;

    confirm_reset(&app, &code, "1234567")
        .await
        .assert_error(400, "weak_password");

    assert_eq!(confirm_reset(&app, &code, NEW_PASSWORD).await.status, 200);
}

#[tokio::test]
async fn a_deactivated_user_cannot_use_an_earlier_code() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let driller = app.create_user(&admin, "driller").await;
    let code = request_code(&app, &driller.email).await;

    admin
        .update_user(&driller, json!({ "isActive": false }))
        .await
        .into_success();

    confirm_reset(&app, &code, NEW_PASSWORD)
        .await
        .assert_error(400, "invalid_code");
}

#[tokio::test]
async fn an_unknown_address_gets_the_same_response_and_no_mail() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;

    let unknown_response = request_reset(&app, "unknown@example.com").await;
    app.wait_for_empty_mail_queue().await;

    assert_eq!(app.smtp_sink.count_unread_mail(), 0);
    assert_eq!(unknown_response, request_reset(&app, &admin.email).await);
}

#[tokio::test]
async fn the_sixth_request_is_throttled_whether_or_not_the_account_exists() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;

    for email in ["unknown@example.com", &admin.email] {
        for _ in 0..5 {
            request_reset(&app, email).await.into_success();
        }
        request_reset(&app, email)
            .await
            .assert_error(429, "too_many_attempts");
    }
}

#[tokio::test]
async fn a_reset_ends_the_throttling_of_sign_in() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    for _ in 0..10 {
        app.anonymous.sign_in(&admin.email, "wrong password").await;
    }

    reset_password(&app, &admin.email).await;

    assert_eq!(
        app.anonymous
            .sign_in(&admin.email, NEW_PASSWORD)
            .await
            .status,
        200
    );
}

/// Sets `NEW_PASSWORD` and returns the new session.
async fn reset_password(app: &TestApp, email: &str) -> TestUser {
    let code = request_code(app, email).await;
    app.parse_session(confirm_reset(app, &code, NEW_PASSWORD).await)
}

async fn request_reset(app: &TestApp, email: &str) -> ApiResponse {
    app.anonymous
        .post("/auth/password-reset", json!({ "email": email }))
        .await
}

async fn request_code(app: &TestApp, email: &str) -> String {
    request_reset(app, email).await.into_success();
    app.smtp_sink.receive_code(email).await
}

async fn confirm_reset(app: &TestApp, code: &str, password: &str) -> ApiResponse {
    let body = json!({ "code": code, "password": password });
    app.anonymous
        .post("/auth/password-reset/confirm", body)
        .await
}
