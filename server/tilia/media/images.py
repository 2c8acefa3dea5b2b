"""Uploaded images: verified, upright, without metadata, and with a thumbnail."""

import asyncio
import math
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from tempfile import TemporaryFile

from anyio import to_thread
from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.media import errors
from tilia.media.storage import (
    MEDIA_PREFIX,
    delete_file,
    generate_media_path,
    resolve_media_path,
    store_file,
)

MAX_MEGABYTES = 15
MAX_MEGAPIXELS = 50
IMAGE_SIDE_PIXELS = 1600
THUMBNAIL_SIDE_PIXELS = 480

# One thread bounds the memory and CPU that uploads take from reads.
image_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="images")


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    thumbnail_content: bytes


def convert_to_upright_rgba(image: Image.Image) -> Image.Image:
    orientation = image.getexif().get(ExifTags.Base.Orientation)
    if image.mode == "I;16":
        # `convert` clips 16-bit samples to 255 instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    rgba_image = image.convert("RGBA")
    # `exif_transpose` serializes all tags again, which fails on a malformed one.
    rgba_image.info.clear()
    rgba_image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(rgba_image)


def reduce_decoded_size(image: Image.Image) -> None:
    """Decode a JPEG at the smallest scale that is large enough. Large buffers hold the GIL."""
    scale = IMAGE_SIDE_PIXELS / max(image.size)
    image.draft(None, (math.ceil(image.width * scale), math.ceil(image.height * scale)))


def decode_image(content: bytes) -> Image.Image:
    resolution_error = errors.ImageResolutionError(
        f"image exceeds {MAX_MEGAPIXELS} megapixels", megapixels=MAX_MEGAPIXELS
    )
    try:
        image = Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP"])
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise resolution_error
        reduce_decoded_size(image)
        image.thumbnail((IMAGE_SIDE_PIXELS, IMAGE_SIDE_PIXELS))
        return convert_to_upright_rgba(image)
    except Image.DecompressionBombError as error:
        raise resolution_error from error
    except UnidentifiedImageError as error:
        raise errors.ImageFormatError("file is not a JPEG, PNG or WebP image") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise errors.ImageDamagedError("image data is truncated or corrupt") from error


def encode_jpeg(image: Image.Image) -> bytes:
    # Pillow releases the GIL while it encodes to a real file, but not to a BytesIO.
    with TemporaryFile() as file:
        image.save(file, "JPEG", quality=82)
        file.seek(0)
        return file.read()


def convert_image(content: bytes) -> ProcessedImage:
    decoded_image = decode_image(content)
    # A new image carries no metadata, and white replaces transparency.
    image = Image.new("RGB", decoded_image.size, "white")
    image.paste(decoded_image, mask=decoded_image)
    full_content = encode_jpeg(image)
    image.thumbnail((THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS))
    return ProcessedImage(full_content, encode_jpeg(image))


async def process_image(content: bytes) -> ProcessedImage:
    """Validate and convert `content`. Call it before the first query: it can wait in a queue."""
    if len(content) > MAX_MEGABYTES * 2**20:
        raise errors.ImageFileTooLargeError(
            f"image has {len(content)} bytes", megabytes=MAX_MEGABYTES
        )
    return await asyncio.get_running_loop().run_in_executor(image_executor, convert_image, content)


def get_thumbnail_path(image_path: str) -> str:
    """Return the thumbnail of a stored image. An external URL stands for its own thumbnail."""
    if not image_path.startswith(MEDIA_PREFIX):
        return image_path
    return f"{image_path.removesuffix('.jpg')}.thumbnail.jpg"


async def store_image(session: AsyncSession, image: ProcessedImage) -> str:
    """Return the media path of the stored image."""
    image_path = generate_media_path("images", "jpg")
    await store_file(session, image_path, image.content)
    await store_file(session, get_thumbnail_path(image_path), image.thumbnail_content)
    return image_path


def delete_image(session: AsyncSession, image_path: str) -> None:
    delete_file(session, image_path)
    delete_file(session, get_thumbnail_path(image_path))


async def rename_image(session: AsyncSession, image_path: str) -> str:
    """Move a stored image to a new media path, which revokes the old URL."""
    content, thumbnail_content = [
        await to_thread.run_sync(resolve_media_path(path).read_bytes)
        for path in (image_path, get_thumbnail_path(image_path))
    ]
    delete_image(session, image_path)
    return await store_image(session, ProcessedImage(content, thumbnail_content))
