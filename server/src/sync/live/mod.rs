//! Live updates: a committed write notifies every instance, which tells its connected devices.

mod hub;
mod socket;

pub use hub::{CHANGE_CHANNEL, LiveHub};
pub use socket::open_live_socket;
