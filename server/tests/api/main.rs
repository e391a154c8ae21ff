//! API tests. Each runs the real binary on its own database of the server in `DATABASE_URL`.

mod authorization;
mod http;
mod invitations;
mod mail;
mod operations;
mod organization_isolation;
mod packs;
mod password_resets;
mod photos;
mod projects;
mod sessions;
mod support;
mod sync;
mod throttling;
mod users;
