use serde_json::{Value, json};

use super::device::{Device, TestProject};
use super::rows::{build_delete, build_edit, build_photo, build_record};

#[tokio::test]
async fn deletes_a_location_together_with_its_children() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    let record = project.driller.create_row(build_record(&location)).await;

    let response = project
        .driller
        .push_mutations(&[&location, &record].map(build_delete))
        .await;

    assert_eq!(response["conflicts"], json!([]));
    assert_eq!(project.admin.pull_row(&location).await["deleted"], true);
}

#[tokio::test]
async fn keeps_a_location_with_a_child_that_the_deleting_device_never_saw() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    project.engineer.create_row(build_record(&location)).await;

    let response = project
        .driller
        .push_mutations(&[build_delete(&location)])
        .await;

    assert_eq!(response.get("cursorRange"), None);
    assert_delete_lost(&project).await;
}

#[tokio::test]
async fn restores_a_deleted_location_when_a_child_arrives() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    project
        .driller
        .push_mutations(&[build_delete(&location)])
        .await;

    project.engineer.create_row(build_photo(&location)).await;

    assert_delete_lost(&project).await;
}

#[tokio::test]
async fn a_concurrent_edit_of_a_deleted_record_restores_it_and_its_location() {
    let project = TestProject::start().await;
    let record = create_record_and_delete_its_location(&project.driller).await;

    project
        .engineer
        .push_mutations(&[build_edit(&record, json!({ "values.description": "SAND" }))])
        .await;

    assert_eq!(project.admin.pull_row(&record).await["deleted"], false);
    assert_delete_lost(&project).await;
}

#[tokio::test]
async fn a_new_photo_of_a_deleted_record_restores_it_and_its_location() {
    let project = TestProject::start().await;
    let record = create_record_and_delete_its_location(&project.driller).await;

    project.engineer.create_row(build_photo(&record)).await;

    assert_eq!(project.admin.pull_row(&record).await["deleted"], false);
    assert_delete_lost(&project).await;
}

#[tokio::test]
async fn deletes_a_location_whose_records_moved_in_the_same_push() {
    let project = TestProject::start().await;
    let source = project.driller.create_location().await;
    let target = project.driller.create_location().await;
    let record = project.driller.create_row(build_record(&source)).await;
    let record_move = build_edit(&record, json!({ "locationId": target["id"] }));

    project
        .driller
        .push_mutations(&[record_move, build_delete(&source)])
        .await;

    assert_eq!(project.admin.pull_row(&source).await["deleted"], true);
}

/// Returns the record as it was before the delete.
async fn create_record_and_delete_its_location(device: &Device) -> Value {
    let location = device.create_location().await;
    let record = device.create_row(build_record(&location)).await;
    let deletes = [&location, &record].map(build_delete);
    device.push_mutations(&deletes).await;
    record
}

async fn assert_delete_lost(project: &TestProject) {
    let page = project.admin.pull_page(0).await;
    assert_eq!(page["locations"][0]["deleted"], false);
    let conflict = &page["conflicts"][0];
    assert_eq!(conflict["kind"], "delete");
    assert_eq!(
        conflict["winner"]["userId"],
        json!(project.engineer.user.id)
    );
    assert_eq!(conflict["loser"]["userId"], json!(project.driller.user.id));
}
