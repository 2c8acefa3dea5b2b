"""About 200 places: generated collection points and containers, and named facilities."""

from collections.abc import Iterator
from datetime import datetime, time, timedelta
from random import Random
from typing import Any

from shapely import LineString, MultiPoint, Point
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.facilities import FACILITIES_BY_TYPE
from dev.demo.streets import PLAN_BY_STREET_NAME, locate_on_street
from tilia.district.service import get_current_date, get_time_zone
from tilia.places.bulk_service import insert_places
from tilia.places.models import PlaceType, WasteType
from tilia.places.schemas import PlaceWrite

COLLECTION_POINT_SPACING_METERS = 150
# About 90 m, which keeps a facility's pin out of a cluster at the map's first zoom.
FACILITY_CLEARANCE_DEGREES = 0.0011
# The share of collection points that accept each type.
PROBABILITY_BY_WASTE_TYPE = {
    WasteType.PLASTIC: 1.0,
    WasteType.PAPER: 0.95,
    WasteType.GLASS_COLOURED: 0.7,
    WasteType.GLASS_CLEAR: 0.4,
    WasteType.ELECTRO: 0.12,
}
COLLECTION_POINT_ACCESS_NOTES = [
    "Dropped kerb, low openings",
    "Underground bins with low openings",
    "Level access from the pavement",
    None,
]
CONTAINER_STREETS = [
    "Lipová",
    "Mlýnská",
    "Na Vyhlídce",
    "Čapkova",
    "Zahradní",
    "Školní",
    "Říční",
    "Javorová",
    "Havlíčkova",
    "Vinohradská",
    "Polní",
]
CONTAINER_DAY_OFFSETS = [0, 1, 1, 3, 4, 4, 4, 6, 8, 8, 11, 11, 13, 15, 15, 18, 20, 22, 25, 25, 29]
# First hour, last hour and the waste accepted.
CONTAINER_WINDOWS = [
    (15, 19, "Bulky waste"),
    (9, 13, "Branches and garden waste"),
    (14, 18, "Bulky waste"),
    (8, 12, "Paints, oils and chemicals"),
]


def build_street_address(street_name: str, fraction: float) -> dict[str, Any]:
    lat, lng = locate_on_street(street_name, fraction)
    return {"address": f"{street_name} {1 + round(fraction * 60)}", "lat": lat, "lng": lng}


def generate_collection_points() -> Iterator[PlaceWrite]:
    random = Random(4)
    for street_name, plan in PLAN_BY_STREET_NAME.items():
        point_count = round(LineString(plan).length / COLLECTION_POINT_SPACING_METERS)
        for index in range(point_count):
            fraction = (index + random.uniform(0.25, 0.75)) / point_count
            location = build_street_address(street_name, fraction)
            waste_types = [
                waste_type
                for waste_type, probability in PROBABILITY_BY_WASTE_TYPE.items()
                if random.random() < probability
            ]
            yield PlaceWrite(
                type=PlaceType.COLLECTION_POINT,
                name=location["address"],
                hours="Open all day",
                waste_types=waste_types,
                access_notes=random.choice(COLLECTION_POINT_ACCESS_NOTES),
                **location,
            )


def generate_facilities() -> Iterator[PlaceWrite]:
    for place_type, facilities in FACILITIES_BY_TYPE.items():
        for name, street_name, fraction, hours, notes in facilities:
            is_interesting = place_type is PlaceType.INTERESTING
            yield PlaceWrite(
                type=place_type,
                name=name,
                hours=hours,
                access_notes=None if is_interesting else notes,
                description=notes if is_interesting else None,
                waste_types=list(WasteType) if place_type is PlaceType.WASTE_YARD else [],
                **build_street_address(street_name, fraction),
            )


def generate_containers(midnight: datetime) -> Iterator[PlaceWrite]:
    for index, day_offset in enumerate(CONTAINER_DAY_OFFSETS):
        street_name = CONTAINER_STREETS[index % len(CONTAINER_STREETS)]
        first_hour, last_hour, waste_description = CONTAINER_WINDOWS[index % len(CONTAINER_WINDOWS)]
        yield PlaceWrite(
            type=PlaceType.LARGE_CONTAINER,
            name=street_name,
            waste_description=waste_description,
            is_approximate=index % 5 == 4,
            valid_from=midnight + timedelta(days=day_offset, hours=first_hour),
            valid_to=midnight + timedelta(days=day_offset, hours=last_hour),
            **build_street_address(street_name, 0.3 + 0.02 * index),
        )


async def seed_places(session: AsyncSession) -> None:
    today = await get_current_date(session)
    midnight = datetime.combine(today, time.min, await get_time_zone(session))
    facilities = list(generate_facilities())
    facility_points = MultiPoint([(place.lng, place.lat) for place in facilities])
    collection_points = [
        place
        for place in generate_collection_points()
        if Point(place.lng, place.lat).distance(facility_points) > FACILITY_CLEARANCE_DEGREES
    ]
    await insert_places(session, [*collection_points, *facilities, *generate_containers(midnight)])
