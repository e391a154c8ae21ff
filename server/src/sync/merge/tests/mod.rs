//! Rows are written here as flat objects by field path.

mod deletion;
mod replay;
mod values;

use chrono::{DateTime, TimeDelta};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{Change, Edit, FieldConflict, Fields, RowState, merge_change};
use crate::sync::types::ConflictKind;

/// Each minute has a user of its own.
fn build_edit(minute: u8) -> Edit {
    Edit {
        user_id: Uuid::from_u128(minute.into()),
        edited_at: DateTime::UNIX_EPOCH + TimeDelta::minutes(minute.into()),
    }
}

fn build_fields(row: Value) -> Fields {
    serde_json::from_value(row).unwrap()
}

fn build_change(minute: u8, before: Value, patch: Value) -> Change {
    let before = build_fields(before);
    let mut after = before.clone();
    after.0.extend(build_fields(patch).0);
    Change {
        before,
        after,
        edit: build_edit(minute),
        is_replay: false,
        is_position_choice: false,
        may_review: false,
        depth_value_paths: vec!["values.from".to_owned(), "values.to".to_owned()],
    }
}

fn merge_all(row: Value, changes: &[Change]) -> (Fields, Vec<FieldConflict>) {
    let mut state = RowState {
        fields: build_fields(row),
        creation: build_edit(0),
        field_edits: Default::default(),
    };
    let conflicts = changes
        .iter()
        .flat_map(|change| merge_change(&mut state, change))
        .collect();
    (state.fields, conflicts)
}

fn list_permutations(changes: &[Change]) -> Vec<Vec<Change>> {
    let Some((first, rest)) = changes.split_first() else {
        return vec![Vec::new()];
    };
    let mut permutations = Vec::new();
    for shorter in list_permutations(rest) {
        for index in 0..=shorter.len() {
            let mut permutation = shorter.clone();
            permutation.insert(index, first.clone());
            permutations.push(permutation);
        }
    }
    permutations
}
