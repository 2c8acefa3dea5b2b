"""Creates and updates places by the thousand, for imports."""

from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy import insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.exc import StaleDataError

from tilia.core.bulk import RowVersion, build_row_source
from tilia.places.models import Place
from tilia.places.schemas import PlaceWrite


async def insert_places(
    session: AsyncSession, values_list: Sequence[PlaceWrite]
) -> list[RowVersion]:
    """`values_list` must not be empty."""
    created_rows = [RowVersion(uuid4(), version=1) for _ in values_list]
    source = build_row_source(
        Place,
        [
            values.model_dump() | row._asdict()
            for values, row in zip(values_list, created_rows, strict=True)
        ],
    )
    await session.execute(insert(Place).from_select(source.c.keys(), select(source)))
    return created_rows


async def update_places(
    session: AsyncSession, updates: Sequence[tuple[Place, PlaceWrite]]
) -> list[RowVersion]:
    """The given `Place` objects are not refreshed."""
    updated_rows = [RowVersion(place.id, place.version + 1) for place, _values in updates]
    source = build_row_source(
        Place,
        [
            values.model_dump() | row._asdict()
            for (_place, values), row in zip(updates, updated_rows, strict=True)
        ],
    )
    statement = (
        update(Place)
        .where(Place.id == source.c.id, Place.version + 1 == source.c.version)
        .values({name: source.c[name] for name in (*PlaceWrite.model_fields, "version")})
        .returning(Place.id)
        .execution_options(synchronize_session=False)
    )
    updated_count = len((await session.scalars(statement)).all())
    if updated_count != len(updates):
        raise StaleDataError(f"expected to update {len(updates)} places, matched {updated_count}")
    return updated_rows
