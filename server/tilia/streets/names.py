"""The form in which street names are compared."""

import re

from tilia.core.search import normalize_search_text

WORDS_BY_ABBREVIATION = {"nam": "namesti", "nabr": "nabrezi", "sidl": "sidliste", "tr": "trida"}


def normalize_street_name(name: str) -> str:
    """Ignore case, diacritics, Unicode form, punctuation and the usual Czech abbreviations."""
    words = re.findall(r"\w+", normalize_search_text(name))
    return " ".join(WORDS_BY_ABBREVIATION.get(word, word) for word in words)
