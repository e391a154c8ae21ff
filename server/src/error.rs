//! The one error type that handlers return, and its `{code, message}` body.

use actix_web::{HttpResponse, ResponseError, http::StatusCode};
use serde::Serialize;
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

#[derive(Debug, Serialize, ToSchema, thiserror::Error)]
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
        Self::from_internal(cause)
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
            EmailInUse | ProjectCodeInUse | LastAdmin | StaleDraft | PackNotPublished
            | CheckpointUnknown => StatusCode::CONFLICT,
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
