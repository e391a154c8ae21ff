use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;

use crate::support::{ApiClient, PASSWORD, TestApp, send_request};

const CLIENT_LIMIT: usize = 10;
const ACCOUNT_LIMIT: usize = 100;

#[tokio::test]
async fn ten_failures_block_the_correct_password_for_15_minutes() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    exhaust_sign_in_attempts(&app, &admin.email).await;

    app.anonymous
        .sign_in(&admin.email, PASSWORD)
        .await
        .assert_error(429, "too_many_attempts");

    app.execute_sql("UPDATE throttle_counters SET expires_at = expires_at - interval '15 minutes'")
        .await;
    assert_eq!(
        app.anonymous.sign_in(&admin.email, PASSWORD).await.status,
        200
    );
}

#[tokio::test]
async fn failures_do_not_block_another_user_at_the_same_address() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let driller = app.create_user(&admin, "driller").await;

    exhaust_sign_in_attempts(&app, &driller.email).await;

    assert_eq!(
        app.anonymous.sign_in(&admin.email, PASSWORD).await.status,
        200
    );
}

#[tokio::test]
async fn one_client_behind_a_proxy_cannot_block_the_account_for_another() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;

    for _ in 0..=ACCOUNT_LIMIT {
        sign_in_from(&app.anonymous, "192.0.2.1", &admin.email, "wrong").await;
    }

    assert_eq!(
        sign_in_from(&app.anonymous, "192.0.2.1", &admin.email, PASSWORD).await,
        429
    );
    assert_eq!(
        sign_in_from(&app.anonymous, "192.0.2.2", &admin.email, PASSWORD).await,
        200
    );
}

#[tokio::test]
async fn failures_from_many_addresses_reach_the_account_limit() {
    let app = TestApp::start().await;
    let (client, email) = (&app.anonymous, "unknown@example.com");
    sign_in_from(client, "192.0.2.1", email, "wrong").await;

    app.execute_sql("UPDATE throttle_counters SET attempt_count = 99")
        .await;

    assert_eq!(sign_in_from(client, "192.0.2.2", email, "wrong").await, 401);
    assert_eq!(sign_in_from(client, "192.0.2.3", email, "wrong").await, 429);
}

#[tokio::test]
async fn a_forwarded_address_from_an_untrusted_peer_does_not_reset_the_limit() {
    let app = TestApp::start().await;
    let instance = app.start_instance_with_env(&[("TRUSTED_PROXIES", "10.0.0.0/8")]);
    exhaust_sign_in_attempts(&app, "unknown@example.com").await;

    let client = ApiClient::new(&instance.url, None);

    assert_eq!(
        sign_in_from(&client, "192.0.2.1", "unknown@example.com", "wrong").await,
        429
    );
}

#[tokio::test]
async fn instances_share_the_limit() {
    let app = TestApp::start().await;
    let instance = app.start_instance();
    exhaust_sign_in_attempts(&app, "unknown@example.com").await;

    let response = ApiClient::new(&instance.url, None)
        .sign_in("unknown@example.com", "wrong")
        .await;

    response.assert_error(429, "too_many_attempts");
}

#[tokio::test]
async fn concurrent_guesses_do_not_exceed_the_limit() {
    let app = TestApp::start().await;

    let responses =
        join_all((0..30).map(|_| app.anonymous.sign_in("unknown@example.com", "wrong"))).await;

    let verified_count = responses
        .iter()
        .filter(|response| response.status == 401)
        .count();
    assert_eq!(verified_count, CLIENT_LIMIT);
}

#[tokio::test]
async fn concurrent_successful_sign_ins_are_not_throttled() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;

    let responses = join_all((0..30).map(|_| app.anonymous.sign_in(&admin.email, PASSWORD))).await;

    assert!(responses.iter().all(|response| response.status == 200));
}

#[tokio::test]
async fn guesses_at_one_code_block_that_code_only() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    admin
        .create_invitation("target@example.com", "driller")
        .await;
    admin
        .create_invitation("other@example.com", "driller")
        .await;
    let target_code = app.smtp_sink.receive_code("target@example.com").await;
    let other_code = app.smtp_sink.receive_code("other@example.com").await;

    let guess = format!("{}-AAAA-AAAA", &target_code[..4]);
    for _ in 0..CLIENT_LIMIT {
        app.accept_invitation(&guess)
            .await
            .assert_error(400, "invalid_code");
    }

    app.accept_invitation(&target_code)
        .await
        .assert_error(429, "too_many_attempts");
    assert_eq!(app.accept_invitation(&other_code).await.status, 200);
}

#[tokio::test]
async fn guesses_at_a_reset_code_are_throttled() {
    let app = TestApp::start().await;
    let path = "/auth/password-reset/confirm";
    let body = json!({ "code": "AAAA-AAAA-AAAA", "password": PASSWORD });

    for _ in 0..CLIENT_LIMIT {
        app.anonymous
            .post(path, &body)
            .await
            .assert_error(400, "invalid_code");
    }

    app.anonymous
        .post(path, &body)
        .await
        .assert_error(429, "too_many_attempts");
}

async fn exhaust_sign_in_attempts(app: &TestApp, email: &str) {
    for _ in 0..CLIENT_LIMIT {
        app.anonymous
            .sign_in(email, "wrong")
            .await
            .assert_error(401, "invalid_credentials");
    }
}

/// Signs in as a proxy on the loopback address would for `address`, and returns the status.
async fn sign_in_from(client: &ApiClient, address: &str, email: &str, password: &str) -> u16 {
    let request = client
        .build_request(Method::POST, "/auth/sign-in")
        .header("X-Forwarded-For", address)
        .json(&json!({ "email": email, "password": password }));
    send_request(request).await.status
}
