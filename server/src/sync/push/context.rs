//! Loads everything that folding a push needs, with a number of queries independent of its size.

use std::collections::{BTreeSet, HashMap};

use sqlx::PgConnection;
use uuid::Uuid;

use super::mutation::{Mutation, select_row_ids};
use super::read_queries::{self, LatestChange, TableDepthKeys};
use super::stored_row::StoredRow;
use crate::auth::current_user::CurrentUser;
use crate::photos::files::{PhotoFile, load_photo_files};
use crate::sync::merge::build_value_path;
use crate::sync::row::Row;
use crate::sync::rows::{Photo, RowType};
use crate::users::types::Role;

pub struct PushContext {
    pub user: CurrentUser,
    /// The mutations that are already accepted.
    pub project_ids_by_mutation_id: HashMap<Uuid, Uuid>,
    depth_keys: Vec<TableDepthKeys>,
    photo_files: Vec<PhotoFile>,
    /// By location id: other users' changes to the location, its records and its photos.
    other_user_changes: HashMap<Uuid, LatestChange>,
}

impl PushContext {
    pub async fn load(
        connection: &mut PgConnection,
        project_id: Uuid,
        user: CurrentUser,
        mutations: &[Mutation],
    ) -> sqlx::Result<Self> {
        let photo_ids = select_row_ids(mutations, |mutation| {
            mutation.header.row_type == RowType::Photo
        });
        let reviewed_ids = select_row_ids(mutations, Mutation::has_review_mark);
        let pack_versions = list_pack_versions(mutations);
        Ok(Self {
            user,
            project_ids_by_mutation_id: read_queries::load_accepted_mutations(
                connection, mutations,
            )
            .await?,
            depth_keys: read_queries::load_depth_keys(connection, project_id, &pack_versions)
                .await?,
            photo_files: load_photo_files(connection, &photo_ids).await?,
            other_user_changes: read_queries::load_other_user_changes(
                connection,
                project_id,
                user.id,
                &reviewed_ids,
            )
            .await?,
        })
    }

    /// True for an admin, unless another user made a change that the review cannot have covered:
    /// one that is later than the review, or that the admin's device had not pulled.
    pub fn may_review(&self, mutation: &Mutation) -> bool {
        let is_covered = |change: &LatestChange| {
            change.edited_at <= mutation.edit.edited_at
                && mutation
                    .observed_cursor
                    .is_none_or(|cursor| change.version <= cursor)
        };
        let latest_change = self.other_user_changes.get(&mutation.header.id);
        self.user.role == Role::Admin && latest_change.is_none_or(is_covered)
    }

    pub fn find_remote_id(&self, photo: &Photo) -> Option<String> {
        self.photo_files
            .iter()
            .find(|file| file.belongs_to(photo))
            .map(PhotoFile::remote_id)
    }

    /// Prefers the table of the record's own activity, since profiles may define one table differently.
    pub fn find_depth_value_paths(&self, row: &Row) -> Vec<String> {
        let Row::Record(record) = row else {
            return Vec::new();
        };
        self.depth_keys
            .iter()
            .filter(|table| {
                table.pack_version == record.pack_version && table.table_key == record.table_key
            })
            .max_by_key(|table| table.activity_code == record.activity_code)
            .into_iter()
            .flat_map(|table| table.top_key.iter().chain(&table.base_key))
            .map(|key| build_value_path(key))
            .collect()
    }
}

/// Loads the mutated rows, one other live child of each parent being deleted, and all their ancestors.
pub async fn load_affected_rows(
    connection: &mut PgConnection,
    project_id: Uuid,
    mutations: &[Mutation],
) -> sqlx::Result<HashMap<Uuid, StoredRow>> {
    let mutated_ids = select_row_ids(mutations, |_| true);
    // Any replayed edit can make an earlier replayed delete effective.
    let deleted_parent_ids = select_row_ids(mutations, |mutation| {
        mutation.header.row_type != RowType::Photo
            && (mutation.header.is_deleted || mutation.is_replay)
    });
    let child_ids = read_queries::find_live_child_ids(
        connection,
        project_id,
        &deleted_parent_ids,
        &mutated_ids,
    )
    .await?;
    let parent_ids = mutations
        .iter()
        .filter_map(|mutation| mutation.header.parent_id());

    let mut requested_ids: BTreeSet<Uuid> =
        parent_ids.chain(mutated_ids).chain(child_ids).collect();
    let mut pending_ids: Vec<Uuid> = requested_ids.iter().copied().collect();
    let mut rows = HashMap::new();
    while !pending_ids.is_empty() {
        let loaded_rows = read_queries::load_rows(connection, &pending_ids).await?;
        pending_ids = loaded_rows
            .iter()
            .filter_map(|row| row.parent_id)
            .filter(|&parent_id| requested_ids.insert(parent_id))
            .collect();
        rows.extend(loaded_rows.into_iter().map(|row| (row.id, row)));
    }
    Ok(rows)
}

fn list_pack_versions(mutations: &[Mutation]) -> Vec<i32> {
    let versions: BTreeSet<i32> = mutations
        .iter()
        .filter_map(|mutation| match &mutation.after {
            Row::Record(record) => Some(record.pack_version),
            _ => None,
        })
        .collect();
    versions.into_iter().collect()
}
