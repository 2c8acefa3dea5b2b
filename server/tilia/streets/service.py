from collections.abc import Iterable, Sequence

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.database import acquire_transaction_lock
from tilia.core.entities import add_entity
from tilia.streets.errors import DuplicateStreetError, UnknownStreetError
from tilia.streets.geometry import (
    METERS_PER_LATITUDE_DEGREE,
    get_meters_per_longitude_degree,
    measure_distances_meters,
)
from tilia.streets.models import Street
from tilia.streets.names import normalize_street_name
from tilia.streets.schemas import StreetWrite, clean_street_name

NEAREST_STREET_RADIUS_METERS = 300
# Most positions are this close to a street, and so small a circle holds few candidates.
FIRST_RADIUS_METERS = 30


async def list_streets(session: AsyncSession) -> Sequence[Street]:
    return (await session.scalars(select(Street).order_by(Street.name))).all()


def select_candidates(names: Iterable[str]) -> Select[Street]:
    normalized_names = {normalize_street_name(name) for name in names}
    return select(Street).where(Street.normalized_name.in_(normalized_names))


def has_same_spelling(street: Street, name: str) -> bool:
    return street.name.casefold() == clean_street_name(name).casefold()


def match_street(candidates: Iterable[Street], name: str) -> Street | None:
    """Return the only street that `name` can mean. Diacritics decide between several."""
    normalized_name = normalize_street_name(name)
    matches = [street for street in candidates if street.normalized_name == normalized_name]
    if len(matches) == 1:
        return matches[0]
    return next((street for street in matches if has_same_spelling(street, name)), None)


async def find_street_by_name(session: AsyncSession, name: str) -> Street | None:
    return match_street(await session.scalars(select_candidates([name])), name)


async def resolve_street_names(
    session: AsyncSession, names: Sequence[str], *, field: str
) -> list[Street]:
    """Return the distinct streets of `names`, or raise a 422 for the request's `field`."""
    # FOR KEY SHARE: a concurrent deletion must not invalidate the caller's foreign key.
    statement = select_candidates(names).with_for_update(read=True, key_share=True)
    candidates = (await session.scalars(statement)).all()
    streets = []
    for name in names:
        street = match_street(candidates, name)
        if street is None:
            raise UnknownStreetError(field, name)
        streets.append(street)
    return list(dict.fromkeys(streets))


async def find_street_within(
    session: AsyncSession, lat: float, lng: float, radius_meters: float
) -> Street | None:
    lat_margin = radius_meters / METERS_PER_LATITUDE_DEGREE
    lng_margin = radius_meters / get_meters_per_longitude_degree(lat)
    candidates = await session.scalars(
        select(Street)
        .where(
            Street.min_lat <= lat + lat_margin,
            Street.max_lat >= lat - lat_margin,
            Street.min_lng <= lng + lng_margin,
            Street.max_lng >= lng - lng_margin,
        )
        .order_by(Street.name)
    )
    geometries = {street: street.geometry for street in candidates if street.geometry}
    if not geometries:
        return None
    distances = measure_distances_meters(list(geometries.values()), lat, lng)
    distance, street = min(zip(distances, geometries, strict=True), key=lambda pair: pair[0])
    return street if distance <= radius_meters else None


async def find_nearest_street(session: AsyncSession, lat: float, lng: float) -> Street | None:
    """Return the nearest street within NEAREST_STREET_RADIUS_METERS."""
    for radius_meters in (FIRST_RADIUS_METERS, NEAREST_STREET_RADIUS_METERS):
        if street := await find_street_within(session, lat, lng, radius_meters):
            return street
    return None


async def check_unique_name(session: AsyncSession, name: str, street: Street | None = None) -> None:
    await acquire_transaction_lock(session, "street_names")
    for candidate in await session.scalars(select_candidates([name])):
        if candidate is not street and has_same_spelling(candidate, name):
            raise DuplicateStreetError(f"street {name!r} already exists", name=candidate.name)


async def create_street(session: AsyncSession, values: StreetWrite) -> Street:
    await check_unique_name(session, values.name)
    return await add_entity(session, Street(**values.model_dump(mode="json")))


async def update_street(session: AsyncSession, street: Street, values: StreetWrite) -> Street:
    await check_unique_name(session, values.name, street)
    street.name = values.name
    # JSON mode yields lists, as the column does, so an unchanged geometry compares as equal.
    street.geometry = values.geometry.model_dump(mode="json") if values.geometry else None
    await session.flush()
    return street
