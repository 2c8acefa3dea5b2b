"""Descriptions, which sources write as HTML or as plain text."""

import html
import re

import nh3

from tilia.imports.readers.links import resolve_url

HTML_MARKUP = re.compile(r"</[a-z][a-z0-9]*>|<(br|hr|img|p)\b|&(#\d+|[a-z]+);", re.IGNORECASE)
PARAGRAPH_BREAK = re.compile(r"\n\s*\n")


def convert_to_html(text: str, base_url: str | None = None) -> str:
    """Return HTML whose links are absolute. The write schema sanitises it."""
    if not HTML_MARKUP.search(text):
        paragraphs = PARAGRAPH_BREAK.split(html.escape(text))
        return "".join(f"<p>{paragraph}</p>".replace("\n", "<br>") for paragraph in paragraphs)
    return nh3.clean(
        text,
        attribute_filter=lambda _tag, name, value: (
            resolve_url(value, base_url) if name in {"href", "src"} else value
        ),
    )
