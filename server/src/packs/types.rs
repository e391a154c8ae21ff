use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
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

impl PackStatus {
    pub fn from_published_at(published_at: Option<DateTime<Utc>>) -> Self {
        match published_at {
            Some(_) => Self::Published,
            None => Self::Draft,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct PackSummary {
    pub id: Uuid,
    /// The name of the newest version.
    pub name: String,
    /// Newest first, the draft included.
    pub versions: Vec<PackVersionSummary>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PackVersionSummary {
    pub version: i32,
    pub status: PackStatus,
    #[schema(required)]
    pub published_at: Option<DateTime<Utc>>,
    /// The number of projects pinned to this version.
    pub project_count: i64,
}

#[derive(Deserialize, IntoParams)]
pub struct PackQuery {
    /// Defaults to the newest version that the user may read.
    pub version: Option<i32>,
}

#[derive(Deserialize, ToSchema)]
pub struct SavePackDraftRequest {
    /// The `revision` of the pack that was edited.
    pub revision: i32,
    #[serde(flatten)]
    pub definition: PackDefinition,
}

#[derive(Deserialize, ToSchema)]
pub struct PublishPackRequest {
    /// If given, publishing is refused when the draft has been saved since this revision.
    #[schema(nullable = false)]
    pub revision: Option<i32>,
}
