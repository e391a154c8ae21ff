//! A row of the `project_rows` table, and its conversion to and from the merge's state.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::mutation::Mutation;
use crate::sync::merge::{Edit, Fields, RowState};
use crate::sync::row::Row;
use crate::sync::rows::RowType;

#[derive(Clone)]
pub struct StoredRow {
    pub id: Uuid,
    pub project_id: Uuid,
    pub version: i64,
    pub created_version: i64,
    pub created_at: DateTime<Utc>,
    pub created_by: Uuid,
    pub row_type: RowType,
    pub parent_id: Option<Uuid>,
    pub is_deleted: bool,
    pub row_json: String,
    pub field_edits_json: Option<String>,
}

impl StoredRow {
    /// Builds a new row for `mutation`. The changeset assigns its versions.
    pub fn from_mutation(mutation: &Mutation, row_json: String) -> Self {
        let header = mutation.header;
        Self {
            id: header.id,
            project_id: header.project_id,
            version: 0,
            created_version: 0,
            created_at: mutation.edit.edited_at,
            created_by: mutation.edit.user_id,
            row_type: header.row_type,
            parent_id: header.parent_id(),
            is_deleted: header.is_deleted,
            row_json,
            field_edits_json: None,
        }
    }

    pub fn parse_state(&self) -> serde_json::Result<RowState> {
        Ok(RowState {
            fields: Fields::parse_row(&self.row_json)?,
            creation: Edit {
                user_id: self.created_by,
                edited_at: self.created_at,
            },
            field_edits: serde_json::from_str(self.field_edits_json.as_deref().unwrap_or("{}"))?,
        })
    }

    pub fn with_state(&self, state: &RowState) -> serde_json::Result<Self> {
        let row = Row::deserialize_as(self.row_type, state.fields.to_row())?;
        let header = row.header();
        Ok(Self {
            parent_id: header.parent_id(),
            is_deleted: header.is_deleted,
            row_json: serde_json::to_string(&row)?,
            field_edits_json: Some(serde_json::to_string(&state.field_edits)?),
            ..*self
        })
    }
}
