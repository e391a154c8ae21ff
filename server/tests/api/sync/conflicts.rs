use serde_json::{Value, json};
use uuid::Uuid;

use super::device::TestProject;
use super::rows::{build_edit, build_record, format_hours_ago, patch_row};
use crate::support::read_id;

const HOURS_PER_YEAR: i64 = 365 * 24;

#[tokio::test]
async fn a_conflict_with_the_losing_value_reaches_every_device() {
    let project = TestProject::start().await;
    let record = project.driller.create_record().await;
    let earlier = build_edit(
        &record,
        json!({ "values.description": "SILT", "updatedAt": format_hours_ago(1) }),
    );
    project
        .engineer
        .push_mutations(&[build_edit(&record, json!({ "values.description": "SAND" }))])
        .await;

    let response = project.driller.push_mutations(&[earlier]).await;

    let page = project.admin.pull_page(0).await;
    assert_eq!(page["records"][0]["values"]["description"], "SAND");
    assert_eq!(
        page["conflicts"][0]["loser"]["fields"],
        json!({ "values.description": "SILT" })
    );
    assert_eq!(page["conflicts"], response["conflicts"]);
}

#[tokio::test]
async fn a_clock_one_year_ahead_does_not_win_a_conflict() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    project
        .engineer
        .push_mutations(&[build_edit(&location, json!({ "locId": "BH2" }))])
        .await;
    let patch = json!({ "locId": "BH3", "updatedAt": format_hours_ago(1 - HOURS_PER_YEAR) });
    let mut body = project
        .driller
        .build_push_body(&[build_edit(&location, patch)]);
    body["sentAt"] = json!(format_hours_ago(-HOURS_PER_YEAR));

    project.driller.send_push(body).await.into_success();

    assert_eq!(project.admin.pull_row(&location).await["locId"], "BH2");
}

#[tokio::test]
async fn an_edit_time_in_the_future_is_capped_at_its_arrival() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    let patch = json!({ "locId": "BH2", "updatedAt": format_hours_ago(-HOURS_PER_YEAR) });
    project
        .driller
        .push_mutations(&[build_edit(&location, patch)])
        .await;

    project
        .engineer
        .push_mutations(&[build_edit(&location, json!({ "locId": "BH3" }))])
        .await;

    assert_eq!(project.admin.pull_row(&location).await["locId"], "BH3");
}

#[tokio::test]
async fn two_spellings_of_one_time_do_not_conflict() {
    let project = TestProject::start().await;
    let record = build_record(&project.driller.create_location().await);
    project
        .driller
        .create_row(patch_row(
            &record,
            json!({ "labelPrintedAt": "2020-03-02T10:00:00.000Z" }),
        ))
        .await;
    let before = patch_row(
        &record,
        json!({ "labelPrintedAt": "2020-03-02T11:00:00+01:00" }),
    );

    let response = project
        .driller
        .push_mutations(&[build_edit(&before, json!({ "labelPrintedAt": null }))])
        .await;

    assert_eq!(response["conflicts"], json!([]));
}

#[tokio::test]
async fn the_depth_keys_of_the_pack_merge_with_top_and_base() {
    let project = TestProject::start().await;
    let record = project.driller.create_record().await;
    let patch = json!({ "top": 2.25, "values.top": 2.25, "updatedAt": format_hours_ago(1) });
    project
        .driller
        .push_mutations(&[build_edit(&record, patch)])
        .await;

    project
        .engineer
        .push_mutations(&[build_edit(
            &record,
            json!({ "base": 1.5, "values.base": 1.5 }),
        )])
        .await;

    let stored = project.admin.pull_row(&record).await;
    assert_eq!([&stored["top"], &stored["values"]["top"]], [0.5, 0.5]);
    assert_eq!([&stored["base"], &stored["values"]["base"]], [1.5, 1.5]);
}

#[tokio::test]
async fn a_position_conflict_stays_open_and_keeps_the_current_position() {
    let project = TestProject::start().await;
    create_position_conflict(&project).await;

    let page = project.admin.pull_page(0).await;
    assert_eq!(page["locations"][0]["lat"], 52.5);
    assert_eq!(page["conflicts"][0]["isOpen"], true);
}

#[tokio::test]
async fn choosing_the_current_position_closes_the_conflict() {
    let project = TestProject::start().await;
    let (location, conflict_id) = create_position_conflict(&project).await;
    let current = project.admin.pull_row(&location).await;

    project
        .admin
        .push_mutations(&[build_position_choice(&current, conflict_id)])
        .await;

    assert_eq!(
        project.driller.pull_page(0).await["conflicts"][0]["isOpen"],
        false
    );
}

#[tokio::test]
async fn a_device_that_has_not_pulled_can_choose_its_own_position() {
    let project = TestProject::start().await;
    let (location, conflict_id) = create_position_conflict(&project).await;

    project
        .driller
        .push_mutations(&[build_position_choice(&location, conflict_id)])
        .await;

    assert_eq!(project.admin.pull_row(&location).await["lat"], 53.5);
}

#[tokio::test]
async fn a_newer_position_from_the_same_device_replaces_its_open_conflict() {
    let project = TestProject::start().await;
    let (location, _) = create_position_conflict(&project).await;

    project
        .driller
        .push_mutations(&[build_edit(&location, json!({ "lat": 54.5 }))])
        .await;

    let conflicts = &project.admin.pull_page(0).await["conflicts"];
    assert_eq!(
        [&conflicts[0]["isOpen"], &conflicts[1]["isOpen"]],
        [false, true]
    );
    assert_eq!(conflicts[1]["loser"]["fields"]["lat"], 54.5);
}

/// Returns the location as the losing device holds it, and the conflict's id.
async fn create_position_conflict(project: &TestProject) -> (Value, Uuid) {
    let location = project.driller.create_location().await;
    project
        .engineer
        .push_mutations(&[build_edit(&location, json!({ "lat": 52.5 }))])
        .await;
    let edits = [build_edit(&location, json!({ "lat": 53.5 }))];
    let response = project.driller.push_mutations(&edits).await;
    (
        edits[0]["after"].clone(),
        read_id(&response["conflicts"][0]),
    )
}

fn build_position_choice(location: &Value, conflict_id: Uuid) -> Value {
    let mut choice = build_edit(location, json!({}));
    choice["resolvedConflictId"] = json!(conflict_id);
    choice
}
