"""Field types that convert between stored media paths and public URLs."""

from typing import Annotated

from pydantic import AfterValidator, Field

from tilia.core.schemas import Text
from tilia.core.settings import get_settings
from tilia.media.images import get_thumbnail_path
from tilia.media.storage import MEDIA_PREFIX


def build_media_url(reference: str) -> str:
    is_stored = reference.startswith(MEDIA_PREFIX)
    return get_settings().public_base_url + reference if is_stored else reference


def parse_media_url(url: str) -> str:
    """Store this server's own files by path, so that they survive a change of PUBLIC_BASE_URL."""
    base_url = get_settings().public_base_url
    return url.removeprefix(base_url) if url.startswith(base_url + MEDIA_PREFIX) else url


# For responses.
MediaUrl = Annotated[str, AfterValidator(build_media_url)]
ThumbnailUrl = Annotated[str, AfterValidator(get_thumbnail_path), AfterValidator(build_media_url)]

# For requests: an uploaded image's URL or media path, or an external URL.
ImageReference = Annotated[
    Text,
    Field(max_length=2000, pattern=r"^(https?://[^\s\x00]+|/media/images/[0-9a-f]{32}\.jpg)$"),
    AfterValidator(parse_media_url),
]
