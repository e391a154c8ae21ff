//! Invitation and password reset codes, such as `K7MX-4TQD-9WHC`.

use std::fmt;

use super::secret::hash_secret;
use crate::error::{ApiError, ApiResult, ErrorCode};

/// Omits the characters that are mistaken for each other: 0 O, 1 I L, 2 Z, 5 S, 8 B and U V.
const ALPHABET: &[u8] = b"34679ACDEFGHJKMNPQRTWXY";
const GROUP_LENGTH: usize = 4;
const CODE_LENGTH: usize = 3 * GROUP_LENGTH;

/// Holds exactly `CODE_LENGTH` characters of `ALPHABET`, so it needs no escaping in HTML or a URL.
pub struct OneTimeCode(String);

impl OneTimeCode {
    pub fn generate() -> Self {
        let pick_character = || char::from(ALPHABET[rand::random_range(0..ALPHABET.len())]);
        Self(
            std::iter::repeat_with(pick_character)
                .take(CODE_LENGTH)
                .collect(),
        )
    }

    /// Ignores case, spaces and punctuation.
    pub fn parse(value: &str) -> ApiResult<Self> {
        let mut code = value.to_ascii_uppercase();
        code.retain(char::is_alphanumeric);
        if code.len() != CODE_LENGTH || !code.bytes().all(|byte| ALPHABET.contains(&byte)) {
            return Err(build_invalid_code_error());
        }
        Ok(Self(code))
    }

    pub fn to_hash(&self) -> Vec<u8> {
        hash_secret(&self.0)
    }

    pub fn first_group(&self) -> &str {
        &self.0[..GROUP_LENGTH]
    }
}

impl fmt::Display for OneTimeCode {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let (second_group, third_group) = self.0[GROUP_LENGTH..].split_at(GROUP_LENGTH);
        write!(
            formatter,
            "{}-{second_group}-{third_group}",
            self.first_group()
        )
    }
}

pub fn build_invalid_code_error() -> ApiError {
    ApiError::new(ErrorCode::InvalidCode, "code is unknown, used or expired")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parse_ignores_case_spaces_and_dashes() {
        let code = OneTimeCode::parse(" k7mx 4tqd–9WHC\n").unwrap();
        assert_eq!(code.to_string(), "K7MX-4TQD-9WHC");
    }

    #[test]
    fn parse_rejects_a_wrong_length_or_character() {
        for value in [
            "",
            "K7MX-4TQD",
            "K7MX-4TQD-9WHCC",
            "K7MX-4TQD-9WH0",
            "K7MÉ-4TQD-9WH",
        ] {
            assert!(OneTimeCode::parse(value).is_err(), "{value}");
        }
    }
}
