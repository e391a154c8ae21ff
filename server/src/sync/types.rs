//! The bodies of push and pull.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::{Value, value::RawValue};
use std::collections::BTreeMap;
use utoipa::ToSchema;
use uuid::Uuid;

use super::rows::{Location, LogRecord, Photo, RowType};
use super::timestamp::serialize_timestamp;
use crate::error::ApiError;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushRequest {
    pub project_id: Uuid,
    /// The device's clock when it sent the request.
    pub sent_at: DateTime<Utc>,
    #[schema(value_type = Vec<LocationMutation>)]
    pub locations: Vec<RawMutation>,
    #[schema(value_type = Vec<RecordMutation>)]
    pub records: Vec<RawMutation>,
    #[schema(value_type = Vec<PhotoMutation>)]
    pub photos: Vec<RawMutation>,
}

/// A mutation whose rows are still unparsed, so that an invalid row rejects only this mutation.
/// The three structs below declare its schema for each row type.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct RawMutation {
    pub mutation_id: Uuid,
    pub before: Option<Box<RawValue>>,
    pub after: Option<Box<RawValue>>,
    #[serde(default)]
    pub is_replay: bool,
    pub resolved_conflict_id: Option<Uuid>,
    pub observed_cursor: Option<i64>,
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
    /// The device's cursor when `reviewedAt` was set. The mark is ignored if another user changed
    /// the location, its records or its photos at a higher version.
    #[schema(nullable = false)]
    pub observed_cursor: Option<i64>,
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
    #[serde(serialize_with = "serialize_timestamp")]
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
    #[serde(serialize_with = "serialize_timestamp")]
    pub edited_at: DateTime<Utc>,
}
