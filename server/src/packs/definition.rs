//! The shape of a configuration pack. The server stores expressions and never evaluates them.

use std::collections::BTreeMap;

use serde::{Deserialize, Serialize};
use serde_with::skip_serializing_none;
use utoipa::ToSchema;
use uuid::Uuid;

/// Everything in a pack that an admin edits.
#[skip_serializing_none]
#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PackDefinition {
    pub name: String,
    pub profiles: Vec<ActivityProfile>,
    pub rules: Vec<Rule>,
    #[schema(nullable = false)]
    pub location_types: Option<Vec<String>>,
    /// Terms of the description composer, by slot key.
    #[schema(nullable = false)]
    pub description_terms: Option<BTreeMap<String, Vec<String>>>,
}

#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
pub struct ActivityProfile {
    pub code: String,
    pub name: String,
    pub tables: Vec<TableDef>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TableDef {
    pub key: String,
    pub label: String,
    pub fields: Vec<FieldDef>,
    #[schema(nullable = false)]
    pub depth_keys: Option<DepthKeys>,
    #[schema(nullable = false)]
    pub singular_label: Option<String>,
    #[schema(nullable = false)]
    pub forbids_overlap: Option<bool>,
    #[schema(nullable = false)]
    pub ags_group: Option<String>,
    #[schema(nullable = false)]
    pub linked_record_templates: Option<Vec<LinkedRecordTemplate>>,
}

/// The keys of the fields that hold a record's depths. A table of point records has no `base`.
#[skip_serializing_none]
#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
pub struct DepthKeys {
    pub top: String,
    #[schema(nullable = false)]
    pub base: Option<String>,
}

/// A record in another table that is offered after a save.
#[skip_serializing_none]
#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkedRecordTemplate {
    pub table_key: String,
    /// Expressions over the saved record, by field key of the offered record.
    pub values: BTreeMap<String, String>,
    /// An expression over the saved record. The offer is made when it is absent or true.
    #[schema(nullable = false)]
    pub offered_when: Option<String>,
}

#[skip_serializing_none]
#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FieldDef {
    pub key: String,
    pub label: String,
    pub r#type: FieldType,
    pub required: bool,
    pub order: i32,
    #[schema(nullable = false)]
    pub picklist: Option<Vec<String>>,
    /// Labels by picklist code.
    #[schema(nullable = false)]
    pub picklist_labels: Option<BTreeMap<String, String>>,
    #[schema(nullable = false)]
    pub default: Option<FieldDefault>,
    #[schema(nullable = false)]
    pub formula: Option<String>,
    #[schema(nullable = false)]
    pub unit: Option<String>,
    #[schema(nullable = false)]
    pub decimals: Option<u8>,
    #[schema(nullable = false)]
    pub visible_when: Option<String>,
    #[schema(nullable = false)]
    pub ags_heading: Option<String>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum FieldType {
    Text,
    Number,
    Int,
    Date,
    Picklist,
    Bool,
    Datetime,
    Reading,
    Description,
    Spt,
    Signature,
}

#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
#[serde(tag = "kind", rename_all = "camelCase")]
pub enum FieldDefault {
    Constant { value: ConstantValue },
    CarryForward,
    PreviousBase,
    NextRef,
    Now,
    CurrentUser,
}

#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
#[serde(untagged)]
pub enum ConstantValue {
    Bool(bool),
    Number(f64),
    Text(String),
}

#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
pub struct Rule {
    pub id: Uuid,
    /// The key of the table that the rule checks.
    pub table: String,
    /// States what must be true. A blank result passes.
    pub expression: String,
    pub severity: Severity,
    pub message: String,
}

#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum Severity {
    Warning,
    Critical,
}
