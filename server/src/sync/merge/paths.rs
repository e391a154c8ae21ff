//! How each field path merges.

pub const DELETED: &str = "deleted";
pub const LABEL_PRINTED_AT: &str = "labelPrintedAt";
pub const REVIEWED_AT: &str = "reviewedAt";
pub const REVIEWED_BY: &str = "reviewedBy";
pub const UPDATED_AT: &str = "updatedAt";
pub const UPDATED_BY: &str = "updatedBy";

pub const POSITION_PATHS: [&str; 6] = [
    "lat",
    "lon",
    "easting",
    "northing",
    "gpsAccuracyM",
    "positionSource",
];
const PARENT_PATHS: [&str; 2] = ["parentId", "parentType"];
const DEPTH_PATHS: [&str; 2] = ["top", "base"];

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum PathKind {
    /// Fixed at creation or set by the server. A device's change is not an edit.
    Metadata,
    /// `deleted` and `reviewedAt`, which have merge rules of their own.
    Flag,
    Set,
    Scalar,
}

pub fn classify_path(path: &str) -> PathKind {
    match path {
        "id" | "projectId" | "tableKey" | "packVersion" | "createdAt" | "sha256" | "remoteId"
        | UPDATED_AT | UPDATED_BY | REVIEWED_BY => PathKind::Metadata,
        DELETED | REVIEWED_AT => PathKind::Flag,
        "previousBarcodes" | "overriddenWarnings" => PathKind::Set,
        _ => PathKind::Scalar,
    }
}

/// Returns the paths that merge as one field with `path`. The first one identifies the group.
pub fn find_group<'a>(path: &'a str, depth_value_paths: &'a [String]) -> Vec<&'a str> {
    let depth_paths = DEPTH_PATHS
        .into_iter()
        .chain(depth_value_paths.iter().map(String::as_str))
        .collect();
    [depth_paths, POSITION_PATHS.to_vec(), PARENT_PATHS.to_vec()]
        .into_iter()
        .find(|group| group.contains(&path))
        .unwrap_or_else(|| vec![path])
}
