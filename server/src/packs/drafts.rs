//! Writes to a pack. Each function expects a transaction.

use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use super::definition::PackDefinition;
use super::queries::build_not_found_error;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::validation::parse_name;

pub async fn insert_pack(connection: &mut PgConnection, org_id: Uuid) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO packs (org_id) VALUES ($1) RETURNING id",
        org_id
    )
    .fetch_one(connection)
    .await
}

/// Locks the pack and raises its revision, which must have been `expected_revision` if that is given.
pub async fn increment_revision(
    connection: &mut PgConnection,
    org_id: Uuid,
    pack_id: Uuid,
    expected_revision: Option<i32>,
) -> ApiResult<()> {
    let revision = sqlx::query_scalar!(
        r#"UPDATE packs SET revision = revision + 1 WHERE org_id = $1 AND id = $2
           RETURNING revision - 1 AS "previous_revision!""#,
        org_id,
        pack_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| build_not_found_error(pack_id, None))?;

    match expected_revision {
        Some(expected) if expected != revision => Err(ApiError::new(
            ErrorCode::StaleDraft,
            format!("revision is {expected}, but the pack is at revision {revision}"),
        )),
        _ => Ok(()),
    }
}

/// Stores `definition` as the version after the latest published one.
pub async fn upsert_draft(
    connection: &mut PgConnection,
    pack_id: Uuid,
    mut definition: PackDefinition,
) -> ApiResult<()> {
    definition.name = parse_name("name", &definition.name)?.to_owned();
    sqlx::query!(
        "INSERT INTO pack_versions (pack_id, version, name, definition)
         SELECT $1, coalesce(max(version), 0) + 1, $2, $3
         FROM pack_versions WHERE pack_id = $1 AND published_at IS NOT NULL
         ON CONFLICT (pack_id, version) DO UPDATE
           SET name = excluded.name, definition = excluded.definition",
        pack_id,
        definition.name,
        Json(&definition) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn publish_draft(connection: &mut PgConnection, pack_id: Uuid) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE pack_versions SET published_at = now() WHERE pack_id = $1 AND published_at IS NULL",
        pack_id,
    )
    .execute(connection)
    .await?;

    if result.rows_affected() == 0 {
        return Err(ApiError::new(
            ErrorCode::StaleDraft,
            format!("pack {pack_id} has no draft to publish"),
        ));
    }
    Ok(())
}
