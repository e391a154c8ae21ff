//! The Rockhead API: accounts, configuration packs, projects, sync and photos.

mod auth;
mod cleanup;
pub mod configuration;
pub mod database;
pub mod error;
mod health;
mod invitations;
mod link_pages;
mod mail;
mod optional_json;
pub mod organizations;
mod packs;
mod password_resets;
pub mod photos;
mod projects;
mod request_errors;
pub mod routes;
pub mod startup;
pub mod sync;
pub mod telemetry;
mod users;
pub mod validation;
