use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "coordinate_system", rename_all = "lowercase")]
pub enum CoordinateSystem {
    Latlong,
    Local,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Project {
    pub id: Uuid,
    pub org_id: Uuid,
    pub code: String,
    pub name: String,
    #[schema(required)]
    pub client_name: Option<String>,
    pub pack_id: Uuid,
    pub pack_name: String,
    /// The pinned version, which new records use.
    pub pack_version: i32,
    /// The newest published version of the pack.
    pub latest_pack_version: i32,
    pub crs: CoordinateSystem,
    /// The national grid of a `local` project. Without it, coordinates are typed.
    #[schema(required)]
    pub epsg_code: Option<i32>,
    pub member_ids: Vec<Uuid>,
    /// Everyone who can be the author of a row: current members, former members and admins.
    pub participants: Vec<Participant>,
    pub created_at: DateTime<Utc>,
    /// The highest row version.
    pub latest_cursor: i64,
    /// The token of the latest write transaction; null before the first write.
    #[schema(required)]
    pub checkpoint: Option<Uuid>,
}

#[derive(Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Participant {
    pub id: Uuid,
    pub display_name: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateProjectRequest {
    /// Part of every barcode, so printable ASCII only.
    pub code: String,
    pub name: String,
    pub client_name: Option<String>,
    pub pack_id: Uuid,
    pub crs: CoordinateSystem,
    pub epsg_code: Option<i32>,
    #[serde(default)]
    pub member_ids: Vec<Uuid>,
}

/// An omitted property keeps its value, and null clears it.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateProjectRequest {
    /// Cannot change once the project has data, because printed barcodes contain it.
    #[schema(nullable = false)]
    pub code: Option<String>,
    #[schema(nullable = false)]
    pub name: Option<String>,
    #[serde(default, deserialize_with = "double_option::deserialize")]
    #[schema(value_type = Option<String>)]
    pub client_name: Option<Option<String>>,
    #[schema(nullable = false)]
    pub crs: Option<CoordinateSystem>,
    #[serde(default, deserialize_with = "double_option::deserialize")]
    #[schema(value_type = Option<i32>)]
    pub epsg_code: Option<Option<i32>>,
    /// Replaces the project's members.
    #[schema(nullable = false)]
    pub member_ids: Option<Vec<Uuid>>,
}

#[derive(Deserialize, ToSchema)]
pub struct AcceptPackVersionRequest {
    pub version: i32,
}
