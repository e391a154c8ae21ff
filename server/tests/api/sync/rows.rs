//! Builders of rows and mutations.

use chrono::{DateTime, SecondsFormat, TimeDelta, Utc};
use serde_json::{Value, json};
use uuid::Uuid;

use super::device::Device;

pub fn format_time(time: DateTime<Utc>) -> String {
    time.to_rfc3339_opts(SecondsFormat::Millis, true)
}

pub fn format_hours_ago(hours: i64) -> String {
    format_time(Utc::now() - TimeDelta::hours(hours))
}

pub fn build_location(device: &Device) -> Value {
    json!({
        "id": Uuid::new_v4(), "projectId": device.project_id, "locId": "BH1", "type": "CP",
        "activityCode": "CP", "status": "active", "lat": 51.5, "lon": -0.5, "easting": null,
        "northing": null, "gpsAccuracyM": null, "positionSource": "planned", "groundLevel": null,
        "plannedDepth": 10.5, "finalDepth": null, "reviewedAt": null, "reviewedBy": null,
        "deleted": false, "updatedAt": format_hours_ago(24), "updatedBy": device.user.id,
    })
}

pub fn build_record(location: &Value) -> Value {
    json!({
        "id": Uuid::new_v4(), "projectId": location["projectId"], "locationId": location["id"],
        "tableKey": "strata", "activityCode": "CP", "packVersion": 1,
        "values": { "top": 0.5, "base": 2.5, "description": "Firm grey CLAY" },
        "top": 0.5, "base": 2.5, "overriddenWarnings": [], "barcode": null,
        "previousBarcodes": [], "labelPrintedAt": null, "deleted": false,
        "createdAt": "2020-03-02T10:00:00.000Z", "updatedAt": format_hours_ago(24),
        "updatedBy": location["updatedBy"],
    })
}

pub fn build_photo(parent: &Value) -> Value {
    json!({
        "id": Uuid::new_v4(), "projectId": parent["projectId"],
        "parentType": detect_row_type(parent), "parentId": parent["id"], "remoteId": null,
        "sha256": "0".repeat(64), "caption": "Core box 1", "takenAt": "2020-03-02T10:00:00.000Z",
        "lat": null, "lon": null, "deleted": false, "updatedAt": format_hours_ago(24),
        "updatedBy": parent["updatedBy"],
    })
}

pub fn detect_row_type(row: &Value) -> &'static str {
    match (row.get("locId"), row.get("parentId")) {
        (Some(_), _) => "location",
        (_, Some(_)) => "photo",
        _ => "record",
    }
}

/// Sets the field paths of `patch`, and `updatedAt` to now unless `patch` has it.
pub fn patch_row(row: &Value, patch: Value) -> Value {
    let mut row = row.clone();
    row["updatedAt"] = json!(format_time(Utc::now()));
    for (path, value) in patch.as_object().unwrap() {
        match path.strip_prefix("values.") {
            Some(key) => row["values"][key] = value.clone(),
            None => row[path] = value.clone(),
        }
    }
    row
}

pub fn build_creation(row: &Value) -> Value {
    json!({ "mutationId": Uuid::new_v4(), "before": null, "after": row })
}

pub fn build_record_creations(location: &Value, count: usize) -> Vec<Value> {
    (0..count)
        .map(|_| build_creation(&build_record(location)))
        .collect()
}

pub fn build_edit(before: &Value, patch: Value) -> Value {
    json!({ "mutationId": Uuid::new_v4(), "before": before, "after": patch_row(before, patch) })
}

pub fn build_delete(before: &Value) -> Value {
    build_edit(before, json!({ "deleted": true }))
}
