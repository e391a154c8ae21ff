//! Parses and validates each mutation separately.

use chrono::{DateTime, SubsecRound, Utc};
use serde_json::{Value, value::RawValue};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::sync::merge::Edit;
use crate::sync::row::{Row, RowHeader};
use crate::sync::rows::RowType;
use crate::sync::types::{PushRequest, RawMutation, Rejection};

const MAX_ROW_BYTES: usize = 64 * 1024;
/// Keeps every stored document that embeds a value within the JSON parser's recursion limit.
const MAX_VALUE_DEPTH: usize = 32;

pub struct Mutation {
    pub id: Uuid,
    pub header: RowHeader,
    pub after: Row,
    /// The rows as sent, in the server's own serialization.
    pub before_json: Option<String>,
    pub after_json: String,
    pub edit: Edit,
    pub is_replay: bool,
    pub resolved_conflict_id: Option<Uuid>,
    /// `None` for a replay, because a restore renumbers the versions that the cursor referred to.
    pub observed_cursor: Option<i64>,
}

/// What the mutations of one request have in common.
struct RequestMetadata {
    project_id: Uuid,
    user_id: Uuid,
    sent_at: DateTime<Utc>,
    received_at: DateTime<Utc>,
}

impl Mutation {
    pub fn has_review_mark(&self) -> bool {
        matches!(&self.after, Row::Location(location) if location.reviewed_at.is_some())
    }
}

/// Returns the valid mutations (locations, then records, then photos) and a rejection for each other one.
pub fn parse_mutations(
    request: PushRequest,
    user_id: Uuid,
    received_at: DateTime<Utc>,
) -> (Vec<Mutation>, Vec<Rejection>) {
    let metadata = RequestMetadata {
        project_id: request.project_id,
        user_id,
        sent_at: request.sent_at,
        received_at,
    };
    let mut mutations = Vec::new();
    let mut rejections = Vec::new();
    for (row_type, raw_mutations) in [
        (RowType::Location, request.locations),
        (RowType::Record, request.records),
        (RowType::Photo, request.photos),
    ] {
        for raw in raw_mutations {
            match parse_mutation(&raw, row_type, &metadata) {
                Ok(mutation) => mutations.push(mutation),
                Err(error) => rejections.push(Rejection {
                    mutation_id: raw.mutation_id,
                    error,
                }),
            }
        }
    }
    (mutations, rejections)
}

pub fn select_row_ids(mutations: &[Mutation], predicate: impl Fn(&Mutation) -> bool) -> Vec<Uuid> {
    mutations
        .iter()
        .filter(|mutation| predicate(mutation))
        .map(|mutation| mutation.header.id)
        .collect()
}

pub fn check_row_size(row_json: &str) -> ApiResult<()> {
    if row_json.len() > MAX_ROW_BYTES {
        return Err(ApiError::new(
            ErrorCode::LimitExceeded,
            format!(
                "{} bytes exceed the limit of 64 KiB per row",
                row_json.len()
            ),
        ));
    }
    Ok(())
}

fn parse_mutation(
    raw: &RawMutation,
    row_type: RowType,
    metadata: &RequestMetadata,
) -> ApiResult<Mutation> {
    let after = parse_row(
        "after",
        row_type,
        raw.after.as_deref().unwrap_or(RawValue::NULL),
    )?;
    let before = raw
        .before
        .as_deref()
        .map(|json| parse_row("before", row_type, json))
        .transpose()?;
    let header = after.header();
    let after_json = serde_json::to_string(&after)?;

    if header.project_id != metadata.project_id {
        return Err(ApiError::new(
            ErrorCode::ProjectForbidden,
            "after.projectId differs from the request's projectId",
        ));
    }
    if before
        .as_ref()
        .is_some_and(|before| before.header().id != header.id)
    {
        return Err(build_invalid_error("before.id differs from after.id"));
    }
    if contains_nul(&after_json) {
        return Err(build_invalid_error(
            "after contains a NUL character (U+0000)",
        ));
    }
    Ok(Mutation {
        id: raw.mutation_id,
        header,
        after,
        before_json: before.as_ref().map(serde_json::to_string).transpose()?,
        after_json,
        edit: Edit {
            user_id: metadata.user_id,
            edited_at: correct_clock_skew(header.updated_at, metadata),
        },
        is_replay: raw.is_replay,
        resolved_conflict_id: raw.resolved_conflict_id,
        observed_cursor: raw.observed_cursor.filter(|_| !raw.is_replay),
    })
}

fn parse_row(property_name: &str, row_type: RowType, json: &RawValue) -> ApiResult<Row> {
    check_row_size(json.get())?;
    let row = Row::deserialize_as(row_type, json)
        .map_err(|error| build_invalid_error(format!("{property_name} is invalid: {error}")))?;
    if let Row::Record(record) = &row
        && record
            .values
            .values()
            .any(|value| measure_depth(value) > MAX_VALUE_DEPTH)
    {
        return Err(ApiError::new(
            ErrorCode::LimitExceeded,
            format!("{property_name}.values exceeds the limit of {MAX_VALUE_DEPTH} nesting levels"),
        ));
    }
    Ok(row)
}

/// Converts `device_time` to the server's clock, capped at the time of arrival.
fn correct_clock_skew(device_time: DateTime<Utc>, metadata: &RequestMetadata) -> DateTime<Utc> {
    device_time
        .checked_add_signed(metadata.received_at - metadata.sent_at)
        .unwrap_or(metadata.received_at)
        .clamp(DateTime::UNIX_EPOCH, metadata.received_at)
        .trunc_subsecs(3)
}

fn contains_nul(json: &str) -> bool {
    // An escaped backslash followed by "u0000" is ordinary text.
    json.contains(r"\u0000") && json.replace(r"\\", "").contains(r"\u0000")
}

fn measure_depth(value: &Value) -> usize {
    match value {
        Value::Array(items) => 1 + items.iter().map(measure_depth).max().unwrap_or(0),
        Value::Object(entries) => 1 + entries.values().map(measure_depth).max().unwrap_or(0),
        _ => 0,
    }
}

fn build_invalid_error(message: impl Into<String>) -> ApiError {
    ApiError::new(ErrorCode::InvalidRequest, message)
}
