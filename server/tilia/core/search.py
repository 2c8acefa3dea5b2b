"""Text matching that ignores case, diacritics and Unicode form."""

import unicodedata
from functools import reduce

from sqlalchemy import (
    ColumnElement,
    Computed,
    Index,
    SQLColumnExpression,
    Text,
    and_,
    column,
    func,
    true,
)
from sqlalchemy.orm import MappedColumn, mapped_column

from tilia.core.models import CZECH_COLLATION

COMBINING_MARKS_PATTERN = r"[\u0300-\u036f]"


def normalize_search_text(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFKD", text)
    base_text = "".join(char for char in decomposed_text if not unicodedata.combining(char))
    return " ".join(base_text.lower().split())


def split_search_words(query: str | None) -> list[str]:
    return normalize_search_text(query or "").split()


def build_search_text(*columns: SQLColumnExpression[str | None]) -> ColumnElement[str]:
    """Join `columns` and normalize them in SQL, as `normalize_search_text` does in Python."""
    # Only immutable functions, which a generated column requires: no `concat_ws` or `unaccent`.
    texts: list[ColumnElement[str]] = [func.coalesce(part, "", type_=Text) for part in columns]
    joined_text = reduce(lambda left, right: left + " " + right, texts)
    decomposed_text = func.pg_catalog.normalize(joined_text, "NFKD")
    base_text = func.regexp_replace(decomposed_text, COMBINING_MARKS_PATTERN, "", "g")
    return func.lower(base_text.collate(CZECH_COLLATION), type_=Text)


def declare_search_text(*column_names: str) -> MappedColumn[str]:
    """A `search_text` column that PostgreSQL generates, for a table too large to scan."""
    expression = build_search_text(*(column(name, Text) for name in column_names))
    return mapped_column(Computed(expression, persisted=True), deferred=True)


def declare_search_index() -> Index:
    operator_classes = {"search_text": "gin_trgm_ops"}
    return Index(None, "search_text", postgresql_using="gin", postgresql_ops=operator_classes)


def build_word_filter(
    query: str | None, search_text: SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """Match rows whose normalized `search_text` contains each word of `query`."""
    words = split_search_words(query)
    return and_(true(), *(search_text.contains(word, autoescape=True) for word in words))


def build_search_filter(
    query: str | None, *columns: SQLColumnExpression[str | None]
) -> ColumnElement[bool]:
    """Match rows in which each word of `query` occurs in one of `columns`. Uses no index."""
    return build_word_filter(query, build_search_text(*columns))
