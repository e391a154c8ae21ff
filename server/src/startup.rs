//! Assembles the HTTP server and its background tasks.

use std::net::TcpListener;
use std::time::Duration;

use actix_cors::Cors;
use actix_web::http::header;
use actix_web::middleware::{Compress, Condition, DefaultHeaders, from_fn};
use actix_web::{App, HttpServer, dev::Server, web};
use anyhow::Context;
use sqlx::PgPool;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::auth::client_network::TrustedProxies;
use crate::auth::current_user::authenticate_request;
use crate::cleanup::run_periodic_cleanup;
use crate::configuration::ServerConfig;
use crate::database::open_database;
use crate::mail::MailWorker;
use crate::photos::PhotoStore;
use crate::request_errors::configure_request_errors;
use crate::routes::configure_routes;
use crate::sync::LiveHub;
use crate::telemetry::log_request;

/// Longer than the idle timeout of common proxies, so that none reuses a connection as it closes.
const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(130);
/// The default of 5 seconds is too short for a request head on a link that other uploads saturate.
const REQUEST_HEAD_TIMEOUT: Duration = Duration::from_secs(60);
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 25;
const CORS_MAX_AGE_SECONDS: usize = 3600;

/// The values that all HTTP workers share.
#[derive(Clone)]
struct AppData {
    pool: web::Data<PgPool>,
    mail_worker: web::Data<MailWorker>,
    trusted_proxies: web::Data<TrustedProxies>,
    photo_store: web::Data<PhotoStore>,
    live_hub: web::Data<LiveHub>,
}

/// Serves until SIGTERM or SIGINT, then finishes the requests and the mail in progress.
pub async fn run_server(config: ServerConfig) -> anyhow::Result<()> {
    let pool = open_database(&config.database).await?;
    let shutdown = listen_for_shutdown()?;
    let data = AppData {
        pool: web::Data::new(pool.clone()),
        mail_worker: web::Data::new(MailWorker::new(pool.clone(), &config)?),
        trusted_proxies: web::Data::new(TrustedProxies(config.trusted_proxies)),
        photo_store: web::Data::new(PhotoStore::from_url(&config.photo_store_url)?),
        live_hub: web::Data::new(LiveHub::start(&pool, shutdown.clone()).await?),
    };
    let listener = TcpListener::bind(&config.bind_address)
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
    let address = listener.local_addr()?;

    let server = build_http_server(
        listener,
        data.clone(),
        config.cors_allowed_origins,
        shutdown.clone(),
    )?;
    tokio::spawn(run_periodic_cleanup(pool));
    println!("Listening on http://{address}");

    let serve_requests = async {
        let result = server.await;
        // Stops the other tasks if the server failed without a signal.
        shutdown.cancel();
        result
    };
    let (result, ()) = tokio::join!(serve_requests, data.mail_worker.process_queue(&shutdown));
    Ok(result?)
}

fn build_http_server(
    listener: TcpListener,
    data: AppData,
    allowed_origins: Vec<String>,
    shutdown: CancellationToken,
) -> std::io::Result<Server> {
    let server = HttpServer::new(move || {
        App::new()
            .app_data(data.pool.clone())
            .app_data(data.mail_worker.clone())
            .app_data(data.trusted_proxies.clone())
            .app_data(data.photo_store.clone())
            .app_data(data.live_hub.clone())
            .configure(configure_request_errors)
            .configure(|config| configure_routes(&mut ServiceConfig::new(config)))
            .wrap(from_fn(authenticate_request))
            .wrap(build_default_headers())
            .wrap(Compress::default())
            .wrap(Condition::new(
                !allowed_origins.is_empty(),
                build_cors(allowed_origins.clone()),
            ))
            .wrap(from_fn(log_request))
    });
    Ok(server
        .tcp_nodelay(true)
        .keep_alive(KEEP_ALIVE_TIMEOUT)
        .client_request_timeout(REQUEST_HEAD_TIMEOUT)
        .shutdown_signal(shutdown.cancelled_owned())
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .listen(listener)?
        .run())
}

fn build_default_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
}

fn build_cors(allowed_origins: Vec<String>) -> Cors {
    Cors::default()
        .allowed_origin_fn(move |origin, _| {
            allowed_origins
                .iter()
                .any(|allowed| origin == allowed.trim().trim_end_matches('/'))
        })
        .allow_any_method()
        .allowed_headers([
            header::AUTHORIZATION,
            header::CONTENT_ENCODING,
            header::CONTENT_TYPE,
        ])
        .max_age(CORS_MAX_AGE_SECONDS)
}

/// Returns a token that is cancelled on SIGTERM or SIGINT.
fn listen_for_shutdown() -> std::io::Result<CancellationToken> {
    let shutdown = CancellationToken::new();
    for kind in [SignalKind::terminate(), SignalKind::interrupt()] {
        let mut signals = signal(kind)?;
        let shutdown = shutdown.clone();
        tokio::spawn(async move {
            signals.recv().await;
            tracing::info!("shutting down");
            shutdown.cancel();
        });
    }
    Ok(shutdown)
}
