//! Merges one field, or one group of paths that count as a field.

use super::paths::POSITION_PATHS;
use super::types::{Change, FieldConflict, RowState};
use crate::sync::types::ConflictKind;

pub fn merge_group(state: &mut RowState, change: &Change, paths: &[&str]) -> Option<FieldConflict> {
    let is_already_current = state
        .fields
        .contains_all(&change.after.select_paths(paths).0);
    if !is_already_current && is_concurrent(state, change, paths) {
        return Some(resolve_conflict(state, change, paths));
    }
    let is_superseded =
        (change.is_replay || is_already_current) && state.is_edited_after(paths[0], change.edit);
    if !is_superseded {
        apply_group(state, change, paths);
    }
    None
}

fn is_concurrent(state: &RowState, change: &Change, paths: &[&str]) -> bool {
    let before = change.before.select_paths(paths);
    if state.fields.contains_all(&before.0)
        || (change.is_position_choice && paths == POSITION_PATHS)
    {
        return false;
    }
    if !change.is_replay {
        return true;
    }
    // Devices replay in any order, so a mismatch may only be a gap in a sequence of edits.
    // Two edits that started from the same value are concurrent.
    state
        .field_edits
        .get(paths[0])
        .is_some_and(|latest| latest.observed.contains_all(&before.0))
}

/// The later edit wins, except that a position stays until a user chooses.
fn resolve_conflict(state: &mut RowState, change: &Change, paths: &[&str]) -> FieldConflict {
    let kind = if paths == POSITION_PATHS {
        ConflictKind::Position
    } else {
        ConflictKind::Value
    };
    let current = state
        .get_field_edit(paths[0])
        .to_conflict_side(state.fields.select_paths(paths));
    let incoming = change
        .edit
        .to_conflict_side(change.after.select_paths(paths));

    let (winner, loser) = if kind == ConflictKind::Value && incoming.edited_at >= current.edited_at
    {
        apply_group(state, change, paths);
        (incoming, current)
    } else {
        (current, incoming)
    };
    FieldConflict {
        kind,
        winner,
        loser,
    }
}

fn apply_group(state: &mut RowState, change: &Change, paths: &[&str]) {
    state.fields.0.extend(change.after.select_paths(paths).0);
    state.record_edit(paths[0], change.edit, change.before.select_paths(paths));
}
