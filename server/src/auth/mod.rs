pub mod current_user;
pub mod secret;
pub mod types;
