//! The one error type that handlers return, and its `{code, message}` body.

use actix_web::{HttpResponse, ResponseError, http::StatusCode};
use serde::Serialize;
use sqlx::error::DatabaseError;
use utoipa::ToSchema;

/// Stable identifiers that the app maps to the user's words.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    InvalidCode,
    WeakPassword,
    InvalidCredentials,
    Unauthenticated,
    AdminRequired,
    ProjectForbidden,
    NotFound,
    EmailInUse,
    ProjectCodeInUse,
    ProjectCodeLocked,
    LastAdmin,
    StaleDraft,
    PackNotPublished,
    CheckpointUnknown,
    LimitExceeded,
    UnsupportedMediaType,
    TooManyAttempts,
    Internal,
    Unavailable,
}

#[derive(Clone, Debug, Serialize, ToSchema, thiserror::Error)]
#[error("{message}")]
#[schema(as = ErrorBody)]
pub struct ApiError {
    pub code: ErrorCode,
    pub message: String,
}

pub type ApiResult<T> = Result<T, ApiError>;

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
        }
    }

    /// Logs `cause` and returns an error that does not reveal it.
    pub fn from_internal(cause: impl std::fmt::Display) -> Self {
        tracing::error!(%cause, "request failed");
        Self::new(ErrorCode::Internal, "internal server error")
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(cause: sqlx::Error) -> Self {
        match cause {
            sqlx::Error::Database(error) if is_nul_error(error.as_ref()) => Self::new(
                ErrorCode::InvalidRequest,
                "text must not contain the NUL character",
            ),
            sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut => {
                tracing::error!(%cause, "database unavailable");
                Self::new(ErrorCode::Unavailable, "the database is unavailable")
            }
            _ => Self::from_internal(cause),
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        use ErrorCode::*;
        match self.code {
            InvalidRequest | InvalidCode | WeakPassword => StatusCode::BAD_REQUEST,
            InvalidCredentials | Unauthenticated => StatusCode::UNAUTHORIZED,
            AdminRequired | ProjectForbidden => StatusCode::FORBIDDEN,
            NotFound => StatusCode::NOT_FOUND,
            EmailInUse | ProjectCodeInUse | ProjectCodeLocked | LastAdmin | StaleDraft
            | PackNotPublished | CheckpointUnknown => StatusCode::CONFLICT,
            LimitExceeded => StatusCode::PAYLOAD_TOO_LARGE,
            UnsupportedMediaType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            TooManyAttempts => StatusCode::TOO_MANY_REQUESTS,
            Internal => StatusCode::INTERNAL_SERVER_ERROR,
            Unavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }

    fn error_response(&self) -> HttpResponse {
        HttpResponse::build(self.status_code()).json(self)
    }
}

/// PostgreSQL refuses a NUL with SQLSTATE 22021 in `text` and 22P05 in `jsonb`.
fn is_nul_error(error: &dyn DatabaseError) -> bool {
    matches!(error.code().as_deref(), Some("22021" | "22P05"))
}
