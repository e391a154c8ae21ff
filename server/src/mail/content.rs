use url::Url;

use crate::auth::one_time_code::OneTimeCode;
use crate::invitations::queries::IssuedInvitation;
use crate::link_pages::{INVITATION_PAGE, PASSWORD_RESET_PAGE};
use crate::password_resets::queries::RESET_LIFETIME_MINUTES;

pub struct MailContent {
    pub subject: String,
    pub body: String,
}

pub fn render_invitation(public_url: &Url, invitation: &IssuedInvitation) -> MailContent {
    MailContent {
        subject: format!("Join {} on Rockhead", invitation.org_name),
        body: format!(
            include_str!("invitation.txt"),
            org_name = invitation.org_name,
            link = INVITATION_PAGE.build_link(public_url, &invitation.code),
            code = invitation.code,
            expiry_date = invitation.expires_at.format("%-d %B %Y"),
        ),
    }
}

pub fn render_password_reset(public_url: &Url, code: &OneTimeCode) -> MailContent {
    MailContent {
        subject: "Reset your Rockhead password".to_owned(),
        body: format!(
            include_str!("password_reset.txt"),
            link = PASSWORD_RESET_PAGE.build_link(public_url, code),
            code = code,
            lifetime_minutes = RESET_LIFETIME_MINUTES,
        ),
    }
}
