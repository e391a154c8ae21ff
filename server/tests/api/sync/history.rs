use serde_json::{Value, json};

use super::device::{Device, TestProject, count_items};
use super::rows::{build_edit, build_location, build_record_creations, format_hours_ago};
use crate::support::read_id;

#[tokio::test]
async fn lists_who_changed_which_fields_of_a_row_newest_first() {
    let project = TestProject::start().await;
    let record = project.driller.create_record().await;
    project
        .engineer
        .push_mutations(&[build_edit(&record, json!({ "values.description": "SAND" }))])
        .await;

    let entries = get_row_entries(&project.admin, &record).await;

    let expected_change = json!({
        "path": "values.description", "before": "Firm grey CLAY", "after": "SAND", "isApplied": true,
    });
    assert_eq!(count_items(&entries), 2);
    assert_eq!(entries[0]["userId"], json!(project.engineer.user.id));
    assert_eq!(entries[0]["changes"], json!([expected_change]));
    assert_eq!(entries[1]["isCreation"], true);
}

#[tokio::test]
async fn keeps_a_value_that_lost_a_conflict() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    let earlier = build_edit(
        &location,
        json!({ "locId": "BH3", "updatedAt": format_hours_ago(1) }),
    );
    project
        .engineer
        .push_mutations(&[build_edit(&location, json!({ "locId": "BH2" }))])
        .await;
    project.driller.push_mutations(&[earlier]).await;

    let entries = get_row_entries(&project.admin, &location).await;

    let expected = json!({ "path": "locId", "before": "BH1", "after": "BH3", "isApplied": false });
    assert_eq!(entries[0]["changes"], json!([expected]));
}

#[tokio::test]
async fn returns_100_entries_to_a_page() {
    let project = TestProject::start().await;
    let mutations = build_record_creations(&build_location(&project.driller), 101);
    project.driller.push_mutations(&mutations).await;

    let first_page = project.admin.get_history("").await;
    let last_page = project
        .admin
        .get_history(&format!("cursor={}", first_page["nextCursor"]))
        .await;

    assert_eq!(count_items(&first_page["entries"]), 100);
    assert_eq!(
        last_page["entries"][0]["mutationId"],
        mutations[0]["mutationId"]
    );
    assert_eq!(last_page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn reveals_nothing_about_another_projects_row() {
    let project = TestProject::start().await;
    project.driller.create_location().await;
    let foreign_location = project.create_other_project().await.create_location().await;

    assert_eq!(
        get_row_entries(&project.driller, &foreign_location).await,
        json!([])
    );
}

async fn get_row_entries(device: &Device, row: &Value) -> Value {
    device.get_history(&format!("rowId={}", read_id(row))).await["entries"].take()
}
