use reqwest::Method;
use serde_json::{Value, json};

use super::device::{Device, TestProject, count_items};
use super::rows::{
    build_creation, build_edit, build_location, build_photo, build_record, build_record_creations,
    patch_row,
};
use crate::support::send_request;

#[tokio::test]
async fn one_nul_among_500_rows_rejects_only_its_mutation() {
    let project = TestProject::start().await;
    let mut mutations = build_record_creations(&project.driller.create_location().await, 500);
    mutations[250]["after"]["values"]["description"] = json!("CLAY\0");

    let response = project.driller.push_mutations(&mutations).await;

    assert_eq!(response["acceptedCount"], 499);
    assert_eq!(
        response["rejections"][0]["mutationId"],
        mutations[250]["mutationId"]
    );
    assert_eq!(
        count_items(&project.engineer.pull_page(0).await["records"]),
        499
    );
}

#[tokio::test]
async fn text_that_spells_a_nul_escape_is_accepted() {
    let project = TestProject::start().await;
    let record = build_record(&project.driller.create_location().await);
    let record = patch_row(&record, json!({ "values.description": r"C:\u0000" }));

    let response = project
        .driller
        .push_mutations(&[build_creation(&record)])
        .await;

    assert_eq!(response["acceptedCount"], 1);
}

#[tokio::test]
async fn a_lone_surrogate_rejects_only_its_mutation() {
    let project = TestProject::start().await;
    let mutations = build_record_creations(&project.driller.create_location().await, 2);
    let body = project
        .driller
        .build_push_body(&mutations)
        .to_string()
        .replacen("CLAY", r"\ud83d", 1);
    let request = project
        .driller
        .user
        .build_request(Method::POST, "/sync/push");

    let response = send_request(
        request
            .header("Content-Type", "application/json")
            .body(body),
    )
    .await
    .into_success();

    assert_eq!(response["acceptedCount"], 1);
    assert_eq!(
        response["rejections"][0]["mutationId"],
        mutations[0]["mutationId"]
    );
}

#[tokio::test]
async fn rejects_a_field_of_the_wrong_type() {
    let project = TestProject::start().await;
    let edit = build_edit(
        &project.driller.create_record().await,
        json!({ "top": "deep" }),
    );

    assert_rejected(&project.driller, edit, "invalid_request").await;
}

#[tokio::test]
async fn rejects_a_row_over_64_kib() {
    let project = TestProject::start().await;
    let patch = json!({ "values.description": "x".repeat(64 * 1024) });
    let edit = build_edit(&project.driller.create_record().await, patch);

    assert_rejected(&project.driller, edit, "limit_exceeded").await;
}

#[tokio::test]
async fn rejects_an_edit_whose_merged_row_exceeds_64_kib() {
    let project = TestProject::start().await;
    let record = project.driller.create_record().await;
    let text = "x".repeat(40_000);
    project
        .engineer
        .push_mutations(&[build_edit(&record, json!({ "values.remarks": text }))])
        .await;

    let edit = build_edit(&record, json!({ "values.description": text }));

    assert_rejected(&project.driller, edit, "limit_exceeded").await;
}

#[tokio::test]
async fn rejects_a_deeply_nested_value() {
    let project = TestProject::start().await;
    let nested = (0..100).fold(json!(1), |inner, _| json!([inner]));
    let edit = build_edit(
        &project.driller.create_record().await,
        json!({ "values.spt": nested }),
    );

    assert_rejected(&project.driller, edit, "limit_exceeded").await;
}

#[tokio::test]
async fn rejects_a_row_that_names_another_project() {
    let project = TestProject::start().await;
    let location = build_location(&project.create_other_project().await);

    assert_rejected(
        &project.driller,
        build_creation(&location),
        "project_forbidden",
    )
    .await;
}

#[tokio::test]
async fn rejects_the_id_of_another_projects_row() {
    let project = TestProject::start().await;
    let foreign_location = project.create_other_project().await.create_location().await;
    let edit = build_edit(
        &foreign_location,
        json!({ "projectId": project.driller.project_id }),
    );

    assert_rejected(&project.driller, edit, "project_forbidden").await;
}

#[tokio::test]
async fn a_push_that_writes_rows_leaves_a_rejected_foreign_row_in_its_project() {
    let project = TestProject::start().await;
    let other_project = project.create_other_project().await;
    let foreign_location = other_project.create_location().await;
    // The edit puts the foreign row's version above the cursor of the driller's project.
    let foreign_edit = build_edit(&foreign_location, json!({ "locId": "BH2" }));
    other_project.push_mutations(&[foreign_edit]).await;
    let location = project.driller.create_location().await;
    let expected_page = other_project.pull_page(0).await;
    let patch = json!({ "projectId": project.driller.project_id });

    let response = project
        .driller
        .push_mutations(&[
            build_edit(&foreign_location, patch),
            build_creation(&build_record(&location)),
        ])
        .await;

    assert_eq!(response["acceptedCount"], 1);
    assert_eq!(other_project.pull_page(0).await, expected_page);
}

#[tokio::test]
async fn rejects_a_parent_in_another_project() {
    let project = TestProject::start().await;
    let foreign_location = project.create_other_project().await.create_location().await;

    for child in [
        build_record(&foreign_location),
        build_photo(&foreign_location),
    ] {
        let child = patch_row(&child, json!({ "projectId": project.driller.project_id }));
        assert_rejected(
            &project.driller,
            build_creation(&child),
            "project_forbidden",
        )
        .await;
    }
}

#[tokio::test]
async fn rejects_the_id_of_a_row_of_another_type() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    let record = patch_row(&build_record(&location), json!({ "id": location["id"] }));

    assert_rejected(&project.driller, build_creation(&record), "invalid_request").await;
}

async fn assert_rejected(device: &Device, mutation: Value, expected_code: &str) {
    let page_before = device.pull_page(0).await;
    let response = device.push_mutations(&[mutation]).await;
    assert_eq!(
        response["rejections"][0]["error"]["code"], expected_code,
        "{response}"
    );
    assert_eq!(device.pull_page(0).await, page_before);
}
