use sqlx::{AssertSqlSafe, Connection, PgConnection};
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://postgres:postgres@127.0.0.1:5432/rockhead";

/// A unique database name on the server of `DATABASE_URL`. The binary under test creates the
/// database, and dropping this value deletes it.
pub struct TestDatabase {
    pub url: String,
}

impl TestDatabase {
    pub fn new() -> Self {
        let server_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.to_owned());
        let mut url = Url::parse(&server_url).expect("DATABASE_URL is not a URL");
        url.set_path(&format!("rockhead_test_{}", Uuid::new_v4().simple()));
        Self { url: url.into() }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // The test's own runtime cannot block on a future, so another thread does.
        std::thread::scope(|scope| {
            scope.spawn(|| {
                let deletion = drop_database(&self.url);
                if let Err(error) = tokio::runtime::Runtime::new().unwrap().block_on(deletion) {
                    eprintln!("cannot drop the test database: {error}");
                }
            });
        });
    }
}

/// SQLx's `force_drop_database` ends the connections in a separate statement, and fails if the
/// server reconnects before the next one.
async fn drop_database(database_url: &str) -> sqlx::Result<()> {
    let mut url = Url::parse(database_url).unwrap();
    let name = url.path().trim_start_matches('/');
    let statement = format!("DROP DATABASE IF EXISTS {name} WITH (FORCE)");
    url.set_path("postgres");
    let mut connection = PgConnection::connect(url.as_str()).await?;
    sqlx::query(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await?;
    connection.close().await
}
