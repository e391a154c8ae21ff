//! The bodies of push and pull.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::Value;
use std::collections::BTreeMap;
use utoipa::ToSchema;
use uuid::Uuid;

use super::rows::{Location, LogRecord, Photo, RowType};
use crate::error::ApiError;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushRequest {
    pub project_id: Uuid,
    /// The device's clock when it sent the request.
    pub sent_at: DateTime<Utc>,
    pub locations: Vec<LocationMutation>,
    pub records: Vec<RecordMutation>,
    pub photos: Vec<PhotoMutation>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LocationMutation {
    pub mutation_id: Uuid,
    #[schema(required)]
    pub before: Option<Location>,
    pub after: Location,
    #[serde(default)]
    pub is_replay: bool,
    /// The open position conflict that this mutation closes with the position of `after`.
    #[schema(nullable = false)]
    pub resolved_conflict_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecordMutation {
    pub mutation_id: Uuid,
    #[schema(required)]
    pub before: Option<LogRecord>,
    pub after: LogRecord,
    #[serde(default)]
    pub is_replay: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PhotoMutation {
    pub mutation_id: Uuid,
    #[schema(required)]
    pub before: Option<Photo>,
    pub after: Photo,
    #[serde(default)]
    pub is_replay: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushResponse {
    pub accepted_count: usize,
    pub rejections: Vec<Rejection>,
    pub conflicts: Vec<Conflict>,
    #[schema(required)]
    pub checkpoint: Option<Uuid>,
    /// Present when the only rows written in this range are the request's own, exactly as sent.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub cursor_range: Option<CursorRange>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Rejection {
    pub mutation_id: Uuid,
    pub error: ApiError,
}

#[derive(Serialize, ToSchema)]
pub struct CursorRange {
    pub from: i64,
    pub to: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PullResponse {
    pub locations: Vec<Location>,
    pub records: Vec<LogRecord>,
    pub photos: Vec<Photo>,
    pub conflicts: Vec<Conflict>,
    pub cursor: i64,
    #[schema(required)]
    pub checkpoint: Option<Uuid>,
    pub has_more: bool,
}

/// Two concurrent edits of one field. `loser` keeps the value that is not current.
#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Conflict {
    pub id: Uuid,
    pub project_id: Uuid,
    pub row_type: RowType,
    pub row_id: Uuid,
    pub kind: ConflictKind,
    pub winner: ConflictSide,
    pub loser: ConflictSide,
    pub created_at: DateTime<Utc>,
    /// True for a position conflict until a user chooses. Other kinds are never open.
    pub is_open: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum ConflictKind {
    Value,
    Position,
    Delete,
}

#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConflictSide {
    /// Values by field path, such as `plannedDepth` or `values.description`. Null is blank.
    pub fields: BTreeMap<String, Value>,
    pub user_id: Uuid,
    pub edited_at: DateTime<Utc>,
}
