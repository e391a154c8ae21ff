//! Links a stored image to its photo row.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::files::{PhotoFile, insert_photo_file, load_photo_files};
use crate::auth::current_user::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::projects::access::require_project_access;
use crate::sync::rows::Photo;
use crate::sync::transaction::{begin_write, commit_write};

/// What the database already holds under a photo's id.
struct Registration {
    has_file: bool,
    photo: Option<Photo>,
}

/// Runs the checks of [`register_file`] without a lock, so that a refused image is never stored.
pub async fn check_registration(
    pool: &PgPool,
    user: &CurrentUser,
    file: &PhotoFile,
) -> ApiResult<()> {
    let mut connection = pool.acquire().await?;
    require_project_access(&mut *connection, user, file.project_id).await?;
    load_matching_registration(&mut connection, file).await?;
    Ok(())
}

/// Records `file`. If its photo row has arrived, sets the row's `remoteId` and raises its version.
pub async fn register_file(pool: &PgPool, user: &CurrentUser, file: &PhotoFile) -> ApiResult<()> {
    let (mut transaction, head) = begin_write(pool, user, file.project_id).await?;
    let registration = load_matching_registration(&mut transaction, file).await?;
    if !registration.has_file {
        insert_photo_file(&mut transaction, file).await?;
    }
    let Some(mut photo) = registration.photo.filter(|photo| photo.remote_id.is_none()) else {
        return Ok(transaction.commit().await?);
    };

    photo.remote_id = Some(file.remote_id());
    let version = head.latest_cursor + 1;
    sqlx::query!(
        "UPDATE project_rows SET version = $2, row_json = $3 WHERE id = $1",
        photo.id,
        version,
        serde_json::to_string(&photo)?,
    )
    .execute(&mut *transaction)
    .await?;
    commit_write(transaction, file.project_id, version).await?;
    Ok(())
}

/// Fails if the photo's id is in use by another project or for another image.
async fn load_matching_registration(
    connection: &mut PgConnection,
    file: &PhotoFile,
) -> ApiResult<Registration> {
    let stored_file = load_photo_files(connection, &[file.photo_id]).await?.pop();
    if let Some(stored_file) = &stored_file {
        require_match(file, stored_file.project_id, &stored_file.sha256)?;
    }
    let row_json = sqlx::query_scalar!(
        "SELECT row_json FROM project_rows WHERE id = $1 AND row_type = 'photo'",
        file.photo_id,
    )
    .fetch_optional(connection)
    .await?;
    let photo: Option<Photo> = row_json.as_deref().map(serde_json::from_str).transpose()?;
    if let Some(photo) = &photo {
        require_match(file, photo.project_id, &photo.sha256)?;
    }
    Ok(Registration {
        has_file: stored_file.is_some(),
        photo,
    })
}

fn require_match(file: &PhotoFile, stored_project_id: Uuid, stored_sha256: &str) -> ApiResult<()> {
    if stored_project_id != file.project_id {
        return Err(ApiError::new(
            ErrorCode::ProjectForbidden,
            format!("photo {} belongs to another project", file.photo_id),
        ));
    }
    if stored_sha256 != file.sha256 {
        return Err(ApiError::new(
            ErrorCode::InvalidRequest,
            format!(
                "photo {} already has the SHA-256 {stored_sha256}",
                file.photo_id
            ),
        ));
    }
    Ok(())
}
