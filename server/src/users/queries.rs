use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::{CrewMember, Role, UpdateUserRequest, User};
use crate::validation::Email;

pub struct NewUser<'a> {
    pub org_id: Uuid,
    pub email: &'a str,
    pub display_name: &'a str,
    pub role: Role,
    pub password_hash: &'a str,
}

pub async fn fetch_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<User> {
    sqlx::query_as!(
        User,
        r#"SELECT users.id, org_id, organizations.name AS org_name, email, display_name,
                  role AS "role: Role", is_active
           FROM users JOIN organizations ON organizations.id = users.org_id
           WHERE users.id = $1"#,
        user_id,
    )
    .fetch_one(executor)
    .await
}

/// Returns the organisation's users by name, or only `user_id` if it is given.
pub async fn fetch_crew_members(
    executor: impl PgExecutor<'_>,
    org_id: Uuid,
    user_id: Option<Uuid>,
) -> sqlx::Result<Vec<CrewMember>> {
    sqlx::query!(
        r#"SELECT users.id, organizations.name AS org_name, email, display_name,
                  role AS "role: Role", is_active,
                  ARRAY(SELECT project_id FROM project_members
                        WHERE user_id = users.id AND removed_at IS NULL
                        ORDER BY project_id) AS "project_ids!"
           FROM users JOIN organizations ON organizations.id = users.org_id
           WHERE org_id = $1 AND ($2::uuid IS NULL OR users.id = $2)
           ORDER BY lower(display_name), email"#,
        org_id,
        user_id,
    )
    .map(|row| CrewMember {
        user: User {
            id: row.id,
            org_id,
            org_name: row.org_name,
            email: row.email,
            display_name: row.display_name,
            role: row.role,
            is_active: row.is_active,
        },
        project_ids: row.project_ids,
    })
    .fetch_all(executor)
    .await
}

pub async fn find_org_id_by_email(
    executor: impl PgExecutor<'_>,
    email: &Email,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("SELECT org_id FROM users WHERE email = $1", email.as_str())
        .fetch_optional(executor)
        .await
}

/// Returns the new user's id, or `None` if the address already has an account.
pub async fn insert_user(
    executor: impl PgExecutor<'_>,
    user: &NewUser<'_>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO users (org_id, email, display_name, role, password_hash)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (email) DO NOTHING
         RETURNING id",
        user.org_id,
        user.email,
        user.display_name,
        user.role as Role,
        user.password_hash,
    )
    .fetch_optional(executor)
    .await
}

pub async fn update_user(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    changes: &UpdateUserRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET role = coalesce($2, role), is_active = coalesce($3, is_active)
         WHERE id = $1",
        user_id,
        changes.role as Option<Role>,
        changes.is_active,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Serializes changes to the organisation's users until the transaction ends.
pub async fn lock_organization(connection: &mut PgConnection, org_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM organizations WHERE id = $1 FOR NO KEY UPDATE",
        org_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn has_active_admin(executor: impl PgExecutor<'_>, org_id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM users WHERE org_id = $1 AND role = 'admin' AND is_active)
           AS "has_active_admin!""#,
        org_id,
    )
    .fetch_one(executor)
    .await
}
