"""Downloads from addresses that staff or a feed supplied, and that are therefore not trusted."""

import asyncio
import socket
from collections.abc import Mapping
from dataclasses import dataclass

import httpx2

from tilia.core.language import LocalizedText
from tilia.core.settings import get_settings
from tilia.imports.errors import FetchError
from tilia.imports.feeds.addresses import is_public_address

MAX_REDIRECT_COUNT = 5

INVALID_ADDRESS = LocalizedText(
    en="The address, or one that it redirects to, is not a valid HTTP or HTTPS address.",
    cs="Adresa nebo cíl jejího přesměrování není platná adresa HTTP či HTTPS.",
)
UNKNOWN_HOST = LocalizedText(
    en="The server {host} was not found.", cs="Server {host} se nepodařilo najít."
)
PRIVATE_ADDRESS = LocalizedText(
    en="{host} is a private address. The operator can allow it in FEED_ALLOWED_HOSTS.",
    cs="{host} je soukromá adresa. Provozovatel ji může povolit ve FEED_ALLOWED_HOSTS.",
)
TOO_MANY_REDIRECTS = LocalizedText(
    en="The address redirects more than {limit} times.",
    cs="Adresa přesměrovává více než {limit}krát.",
)
UNEXPECTED_STATUS = LocalizedText(
    en="The server answered with status {status}.", cs="Server odpověděl stavem {status}."
)
RESPONSE_TOO_LARGE = LocalizedText(
    en="The response is larger than the limit of {limit} MB.",
    cs="Odpověď je větší než limit {limit} MB.",
)
TIMED_OUT = LocalizedText(
    en="The server did not answer within {seconds} seconds.",
    cs="Server neodpověděl do {seconds} sekund.",
)
CONNECTION_FAILED = LocalizedText(
    en="The connection to the server failed ({cause}).",
    cs="Spojení se serverem selhalo ({cause}).",
)


@dataclass(frozen=True)
class FetchLimits:
    max_megabytes: int
    # For the whole download with its redirects, so that a trickle of bytes cannot outlast it.
    timeout_seconds: float


@dataclass(frozen=True)
class Download:
    # None when a conditional request found no change.
    content: bytes | None
    etag: str | None
    last_modified: str | None


async def resolve_allowed_addresses(url: httpx2.URL) -> list[str]:
    if url.scheme not in {"http", "https"} or not url.host or (url.port or 0) not in range(2**16):
        raise FetchError(INVALID_ADDRESS)
    try:
        results = await asyncio.get_running_loop().getaddrinfo(
            url.raw_host, None, type=socket.SOCK_STREAM
        )
    except OSError as error:
        raise FetchError(UNKNOWN_HOST, host=url.host) from error
    addresses = list(dict.fromkeys(str(socket_address[0]) for *_, socket_address in results))
    is_allowed_host = url.host in map(str.lower, get_settings().feed_allowed_hosts)
    if not is_allowed_host and not all(map(is_public_address, addresses)):
        raise FetchError(PRIVATE_ADDRESS, host=url.host)
    return addresses


async def send_request(
    client: httpx2.AsyncClient, url: httpx2.URL, headers: Mapping[str, str]
) -> httpx2.Response:
    """Connect to a checked address, not to the name, which could resolve differently next time."""

    async def send_to_address(address: str) -> httpx2.Response:
        request = client.build_request(
            "GET",
            url.copy_with(host=address),
            headers={**headers, "Host": url.netloc.decode()},
            # The certificate is verified against this name.
            extensions={"sni_hostname": url.raw_host.decode()},
        )
        return await client.send(request, stream=True)

    *first_addresses, last_address = await resolve_allowed_addresses(url)
    for address in first_addresses:
        try:
            return await send_to_address(address)
        except (httpx2.ConnectError, httpx2.ConnectTimeout):
            continue
    return await send_to_address(last_address)


async def read_download(response: httpx2.Response, limits: FetchLimits) -> Download:
    validators = [response.headers.get(name) for name in ("etag", "last-modified")]
    etag, last_modified = (value if value and value.isascii() else None for value in validators)
    if response.status_code == httpx2.codes.NOT_MODIFIED:
        return Download(None, etag, last_modified)
    if response.status_code != httpx2.codes.OK:
        raise FetchError(UNEXPECTED_STATUS, status=response.status_code)
    content = bytearray()
    # The chunks are decompressed, and bounded in size.
    async for chunk in response.aiter_bytes():
        content += chunk
        if len(content) > limits.max_megabytes * 2**20:
            raise FetchError(RESPONSE_TOO_LARGE, limit=limits.max_megabytes)
    return Download(bytes(content), etag, last_modified)


async def follow_redirects(
    url: httpx2.URL, limits: FetchLimits, headers: Mapping[str, str]
) -> Download:
    for _ in range(MAX_REDIRECT_COUNT + 1):
        # One client for each hop: hosts that share an address must not share a TLS connection.
        # A proxy from the environment would bypass the address check.
        async with httpx2.AsyncClient(
            trust_env=False,
            timeout=httpx2.Timeout(None, connect=limits.timeout_seconds / 3),
            headers={"User-Agent": "Tilia"},
        ) as client:
            response = await send_request(client, url, headers)
            try:
                if not response.has_redirect_location:
                    return await read_download(response, limits)
            finally:
                await response.aclose()
        url = url.join(response.headers["location"])
    raise FetchError(TOO_MANY_REDIRECTS, limit=MAX_REDIRECT_COUNT)


async def fetch_url(
    url: str, limits: FetchLimits, headers: Mapping[str, str] | None = None
) -> Download:
    try:
        async with asyncio.timeout(limits.timeout_seconds):
            return await follow_redirects(httpx2.URL(url), limits, headers or {})
    except (TimeoutError, httpx2.TimeoutException) as error:
        raise FetchError(TIMED_OUT, seconds=limits.timeout_seconds) from error
    except (httpx2.InvalidURL, ValueError) as error:
        raise FetchError(INVALID_ADDRESS) from error
    except (httpx2.HTTPError, OSError) as error:
        raise FetchError(CONNECTION_FAILED, cause=type(error).__name__) from error
