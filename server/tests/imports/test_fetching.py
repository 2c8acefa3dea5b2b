import gzip

import pytest

from tilia.core.settings import get_settings
from tilia.imports.errors import FetchError
from tilia.imports.feeds.addresses import is_public_address
from tilia.imports.feeds.fetching import FetchLimits, fetch_url

LIMITS = FetchLimits(max_megabytes=1, timeout_seconds=20)
OVERSIZED_CONTENT = bytes(2**20 + 1)


# These addresses are only classified. Every request of this module goes to `feed_server`.
@pytest.mark.parametrize(
    "address",
    [
        *("127.0.0.1", "0.0.0.0", "10.1.2.3", "172.16.0.1", "192.168.1.1", "169.254.0.1"),
        *("100.64.0.1", "224.0.0.1", "255.255.255.255", "::", "::1", "fe80::1", "fd00::1"),
        *("fec0::1", "ff0e::1", "::ffff:10.0.0.1", "::10.0.0.1", "64:ff9b::a00:1", "2002:a00:1::"),
    ],
)
def test_is_public_address_refuses_private_and_special_addresses(address):
    assert not is_public_address(address)


@pytest.mark.parametrize("address", ["93.184.216.34", "2a00:1::1", "::ffff:93.184.216.34"])
def test_is_public_address_accepts_global_addresses(address):
    assert is_public_address(address)


async def test_fetch_url_refuses_loopback_without_connecting(feed_server, monkeypatch):
    monkeypatch.setattr(get_settings(), "feed_allowed_hosts", [])

    with pytest.raises(FetchError, match="private address"):
        await fetch_url(feed_server.serve_content("/feed"), LIMITS)

    assert feed_server.requests == []


async def test_fetch_url_checks_the_target_of_a_redirect(feed_server):
    # The same server under a name that the operator has not allowed.
    target_url = feed_server.serve_content("/internal").replace("127.0.0.1", "localhost")
    url = feed_server.serve_content("/feed", status=302, headers={"Location": target_url})

    with pytest.raises(FetchError, match="localhost is a private address"):
        await fetch_url(url, LIMITS)

    assert [request.path for request in feed_server.requests] == ["/feed"]


async def test_fetch_url_follows_an_allowed_redirect(feed_server):
    feed_server.serve_content("/moved", "content")
    url = feed_server.serve_content("/feed", status=301, headers={"Location": "/moved"})

    assert (await fetch_url(url, LIMITS)).content == b"content"


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        ({"status": 302, "headers": {"Location": "/feed"}}, "redirects more than 5 times"),
        ({"status": 302, "headers": {"Location": "about:blank"}}, "not a valid HTTP"),
        ({"status": 503}, "status 503"),
        ({"content": "cut", "headers": {"Content-Length": "100"}}, "connection .* failed"),
        ({"content": OVERSIZED_CONTENT}, "limit of 1 MB"),
        (
            {"content": gzip.compress(OVERSIZED_CONTENT), "headers": {"Content-Encoding": "gzip"}},
            "limit of 1 MB",
        ),
    ],
)
async def test_fetch_url_names_the_cause_of_a_failure(feed_server, response, expected_message):
    with pytest.raises(FetchError, match=expected_message):
        await fetch_url(feed_server.serve_content("/feed", **response), LIMITS)


async def test_fetch_url_times_out_on_a_stalled_body(feed_server):
    url = feed_server.serve_content("/feed", "<rss", is_stalled=True)

    with pytest.raises(FetchError, match="did not answer"):
        await fetch_url(url, FetchLimits(max_megabytes=1, timeout_seconds=0.3))
