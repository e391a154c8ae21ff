use reqwest::multipart::{Form, Part};
use reqwest::{RequestBuilder, header};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use super::route_table::Caller;
use crate::support::{ApiClient, PASSWORD, TestApp, TestUser, generate_email, send_request};

const JPEG_IMAGE: &[u8] = b"\xFF\xD8\xFF\xD9";
const TIMESTAMP: &str = "2026-03-02T09:00:00.000Z";

/// An organisation with one of each resource, and a valid request for each route.
pub struct Fixture {
    app: TestApp,
    admin: TestUser,
    /// The target of the account routes; never the caller.
    target_user: TestUser,
    reset_code: String,
    invitation_code: String,
    invitation_id: Uuid,
    pack_id: Uuid,
    project_id: Uuid,
    photo_id: Uuid,
}

impl Fixture {
    pub async fn create() -> Self {
        let app = TestApp::start().await;
        let admin = app.create_organization().await;
        let target_user = app.create_user(&admin, "driller").await;
        let reset_request = json!({ "email": target_user.email });
        admin.post("/auth/password-reset", reset_request).await;
        let invited_email = generate_email();
        admin.create_invitation(&invited_email, "driller").await;
        let pack_id = admin.create_published_pack().await;

        let fixture = Self {
            reset_code: app.smtp_sink.receive_code(&target_user.email).await,
            invitation_code: app.smtp_sink.receive_code(&invited_email).await,
            invitation_id: admin.create_invitation(&generate_email(), "driller").await,
            project_id: admin.create_project_on_pack(pack_id, &[]).await,
            photo_id: Uuid::new_v4(),
            pack_id,
            target_user,
            admin,
            app,
        };
        send_request(fixture.build_request(&fixture.admin, "POST /photos"))
            .await
            .into_success();
        fixture
    }

    pub async fn create_client(&self, caller: Caller) -> ApiClient {
        let user = match caller {
            Caller::Anonymous => return self.app.anonymous.clone(),
            Caller::NonMember => {
                self.create_member(self.admin.create_project(&[]).await)
                    .await
            }
            Caller::Member => self.create_member(self.project_id).await,
            Caller::ForeignAdmin => self.app.create_organization().await,
            Caller::Admin => self.admin.clone(),
        };
        ApiClient::clone(&user)
    }

    pub fn build_request(&self, client: &ApiClient, route: &str) -> RequestBuilder {
        let (method, path_template) = route.split_once(' ').unwrap();
        let request =
            client.build_request(method.parse().unwrap(), &self.expand_path(path_template));
        match route {
            "GET /accept-invitation" => request.query(&[("code", &self.invitation_code)]),
            "GET /reset-password" => request.query(&[("code", &self.reset_code)]),
            "GET /sync/pull" => request.query(&[("projectId", self.project_id)]),
            "GET /sync/live" => request
                .header(header::CONNECTION, "upgrade")
                .header(header::UPGRADE, "websocket")
                .header(header::SEC_WEBSOCKET_VERSION, "13")
                .header(header::SEC_WEBSOCKET_KEY, "AAAAAAAAAAAAAAAAAAAAAA=="),
            "POST /photos" => request.multipart(self.build_photo_form()),
            _ => match self.build_json_body(route) {
                Some(body) => request.json(&body),
                None => request,
            },
        }
    }

    async fn create_member(&self, project_id: Uuid) -> TestUser {
        let user = self.app.create_user(&self.admin, "engineer").await;
        let changes = json!({ "projectIds": [project_id] });
        self.admin.update_user(&user, changes).await.into_success();
        user
    }

    fn expand_path(&self, template: &str) -> String {
        let id = match template.split_once("/{id}") {
            None => return template.to_owned(),
            Some(("/invitations", _)) => self.invitation_id,
            Some(("/users", _)) => self.target_user.id,
            Some(("/packs", _)) => self.pack_id,
            Some(("/projects", _)) => self.project_id,
            Some(("/photos", _)) => self.photo_id,
            Some(_) => panic!("the fixture has no resource for {template}"),
        };
        template.replace("{id}", &id.to_string())
    }

    fn build_json_body(&self, route: &str) -> Option<Value> {
        let user = &self.target_user;
        Some(match route {
            "POST /auth/sign-in" => json!({ "email": user.email, "password": PASSWORD }),
            "POST /auth/refresh" | "POST /auth/sign-out" => {
                json!({ "refreshToken": user.refresh_token })
            }
            "POST /auth/password-reset" => json!({ "email": self.admin.email }),
            "POST /auth/password-reset/confirm" => {
                json!({ "code": self.reset_code, "password": PASSWORD })
            }
            "POST /invitations/accept" => {
                json!({ "code": self.invitation_code, "displayName": "Jo", "password": PASSWORD })
            }
            "POST /invitations" => json!({ "email": generate_email(), "role": "admin" }),
            "PATCH /users/{id}" => json!({ "role": "admin" }),
            "POST /packs" => json!({ "name": "New", "profiles": [], "rules": [] }),
            "PUT /packs/{id}" => {
                json!({ "revision": 2, "name": "New", "profiles": [], "rules": [] })
            }
            "POST /projects" => {
                json!({ "code": "P02", "name": "New", "packId": self.pack_id, "crs": "local" })
            }
            "PATCH /projects/{id}" => json!({ "name": "Renamed" }),
            "POST /projects/{id}/pack-version" => json!({ "version": 1 }),
            "POST /sync/push" => json!({
                "projectId": self.project_id,
                "sentAt": TIMESTAMP,
                "locations": [],
                "records": [],
                "photos": [],
            }),
            _ => return None,
        })
    }

    fn build_photo_form(&self) -> Form {
        let metadata = json!({
            "id": self.photo_id,
            "projectId": self.project_id,
            "parentType": "location",
            "parentId": Uuid::new_v4(),
            "sha256": hex::encode(Sha256::digest(JPEG_IMAGE)),
            "caption": "",
            "takenAt": TIMESTAMP,
            "deleted": false,
            "updatedAt": TIMESTAMP,
            "updatedBy": self.admin.id,
        });
        Form::new()
            .text("metadata", metadata.to_string())
            .part("file", Part::bytes(JPEG_IMAGE).file_name("photo.jpg"))
    }
}
