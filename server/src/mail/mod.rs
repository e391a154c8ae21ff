//! Outgoing mail: a job queue in PostgreSQL and the worker that delivers it over SMTP.

mod content;
pub mod queue;
mod worker;

pub use worker::MailWorker;
