//! Writes a changeset with one insert per table.

use sqlx::PgConnection;
use uuid::Uuid;

use super::changeset::Changeset;
use super::stored_row::StoredRow;
use crate::error::ApiResult;

pub async fn write_changeset(
    connection: &mut PgConnection,
    changeset: &Changeset,
) -> ApiResult<()> {
    let changed_rows = changeset.list_changed_rows();
    let replaced_ids: Vec<Uuid> = changed_rows
        .iter()
        .filter(|row| row.created_version <= changeset.initial_cursor)
        .map(|row| row.id)
        .collect();

    // An upsert would probe the primary key a second time for every new row.
    delete_rows(connection, &replaced_ids).await?;
    insert_rows(connection, changeset.project_id, &changed_rows).await?;
    insert_log_entries(connection, changeset).await?;
    upsert_conflicts(connection, changeset).await
}

async fn delete_rows(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<()> {
    if !ids.is_empty() {
        sqlx::query!("DELETE FROM project_rows WHERE id = ANY($1)", ids)
            .execute(connection)
            .await?;
    }
    Ok(())
}

async fn insert_rows(
    connection: &mut PgConnection,
    project_id: Uuid,
    rows: &[&StoredRow],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO project_rows (project_id, id, version, created_version, created_at, created_by,
                                   row_type, parent_id, is_deleted, row_json, field_edits_json)
         SELECT $1, unnest($2::uuid[]), unnest($3::bigint[]), unnest($4::bigint[]),
                unnest($5::timestamptz[]), unnest($6::uuid[]), unnest($7::row_type[]),
                unnest($8::uuid[]), unnest($9::boolean[]), unnest($10::text[]), unnest($11::text[])",
        project_id,
        &collect_column(rows, |row| row.id),
        &collect_column(rows, |row| row.version),
        &collect_column(rows, |row| row.created_version),
        &collect_column(rows, |row| row.created_at),
        &collect_column(rows, |row| row.created_by),
        collect_column(rows, |row| row.row_type) as _,
        collect_column(rows, |row| row.parent_id) as _,
        &collect_column(rows, |row| row.is_deleted),
        collect_column(rows, |row| row.row_json.as_str()) as _,
        collect_column(rows, |row| row.field_edits_json.as_deref()) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn insert_log_entries(
    connection: &mut PgConnection,
    changeset: &Changeset,
) -> sqlx::Result<()> {
    let log = &changeset.log;
    sqlx::query!(
        "INSERT INTO mutations (project_id, id, version, edited_at, user_id, row_id, row_type,
                                is_creation, before_json, after_json, merged_json)
         SELECT $1, unnest($2::uuid[]), unnest($3::bigint[]), unnest($4::timestamptz[]),
                unnest($5::uuid[]), unnest($6::uuid[]), unnest($7::row_type[]),
                unnest($8::boolean[]), unnest($9::text[]), unnest($10::text[]), unnest($11::text[])",
        changeset.project_id,
        &collect_column(log, |entry| entry.mutation.id),
        &collect_column(log, |entry| entry.version),
        &collect_column(log, |entry| entry.mutation.edit.edited_at),
        &collect_column(log, |entry| entry.mutation.edit.user_id),
        &collect_column(log, |entry| entry.row_id),
        collect_column(log, |entry| entry.row_type) as _,
        &collect_column(log, |entry| entry.is_creation),
        collect_column(log, |entry| entry.mutation.before_json.as_deref()) as _,
        collect_column(log, |entry| entry.mutation.after_json.as_str()) as _,
        collect_column(log, |entry| entry.merged_json.as_deref()) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn upsert_conflicts(connection: &mut PgConnection, changeset: &Changeset) -> ApiResult<()> {
    if changeset.changed_conflicts.is_empty() {
        return Ok(());
    }
    let (versions, conflicts): (Vec<i64>, Vec<_>) = changeset.changed_conflicts.iter().unzip();
    let documents = conflicts
        .iter()
        .map(serde_json::to_string)
        .collect::<Result<Vec<_>, _>>()?;
    sqlx::query!(
        "INSERT INTO conflicts (project_id, id, version, row_id, is_open, conflict_json)
         SELECT $1, unnest($2::uuid[]), unnest($3::bigint[]), unnest($4::uuid[]),
                unnest($5::boolean[]), unnest($6::text[])
         ON CONFLICT (id) DO UPDATE
         SET version = excluded.version, is_open = excluded.is_open,
             conflict_json = excluded.conflict_json",
        changeset.project_id,
        &collect_column(&conflicts, |conflict| conflict.id),
        &versions,
        &collect_column(&conflicts, |conflict| conflict.row_id),
        &collect_column(&conflicts, |conflict| conflict.is_open),
        &documents,
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn collect_column<'a, Item, Column>(
    items: &'a [Item],
    select: impl Fn(&'a Item) -> Column,
) -> Vec<Column> {
    items.iter().map(select).collect()
}
