"""Text matching that ignores case, diacritics and Unicode form."""

import unicodedata

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, true


def normalize_search_text(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFKD", text)
    base_text = "".join(char for char in decomposed_text if not unicodedata.combining(char))
    return " ".join(base_text.lower().split())


def build_search_filter(
    query: str | None, *columns: SQLColumnExpression[str | None]
) -> ColumnElement[bool]:
    """Match rows in which each word of `query` occurs in one of `columns`."""
    searched_text = func.lower(func.unaccent(func.concat_ws(" ", *columns)))
    words = normalize_search_text(query or "").split()
    return and_(true(), *(searched_text.contains(word, autoescape=True) for word in words))
