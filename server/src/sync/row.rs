//! A synced row of any type.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Deserializer, Serialize};
use uuid::Uuid;

use super::rows::{Location, LogRecord, Photo, PhotoParentType, RowType};
use crate::error::ApiError;

#[derive(Debug, Serialize)]
#[serde(untagged)]
pub enum Row {
    Location(Location),
    Record(LogRecord),
    Photo(Photo),
}

/// The fields that every row type has.
#[derive(Clone, Copy, Debug)]
pub struct RowHeader {
    pub id: Uuid,
    pub project_id: Uuid,
    pub row_type: RowType,
    pub parent: Option<(RowType, Uuid)>,
    pub is_deleted: bool,
    pub updated_at: DateTime<Utc>,
}

impl Row {
    pub fn deserialize_as<'de, D: Deserializer<'de>>(
        row_type: RowType,
        json: D,
    ) -> Result<Self, D::Error> {
        match row_type {
            RowType::Location => Location::deserialize(json).map(Self::Location),
            RowType::Record => LogRecord::deserialize(json).map(Self::Record),
            RowType::Photo => Photo::deserialize(json).map(Self::Photo),
        }
    }

    pub fn header(&self) -> RowHeader {
        match self {
            Self::Location(location) => RowHeader {
                id: location.id,
                project_id: location.project_id,
                row_type: RowType::Location,
                parent: None,
                is_deleted: location.deleted,
                updated_at: location.updated_at,
            },
            Self::Record(record) => RowHeader {
                id: record.id,
                project_id: record.project_id,
                row_type: RowType::Record,
                parent: Some((RowType::Location, record.location_id)),
                is_deleted: record.deleted,
                updated_at: record.updated_at,
            },
            Self::Photo(photo) => RowHeader {
                id: photo.id,
                project_id: photo.project_id,
                row_type: RowType::Photo,
                parent: Some((photo.parent_type.into(), photo.parent_id)),
                is_deleted: photo.deleted,
                updated_at: photo.updated_at,
            },
        }
    }
}

impl RowHeader {
    pub fn parent_id(&self) -> Option<Uuid> {
        self.parent.map(|(_, parent_id)| parent_id)
    }
}

/// For JSON that the server itself wrote. An error in a client's JSON is mapped where it is parsed.
impl From<serde_json::Error> for ApiError {
    fn from(cause: serde_json::Error) -> Self {
        Self::from_internal(cause)
    }
}

impl From<PhotoParentType> for RowType {
    fn from(parent_type: PhotoParentType) -> Self {
        match parent_type {
            PhotoParentType::Location => Self::Location,
            PhotoParentType::Record => Self::Record,
        }
    }
}
