"""Validates PDFs, extracts their text and renders their first page."""

import asyncio
import re
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from dataclasses import dataclass
from pathlib import Path

import pypdfium2
from pypdfium2.raw import FPDF_ERR_PASSWORD

from tilia.core.errors import BodyTooLargeError
from tilia.documents import errors
from tilia.media.images import encode_jpeg

MAX_MEGABYTES = 100
MAX_PAGE_COUNT = 2000
COVER_SIDE_PIXELS = 1000

# PDFium marks a hyphen at the end of a line with U+FFFE or U+0002. PostgreSQL cannot store NUL.
UNPRINTABLE_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\ufffe\uffff]")

# PDFium is not thread-safe: every call, including closing its objects, runs on this one thread.
pdf_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="pdf")


@dataclass(frozen=True)
class ProcessedPdf:
    content: bytes
    page_texts: list[str]


def extract_page_text(page: pypdfium2.PdfPage) -> str:
    with closing(page), closing(page.get_textpage()) as text_page:
        return UNPRINTABLE_PATTERN.sub("", text_page.get_text_range()).strip()


def extract_page_texts(content: bytes) -> list[str]:
    try:
        with closing(pypdfium2.PdfDocument(content)) as pdf:
            if len(pdf) > MAX_PAGE_COUNT:
                raise errors.PdfPageCountError(
                    f"PDF has {len(pdf)} pages", max_page_count=MAX_PAGE_COUNT
                )
            return [extract_page_text(page) for page in pdf]
    except pypdfium2.PdfiumError as error:
        if error.err_code == FPDF_ERR_PASSWORD:
            raise errors.PdfEncryptedError("PDF requires a password") from error
        raise errors.PdfInvalidError("file is not a readable PDF") from error


def render_first_page(file_path: Path) -> bytes:
    with closing(pypdfium2.PdfDocument(file_path)) as pdf, closing(pdf[0]) as page:
        scale = COVER_SIDE_PIXELS / max(page.get_size())
        with closing(page.render(scale=scale)) as bitmap:
            return encode_jpeg(bitmap.to_pil())


async def process_pdf(content: bytes) -> ProcessedPdf:
    """Validate `content` and extract its text. Raises `PdfInvalidError` for any other file."""
    if len(content) > MAX_MEGABYTES * 2**20:
        raise BodyTooLargeError(f"PDF has {len(content)} bytes", megabytes=MAX_MEGABYTES)
    loop = asyncio.get_running_loop()
    page_texts = await loop.run_in_executor(pdf_executor, extract_page_texts, content)
    return ProcessedPdf(content, page_texts)


async def render_cover(file_path: Path) -> bytes:
    """Return page 1 of a stored PDF as a JPEG."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(pdf_executor, render_first_page, file_path)
