use reqwest::Method;
use serde_json::json;
use url::Position;

use crate::support::{ApiClient, TestApp, generate_email};

const EMAIL: &str = "driller@example.com";

#[tokio::test]
async fn mail_is_delivered_after_an_smtp_outage() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    app.smtp_sink.set_available(false);
    admin.create_invitation(EMAIL, "driller").await;
    app.server.wait_for_log("mail delivery failed").await;

    app.smtp_sink.set_available(true);

    let code = app.smtp_sink.receive_code(EMAIL).await;
    assert_eq!(app.accept_invitation(&code).await.status, 200);
}

#[tokio::test]
async fn sent_at_is_null_until_the_relay_accepts_the_mail() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    app.smtp_sink.set_available(false);
    admin.create_invitation(EMAIL, "driller").await;
    assert_eq!(
        admin.get("/invitations").await.body[0].get("sentAt"),
        Some(&json!(null))
    );

    app.smtp_sink.set_available(true);
    app.wait_for_empty_mail_queue().await;

    assert!(admin.get("/invitations").await.body[0]["sentAt"].is_string());
}

#[tokio::test]
async fn revoking_an_invitation_cancels_its_queued_mail() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    app.smtp_sink.set_available(false);
    let invitation_id = admin.create_invitation(EMAIL, "driller").await;

    admin
        .delete(&format!("/invitations/{invitation_id}"))
        .await
        .into_success();

    let query = sqlx::query_scalar("SELECT count(*) FROM mail_jobs");
    let job_count: i64 = query.fetch_one(&app.pool).await.unwrap();
    assert_eq!(job_count, 0);
}

#[tokio::test]
async fn two_instances_deliver_each_mail_once() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let instance = app.start_instance();
    let second_client = ApiClient::new(&instance.url, Some(&admin.access_token));

    let build_body = || json!({ "email": generate_email(), "role": "driller" });
    for _ in 0..10 {
        tokio::join!(
            admin.post("/invitations", build_body()),
            second_client.post("/invitations", build_body())
        );
    }
    app.wait_for_empty_mail_queue().await;

    assert_eq!(app.smtp_sink.count_unread_mail(), 20);
}

#[tokio::test]
async fn an_invitation_names_the_organization_and_links_to_the_public_url() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;

    admin.create_invitation(EMAIL, "driller").await;

    let mail = app.smtp_sink.receive_mail(EMAIL).await;
    assert_eq!(mail.subject, "Join Pennine Ground on Rockhead");
    assert_eq!(mail.find_link().host_str(), Some("rockhead.example"));
}

#[tokio::test]
async fn a_mailed_link_opens_a_page_with_the_code_and_a_deep_link() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    admin.create_invitation(EMAIL, "driller").await;
    app.anonymous
        .post("/auth/password-reset", json!({ "email": admin.email }))
        .await
        .into_success();

    for (recipient, route) in [
        (EMAIL, "accept-invitation"),
        (&admin.email, "reset-password"),
    ] {
        let link = app.smtp_sink.receive_mail(recipient).await.find_link();
        let (_, code) = link.query_pairs().next().unwrap();

        let (status, page) = fetch_page(&app, &link[Position::BeforePath..]).await;

        assert_eq!(status, 200);
        assert!(page.contains(&format!("<code>{code}</code>")));
        assert!(page.contains(&format!(r#"href="rockhead://{route}?code={code}""#)));
    }
}

#[tokio::test]
async fn a_link_page_does_not_echo_a_malformed_code() {
    let app = TestApp::start().await;

    let (status, page) = fetch_page(&app, "/accept-invitation?code=<script>").await;

    assert_eq!(status, 400);
    assert!(page.contains("Part of this link is missing"));
    assert!(!page.to_lowercase().contains("script"));
}

async fn fetch_page(app: &TestApp, path: &str) -> (u16, String) {
    let response = app
        .anonymous
        .build_request(Method::GET, path)
        .send()
        .await
        .unwrap();
    (response.status().as_u16(), response.text().await.unwrap())
}
