//! Identifies the client of a request that may have passed through proxies.

use std::future::{Ready, ready};
use std::net::{IpAddr, SocketAddr};

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header, web};
use ipnet::{IpNet, Ipv6Net};

use crate::error::{ApiError, ApiResult};

/// One IPv6 subscriber controls every address of a /64.
const IPV6_CLIENT_PREFIX_LENGTH: u8 = 64;

pub struct TrustedProxies(pub Vec<IpNet>);

/// The client's IPv4 address or IPv6 /64.
#[derive(Clone, Copy)]
pub struct ClientNetwork(pub IpNet);

impl FromRequest for ClientNetwork {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(read_client_network(request).map(Self))
    }
}

fn read_client_network(request: &HttpRequest) -> ApiResult<IpNet> {
    let proxies = request
        .app_data::<web::Data<TrustedProxies>>()
        .ok_or_else(|| ApiError::from_internal("TrustedProxies is missing from app data"))?;
    let peer = request
        .peer_addr()
        .ok_or_else(|| ApiError::from_internal("the connection has no peer address"))?;
    let forwarded_for: Vec<_> = request
        .headers()
        .get_all(header::X_FORWARDED_FOR)
        .map(|value| String::from_utf8_lossy(value.as_bytes()))
        .collect();
    Ok(resolve_client_network(
        peer.ip(),
        &forwarded_for.join(","),
        &proxies.0,
    ))
}

/// Reads `forwarded_for` from the right for as long as a trusted proxy wrote the entry.
/// The client controls everything further left.
fn resolve_client_network(peer: IpAddr, forwarded_for: &str, proxies: &[IpNet]) -> IpNet {
    let mut hops = forwarded_for.rsplit(',').map_while(parse_hop);
    let mut address = peer.to_canonical();
    while proxies.iter().any(|proxy| proxy.contains(&address))
        && let Some(hop) = hops.next()
    {
        address = hop.to_canonical();
    }
    match address {
        IpAddr::V4(_) => address.into(),
        IpAddr::V6(address) => Ipv6Net::new_assert(address, IPV6_CLIENT_PREFIX_LENGTH)
            .trunc()
            .into(),
    }
}

/// Some proxies append the client's port to its address.
fn parse_hop(entry: &str) -> Option<IpAddr> {
    let entry = entry.trim();
    match entry.parse::<SocketAddr>() {
        Ok(socket_address) => Some(socket_address.ip()),
        Err(_) => entry.parse().ok(),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_to_string(peer: &str, forwarded_for: &str) -> String {
        let proxies = ["10.0.0.0/8".parse().unwrap()];
        resolve_client_network(peer.parse().unwrap(), forwarded_for, &proxies).to_string()
    }

    #[test]
    fn the_header_of_an_untrusted_peer_is_ignored() {
        assert_eq!(resolve_to_string("192.0.2.1", "192.0.2.9"), "192.0.2.1/32");
    }

    #[test]
    fn the_client_is_the_last_entry_that_is_not_a_trusted_proxy() {
        let forwarded_for = "192.0.2.9, 192.0.2.1:4711, 10.0.0.2";
        assert_eq!(resolve_to_string("10.0.0.1", forwarded_for), "192.0.2.1/32");
    }

    #[test]
    fn an_ipv6_client_is_identified_by_its_prefix() {
        assert_eq!(resolve_to_string("2001:db8::7", ""), "2001:db8::/64");
    }
}
