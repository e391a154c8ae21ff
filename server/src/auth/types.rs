use serde::Serialize;
use utoipa::ToSchema;

use crate::users::types::User;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    pub access_token: String,
    pub refresh_token: String,
    pub user: User,
}
