//! Input rules that several resources share.

use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_NAME_LENGTH: usize = 200;
const MAX_EMAIL_LENGTH: usize = 254;

/// A syntactically valid address, trimmed and in lower case.
pub struct Email(String);

impl Email {
    pub fn parse(value: &str) -> ApiResult<Self> {
        let email = normalize_email(value);
        if email.len() > MAX_EMAIL_LENGTH || email.parse::<lettre::Address>().is_err() {
            return Err(ApiError::new(
                ErrorCode::InvalidRequest,
                "email is not a valid address",
            ));
        }
        Ok(Self(email))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

pub fn normalize_email(value: &str) -> String {
    value.trim().to_lowercase()
}

/// Returns `value` trimmed, if it is one non-empty line. `parameter` names it in the error.
pub fn parse_name<'a>(parameter: &str, value: &'a str) -> ApiResult<&'a str> {
    let name = value.trim();
    if name.is_empty() || name.chars().count() > MAX_NAME_LENGTH || name.contains(char::is_control)
    {
        return Err(ApiError::new(
            ErrorCode::InvalidRequest,
            format!(
                "{parameter} must have 1 to {MAX_NAME_LENGTH} characters and no control character"
            ),
        ));
    }
    Ok(name)
}
