//! The `photo_files` table: which images the object store holds.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::sync::rows::Photo;

pub struct PhotoFile {
    pub photo_id: Uuid,
    pub project_id: Uuid,
    pub sha256: String,
    pub content_type: String,
}

impl PhotoFile {
    /// The id that `GET /photos/{id}` takes.
    pub fn remote_id(&self) -> String {
        self.photo_id.to_string()
    }

    pub fn belongs_to(&self, photo: &Photo) -> bool {
        self.photo_id == photo.id
            && self.project_id == photo.project_id
            && self.sha256 == photo.sha256
    }
}

pub async fn load_photo_files(
    connection: &mut PgConnection,
    photo_ids: &[Uuid],
) -> sqlx::Result<Vec<PhotoFile>> {
    if photo_ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        PhotoFile,
        "SELECT photo_id, project_id, sha256, content_type FROM photo_files WHERE photo_id = ANY($1)",
        photo_ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_photo_file(
    connection: &mut PgConnection,
    file: &PhotoFile,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO photo_files (photo_id, project_id, sha256, content_type) VALUES ($1, $2, $3, $4)",
        file.photo_id,
        file.project_id,
        file.sha256,
        file.content_type,
    )
    .execute(connection)
    .await?;
    Ok(())
}
