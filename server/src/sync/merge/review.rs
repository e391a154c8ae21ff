//! A location's review mark: `reviewedAt` and `reviewedBy`. It never raises a conflict.

use serde_json::Value;

use super::fields::Fields;
use super::is_data_change;
use super::paths::{REVIEWED_AT, REVIEWED_BY};
use super::types::{Change, Edit, RowState};

pub fn merge_review_mark(state: &mut RowState, change: &Change) {
    let reviewed_at = change.after.get(REVIEWED_AT);
    let changes_mark = change.may_review && reviewed_at != change.before.get(REVIEWED_AT);
    let is_superseded = change.is_replay && state.is_edited_after(REVIEWED_AT, change.edit);

    if changes_mark && !is_superseded {
        set_review_mark(state, reviewed_at.clone(), change.edit);
    } else if is_data_change(change) {
        clear_review_mark(state, change.edit, change.is_replay);
    }
}

/// Clears the mark unless the review covered `edit`. Returns whether the row changed.
///
/// Another user's edit that first arrives after the review was not reviewed, whatever its edit time.
pub fn clear_review_mark(state: &mut RowState, edit: Edit, is_replay: bool) -> bool {
    if state.fields.get(REVIEWED_AT).is_null() {
        return false;
    }
    let review = state.get_field_edit(REVIEWED_AT);
    let is_covered =
        edit.edited_at <= review.edited_at && (is_replay || edit.user_id == review.user_id);
    if !is_covered {
        set_review_mark(state, Value::Null, edit);
    }
    !is_covered
}

fn set_review_mark(state: &mut RowState, reviewed_at: Value, edit: Edit) {
    let reviewed_by = (!reviewed_at.is_null()).then(|| edit.user_id.to_string());
    state.fields.set(REVIEWED_AT, reviewed_at);
    state.fields.set(REVIEWED_BY, reviewed_by);
    state.record_edit(REVIEWED_AT, edit, Fields::default());
}
