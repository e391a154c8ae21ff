//! The three-way merge of one mutation into one row. Pure: no I/O, clock or randomness.

mod deletion;
mod fields;
mod groups;
mod paths;
mod review;
mod sets;
#[cfg(test)]
mod tests;
mod types;

use std::collections::BTreeSet;

pub use deletion::restore_row;
pub use fields::{Fields, are_values_equal, build_value_path};
use paths::{LABEL_PRINTED_AT, POSITION_PATHS, UPDATED_AT, UPDATED_BY, find_group};
pub use paths::{PathKind, classify_path};
pub use review::clear_review_mark;
use sets::{are_sets_equal, merge_sets};
pub use types::{Change, Edit, FieldConflict, RowState};

/// Merges `change` into `state` and returns the conflicts that it raised.
pub fn merge_change(state: &mut RowState, change: &Change) -> Vec<FieldConflict> {
    let is_latest_edit = change.edit.edited_at >= state.find_latest_edit().edited_at;
    review::merge_review_mark(state, change);
    // Another device has already replayed a later state of this row.
    if change.is_replay && change.is_creation() {
        return Vec::new();
    }

    let mut conflicts = merge_content(state, change);
    conflicts.extend(deletion::merge_deletion(state, change));

    if is_latest_edit || list_edited_paths(&state.fields, &change.after).is_empty() {
        state
            .fields
            .set(UPDATED_AT, change.after.get(UPDATED_AT).clone());
        state
            .fields
            .set(UPDATED_BY, change.edit.user_id.to_string());
    }
    conflicts
}

/// True if `change` edits, deletes or restores its row.
pub fn is_data_change(change: &Change) -> bool {
    deletion::is_deleted(&change.before) != deletion::is_deleted(&change.after)
        || !list_user_edited_paths(&change.before, &change.after).is_empty()
}

fn merge_content(state: &mut RowState, change: &Change) -> Vec<FieldConflict> {
    let mut edited_groups = BTreeSet::new();
    if change.is_position_choice {
        edited_groups.insert(POSITION_PATHS.to_vec());
    }
    for path in list_edited_paths(&change.before, &change.after) {
        if classify_path(path) == PathKind::Set {
            let merged = merge_sets(
                state.fields.get(path),
                change.before.get(path),
                change.after.get(path),
            );
            state.fields.set(path, merged);
            state.record_edit(path, change.edit, Fields::default());
        } else {
            edited_groups.insert(find_group(path, &change.depth_value_paths));
        }
    }
    edited_groups
        .iter()
        .filter_map(|paths| groups::merge_group(state, change, paths))
        .collect()
}

/// The print queue sets `labelPrintedAt` by itself, so it neither beats a delete nor outdates a review.
fn list_user_edited_paths<'a>(left: &'a Fields, right: &'a Fields) -> Vec<&'a str> {
    let mut paths = list_edited_paths(left, right);
    paths.retain(|&path| path != LABEL_PRINTED_AT);
    paths
}

/// Lists the paths whose content differs. Metadata and flags are not content.
fn list_edited_paths<'a>(left: &'a Fields, right: &'a Fields) -> Vec<&'a str> {
    left.list_differing_paths(right)
        .into_iter()
        .filter(|path| match classify_path(path) {
            PathKind::Metadata | PathKind::Flag => false,
            PathKind::Set => !are_sets_equal(left.get(path), right.get(path)),
            PathKind::Scalar => true,
        })
        .collect()
}
