//! A delete holds only while the row has the content that the deleting user saw.

use super::fields::Fields;
use super::list_user_edited_paths;
use super::paths::{DELETED, find_group};
use super::types::{Change, Edit, FieldConflict, RowState};
use crate::sync::types::ConflictKind;

/// Merges the `deleted` flag. The content of `change` must already be merged into `state`.
pub fn merge_deletion(state: &mut RowState, change: &Change) -> Option<FieldConflict> {
    if change.is_replay {
        merge_replayed_deletion(state, change);
        return None;
    }
    let is_currently_deleted = is_deleted(&state.fields);
    match (is_deleted(&change.before), is_deleted(&change.after)) {
        (false, true) if !is_currently_deleted => delete_unless_edited(state, change),
        (true, false) => {
            apply_flag(state, change);
            None
        }
        (false, false) if is_currently_deleted => {
            let is_edit = !list_user_edited_paths(&change.before, &change.after).is_empty();
            is_edit.then(|| restore_row(state, change.edit))
        }
        _ => None,
    }
}

/// Reverses the row's delete in favour of `winning_edit`.
pub fn restore_row(state: &mut RowState, winning_edit: Edit) -> FieldConflict {
    let deletion = state.get_field_edit(DELETED);
    state.fields.set(DELETED, false);
    state.record_edit(DELETED, winning_edit, Fields::default());
    build_conflict(winning_edit, deletion)
}

pub fn is_deleted(fields: &Fields) -> bool {
    fields.get(DELETED).as_bool().unwrap_or(false)
}

fn delete_unless_edited(state: &mut RowState, change: &Change) -> Option<FieldConflict> {
    let concurrent_edit = list_user_edited_paths(&state.fields, &change.after)
        .into_iter()
        .map(|path| state.get_field_edit(find_group(path, &change.depth_value_paths)[0]))
        .max_by_key(|edit| edit.edited_at);
    if concurrent_edit.is_none() {
        apply_flag(state, change);
    }
    concurrent_edit.map(|edit| build_conflict(edit, change.edit))
}

/// A delete may be replayed before the edits that its author saw. It is therefore recorded, and
/// evaluated again after each replayed mutation, which gives one result for every order.
fn merge_replayed_deletion(state: &mut RowState, change: &Change) {
    let changes_flag = is_deleted(&change.before) != is_deleted(&change.after);
    if changes_flag && !state.is_edited_after(DELETED, change.edit) {
        apply_flag(state, change);
    }
    if let Some(latest) = state.field_edits.get(DELETED) {
        let is_delete_effective = is_deleted(&latest.observed)
            && list_user_edited_paths(&state.fields, &latest.observed).is_empty();
        state.fields.set(DELETED, is_delete_effective);
    }
}

fn apply_flag(state: &mut RowState, change: &Change) {
    state.fields.set(DELETED, is_deleted(&change.after));
    state.record_edit(DELETED, change.edit, change.after.clone());
}

fn build_conflict(winning_edit: Edit, deletion: Edit) -> FieldConflict {
    let build_fields = |is_deleted: bool| Fields([(DELETED.to_owned(), is_deleted.into())].into());
    FieldConflict {
        kind: ConflictKind::Delete,
        winner: winning_edit.to_conflict_side(build_fields(false)),
        loser: deletion.to_conflict_side(build_fields(true)),
    }
}
