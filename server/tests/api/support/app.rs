use std::sync::Arc;

use serde_json::json;
use sqlx::PgPool;
use tempfile::TempDir;
use url::Url;
use uuid::Uuid;

use super::smtp_sink::SmtpSink;
use super::{
    ApiClient, ApiResponse, ServerProcess, TestDatabase, TestUser, build_server_command, wait_until,
};

pub const PASSWORD: &str = "stiff brown clay";

/// The real binary, with its own database, photo directory and SMTP sink.
pub struct TestApp {
    pub server: ServerProcess,
    pub anonymous: ApiClient,
    pub pool: PgPool,
    pub smtp_sink: Arc<SmtpSink>,
    pub photo_directory: TempDir,
    pub database: TestDatabase,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with_env(&[]).await
    }

    pub async fn start_with_env(variables: &[(&str, &str)]) -> Self {
        let database = TestDatabase::new();
        let photo_directory = TempDir::new().unwrap();
        let smtp_sink = SmtpSink::start().await;
        let server = spawn_server(&database, &photo_directory, &smtp_sink, variables);
        Self {
            anonymous: ApiClient::new(&server.url, None),
            pool: PgPool::connect_lazy(&database.url).unwrap(),
            server,
            smtp_sink,
            photo_directory,
            database,
        }
    }

    /// Starts another instance on the same database and photo directory.
    pub fn start_instance(&self) -> ServerProcess {
        self.start_instance_with_env(&[])
    }

    pub fn start_instance_with_env(&self, variables: &[(&str, &str)]) -> ServerProcess {
        spawn_server(
            &self.database,
            &self.photo_directory,
            &self.smtp_sink,
            variables,
        )
    }

    /// Returns the first admin of a new organisation.
    pub async fn create_organization(&self) -> TestUser {
        let output = build_server_command(&self.database.url)
            .args(["create-organization", "--name", "Pennine Ground"])
            .args(["--admin-email", &generate_email()])
            .output()
            .unwrap();
        assert!(output.status.success(), "{output:?}");
        let stdout = String::from_utf8(output.stdout).unwrap();
        self.parse_session(self.accept_invitation(stdout.lines().last().unwrap()).await)
    }

    pub async fn create_user(&self, admin: &TestUser, role: &str) -> TestUser {
        let email = generate_email();
        admin.create_invitation(&email, role).await;
        let code = self.smtp_sink.receive_code(&email).await;
        self.parse_session(self.accept_invitation(&code).await)
    }

    pub async fn accept_invitation(&self, code: &str) -> ApiResponse {
        let body = json!({ "code": code, "displayName": "Sam Holt", "password": PASSWORD });
        self.anonymous.post("/invitations/accept", body).await
    }

    #[track_caller]
    pub fn parse_session(&self, response: ApiResponse) -> TestUser {
        TestUser::from_session(&self.server.url, &response.into_success())
    }

    pub async fn execute_sql(&self, statement: &'static str) {
        sqlx::query(statement).execute(&self.pool).await.unwrap();
    }

    /// Waits until `query`, which selects one boolean, returns true.
    pub async fn wait_for_sql(&self, query: &'static str) {
        wait_until(query, async || {
            let is_true: bool = sqlx::query_scalar(query)
                .fetch_one(&self.pool)
                .await
                .unwrap();
            is_true.then_some(())
        })
        .await;
    }

    pub async fn wait_for_empty_mail_queue(&self) {
        self.wait_for_sql("SELECT count(*) = 0 FROM mail_jobs")
            .await;
    }
}

pub fn generate_email() -> String {
    format!("{}@example.com", Uuid::new_v4().simple())
}

fn spawn_server(
    database: &TestDatabase,
    photo_directory: &TempDir,
    smtp_sink: &SmtpSink,
    variables: &[(&str, &str)],
) -> ServerProcess {
    let photo_store_url = Url::from_directory_path(photo_directory).unwrap();
    ServerProcess::spawn(
        build_server_command(&database.url)
            // Tests run in parallel, within PostgreSQL's default of 100 connections.
            .env("DATABASE_MAX_CONNECTIONS", "5")
            .env("BIND_ADDRESS", "127.0.0.1:0")
            .env("PUBLIC_URL", "https://rockhead.example")
            .env("PHOTO_STORE_URL", photo_store_url.as_str())
            .env("SMTP_URL", &smtp_sink.url)
            .env("MAIL_FROM", "Rockhead <rockhead@example.com>")
            .envs(variables.iter().copied()),
    )
}
