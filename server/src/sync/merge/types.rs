//! The inputs and outputs of a merge.

use std::collections::BTreeMap;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::fields::Fields;
use crate::sync::types::{ConflictKind, ConflictSide};

/// Who made an edit, and when by the server's clock.
#[derive(Clone, Copy, Debug, Deserialize, Serialize)]
pub struct Edit {
    pub user_id: Uuid,
    pub edited_at: DateTime<Utc>,
}

/// The edit that gave a field its current value.
#[derive(Clone, Debug, Deserialize, Serialize)]
pub struct FieldEdit {
    pub edit: Edit,
    /// The values that the author saw. A replay uses them to tell concurrent edits from successive ones.
    pub observed: Fields,
}

#[derive(Clone, Debug)]
pub struct RowState {
    pub fields: Fields,
    pub creation: Edit,
    /// By the first path of each group. A field that was never edited has no entry.
    pub field_edits: BTreeMap<String, FieldEdit>,
}

/// One mutation of a row.
#[derive(Clone, Debug)]
pub struct Change {
    /// Empty if the device created the row.
    pub before: Fields,
    pub after: Fields,
    pub edit: Edit,
    pub is_replay: bool,
    /// The position of `after` is a user's choice between the sides of a conflict.
    pub is_position_choice: bool,
    pub may_review: bool,
    /// The paths in `values` that `top` and `base` mirror.
    pub depth_value_paths: Vec<String>,
}

#[derive(Debug)]
pub struct FieldConflict {
    pub kind: ConflictKind,
    pub winner: ConflictSide,
    pub loser: ConflictSide,
}

impl Edit {
    pub fn to_conflict_side(self, fields: Fields) -> ConflictSide {
        ConflictSide {
            fields: fields.0,
            user_id: self.user_id,
            edited_at: self.edited_at,
        }
    }
}

impl RowState {
    pub fn get_field_edit(&self, path: &str) -> Edit {
        self.field_edits
            .get(path)
            .map_or(self.creation, |field_edit| field_edit.edit)
    }

    pub fn find_latest_edit(&self) -> Edit {
        self.field_edits
            .values()
            .map(|field_edit| field_edit.edit)
            .max_by_key(|edit| edit.edited_at)
            .unwrap_or(self.creation)
    }

    /// False for a field that was never edited: creation precedes every edit, whatever the clocks say.
    pub fn is_edited_after(&self, path: &str, edit: Edit) -> bool {
        self.field_edits
            .get(path)
            .is_some_and(|latest| latest.edit.edited_at > edit.edited_at)
    }

    pub fn record_edit(&mut self, path: &str, edit: Edit, observed: Fields) {
        self.field_edits
            .insert(path.to_owned(), FieldEdit { edit, observed });
    }
}

impl Change {
    pub fn is_creation(&self) -> bool {
        self.before.0.is_empty()
    }
}
