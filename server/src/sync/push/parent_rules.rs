//! The effects of records and photos on their ancestors, applied after a push's mutations.

use std::collections::BTreeMap;

use uuid::Uuid;

use super::changeset::{Changeset, LoggedMutation};
use super::conflicts::log_conflict;
use super::mutation::Mutation;
use super::stored_row::StoredRow;
use crate::sync::merge::{Edit, RowState, clear_review_mark, restore_row};
use crate::sync::rows::RowType;

/// The push's latest edit of a child row, by parent id and `is_replay`.
#[derive(Default)]
pub struct ChildEdits(BTreeMap<(Uuid, bool), Edit>);

impl ChildEdits {
    pub fn record_edit(&mut self, parent_id: Option<Uuid>, mutation: &Mutation) {
        if let Some(parent_id) = parent_id {
            let latest = self
                .0
                .entry((parent_id, mutation.is_replay))
                .or_insert(mutation.edit);
            latest.edited_at = latest.edited_at.max(mutation.edit.edited_at);
        }
    }
}

/// A live row under a deleted parent would be unreachable, so the parent's delete is reversed.
pub fn restore_parents_of_live_rows(changeset: &mut Changeset) -> serde_json::Result<()> {
    for parent_type in [RowType::Record, RowType::Location] {
        for (parent_id, child_id) in find_deleted_parents(changeset, parent_type) {
            let child_edit = changeset.rows[&child_id].parse_state()?.find_latest_edit();
            let parent = changeset.rows[&parent_id].clone();
            let mut state = parent.parse_state()?;
            let conflict = restore_row(&mut state, child_edit);
            store_server_change(changeset, parent, &state, child_edit)?;
            log_conflict(changeset, parent_type, parent_id, conflict);
        }
    }
    Ok(())
}

pub fn clear_review_marks(
    changeset: &mut Changeset,
    child_edits: ChildEdits,
) -> serde_json::Result<()> {
    for ((parent_id, is_replay), edit) in child_edits.0 {
        let Some(location) = find_location(changeset, parent_id).cloned() else {
            continue;
        };
        let mut state = location.parse_state()?;
        if clear_review_mark(&mut state, edit, is_replay) {
            store_server_change(changeset, location, &state, edit)?;
        }
    }
    Ok(())
}

/// Returns the id of one live child, by the id of its deleted parent.
fn find_deleted_parents(changeset: &Changeset, parent_type: RowType) -> BTreeMap<Uuid, Uuid> {
    changeset
        .rows
        .values()
        .filter(|child| !child.is_deleted && child.project_id == changeset.project_id)
        .filter_map(|child| {
            let parent = changeset.find_row(parent_type, child.parent_id?)?;
            parent.is_deleted.then_some((parent.id, child.id))
        })
        .collect()
}

/// `parent_id` is the id of a location or of one of its records.
fn find_location(changeset: &Changeset, parent_id: Uuid) -> Option<&StoredRow> {
    let location_id = match changeset.find_row(RowType::Record, parent_id) {
        Some(record) => record.parent_id?,
        None => parent_id,
    };
    changeset.find_row(RowType::Location, location_id)
}

/// Stores the server's own change, which the history attributes to the edit that caused it.
fn store_server_change(
    changeset: &mut Changeset,
    row: StoredRow,
    state: &RowState,
    causing_edit: Edit,
) -> serde_json::Result<()> {
    let updated = row.with_state(state)?;
    let mutation = LoggedMutation {
        id: Uuid::new_v4(),
        edit: causing_edit,
        before_json: Some(row.row_json),
        after_json: updated.row_json.clone(),
    };
    changeset.store_row(updated, mutation);
    Ok(())
}
