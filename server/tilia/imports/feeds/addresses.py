"""Which IP addresses a feed may be fetched from."""

from ipaddress import IPv4Address, IPv6Address, IPv6Network, ip_address

GLOBAL_UNICAST_NETWORK = IPv6Network("2000::/3")
NAT64_NETWORK = IPv6Network("64:ff9b::/96")


def get_embedded_address(address: IPv6Address) -> IPv4Address | None:
    """Return the IPv4 address that traffic to `address` ends up at, if any."""
    if address in NAT64_NETWORK:
        return IPv4Address(address.packed[-4:])
    return address.ipv4_mapped or address.sixtofour


def is_public_address(text: str) -> bool:
    address = ip_address(text)
    if isinstance(address, IPv6Address):
        if embedded_address := get_embedded_address(address):
            address = embedded_address
        elif address not in GLOBAL_UNICAST_NETWORK:
            return False
    return address.is_global and not address.is_multicast
