use std::io::Write;

use flate2::{Compression, write::GzEncoder};
use reqwest::Method;
use serde_json::{Value, json};

use super::device::{Device, TestProject, count_items};
use super::rows::{
    build_creation, build_edit, build_location, build_photo, build_record, build_record_creations,
    patch_row,
};
use crate::support::{ApiResponse, send_request};

#[tokio::test]
async fn another_device_pulls_each_row_exactly_as_it_was_pushed() {
    let project = TestProject::start().await;
    let location = build_location(&project.driller);
    let record = build_record(&location);
    let photo = build_photo(&record);

    project
        .driller
        .push_mutations(&[&location, &record, &photo].map(build_creation))
        .await;

    let page = project.engineer.pull_page(0).await;
    assert_eq!(page["locations"], json!([location]));
    assert_eq!(page["records"], json!([record]));
    assert_eq!(page["photos"], json!([photo]));
}

#[tokio::test]
async fn a_sequence_of_edits_stored_as_sent_returns_its_cursor_range() {
    let project = TestProject::start().await;
    let record = build_record(&project.driller.create_location().await);
    let first = build_edit(&record, json!({ "values.description": "Soft CLAY" }));
    let second = build_edit(
        &first["after"],
        json!({ "values.description": "Stiff CLAY" }),
    );

    let response = project
        .driller
        .push_mutations(&[build_creation(&record), first, second])
        .await;

    assert_eq!(response["cursorRange"], json!({ "from": 1, "to": 4 }));
}

#[tokio::test]
async fn a_merged_row_returns_no_cursor_range() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    project
        .engineer
        .push_mutations(&[build_edit(&location, json!({ "groundLevel": 12.5 }))])
        .await;

    let response = project
        .driller
        .push_mutations(&[build_edit(&location, json!({ "locId": "BH2" }))])
        .await;

    assert_eq!(response.get("cursorRange"), None);
}

#[tokio::test]
async fn a_repeated_mutation_is_accepted_and_changes_nothing() {
    let project = TestProject::start().await;
    let mutations = [build_creation(&build_location(&project.driller))];
    let first = project.driller.push_mutations(&mutations).await;

    let second = project.driller.push_mutations(&mutations).await;

    let expected = json!({
        "acceptedCount": 1, "rejections": [], "conflicts": [], "checkpoint": first["checkpoint"],
    });
    assert_eq!(second, expected);
}

#[tokio::test]
async fn a_mutation_repeated_within_a_push_is_applied_once() {
    let project = TestProject::start().await;
    let mutation = build_creation(&build_location(&project.driller));

    let response = project
        .driller
        .push_mutations(&[mutation.clone(), mutation])
        .await;

    assert_eq!(response["acceptedCount"], 2);
    assert_eq!(project.driller.pull_page(0).await["cursor"], 1);
}

#[tokio::test]
async fn a_child_may_arrive_before_its_parent() {
    let project = TestProject::start().await;
    let record = project
        .driller
        .create_row(build_record(&build_location(&project.driller)))
        .await;

    assert_eq!(project.engineer.pull_row(&record).await, record);
}

#[tokio::test]
async fn an_edit_of_an_unknown_row_creates_it() {
    let project = TestProject::start().await;
    let edit = build_edit(&build_location(&project.driller), json!({ "locId": "BH2" }));
    let expected = edit["after"].clone();

    project.driller.push_mutations(&[edit]).await;

    assert_eq!(project.engineer.pull_row(&expected).await, expected);
}

#[tokio::test]
async fn the_server_ignores_a_claimed_author_and_remote_id() {
    let project = TestProject::start().await;
    let photo = build_photo(&project.driller.create_location().await);

    project
        .engineer
        .create_row(patch_row(&photo, json!({ "remoteId": "claimed" })))
        .await;

    let stored = project.driller.pull_row(&photo).await;
    assert_eq!(stored["updatedBy"], json!(project.engineer.user.id));
    assert_eq!(stored["remoteId"], Value::Null);
}

#[tokio::test]
async fn full_precision_coordinates_return_identical() {
    let project = TestProject::start().await;
    let locations: Vec<Value> = (1..=200_u32)
        .map(|index| {
            let offset = f64::from(index).sqrt() / 17.0;
            patch_row(
                &build_location(&project.driller),
                json!({ "lat": 51.0 + offset, "lon": -offset }),
            )
        })
        .collect();

    project
        .driller
        .push_mutations(&locations.iter().map(build_creation).collect::<Vec<_>>())
        .await;

    assert_eq!(
        project.engineer.pull_page(0).await["locations"],
        json!(locations)
    );
}

#[tokio::test]
async fn two_locations_may_share_an_id() {
    let project = TestProject::start().await;
    project.driller.create_location().await;

    project.engineer.create_location().await;

    assert_eq!(
        count_items(&project.admin.pull_page(0).await["locations"]),
        2
    );
}

#[tokio::test]
async fn accepts_a_gzipped_body_just_under_4_mib() {
    let project = TestProject::start().await;
    let response = send_gzipped_push(&project.driller, 4_000_000).await;

    assert_eq!(response.into_success()["acceptedCount"], 1);
}

#[tokio::test]
async fn refuses_a_body_over_4_mib_after_decompression() {
    let project = TestProject::start().await;
    let response = send_gzipped_push(&project.driller, 4 * 1024 * 1024).await;

    response.assert_error(413, "limit_exceeded");
}

#[tokio::test]
async fn refuses_more_than_1000_mutations() {
    let project = TestProject::start().await;
    let mutations = build_record_creations(&build_location(&project.driller), 1001);

    let response = project
        .driller
        .send_push(project.driller.build_push_body(&mutations))
        .await;

    response.assert_error(413, "limit_exceeded");
}

async fn send_gzipped_push(device: &Device, padding_byte_count: usize) -> ApiResponse {
    let body = device.build_push_body(&[build_creation(&build_location(device))]);
    let mut encoder = GzEncoder::new(Vec::new(), Compression::fast());
    write!(encoder, "{body}{}", " ".repeat(padding_byte_count)).unwrap();
    let request = device
        .user
        .build_request(Method::POST, "/sync/push")
        .header("Content-Type", "application/json")
        .header("Content-Encoding", "gzip");
    send_request(request.body(encoder.finish().unwrap())).await
}
