//! The effects of records and photos on their location, applied after a push's mutations.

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

pub fn restore_locations_with_live_children(changeset: &mut Changeset) -> serde_json::Result<()> {
    let child_ids_by_location_id: BTreeMap<Uuid, Uuid> = changeset
        .rows
        .values()
        .filter(|child| !child.is_deleted && child.project_id == changeset.project_id)
        .filter_map(|child| {
            let location = changeset.find_row(RowType::Location, child.parent_id?)?;
            location.is_deleted.then_some((location.id, child.id))
        })
        .collect();

    for (location_id, child_id) in child_ids_by_location_id {
        let child_edit = changeset.rows[&child_id].parse_state()?.find_latest_edit();
        let location = changeset.rows[&location_id].clone();
        let mut state = location.parse_state()?;
        let conflict = restore_row(&mut state, child_edit);
        store_location(changeset, location, &state, child_edit)?;
        log_conflict(changeset, RowType::Location, location_id, conflict);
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
            store_location(changeset, location, &state, edit)?;
        }
    }
    Ok(())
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
fn store_location(
    changeset: &mut Changeset,
    location: StoredRow,
    state: &RowState,
    causing_edit: Edit,
) -> serde_json::Result<()> {
    let updated = location.with_state(state)?;
    let mutation = LoggedMutation {
        id: Uuid::new_v4(),
        edit: causing_edit,
        before_json: Some(location.row_json),
        after_json: updated.row_json.clone(),
    };
    changeset.store_row(updated, mutation);
    Ok(())
}
