//! Settings, read from the environment or the command line.

use clap::Args;
use ipnet::IpNet;
use lettre::message::Mailbox;
use url::Url;

// URLs that can hold a password are plain strings, because clap prints a value that fails to parse.

#[derive(Args)]
pub struct DatabaseConfig {
    /// PostgreSQL address, as in postgres://user:password@host:5432/rockhead
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Size of this instance's connection pool
    #[arg(long, env, default_value_t = 10, value_parser = clap::value_parser!(u32).range(1..))]
    pub database_max_connections: u32,
}

#[derive(Args)]
pub struct ServerConfig {
    #[command(flatten)]
    pub database: DatabaseConfig,

    /// Host and port to listen on; port 0 selects a free port
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: String,

    /// Address at which users reach this server, for links in mail
    #[arg(long, env, value_parser = parse_http_url)]
    pub public_url: Url,

    /// Photo storage, as in file:///var/lib/rockhead/photos or s3://bucket/prefix
    #[arg(long, env)]
    pub photo_store_url: Url,

    /// Mail relay, as in smtps://user:password@host or smtp://host:587?tls=required
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// Sender of mail, as in "Rockhead <rockhead@example.com>"
    #[arg(long, env)]
    pub mail_from: Mailbox,

    /// Comma-separated browser origins that may call the API
    #[arg(long, env, value_delimiter = ',')]
    pub cors_allowed_origins: Vec<String>,

    /// Comma-separated CIDR ranges of the proxies whose X-Forwarded-For header is trusted
    #[arg(
        long,
        env,
        value_delimiter = ',',
        default_value = "127.0.0.0/8,::1/128"
    )]
    pub trusted_proxies: Vec<IpNet>,
}

fn parse_http_url(value: &str) -> Result<Url, &'static str> {
    Url::parse(value)
        .ok()
        .filter(|url| matches!(url.scheme(), "http" | "https"))
        .ok_or("expected an http:// or https:// URL")
}
