use serde_json::{Value, json};

use super::device::{Device, TestProject};
use super::rows::{
    build_edit, build_location, build_photo, build_record, build_record_creations, format_hours_ago,
};

#[tokio::test]
async fn the_server_records_which_admin_reviewed_a_location() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;

    let reviewed = mark_reviewed(&project.admin, &location).await;

    assert_eq!(reviewed["reviewedBy"], json!(project.admin.user.id));
}

#[tokio::test]
async fn ignores_the_review_mark_of_a_user_who_is_not_an_admin() {
    let project = TestProject::start().await;

    for location in [
        project.driller.create_location().await,
        build_location(&project.driller),
    ] {
        assert!(mark_reviewed(&project.driller, &location).await["reviewedAt"].is_null());
    }
}

#[tokio::test]
async fn an_edit_of_the_location_clears_the_mark() {
    let project = TestProject::start().await;
    let reviewed = mark_reviewed(&project.admin, &project.driller.create_location().await).await;

    project
        .driller
        .push_mutations(&[build_edit(&reviewed, json!({ "finalDepth": 9.5 }))])
        .await;

    assert_not_reviewed(&project, &reviewed).await;
}

#[tokio::test]
async fn a_record_logged_earlier_that_arrives_after_the_review_clears_the_mark() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    mark_reviewed(&project.admin, &location).await;

    let response = project
        .driller
        .push_mutations(&build_record_creations(&location, 1))
        .await;

    assert_eq!(response.get("cursorRange"), None);
    assert_not_reviewed(&project, &location).await;
}

#[tokio::test]
async fn a_photo_of_a_record_clears_the_mark() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    let record = project.driller.create_row(build_record(&location)).await;
    mark_reviewed(&project.admin, &location).await;

    project.driller.create_row(build_photo(&record)).await;

    assert_not_reviewed(&project, &location).await;
}

#[tokio::test]
async fn the_reviewers_earlier_correction_in_the_same_push_keeps_the_mark() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    let record = project.driller.create_row(build_record(&location)).await;
    let correction = build_edit(
        &record,
        json!({ "barcode": "S1", "updatedAt": format_hours_ago(2) }),
    );

    project
        .admin
        .push_mutations(&[correction, build_review(&location)])
        .await;

    assert_reviewed(&project, &location).await;
}

#[tokio::test]
async fn an_offline_review_that_arrives_after_a_later_edit_sets_no_mark() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    let record = project.driller.create_row(build_record(&location)).await;
    project
        .driller
        .push_mutations(&[build_edit(&record, json!({ "barcode": "S1" }))])
        .await;

    mark_reviewed(&project.admin, &location).await;

    assert_not_reviewed(&project, &location).await;
}

#[tokio::test]
async fn a_review_sets_no_mark_if_the_device_had_not_pulled_an_earlier_record() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    let review = pull_and_build_review(&project.admin, &location).await;
    project.driller.create_row(build_record(&location)).await;

    project.admin.push_mutations(&[review]).await;

    assert_not_reviewed(&project, &location).await;
}

#[tokio::test]
async fn a_review_sets_no_mark_if_the_device_had_not_pulled_an_earlier_edit() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    let review = pull_and_build_review(&project.admin, &location).await;
    let patch = json!({ "finalDepth": 9.5, "updatedAt": format_hours_ago(2) });
    project
        .driller
        .push_mutations(&[build_edit(&location, patch)])
        .await;

    project.admin.push_mutations(&[review]).await;

    assert_not_reviewed(&project, &location).await;
}

#[tokio::test]
async fn a_review_sets_the_mark_if_the_device_lacked_only_rows_of_other_locations() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    project.driller.create_row(build_record(&location)).await;
    let review = pull_and_build_review(&project.admin, &location).await;
    project.driller.create_record().await;

    project.admin.push_mutations(&[review]).await;

    assert_reviewed(&project, &location).await;
}

#[tokio::test]
async fn the_reviewers_own_record_above_the_observed_cursor_keeps_the_mark() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    let review = pull_and_build_review(&project.admin, &location).await;
    project.admin.create_row(build_record(&location)).await;

    project.admin.push_mutations(&[review]).await;

    assert_reviewed(&project, &location).await;
}

#[tokio::test]
async fn a_replayed_review_is_not_judged_by_its_observed_cursor() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    let mut review = pull_and_build_review(&project.admin, &location).await;
    review["isReplay"] = json!(true);
    project.driller.create_row(build_record(&location)).await;

    project.admin.push_mutations(&[review]).await;

    assert_reviewed(&project, &location).await;
}

async fn pull_and_build_review(device: &Device, location: &Value) -> Value {
    let mut review = build_review(location);
    review["observedCursor"] = device.pull_page(0).await["cursor"].take();
    review
}

/// Builds a review that was made an hour ago.
fn build_review(location: &Value) -> Value {
    let time = format_hours_ago(1);
    build_edit(location, json!({ "reviewedAt": time, "updatedAt": time }))
}

async fn mark_reviewed(device: &Device, location: &Value) -> Value {
    device.push_mutations(&[build_review(location)]).await;
    device.pull_row(location).await
}

async fn assert_reviewed(project: &TestProject, location: &Value) {
    assert!(project.admin.pull_row(location).await["reviewedAt"].is_string());
}

async fn assert_not_reviewed(project: &TestProject, location: &Value) {
    let stored = project.admin.pull_row(location).await;
    assert_eq!(stored["reviewedAt"], Value::Null);
    assert_eq!(stored["reviewedBy"], Value::Null);
}
