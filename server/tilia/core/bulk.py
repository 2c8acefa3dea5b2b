"""Writes of many rows in one statement."""

from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import JSON, TableValuedAlias, Text, cast, func, literal, literal_column
from sqlalchemy.orm import DeclarativeBase


class RowVersion(NamedTuple):
    id: UUID
    version: int


def build_row_source(
    model: type[DeclarativeBase], rows: Sequence[Mapping[str, object]]
) -> TableValuedAlias:
    """Return `rows`, which share their keys, as a table with the column types of `model`.

    The rows travel as one JSON parameter. The driver spends several times longer on a parameter
    for each value than PostgreSQL spends on storing it.
    """
    row_type = literal_column(f'NULL::"{model.__tablename__}"', Text)
    document = cast(literal(to_json(rows).decode(), Text), JSON)
    return func.json_populate_recordset(row_type, document).table_valued(*rows[0])
