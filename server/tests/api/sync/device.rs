//! A project with three signed-in devices, and the sync calls of one device.

use chrono::Utc;
use serde_json::{Value, json};
use uuid::Uuid;

use super::rows::{build_creation, build_location, build_record, detect_row_type, format_time};
use crate::support::{ApiResponse, TestApp, TestUser};

pub struct TestProject {
    pub app: TestApp,
    pub admin: Device,
    pub driller: Device,
    pub engineer: Device,
}

pub struct Device {
    pub user: TestUser,
    pub project_id: Uuid,
}

impl TestProject {
    pub async fn start() -> Self {
        Self::create(TestApp::start().await).await
    }

    pub async fn create(app: TestApp) -> Self {
        let admin = app.create_organization().await;
        let driller = app.create_user(&admin, "driller").await;
        let engineer = app.create_user(&admin, "engineer").await;
        let project_id = admin.create_project(&[&driller, &engineer]).await;
        let [admin, driller, engineer] =
            [admin, driller, engineer].map(|user| Device { user, project_id });
        Self {
            app,
            admin,
            driller,
            engineer,
        }
    }

    /// Returns the engineer's device in a new project, of which the driller is not a member.
    pub async fn create_other_project(&self) -> Device {
        let user = self.engineer.user.clone();
        let project_id = self.admin.user.create_project(&[&user]).await;
        Device { user, project_id }
    }
}

impl Device {
    pub fn build_push_body(&self, mutations: &[Value]) -> Value {
        let select_mutations = |row_type: &str| -> Vec<&Value> {
            mutations
                .iter()
                .filter(|mutation| detect_row_type(&mutation["after"]) == row_type)
                .collect()
        };
        json!({
            "projectId": self.project_id,
            "sentAt": format_time(Utc::now()),
            "locations": select_mutations("location"),
            "records": select_mutations("record"),
            "photos": select_mutations("photo"),
        })
    }

    pub async fn push_mutations(&self, mutations: &[Value]) -> Value {
        self.send_push(self.build_push_body(mutations))
            .await
            .into_success()
    }

    pub async fn send_push(&self, body: Value) -> ApiResponse {
        self.user.post("/sync/push", body).await
    }

    pub async fn create_row(&self, row: Value) -> Value {
        let response = self.push_mutations(&[build_creation(&row)]).await;
        assert_eq!(response["acceptedCount"], 1, "{response}");
        row
    }

    pub async fn create_location(&self) -> Value {
        self.create_row(build_location(self)).await
    }

    /// Creates a record in a new location.
    pub async fn create_record(&self) -> Value {
        self.create_row(build_record(&self.create_location().await))
            .await
    }

    pub async fn send_pull(&self, query: &str) -> ApiResponse {
        self.user
            .get(&format!("/sync/pull?projectId={}&{query}", self.project_id))
            .await
    }

    pub async fn pull_page(&self, cursor: i64) -> Value {
        self.send_pull(&format!("cursor={cursor}"))
            .await
            .into_success()
    }

    /// Returns the server's current state of `row`.
    pub async fn pull_row(&self, row: &Value) -> Value {
        let page = self.pull_page(0).await;
        let rows = page[format!("{}s", detect_row_type(row))]
            .as_array()
            .unwrap();
        rows.iter()
            .find(|candidate| candidate["id"] == row["id"])
            .expect("the pull lacks the row")
            .clone()
    }

    pub async fn get_history(&self, query: &str) -> Value {
        self.user
            .get(&format!("/projects/{}/history?{query}", self.project_id))
            .await
            .into_success()
    }
}

pub fn count_items(array: &Value) -> usize {
    array.as_array().unwrap().len()
}
