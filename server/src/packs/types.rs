use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::definition::PackDefinition;

/// One version of a pack.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConfigPack {
    pub id: Uuid,
    pub org_id: Uuid,
    /// A draft carries the version that publishing it will create.
    pub version: i32,
    pub status: PackStatus,
    #[schema(required)]
    pub published_at: Option<DateTime<Utc>>,
    /// The value to send with the next save, which is refused if another save came first.
    pub revision: i32,
    #[serde(flatten)]
    pub definition: PackDefinition,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum PackStatus {
    Draft,
    Published,
}
