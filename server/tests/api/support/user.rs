use std::ops::Deref;

use serde_json::{Value, json};
use uuid::Uuid;

use super::{ApiClient, ApiResponse};

/// A signed-in user. Dereferences to an [`ApiClient`] that sends their access token.
#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub access_token: String,
    pub refresh_token: String,
    client: ApiClient,
}

impl TestUser {
    pub fn from_session(base_url: &str, session: &Value) -> Self {
        let access_token = session["accessToken"].as_str().unwrap();
        Self {
            id: read_id(&session["user"]),
            email: session["user"]["email"].as_str().unwrap().to_owned(),
            access_token: access_token.to_owned(),
            refresh_token: session["refreshToken"].as_str().unwrap().to_owned(),
            client: ApiClient::new(base_url, Some(access_token)),
        }
    }

    /// Asserts that the server refuses both of this session's tokens.
    pub async fn assert_session_revoked(&self) {
        let response = self.get("/projects").await;
        response.assert_error(401, "unauthenticated");
        let response = self.refresh_session(&self.refresh_token).await;
        response.assert_error(401, "unauthenticated");
    }

    pub async fn update_user(&self, user: &TestUser, changes: Value) -> ApiResponse {
        self.patch(&format!("/users/{}", user.id), changes).await
    }

    pub async fn create_invitation(&self, email: &str, role: &str) -> Uuid {
        let body = json!({ "email": email, "role": role, "projectIds": [] });
        read_id(&self.post("/invitations", body).await.into_success())
    }

    pub async fn create_draft_pack(&self) -> Uuid {
        read_id(
            &self
                .post("/packs", build_pack_definition("Standard"))
                .await
                .into_success(),
        )
    }

    pub async fn create_published_pack(&self) -> Uuid {
        let pack_id = self.create_draft_pack().await;
        self.publish_pack(pack_id).await;
        pack_id
    }

    pub async fn save_pack_draft(&self, pack_id: Uuid, name: &str) -> Value {
        let path = format!("/packs/{pack_id}");
        let mut pack = self.get(&path).await.into_success();
        pack["name"] = json!(name);
        self.put(&path, pack).await.into_success()
    }

    pub async fn publish_pack(&self, pack_id: Uuid) -> Value {
        self.post_without_body(&format!("/packs/{pack_id}/publish"))
            .await
            .into_success()
    }

    /// Creates a project on a new pack.
    pub async fn create_project(&self, members: &[&TestUser]) -> Uuid {
        let pack_id = self.create_published_pack().await;
        self.create_project_on_pack(pack_id, members).await
    }

    pub async fn create_project_on_pack(&self, pack_id: Uuid, members: &[&TestUser]) -> Uuid {
        let body = json!({
            "code": Uuid::new_v4(),
            "name": "Mill Lane",
            "packId": pack_id,
            "crs": "latlong",
            "memberIds": members.iter().map(|member| member.id).collect::<Vec<_>>(),
        });
        read_id(&self.post("/projects", body).await.into_success())
    }
}

impl Deref for TestUser {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

pub fn build_pack_definition(name: &str) -> Value {
    let strata_table = json!({
        "key": "strata",
        "label": "Strata",
        "depthKeys": { "top": "top", "base": "base" },
        "fields": [
            { "key": "top", "label": "Top", "type": "number", "required": true, "order": 0 },
            { "key": "base", "label": "Base", "type": "number", "required": true, "order": 1 },
        ],
    });
    json!({
        "name": name,
        "profiles": [{ "code": "CP", "name": "Cable percussion", "tables": [strata_table] }],
        "rules": [],
    })
}

pub fn read_id(resource: &Value) -> Uuid {
    resource["id"].as_str().unwrap().parse().unwrap()
}
