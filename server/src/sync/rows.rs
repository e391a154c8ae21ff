//! The three kinds of row that devices sync.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::{Map, Value};
use utoipa::ToSchema;
use uuid::Uuid;

use super::field_value::FieldValue;
use super::timestamp::{serialize_optional_timestamp, serialize_timestamp};

#[derive(Clone, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Location {
    pub id: Uuid,
    pub project_id: Uuid,
    pub loc_id: String,
    pub r#type: String,
    pub activity_code: String,
    pub status: LocationStatus,
    #[schema(required)]
    pub lat: Option<f64>,
    #[schema(required)]
    pub lon: Option<f64>,
    #[schema(required)]
    pub easting: Option<f64>,
    #[schema(required)]
    pub northing: Option<f64>,
    #[schema(required)]
    pub gps_accuracy_m: Option<f64>,
    #[schema(required)]
    pub position_source: Option<PositionSource>,
    #[schema(required)]
    pub ground_level: Option<f64>,
    #[schema(required)]
    pub planned_depth: Option<f64>,
    #[schema(required)]
    pub final_depth: Option<f64>,
    #[schema(required)]
    #[serde(serialize_with = "serialize_optional_timestamp")]
    pub reviewed_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub reviewed_by: Option<Uuid>,
    pub deleted: bool,
    #[serde(serialize_with = "serialize_timestamp")]
    pub updated_at: DateTime<Utc>,
    pub updated_by: Uuid,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum LocationStatus {
    Planned,
    Active,
    Complete,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum PositionSource {
    Planned,
    Gps,
    Manual,
    Survey,
}

/// One row of a pack table, such as a stratum or a sample.
#[derive(Clone, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LogRecord {
    pub id: Uuid,
    pub project_id: Uuid,
    pub location_id: Uuid,
    pub table_key: String,
    pub activity_code: String,
    pub pack_version: i32,
    #[schema(value_type = BTreeMap<String, FieldValue>)]
    pub values: Map<String, Value>,
    #[schema(required)]
    pub top: Option<f64>,
    #[schema(required)]
    pub base: Option<f64>,
    pub overridden_warnings: Vec<OverriddenWarning>,
    #[schema(required)]
    pub barcode: Option<String>,
    pub previous_barcodes: Vec<String>,
    #[schema(required)]
    #[serde(serialize_with = "serialize_optional_timestamp")]
    pub label_printed_at: Option<DateTime<Utc>>,
    pub deleted: bool,
    #[serde(serialize_with = "serialize_timestamp")]
    pub created_at: DateTime<Utc>,
    #[serde(serialize_with = "serialize_timestamp")]
    pub updated_at: DateTime<Utc>,
    pub updated_by: Uuid,
}

#[derive(Clone, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OverriddenWarning {
    /// The id of a pack rule, or the name of a built-in check.
    pub rule_id: String,
    pub message: String,
    pub reason: String,
}

#[derive(Clone, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Photo {
    pub id: Uuid,
    pub project_id: Uuid,
    pub parent_type: PhotoParentType,
    pub parent_id: Uuid,
    /// Set by the server once it holds the image.
    #[schema(required)]
    pub remote_id: Option<String>,
    /// Lower-case hexadecimal SHA-256 of the image file.
    pub sha256: String,
    pub caption: String,
    #[serde(serialize_with = "serialize_timestamp")]
    pub taken_at: DateTime<Utc>,
    #[schema(required)]
    pub lat: Option<f64>,
    #[schema(required)]
    pub lon: Option<f64>,
    pub deleted: bool,
    #[serde(serialize_with = "serialize_timestamp")]
    pub updated_at: DateTime<Utc>,
    pub updated_by: Uuid,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum PhotoParentType {
    Location,
    Record,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "row_type", rename_all = "lowercase")]
pub enum RowType {
    Location,
    Record,
    Photo,
}
