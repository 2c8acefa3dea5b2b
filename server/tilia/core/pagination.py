"""The list envelope and keyset pagination."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, Self, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from tilia.core.errors import BadRequestError
from tilia.core.schemas import ApiModel, Instant, Text

ItemT = TypeVar("ItemT")
RowT = TypeVar("RowT")

CURSOR_VALUE_TYPES: dict[type, Any] = {
    str: Text,
    int: Annotated[int, Field(gt=-(2**31), lt=2**31)],
    datetime: Instant,
    UUID: UUID,
}


class InvalidCursorError(BadRequestError):
    code = "invalid_cursor"
    field = "cursor"


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None

    @classmethod
    def from_rows(cls, rows: Iterable[object], next_cursor: str | None = None) -> Self:
        return cls.model_validate({"items": rows, "next_cursor": next_cursor})


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = 20


async def get_page_request(
    cursor: Annotated[Text | None, Query(max_length=2000)] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 20,
) -> PageRequest:
    return PageRequest(cursor, limit)


RequestedPage = Annotated[PageRequest, Depends(get_page_request)]


def encode_cursor(row: object, sort_columns: Sequence[QueryableAttribute[Any]]) -> str:
    values = [getattr(row, column.key) for column in sort_columns]
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, sort_columns: Sequence[QueryableAttribute[Any]]) -> list[Any]:
    value_types = [column.type.python_type for column in sort_columns]
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return [
            TypeAdapter(CURSOR_VALUE_TYPES.get(value_type, value_type)).validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        ]
    except (ValueError, TypeError) as error:
        raise InvalidCursorError("cursor is not a nextCursor of this list") from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[RowT],
    page: PageRequest,
    sort_columns: Sequence[QueryableAttribute[Any]],
    *,
    descending: bool = True,
) -> tuple[Sequence[RowT], str | None]:
    """Return one page and the next cursor. `sort_columns` are NOT NULL and end in a unique one."""
    if page.cursor:
        values = decode_cursor(page.cursor, sort_columns)
        row_key = tuple_(*sort_columns)
        cursor_key = tuple_(*map(literal, values))
        statement = statement.where(row_key < cursor_key if descending else row_key > cursor_key)
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    rows = (await session.scalars(statement.order_by(*ordering).limit(page.limit + 1))).all()
    if len(rows) <= page.limit:
        return rows, None
    return rows[: page.limit], encode_cursor(rows[page.limit - 1], sort_columns)
