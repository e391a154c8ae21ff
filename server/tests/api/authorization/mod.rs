//! Calls every route as every kind of caller.

mod fixture;
mod route_table;

use std::collections::BTreeSet;

use serde_json::{Value, json};

use crate::support::TestApp;
use fixture::Fixture;
use route_table::{Access, Caller, ROUTES};

#[test]
fn the_route_table_lists_exactly_the_routes_of_the_openapi_document() {
    let listed_routes: BTreeSet<_> = ROUTES.iter().map(|(route, _)| route.to_string()).collect();

    assert_eq!(listed_routes, find_documented_routes(|_| true));
}

#[test]
fn every_route_documents_the_error_body() {
    let routes = find_documented_routes(|operation| operation["responses"]["default"].is_null());

    assert_eq!(routes, BTreeSet::new());
}

#[test]
fn exactly_the_protected_routes_document_the_bearer_scheme() {
    let protected_routes: BTreeSet<_> = ROUTES
        .iter()
        .filter(|(_, access)| *access != Access::Public)
        .map(|(route, _)| route.to_string())
        .collect();

    let bearer_security = json!([{ "bearer": [] }]);
    let routes = find_documented_routes(|operation| operation["security"] == bearer_security);

    assert_eq!(routes, protected_routes);
}

#[tokio::test]
async fn an_anonymous_caller_reaches_only_public_routes() {
    assert_route_access(Caller::Anonymous).await;
}

#[tokio::test]
async fn a_non_member_reaches_no_project_data() {
    assert_route_access(Caller::NonMember).await;
}

#[tokio::test]
async fn a_member_reaches_project_data_but_no_admin_route() {
    assert_route_access(Caller::Member).await;
}

#[tokio::test]
async fn a_foreign_admin_reaches_no_resource_of_the_organization() {
    assert_route_access(Caller::ForeignAdmin).await;
}

/// Also shows that the requests that other callers are refused are valid.
#[tokio::test]
async fn an_admin_reaches_every_route() {
    assert_route_access(Caller::Admin).await;
}

#[tokio::test]
async fn authorization_is_checked_before_the_body() {
    let app = TestApp::start().await;
    let admin = app.create_organization().await;
    let driller = app.create_user(&admin, "driller").await;

    assert_eq!(app.anonymous.post_without_body("/packs").await.status, 401);
    assert_eq!(driller.post_without_body("/packs").await.status, 403);
}

async fn assert_route_access(caller: Caller) {
    let fixture = Fixture::create().await;
    let client = fixture.create_client(caller).await;

    for (route, access) in ROUTES {
        let response = fixture.build_request(&client, route).send().await.unwrap();
        let status = response.status().as_u16();
        match access.get_expected_error(caller) {
            None => assert!(status < 300, "{route}: {:?}", response.text().await),
            Some((expected_status, expected_code)) => {
                assert_eq!(status, expected_status, "{route}");
                let body: Value = response.json().await.unwrap();
                assert_eq!(body["code"], expected_code, "{route}");
            }
        }
    }
}

/// Returns "METHOD /path" for each OpenAPI operation that satisfies `predicate`.
fn find_documented_routes(predicate: impl Fn(&Value) -> bool) -> BTreeSet<String> {
    let document = json!(rockhead_server::routes::build_openapi());
    let mut routes = BTreeSet::new();
    for (path, operations) in document["paths"].as_object().unwrap() {
        for (method, operation) in operations.as_object().unwrap() {
            if predicate(operation) {
                routes.insert(format!("{} {path}", method.to_uppercase()));
            }
        }
    }
    routes
}
