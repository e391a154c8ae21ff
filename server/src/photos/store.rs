//! The object store that holds the images.

use actix_web::web::Bytes;
use anyhow::{Context, anyhow, bail};
use object_store::aws::AmazonS3Builder;
use object_store::local::LocalFileSystem;
use object_store::path::Path;
use object_store::prefix::PrefixStore;
use object_store::{GetResult, ObjectStore, ObjectStoreExt};
use url::Url;

use super::files::PhotoFile;

pub struct PhotoStore(Box<dyn ObjectStore>);

impl PhotoStore {
    /// Opens `file:///directory`, which is created if missing, or `s3://bucket/prefix`, which
    /// takes its endpoint, region and credentials from the `AWS_*` environment variables.
    pub fn from_url(url: &Url) -> anyhow::Result<Self> {
        match url.scheme() {
            "file" => {
                let directory = url.to_file_path().map_err(|()| {
                    anyhow!("PHOTO_STORE_URL must have the form file:///absolute/path")
                })?;
                std::fs::create_dir_all(&directory).with_context(|| {
                    format!("cannot create the photo directory {}", directory.display())
                })?;
                Ok(Self(Box::new(
                    LocalFileSystem::new_with_prefix(directory)?.with_fsync(true),
                )))
            }
            "s3" => {
                let bucket = AmazonS3Builder::from_env().with_url(url.as_str()).build()?;
                Ok(Self(Box::new(PrefixStore::new(
                    bucket,
                    Path::from_url_path(url.path())?,
                ))))
            }
            scheme => bail!("PHOTO_STORE_URL has the scheme {scheme}, expected file or s3"),
        }
    }

    /// Returns once the object is durable. A failed write leaves no partial object.
    pub(super) async fn write_image(
        &self,
        file: &PhotoFile,
        bytes: Bytes,
    ) -> object_store::Result<()> {
        self.0.put(&build_object_path(file), bytes.into()).await?;
        Ok(())
    }

    pub(super) async fn read_image(&self, file: &PhotoFile) -> object_store::Result<GetResult> {
        self.0.get(&build_object_path(file)).await
    }
}

/// The path contains the hash, so no upload can replace an image with different bytes.
fn build_object_path(file: &PhotoFile) -> Path {
    Path::from(format!(
        "{}/{}-{}",
        file.project_id, file.photo_id, file.sha256
    ))
}
