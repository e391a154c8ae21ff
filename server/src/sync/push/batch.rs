//! Folds the mutations of one push into a changeset.

use uuid::Uuid;

use super::changeset::{Changeset, LoggedMutation};
use super::conflicts::{close_resolved_conflicts, is_position_choice, log_conflict};
use super::context::PushContext;
use super::mutation::{Mutation, check_row_size};
use super::parent_rules::{ChildEdits, clear_review_marks, restore_parents_of_live_rows};
use super::stored_row::StoredRow;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::sync::merge::{Change, Fields, is_data_change, merge_change};
use crate::sync::row::Row;
use crate::sync::rows::RowType;
use crate::sync::types::Rejection;

pub struct BatchOutcome {
    pub accepted_count: usize,
    pub rejections: Vec<Rejection>,
    /// True if the device already holds everything that a pull of the new versions would return.
    pub is_stored_as_sent: bool,
}

struct Batch<'a> {
    changeset: &'a mut Changeset,
    context: PushContext,
    child_edits: ChildEdits,
    /// The mutations that were new, not replayed, and stored exactly as sent.
    verbatim_count: usize,
}

pub fn fold_mutations(
    changeset: &mut Changeset,
    context: PushContext,
    mutations: Vec<Mutation>,
) -> ApiResult<BatchOutcome> {
    let mut batch = Batch {
        changeset,
        context,
        child_edits: ChildEdits::default(),
        verbatim_count: 0,
    };
    let mut accepted_count = 0;
    let mut rejections = Vec::new();
    for mutation in mutations {
        let mutation_id = mutation.id;
        match batch.apply_mutation(mutation) {
            Ok(()) => accepted_count += 1,
            Err(error) if error.code == ErrorCode::Internal => return Err(error),
            Err(error) => rejections.push(Rejection { mutation_id, error }),
        }
    }
    restore_parents_of_live_rows(batch.changeset)?;
    clear_review_marks(batch.changeset, batch.child_edits)?;

    let is_stored_as_sent = batch.verbatim_count == accepted_count
        && changeset.log.len() == accepted_count
        && changeset.changed_conflicts.is_empty();
    Ok(BatchOutcome {
        accepted_count,
        rejections,
        is_stored_as_sent,
    })
}

impl Batch<'_> {
    /// Leaves the changeset unchanged if it fails.
    fn apply_mutation(&mut self, mut mutation: Mutation) -> ApiResult<()> {
        let project_id = self.changeset.project_id;
        match self.context.project_ids_by_mutation_id.get(&mutation.id) {
            Some(&owner_id) if owner_id == project_id => return Ok(()),
            Some(_) => return Err(build_foreign_id_error(mutation.id)),
            None => {}
        }
        self.check_reference(mutation.header.row_type, mutation.header.id)?;
        if let Some((parent_type, parent_id)) = mutation.header.parent {
            self.check_reference(parent_type, parent_id)?;
        }

        let row = match self.changeset.rows.get(&mutation.header.id).cloned() {
            Some(current) => self.merge_row(&current, &mutation)?,
            None => self.create_row(&mut mutation)?,
        };
        if !mutation.is_replay && row.row_json == mutation.after_json {
            self.verbatim_count += 1;
        }
        self.context
            .project_ids_by_mutation_id
            .insert(mutation.id, project_id);
        let Mutation {
            id,
            edit,
            before_json,
            after_json,
            ..
        } = mutation;
        self.changeset.store_row(
            row,
            LoggedMutation {
                id,
                edit,
                before_json,
                after_json,
            },
        );
        Ok(())
    }

    /// A row that has not arrived yet passes.
    fn check_reference(&self, expected_type: RowType, id: Uuid) -> ApiResult<()> {
        match self.changeset.rows.get(&id) {
            Some(row) if row.project_id != self.changeset.project_id => {
                Err(build_foreign_id_error(id))
            }
            Some(row) if row.row_type != expected_type => Err(ApiError::new(
                ErrorCode::InvalidRequest,
                format!(
                    "row {id} has type {:?}, expected {expected_type:?}",
                    row.row_type
                ),
            )),
            _ => Ok(()),
        }
    }

    fn create_row(&mut self, mutation: &mut Mutation) -> ApiResult<StoredRow> {
        // An edit of an unknown row and a review mark both need the edit times that a merge records.
        let needs_merge = mutation.before_json.is_some() || mutation.has_review_mark();
        let row_json = self.serialize_new_row(mutation)?;
        let row = StoredRow::from_mutation(mutation, row_json);
        if needs_merge {
            return self.merge_row(&row, mutation);
        }
        self.child_edits.record_edit(row.parent_id, mutation);
        Ok(row)
    }

    /// Replaces the client's values of the fields that the server sets.
    fn serialize_new_row(&self, mutation: &mut Mutation) -> serde_json::Result<String> {
        let user_id = self.context.user.id;
        match &mut mutation.after {
            Row::Location(location) => {
                location.updated_by = user_id;
                location.reviewed_at = None;
                location.reviewed_by = None;
            }
            Row::Record(record) if record.updated_by == user_id => {
                return Ok(mutation.after_json.clone());
            }
            Row::Record(record) => record.updated_by = user_id,
            Row::Photo(photo) => {
                photo.updated_by = user_id;
                photo.remote_id = self.context.find_remote_id(photo);
            }
        }
        serde_json::to_string(&mutation.after)
    }

    fn merge_row(&mut self, current: &StoredRow, mutation: &Mutation) -> ApiResult<StoredRow> {
        let mut state = current.parse_state()?;
        let change = Change {
            before: Fields::parse_row(mutation.before_json.as_deref().unwrap_or("{}"))?,
            after: Fields::parse_row(&mutation.after_json)?,
            edit: mutation.edit,
            is_replay: mutation.is_replay,
            is_position_choice: is_position_choice(self.changeset, mutation, &state.fields),
            may_review: self.context.may_review(mutation),
            depth_value_paths: self.context.find_depth_value_paths(&mutation.after),
        };
        let conflicts = merge_change(&mut state, &change);
        let merged = current.with_state(&state)?;
        check_row_size(&merged.row_json)?;

        close_resolved_conflicts(self.changeset, mutation, &change);
        for conflict in conflicts {
            log_conflict(self.changeset, merged.row_type, merged.id, conflict);
        }
        if is_data_change(&change) {
            self.child_edits.record_edit(current.parent_id, mutation);
            self.child_edits.record_edit(merged.parent_id, mutation);
        }
        Ok(merged)
    }
}

fn build_foreign_id_error(id: Uuid) -> ApiError {
    ApiError::new(
        ErrorCode::ProjectForbidden,
        format!("id {id} belongs to another project"),
    )
}
