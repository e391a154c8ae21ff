//! Organisations are created by the operator, from the command line.

use anyhow::{Context, ensure};
use sqlx::PgPool;

use crate::invitations::queries::{IssuedInvitation, issue_invitation_code, upsert_invitation};
use crate::users::queries::find_org_id_by_email;
use crate::users::types::Role;
use crate::validation::{Email, parse_name};

/// Creates an empty organisation and the invitation of its first admin. Sends no mail.
pub async fn create_organization(
    pool: &PgPool,
    name: &str,
    admin_email: &Email,
) -> anyhow::Result<IssuedInvitation> {
    let name = parse_name("name", name)?;
    let mut transaction = pool.begin().await?;
    let existing_org_id = find_org_id_by_email(&mut *transaction, admin_email).await?;
    ensure!(
        existing_org_id.is_none(),
        "a user with email {} already exists",
        admin_email.as_str()
    );

    let org_id = sqlx::query_scalar!(
        "INSERT INTO organizations (name) VALUES ($1) RETURNING id",
        name
    )
    .fetch_one(&mut *transaction)
    .await?;
    let invitation =
        upsert_invitation(&mut *transaction, org_id, admin_email, Role::Admin, &[]).await?;
    let issued_invitation = issue_invitation_code(&mut *transaction, invitation.id)
        .await?
        .context("the new invitation is missing")?;
    transaction.commit().await?;
    Ok(issued_invitation)
}
