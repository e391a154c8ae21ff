//! What a device meets after the server's database was restored from a backup.

use serde_json::{Value, json};
use uuid::Uuid;

use super::device::{Device, TestProject};
use super::rows::{build_creation, build_edit, build_location, format_hours_ago};

#[tokio::test]
async fn a_pull_with_an_unknown_checkpoint_is_refused() {
    let project = TestProject::start().await;

    let response = project
        .driller
        .send_pull(&format!("checkpoint={}", Uuid::new_v4()))
        .await;

    response.assert_error(409, "checkpoint_unknown");
}

#[tokio::test]
async fn a_cursor_ahead_of_the_project_is_refused() {
    let project = TestProject::start().await;

    project
        .driller
        .send_pull("cursor=1")
        .await
        .assert_error(409, "checkpoint_unknown");
}

#[tokio::test]
async fn a_push_with_an_unknown_checkpoint_writes_nothing() {
    let project = TestProject::start().await;
    let body = project
        .driller
        .build_push_body(&[build_creation(&build_location(&project.driller))]);
    let path = format!("/sync/push?checkpoint={}", Uuid::new_v4());

    project
        .driller
        .user
        .post(&path, body)
        .await
        .assert_error(409, "checkpoint_unknown");

    assert_eq!(project.driller.pull_page(0).await["cursor"], 0);
}

#[tokio::test]
async fn an_older_checkpoint_stays_valid() {
    let project = TestProject::start().await;
    project.driller.create_location().await;
    let page = project.driller.pull_page(0).await;
    project.engineer.create_location().await;

    let query = format!("checkpoint={}", page["checkpoint"].as_str().unwrap());

    assert_eq!(project.driller.send_pull(&query).await.status, 200);
}

#[tokio::test]
async fn a_replay_in_reverse_order_ends_at_the_latest_state() {
    let project = TestProject::start().await;
    let location = build_location(&project.driller);
    let first = build_edit(
        &location,
        json!({ "lat": 52.5, "updatedAt": format_hours_ago(2) }),
    );
    let second = build_edit(
        &first["after"],
        json!({ "lat": 53.5, "updatedAt": format_hours_ago(1) }),
    );
    let expected = second["after"].clone();

    for mutation in [second, first, build_creation(&location)] {
        replay_mutation(&project.driller, mutation).await;
    }

    let page = project.admin.pull_page(0).await;
    assert_eq!(page["locations"], json!([expected]));
    assert_eq!(page["conflicts"], json!([]));
}

#[tokio::test]
async fn a_replayed_choice_closes_the_position_conflict_that_the_replay_raised() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    let first = build_edit(
        &location,
        json!({ "lat": 52.5, "updatedAt": format_hours_ago(2) }),
    );
    let second = build_edit(
        &location,
        json!({ "lat": 53.5, "updatedAt": format_hours_ago(1) }),
    );
    let mut choice = build_edit(&first["after"], json!({}));
    choice["resolvedConflictId"] = json!(Uuid::new_v4());

    replay_mutation(&project.engineer, second).await;
    replay_mutation(&project.driller, first).await;
    replay_mutation(&project.driller, choice).await;

    let page = project.admin.pull_page(0).await;
    assert_eq!(page["locations"][0]["lat"], 52.5);
    assert_eq!(page["conflicts"][0]["isOpen"], false);
}

#[tokio::test]
async fn a_replay_returns_no_cursor_range() {
    let project = TestProject::start().await;

    let response = replay_mutation(
        &project.driller,
        build_creation(&build_location(&project.driller)),
    )
    .await;

    assert_eq!(response.get("cursorRange"), None);
}

async fn replay_mutation(device: &Device, mut mutation: Value) -> Value {
    mutation["isReplay"] = json!(true);
    device.push_mutations(&[mutation]).await
}
