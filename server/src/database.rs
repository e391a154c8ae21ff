//! Connects to PostgreSQL and brings the schema up to date.

use std::time::Duration;

use anyhow::{Context, anyhow};
use sqlx::migrate::MigrateDatabase;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{ConnectOptions, Connection, PgConnection, PgPool, Postgres};

use crate::configuration::DatabaseConfig;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(15);
const IDLE_TIMEOUT: Duration = Duration::from_secs(60);
const UNKNOWN_DATABASE_SQLSTATE: &str = "3D000";

/// Creates the database if it is missing, applies pending migrations and returns a pool.
pub async fn open_database(config: &DatabaseConfig) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = config
        .database_url
        .parse()
        .context("DATABASE_URL is not a PostgreSQL URL")?;

    let mut connection = connect_or_create(&config.database_url, &options).await?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot apply the database migrations")?;
    connection.close().await?;

    Ok(PgPoolOptions::new()
        .max_connections(config.database_max_connections)
        .idle_timeout(IDLE_TIMEOUT)
        .connect_lazy_with(options))
}

async fn connect_or_create(
    database_url: &str,
    options: &PgConnectOptions,
) -> anyhow::Result<PgConnection> {
    match connect_with_timeout(options).await {
        Err(error) if is_unknown_database(&error) => {}
        result => return result.map_err(|error| describe_connection_error(options, &error)),
    }

    let creation_result = Postgres::create_database(database_url).await;
    // Creation also fails when another instance has just created the database, so connect first.
    let connection_result = connect_with_timeout(options).await;
    if connection_result.is_err() {
        creation_result.context(
            "cannot create the database that DATABASE_URL names. \
             Create it with createdb, or grant CREATEDB to the role",
        )?;
    }
    connection_result.map_err(|error| describe_connection_error(options, &error))
}

async fn connect_with_timeout(options: &PgConnectOptions) -> sqlx::Result<PgConnection> {
    tokio::time::timeout(CONNECT_TIMEOUT, options.connect())
        .await
        .map_err(std::io::Error::from)?
}

fn is_unknown_database(error: &sqlx::Error) -> bool {
    let sqlstate = error.as_database_error().and_then(|error| error.code());
    sqlstate.as_deref() == Some(UNKNOWN_DATABASE_SQLSTATE)
}

fn describe_connection_error(options: &PgConnectOptions, error: &sqlx::Error) -> anyhow::Error {
    let remedy = match error {
        sqlx::Error::Io(_) => "Start PostgreSQL, or set DATABASE_URL to a running server",
        _ => "Check the user name, password and options in DATABASE_URL",
    };
    let (host, port) = (options.get_host(), options.get_port());
    anyhow!("cannot connect to PostgreSQL at {host}:{port} ({error}). {remedy}.")
}
