use std::process::{Command, Stdio};

use reqwest::Method;
use serde_json::{Value, json};
use tokio::net::TcpSocket;

use crate::support::{
    ApiClient, PASSWORD, TestApp, TestDatabase, build_server_command, generate_email,
};

#[test]
fn concurrent_commands_create_and_migrate_a_missing_database() {
    let database = TestDatabase::new();

    let children = [generate_email(), generate_email()].map(|email| {
        let mut command = build_organization_command(&database.url, &email);
        command.stdout(Stdio::null()).spawn().unwrap()
    });

    let exit_codes = children.map(|mut child| child.wait().unwrap().code());
    assert_eq!(exit_codes, [Some(0), Some(0)]);
}

#[tokio::test]
async fn create_organization_refuses_an_address_that_has_an_account() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;

    let stderr = read_failure(build_organization_command(&app.database.url, &admin.email));

    assert!(stderr.contains("already exists"), "{stderr}");
}

#[test]
fn an_unreachable_database_is_reported_with_its_address_and_without_its_password() {
    // A socket that is bound but not listening refuses connections.
    let socket = TcpSocket::new_v4().unwrap();
    socket.bind("127.0.0.1:0".parse().unwrap()).unwrap();
    let address = socket.local_addr().unwrap();
    let database_url = format!("postgres://rockhead:secret@{address}/rockhead");

    let stderr = read_failure(build_organization_command(&database_url, &generate_email()));

    assert!(
        stderr.contains(&format!("PostgreSQL at {address}")),
        "{stderr}"
    );
    assert!(
        stderr.contains("Start PostgreSQL, or set DATABASE_URL"),
        "{stderr}"
    );
    assert!(!stderr.contains("secret"), "{stderr}");
}

#[tokio::test]
async fn health_fails_without_the_database() {
    let app = TestApp::start().await;
    assert_eq!(app.anonymous.get("/health").await.status, 200);

    drop(app.database);

    app.anonymous
        .get("/health")
        .await
        .assert_error(503, "unavailable");
}

#[tokio::test]
async fn instances_share_sessions_and_their_revocation() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let instance = app.start_instance();
    let second_client = ApiClient::new(&instance.url, Some(&admin.access_token));
    assert_eq!(second_client.get("/projects").await.status, 200);

    let body = json!({ "refreshToken": admin.refresh_token });
    admin.post("/auth/sign-out", body).await.into_success();

    assert_eq!(second_client.get("/projects").await.status, 401);
}

#[tokio::test]
async fn sigterm_lets_a_request_in_progress_finish() {
    let mut app = TestApp::start().await;
    let admin = app.create_organization().await;
    let mut transaction = app.pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE projects")
        .execute(&mut *transaction)
        .await
        .unwrap();

    let (response, ()) = tokio::join!(admin.get("/projects"), async {
        app.wait_for_sql(
            "SELECT count(*) > 0 FROM pg_stat_activity
             WHERE datname = current_database() AND wait_event = 'relation'",
        )
        .await;
        app.server.send_sigterm();
        app.server.wait_for_log("shutting down").await;
        transaction.rollback().await.unwrap();
    });

    assert_eq!(response.status, 200);
    assert!(app.server.wait_for_exit().await.success());
}

#[tokio::test]
async fn startup_deletes_expired_sessions_and_keeps_current_ones() {
    let app = TestApp::start().await;
    app.create_organization().await;
    app.execute_sql("UPDATE refresh_tokens SET expires_at = now()")
        .await;
    let current_admin = app.create_organization().await;

    let _instance = app.start_instance();

    app.wait_for_sql("SELECT count(*) = 1 FROM sessions").await;
    assert_eq!(current_admin.get("/projects").await.status, 200);
}

#[tokio::test]
async fn the_log_is_json_and_holds_no_secret() {
    let app = TestApp::start().await;

    let secrets = exchange_secrets(&app).await;

    app.server.wait_for_log("/accept-invitation").await;
    let log = app.server.read_log();
    assert!(log.lines().all(|line| line.parse::<Value>().is_ok()));
    assert_eq!(secrets.iter().find(|secret| log.contains(*secret)), None);
}

#[tokio::test]
async fn the_database_holds_no_secret_in_plain_text() {
    let app = TestApp::start().await;

    let secrets = exchange_secrets(&app).await;

    let query = sqlx::query_scalar("SELECT schema_to_xml('public', true, false, '')::text");
    let dump: String = query.fetch_one(&app.pool).await.unwrap();
    assert!(dump.contains("driller@example.com"));
    assert_eq!(secrets.iter().find(|secret| dump.contains(*secret)), None);
}

/// Passes a password, both tokens and an unused code through the server, and returns them.
async fn exchange_secrets(app: &TestApp) -> [String; 5] {
    let admin = app.create_organization().await;
    admin
        .refresh_session(&admin.refresh_token)
        .await
        .into_success();
    admin
        .create_invitation("driller@example.com", "driller")
        .await;
    let code = app.smtp_sink.receive_code("driller@example.com").await;
    let page_path = format!("/accept-invitation?code={code}");
    app.anonymous
        .build_request(Method::GET, &page_path)
        .send()
        .await
        .unwrap();
    [
        PASSWORD.to_owned(),
        admin.access_token,
        admin.refresh_token,
        code.replace('-', ""),
        code,
    ]
}

fn build_organization_command(database_url: &str, admin_email: &str) -> Command {
    let mut command = build_server_command(database_url);
    command.args(["create-organization", "--name", "Pennine Ground"]);
    command.args(["--admin-email", admin_email]);
    command
}

/// Runs `command`, asserts that it fails and returns its standard error.
fn read_failure(mut command: Command) -> String {
    let output = command.output().unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}
