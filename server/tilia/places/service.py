from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.entities import add_entity, update_entity
from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.search import build_word_filter
from tilia.places.errors import PlaceIsSharedError
from tilia.places.models import Place, PlaceType
from tilia.places.schemas import PlaceWrite


def build_unexpired_filter() -> ColumnElement[bool]:
    return or_(Place.valid_to.is_(None), Place.valid_to >= get_current_time())


def select_places(
    place_type: PlaceType | None, query: str | None = None, *, is_expired: bool = False
) -> Select[Place]:
    statement = select(Place).where(
        ~build_unexpired_filter() if is_expired else build_unexpired_filter(),
        build_word_filter(query, Place.search_text),
    )
    return statement.where(Place.type == place_type) if place_type else statement


async def list_place_values(
    session: AsyncSession,
    field_names: Iterable[str],
    place_type: PlaceType | None = None,
    query: str | None = None,
) -> list[dict[str, object]]:
    """Return `field_names` of every matching place whose `valid_to` has not passed.

    Thousands of `Place` objects would block the event loop twice as long.
    """
    columns = {name: Place.__table__.c[name] for name in field_names}
    statement = select_places(place_type, query).with_only_columns(*columns.values())
    rows = await session.execute(statement.order_by(Place.name, Place.id))
    return [dict(zip(columns, row, strict=True)) for row in rows.all()]


async def list_place_page(
    session: AsyncSession,
    page: PageRequest,
    place_type: PlaceType | None,
    query: str | None,
    *,
    is_expired: bool,
) -> tuple[Sequence[Place], str | None]:
    """Return expired places latest first, containers soonest first, and the rest by name."""
    statement = select_places(place_type, query, is_expired=is_expired)
    is_sorted_by_time = is_expired or place_type is PlaceType.LARGE_CONTAINER
    sort_column = Place.valid_to if is_sorted_by_time else Place.name
    return await fetch_page(
        session, statement, page, [sort_column, Place.id], descending=is_expired
    )


async def create_place(
    session: AsyncSession, values: PlaceWrite, *, shared_place_id: UUID | None = None
) -> Place:
    return await add_entity(session, Place(**values.model_dump(), shared_place_id=shared_place_id))


async def update_place(session: AsyncSession, place: Place, values: PlaceWrite) -> Place:
    return await update_entity(session, place, values)


async def delete_place(session: AsyncSession, place: Place) -> None:
    if place.shared_place_id:
        raise PlaceIsSharedError(f"place {place.id} is the public copy of a shared place")
    await session.delete(place)
    await session.flush()


async def delete_public_copy(session: AsyncSession, shared_place_id: UUID) -> None:
    await session.execute(delete(Place).where(Place.shared_place_id == shared_place_id))
