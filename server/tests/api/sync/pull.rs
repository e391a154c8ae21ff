use std::cell::Cell;
use std::collections::HashSet;

use futures_util::future::join_all;
use reqwest::{Method, header};
use serde_json::json;

use super::device::{Device, TestProject, count_items};
use super::rows::{build_location, build_record_creations};
use crate::support::read_id;

#[tokio::test]
async fn an_empty_project_returns_an_empty_page() {
    let project = TestProject::start().await;
    let expected = json!({
        "locations": [], "records": [], "photos": [], "conflicts": [],
        "cursor": 0, "checkpoint": null, "hasMore": false,
    });

    assert_eq!(project.driller.send_pull("").await.into_success(), expected);
}

#[tokio::test]
async fn returns_only_rows_changed_after_the_cursor() {
    let project = TestProject::start().await;
    project.driller.create_location().await;
    let second_location = project.driller.create_location().await;

    assert_eq!(
        project.engineer.pull_page(1).await["locations"],
        json!([second_location])
    );
}

#[tokio::test]
async fn returns_1000_rows_to_a_page() {
    let project = TestProject::start().await;
    let location = build_location(&project.driller);
    for count in [1000, 5] {
        project
            .driller
            .push_mutations(&build_record_creations(&location, count))
            .await;
    }

    assert_eq!(list_page_sizes(&project.engineer).await, [1000, 5]);
}

#[tokio::test]
async fn a_page_of_large_rows_ends_early_and_the_next_one_continues() {
    let project = TestProject::start().await;
    let location = build_location(&project.driller);
    for _ in 0..2 {
        let mut mutations = build_record_creations(&location, 40);
        for mutation in &mut mutations {
            mutation["after"]["values"]["description"] = json!("x".repeat(60_000));
        }
        project.driller.push_mutations(&mutations).await;
    }

    assert_eq!(list_page_sizes(&project.engineer).await, [70, 10]);
}

#[tokio::test]
async fn a_page_is_gzipped_only_for_a_client_that_accepts_gzip() {
    let project = TestProject::start().await;
    let path = format!("/sync/pull?projectId={}", project.driller.project_id);
    let client = reqwest::Client::builder().no_proxy().no_gzip();
    let client = client.build().unwrap();

    for (accepted_encoding, is_gzipped) in [("br, gzip", true), ("identity", false)] {
        let request = project.driller.user.build_request(Method::GET, &path);
        let request = request.header(header::ACCEPT_ENCODING, accepted_encoding);
        let response = client.execute(request.build().unwrap()).await.unwrap();

        let body = response.bytes().await.unwrap();
        assert_eq!(body.starts_with(&[0x1f, 0x8b]), is_gzipped);
    }
}

#[tokio::test]
async fn refuses_a_negative_cursor() {
    let project = TestProject::start().await;

    project
        .driller
        .send_pull("cursor=-1")
        .await
        .assert_error(400, "invalid_request");
}

#[tokio::test]
async fn a_polling_reader_misses_no_row_of_50_concurrent_writers() {
    let project = TestProject::start().await;
    let location = project.driller.create_location().await;
    let active_writer_count = Cell::new(50);
    let writers = join_all((0..50).map(|_| async {
        for _ in 0..4 {
            project
                .driller
                .push_mutations(&build_record_creations(&location, 3))
                .await;
        }
        active_writer_count.update(|count| count - 1);
    }));
    let reader = async {
        let (mut record_ids, mut cursor) = (HashSet::new(), 0);
        loop {
            let is_last_poll = active_writer_count.get() == 0;
            let page = project.engineer.pull_page(cursor).await;
            record_ids.extend(page["records"].as_array().unwrap().iter().map(read_id));
            cursor = page["cursor"].as_i64().unwrap();
            if is_last_poll {
                return record_ids;
            }
        }
    };

    let (_, record_ids) = tokio::join!(writers, reader);

    assert_eq!(record_ids.len(), 50 * 4 * 3);
}

async fn list_page_sizes(device: &Device) -> Vec<usize> {
    let (mut page_sizes, mut cursor) = (Vec::new(), 0);
    loop {
        let page = device.pull_page(cursor).await;
        page_sizes.push(count_items(&page["records"]));
        cursor = page["cursor"].as_i64().unwrap();
        if page["hasMore"] == false {
            return page_sizes;
        }
    }
}
