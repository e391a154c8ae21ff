//! `GET /sync/live`: one device's WebSocket.

use std::time::Duration;

use actix_web::{HttpRequest, HttpResponse, get, web};
use actix_ws::{CloseCode, Message, MessageStream, Session};
use serde::Deserialize;
use serde_json::{Value, json};
use sqlx::PgPool;
use tokio::sync::broadcast;
use tokio::time::{Instant, MissedTickBehavior, interval_at};
use uuid::Uuid;

use super::hub::{LiveEvent, LiveHub};
use crate::auth::current_user::authenticate_token;
use crate::error::{ApiError, ApiResult, ErrorCode};

/// The first heartbeat closes a connection that has not authenticated.
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(30);
const MAX_FRAME_BYTES: usize = 4096;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct AuthenticationMessage {
    access_token: String,
}

struct LiveConnection {
    pool: web::Data<PgPool>,
    session: Session,
    /// Both are `None` until the first message.
    access_token: Option<String>,
    user_id: Option<Uuid>,
    is_awaiting_pong: bool,
}

/// An error closes the connection with that code.
type SocketResult = Result<(), CloseCode>;

/// Opens a WebSocket that announces changes.
///
/// The client sends `{"accessToken"}` first and receives `{"isAuthenticated":true}`, then
/// `{"projectId"}` after each change to one of its projects. Close code 1008 means that the token
/// is invalid or has expired. Changes made while disconnected are not announced.
#[utoipa::path(
    tag = "sync",
    responses((status = SWITCHING_PROTOCOLS), (status = "default", body = ApiError))
)]
#[get("/live")]
pub async fn open_live_socket(
    pool: web::Data<PgPool>,
    hub: web::Data<LiveHub>,
    request: HttpRequest,
    payload: web::Payload,
) -> ApiResult<HttpResponse> {
    let (response, session, messages) = actix_ws::handle(&request, payload)
        .map_err(|error| ApiError::new(ErrorCode::InvalidRequest, error.to_string()))?;
    let connection = LiveConnection {
        pool,
        session,
        access_token: None,
        user_id: None,
        is_awaiting_pong: false,
    };
    actix_web::rt::spawn(connection.run(messages.max_frame_size(MAX_FRAME_BYTES), hub.subscribe()));
    Ok(response)
}

impl LiveConnection {
    async fn run(
        mut self,
        mut messages: MessageStream,
        mut events: broadcast::Receiver<LiveEvent>,
    ) {
        let mut heartbeat =
            interval_at(Instant::now() + AUTHENTICATION_TIMEOUT, HEARTBEAT_INTERVAL);
        heartbeat.set_missed_tick_behavior(MissedTickBehavior::Delay);
        let close_code = loop {
            let result = tokio::select! {
                message = messages.recv() => match message {
                    Some(Ok(message)) => self.handle_message(message).await,
                    _ => Err(CloseCode::Protocol),
                },
                // A receiver that lagged has missed events, so its device must reconnect and sync.
                event = events.recv() => self.handle_event(event.unwrap_or(LiveEvent::Disconnect)).await,
                _ = heartbeat.tick() => self.send_heartbeat().await,
            };
            if let Err(close_code) = result {
                break close_code;
            }
        };
        // Closing fails only when the peer has already disconnected.
        self.session.close(Some(close_code.into())).await.ok();
    }

    async fn handle_message(&mut self, message: Message) -> SocketResult {
        self.is_awaiting_pong = false;
        match message {
            Message::Text(text) if self.user_id.is_none() => {
                let message: AuthenticationMessage =
                    serde_json::from_str(&text).map_err(|_| CloseCode::Policy)?;
                self.access_token = Some(message.access_token);
                self.verify_token().await?;
                self.send_json(json!({ "isAuthenticated": true })).await
            }
            Message::Ping(payload) => self
                .session
                .pong(&payload)
                .await
                .map_err(|_| CloseCode::Away),
            Message::Close(_) => Err(CloseCode::Normal),
            _ => Ok(()),
        }
    }

    async fn handle_event(&mut self, event: LiveEvent) -> SocketResult {
        let LiveEvent::ProjectChanged {
            project_id,
            recipient_ids,
        } = event
        else {
            return Err(CloseCode::Restart);
        };
        if self
            .user_id
            .is_some_and(|user_id| recipient_ids.contains(&user_id))
        {
            self.send_json(json!({ "projectId": project_id })).await?;
        }
        Ok(())
    }

    async fn send_heartbeat(&mut self) -> SocketResult {
        if self.is_awaiting_pong {
            return Err(CloseCode::Away);
        }
        self.verify_token().await?;
        self.is_awaiting_pong = true;
        self.session.ping(b"").await.map_err(|_| CloseCode::Away)
    }

    async fn verify_token(&mut self) -> SocketResult {
        let access_token = self.access_token.as_deref().ok_or(CloseCode::Policy)?;
        let user =
            authenticate_token(&self.pool, access_token)
                .await
                .map_err(|error| match error.code {
                    ErrorCode::Unauthenticated => CloseCode::Policy,
                    _ => CloseCode::Error,
                })?;
        self.user_id = Some(user.id);
        Ok(())
    }

    async fn send_json(&mut self, message: Value) -> SocketResult {
        self.session
            .text(message.to_string())
            .await
            .map_err(|_| CloseCode::Away)
    }
}
