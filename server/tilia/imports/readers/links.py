"""Web addresses as content management systems publish them."""

from urllib.parse import urljoin


def repair_url(url: str) -> str:
    """Undo a doubly escaped `&` and encode spaces.

    `html.unescape` would also turn the parameter in `?a=1&copy=2` into `©`.
    """
    return url.strip().replace("&amp;", "&").replace(" ", "%20")


def resolve_url(url: str, base_url: str | None) -> str:
    """Return `url` relative to `base_url`. A malformed one is left for the schema to reject."""
    try:
        return urljoin(base_url or "", repair_url(url))
    except ValueError:
        return url
