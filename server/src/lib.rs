//! The Rockhead API: accounts, configuration packs, projects, sync and photos.

pub mod auth;
pub mod error;
pub mod health;
pub mod packs;
pub mod projects;
pub mod routes;
pub mod sync;
pub mod users;
