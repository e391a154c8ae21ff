use std::process::ExitCode;

use clap::Parser;
use rockhead_server::configuration::{DatabaseConfig, ServerConfig};
use rockhead_server::database::open_database;
use rockhead_server::organizations::create_organization;
use rockhead_server::routes::build_openapi;
use rockhead_server::startup::run_server;
use rockhead_server::telemetry::initialize_logging;
use rockhead_server::validation::Email;

// glibc's allocator keeps the memory of finished Argon2 hashes; jemalloc returns it.
#[global_allocator]
static ALLOCATOR: tikv_jemallocator::Jemalloc = tikv_jemallocator::Jemalloc;

#[derive(Parser)]
#[command(version, about = "The Rockhead API server")]
enum Command {
    /// Create the database if it is missing, apply migrations and serve the API
    Serve(Box<ServerConfig>),
    /// Create an organisation and print its first admin's invitation code
    CreateOrganization {
        /// Name of the organisation
        #[arg(long)]
        name: String,
        /// E-mail address with which the first admin signs in
        #[arg(long)]
        admin_email: String,
        #[command(flatten)]
        database: DatabaseConfig,
    },
    /// Print the OpenAPI document
    Openapi,
}

#[actix_web::main]
async fn main() -> ExitCode {
    initialize_logging();
    match run_command(Command::parse()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(command: Command) -> anyhow::Result<()> {
    match command {
        Command::Serve(config) => run_server(*config).await?,
        Command::CreateOrganization {
            name,
            admin_email,
            database,
        } => run_create_organization(&database, &name, &admin_email).await?,
        Command::Openapi => println!("{}", build_openapi().to_pretty_json()?),
    }
    Ok(())
}

/// Prints the code alone on the last line, for scripts.
async fn run_create_organization(
    database: &DatabaseConfig,
    name: &str,
    admin_email: &str,
) -> anyhow::Result<()> {
    let admin_email = Email::parse(admin_email)?;
    let pool = open_database(database).await?;
    let invitation = create_organization(&pool, name, &admin_email).await?;
    pool.close().await;

    let expiry_time = invitation.expires_at.format("%Y-%m-%d %H:%M UTC");
    println!(
        "Created {} and invited {} as its admin.",
        invitation.org_name,
        admin_email.as_str()
    );
    println!("Enter this invitation code in the app before {expiry_time}:");
    println!("{}", invitation.code);
    Ok(())
}
