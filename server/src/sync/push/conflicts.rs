//! Logs conflicts, and closes the open ones that a mutation resolves or supersedes.

use uuid::Uuid;

use super::changeset::Changeset;
use super::mutation::Mutation;
use crate::sync::merge::{Change, FieldConflict, Fields};
use crate::sync::rows::RowType;
use crate::sync::types::{Conflict, ConflictKind};

pub fn log_conflict(
    changeset: &mut Changeset,
    row_type: RowType,
    row_id: Uuid,
    conflict: FieldConflict,
) {
    changeset.store_conflict(Conflict {
        id: Uuid::new_v4(),
        project_id: changeset.project_id,
        row_type,
        row_id,
        kind: conflict.kind,
        winner: conflict.winner,
        loser: conflict.loser,
        created_at: changeset.received_at,
        is_open: conflict.kind == ConflictKind::Position && row_type == RowType::Location,
    });
}

/// True if the position of `mutation` replaces `current` unconditionally.
///
/// If the position has changed again since the conflict, the choice merges as an ordinary edit.
pub fn is_position_choice(changeset: &Changeset, mutation: &Mutation, current: &Fields) -> bool {
    let Some(conflict_id) = mutation.resolved_conflict_id else {
        return false;
    };
    mutation.is_replay
        || iterate_open_conflicts(changeset, mutation.header.id).any(|conflict| {
            conflict.id == conflict_id && current.contains_all(&conflict.winner.fields)
        })
}

pub fn close_resolved_conflicts(changeset: &mut Changeset, mutation: &Mutation, change: &Change) {
    let resolved_conflicts: Vec<Conflict> = iterate_open_conflicts(changeset, mutation.header.id)
        .filter(|conflict| is_resolved_by(conflict, mutation) || is_superseded_by(conflict, change))
        .cloned()
        .collect();
    for conflict in resolved_conflicts {
        changeset.store_conflict(Conflict {
            is_open: false,
            ..conflict
        });
    }
}

fn is_resolved_by(conflict: &Conflict, mutation: &Mutation) -> bool {
    mutation.resolved_conflict_id.is_some_and(|conflict_id| {
        // A replay raises the conflict again, under a new id.
        conflict_id == conflict.id
            || (mutation.is_replay && conflict.loser.edited_at <= mutation.edit.edited_at)
    })
}

/// True if the author of the losing position has since replaced it on their device.
fn is_superseded_by(conflict: &Conflict, change: &Change) -> bool {
    conflict.loser.user_id == change.edit.user_id
        && change.before.contains_all(&conflict.loser.fields)
        && !change.after.contains_all(&conflict.loser.fields)
}

fn iterate_open_conflicts(changeset: &Changeset, row_id: Uuid) -> impl Iterator<Item = &Conflict> {
    changeset
        .open_conflicts
        .iter()
        .filter(move |conflict| conflict.row_id == row_id)
}
