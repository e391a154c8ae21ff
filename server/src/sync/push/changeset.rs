//! The in-memory state that a push is folded into, and from which it is written.

use std::collections::{BTreeMap, HashMap};

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::stored_row::StoredRow;
use crate::sync::merge::Edit;
use crate::sync::rows::RowType;
use crate::sync::types::Conflict;

pub struct Changeset {
    pub project_id: Uuid,
    /// The project's counter before the push.
    pub initial_cursor: i64,
    pub latest_cursor: i64,
    pub received_at: DateTime<Utc>,
    /// Every stored row that the push names or affects, whichever project it belongs to.
    pub rows: HashMap<Uuid, StoredRow>,
    pub open_conflicts: Vec<Conflict>,
    /// The conflicts that the push raised or closed, by version.
    pub changed_conflicts: BTreeMap<i64, Conflict>,
    pub log: Vec<LogEntry>,
}

/// A row of the `mutations` table.
pub struct LogEntry {
    pub mutation: LoggedMutation,
    pub version: i64,
    pub row_id: Uuid,
    pub row_type: RowType,
    pub is_creation: bool,
    pub merged_json: Option<String>,
}

pub struct LoggedMutation {
    pub id: Uuid,
    pub edit: Edit,
    pub before_json: Option<String>,
    pub after_json: String,
}

impl Changeset {
    pub fn new(
        project_id: Uuid,
        latest_cursor: i64,
        received_at: DateTime<Utc>,
        rows: HashMap<Uuid, StoredRow>,
        open_conflicts: Vec<Conflict>,
    ) -> Self {
        Self {
            project_id,
            initial_cursor: latest_cursor,
            latest_cursor,
            received_at,
            rows,
            open_conflicts,
            changed_conflicts: BTreeMap::new(),
            log: Vec::new(),
        }
    }

    /// Returns the row only if it belongs to this project and has `row_type`.
    pub fn find_row(&self, row_type: RowType, id: Uuid) -> Option<&StoredRow> {
        self.rows
            .get(&id)
            .filter(|row| row.project_id == self.project_id && row.row_type == row_type)
    }

    /// Returns the rows that have to be written, by version. Another project's versions come from
    /// another counter, so its rows may be above `initial_cursor` without having changed.
    pub fn list_changed_rows(&self) -> Vec<&StoredRow> {
        let mut rows: Vec<&StoredRow> = self
            .rows
            .values()
            .filter(|row| row.project_id == self.project_id && row.version > self.initial_cursor)
            .collect();
        rows.sort_unstable_by_key(|row| row.version);
        rows
    }

    /// Gives `row` the next version, and logs the `mutation` that produced it.
    pub fn store_row(&mut self, mut row: StoredRow, mutation: LoggedMutation) {
        self.latest_cursor += 1;
        row.version = self.latest_cursor;
        let is_creation = !self.rows.contains_key(&row.id);
        if is_creation {
            row.created_version = row.version;
        }
        self.log.push(LogEntry {
            version: row.version,
            row_id: row.id,
            row_type: row.row_type,
            is_creation,
            merged_json: (row.row_json != mutation.after_json).then(|| row.row_json.clone()),
            mutation,
        });
        self.rows.insert(row.id, row);
    }

    /// Gives `conflict` the next version, replacing any earlier state of it.
    pub fn store_conflict(&mut self, conflict: Conflict) {
        if let Some(index) = self
            .open_conflicts
            .iter()
            .position(|open| open.id == conflict.id)
        {
            self.open_conflicts.remove(index);
            self.changed_conflicts
                .retain(|_, changed| changed.id != conflict.id);
        }
        if conflict.is_open {
            self.open_conflicts.push(conflict.clone());
        }
        self.latest_cursor += 1;
        self.changed_conflicts.insert(self.latest_cursor, conflict);
    }
}
