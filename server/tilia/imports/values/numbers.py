"""Numbers with a decimal point or a decimal comma."""

import re

from tilia.core.language import LocalizedText
from tilia.imports.errors import CellError

NOT_A_NUMBER = LocalizedText(en="“{value}” is not a number.", cs="„{value}“ není číslo.")

SPACES = re.compile(r"\s+")
UNIT = re.compile(r"(°c?|mm)$")
# No imported quantity is plausible both as 1.234 and as 1234, so one mark is a decimal mark.
PLAIN_NUMBER = re.compile(r"[+-]?(\d{1,15}([.,]\d*)?|[.,]\d+)(e[+-]?\d{1,2})?")
GROUPED_NUMBER = re.compile(r"[+-]?\d{1,3}([.,'])\d{3}(\1\d{3}){0,3}((?!\1)[.,]\d+)?")


def parse_number(text: str) -> float:
    compact_text = SPACES.sub("", text.lower()).replace("−", "-").replace("–", "-")
    digits = UNIT.sub("", compact_text)
    if PLAIN_NUMBER.fullmatch(digits):
        return float(digits.replace(",", "."))
    if match := GROUPED_NUMBER.fullmatch(digits):
        return float(digits.replace(match[1], "").replace(",", "."))
    raise CellError(NOT_A_NUMBER, value=text)
