use sqlx::{PgExecutor, types::Json};
use uuid::Uuid;

use super::definition::PackDefinition;
use super::types::{ConfigPack, PackStatus, PackSummary, PackVersionSummary};
use crate::auth::current_user::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::users::types::Role;

pub async fn fetch_pack_summaries(
    executor: impl PgExecutor<'_>,
    org_id: Uuid,
) -> sqlx::Result<Vec<PackSummary>> {
    let rows = sqlx::query!(
        r#"SELECT packs.id, version, name, published_at,
                  (SELECT count(*) FROM projects
                   WHERE projects.org_id = $1 AND projects.pack_id = packs.id
                     AND projects.pack_version = version) AS "project_count!"
           FROM packs JOIN pack_versions ON pack_versions.pack_id = packs.id
           WHERE packs.org_id = $1
           ORDER BY packs.id, version DESC"#,
        org_id,
    )
    .fetch_all(executor)
    .await?;

    let mut summaries = Vec::new();
    for pack_rows in rows.chunk_by(|left, right| left.id == right.id) {
        let versions = pack_rows.iter().map(|row| PackVersionSummary {
            version: row.version,
            status: PackStatus::from_published_at(row.published_at),
            published_at: row.published_at,
            project_count: row.project_count,
        });
        summaries.push(PackSummary {
            id: pack_rows[0].id,
            name: pack_rows[0].name.clone(),
            versions: versions.collect(),
        });
    }
    summaries.sort_by_cached_key(|summary| summary.name.to_lowercase());
    Ok(summaries)
}

/// Returns `version` of the pack, or without it the newest version that `user` may read.
///
/// Admins read every version. Other roles read the published versions of their projects' packs.
pub async fn require_pack(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    pack_id: Uuid,
    version: Option<i32>,
) -> ApiResult<ConfigPack> {
    let row = sqlx::query!(
        r#"SELECT version, published_at, revision, definition AS "definition: Json<PackDefinition>"
           FROM packs JOIN pack_versions ON pack_versions.pack_id = packs.id
           WHERE packs.id = $1 AND packs.org_id = $2 AND ($3::integer IS NULL OR version = $3)
             AND ($4 OR (published_at IS NOT NULL AND EXISTS (
               SELECT FROM project_members JOIN projects ON projects.id = project_id
               WHERE user_id = $5 AND removed_at IS NULL AND projects.pack_id = $1)))
           ORDER BY version DESC LIMIT 1"#,
        pack_id,
        user.org_id,
        version,
        user.role == Role::Admin,
        user.id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| build_not_found_error(pack_id, version))?;

    Ok(ConfigPack {
        id: pack_id,
        org_id: user.org_id,
        version: row.version,
        status: PackStatus::from_published_at(row.published_at),
        published_at: row.published_at,
        revision: row.revision,
        definition: row.definition.0,
    })
}

pub async fn find_latest_published_version(
    executor: impl PgExecutor<'_>,
    org_id: Uuid,
    pack_id: Uuid,
) -> sqlx::Result<Option<i32>> {
    sqlx::query_scalar!(
        "SELECT max(version) FROM packs JOIN pack_versions ON pack_versions.pack_id = packs.id
         WHERE packs.org_id = $1 AND packs.id = $2 AND published_at IS NOT NULL",
        org_id,
        pack_id,
    )
    .fetch_one(executor)
    .await
}

pub(super) fn build_not_found_error(pack_id: Uuid, version: Option<i32>) -> ApiError {
    let message = match version {
        Some(version) => format!("version {version} of pack {pack_id} not found"),
        None => format!("pack {pack_id} not found"),
    };
    ApiError::new(ErrorCode::NotFound, message)
}
