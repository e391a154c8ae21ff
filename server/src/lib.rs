//! The Rockhead API: accounts, configuration packs, projects, sync and photos.

pub mod auth;
mod cleanup;
pub mod configuration;
pub mod database;
pub mod error;
pub mod health;
pub mod invitations;
mod link_pages;
mod mail;
mod optional_json;
pub mod organizations;
pub mod packs;
mod password_resets;
pub mod photos;
pub mod projects;
mod request_errors;
pub mod routes;
pub mod startup;
pub mod sync;
pub mod telemetry;
pub mod users;
pub mod validation;
