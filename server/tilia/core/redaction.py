"""Removes contact details that a person typed into free text."""

import re
from collections.abc import Iterable

PLACEHOLDER = "[…]"
EMAIL_PATTERN = r"(?<![\w.+-])[\w.+-]+@[\w-]+(?:\.[\w-]+)+"
# An international number, or nine national digits that are not the decimals of a coordinate.
PHONE_PATTERN = (
    r"(?<!\d)(?<!\d[.,])(?:(?:\+|00)[1-9](?:[ -]?\d){7,14}|[1-9]\d\d(?:[ -]?\d){6})(?!\d)"
)


def redact_text(text: str, names: Iterable[str] = ()) -> str:
    """Replace each e-mail address, phone number and whole-word occurrence of one of `names`."""
    name_patterns = [rf"(?<!\w){re.escape(name)}(?!\w)" for name in names if name]
    pattern = "|".join([EMAIL_PATTERN, PHONE_PATTERN, *name_patterns])
    return re.sub(pattern, PLACEHOLDER, text, flags=re.IGNORECASE)
