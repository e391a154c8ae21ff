//! The shapes that the app stores in a record's `values`. The server treats each value as opaque JSON.

use serde::Serialize;
use utoipa::ToSchema;

/// A blank field has no entry in `values`.
#[derive(Serialize, ToSchema)]
#[serde(untagged)]
pub enum FieldValue {
    Bool(bool),
    Number(f64),
    Text(String),
    Spt(SptValue),
    Signature(SignatureValue),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SptValue {
    /// Two seating increments, then four test increments.
    pub increments: Vec<SptIncrement>,
    /// The results that an imported test states. They take precedence over calculated ones.
    #[schema(nullable = false)]
    pub imported: Option<ImportedSptResult>,
}

/// An increment that was not driven has null in both fields.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SptIncrement {
    #[schema(required)]
    pub blows: Option<u32>,
    #[schema(required)]
    pub penetration_mm: Option<f64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportedSptResult {
    #[schema(required)]
    pub n_value: Option<f64>,
    #[schema(required)]
    pub report_text: Option<String>,
    #[schema(required)]
    pub total_penetration_mm: Option<f64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignatureValue {
    pub signer_name: String,
    pub signed_at: String,
    /// SVG path data in a box 600 wide and 200 high.
    pub path: String,
    /// A checksum of the document that was signed. Absent if the app did not record one.
    #[schema(nullable = false)]
    pub content_checksum: Option<String>,
}
