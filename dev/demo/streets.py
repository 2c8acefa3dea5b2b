"""A street plan of about 2.4 by 2 km: a rotated grid that bends with the hill."""

import math

from shapely import LineString
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.district import CENTER_LAT, CENTER_LNG
from tilia.streets.geometry import METERS_PER_LATITUDE_DEGREE, get_meters_per_longitude_degree
from tilia.streets.schemas import StreetWrite
from tilia.streets.service import create_street

ROTATION_RADIANS = math.radians(11)
VERTEX_SPACING_METERS = 60

# The vertices of each street, in metres east and north of the centre, before rotation and bending.
PLAN_BY_STREET_NAME: dict[str, list[tuple[float, float]]] = {
    "náměstí Míru": [(-90, -70), (90, -70), (90, 70), (-90, 70), (-90, -70)],
    # West to east.
    "Bělohorská": [(-1200, -70), (1200, -70)],
    "Lipová": [(-720, 240), (700, 240)],
    "Radniční": [(-500, 70), (-90, 70)],
    "Poštovní": [(90, 70), (480, 70)],
    "Zahradní": [(-940, 430), (-90, 430)],
    "Javorová": [(90, 410), (920, 410)],
    "Na Vyhlídce": [(-720, 620), (280, 620), (700, 580)],
    "Vinohradská": [(-500, 790), (-90, 820), (480, 780)],
    "Pod Hájem": [(-940, 430), (-900, 700), (-720, 860), (-500, 790)],
    "Kaštanová": [(-1120, 130), (-720, 130)],
    "Řeznická": [(480, 100), (920, 100)],
    "Havlíčkova": [(-940, -260), (-90, -260)],
    "Čapkova": [(90, -250), (920, -250)],
    "Mlýnská": [(-720, -450), (280, -450), (700, -480)],
    "Rybářská": [(-500, -620), (90, -640), (480, -620)],
    "Říční": [(-940, -660), (-500, -800), (90, -830), (700, -740), (1050, -560)],
    "Šeříková": [(-500, 335), (-290, 335)],
    "Žitná": [(700, 250), (1120, 280)],
    # South to north.
    "Nádražní": [(90, -830), (90, 1000)],
    "Školní": [(-290, -450), (-290, 620)],
    "Kostelní": [(-90, 70), (-90, 820)],
    "Husova": [(-90, -632), (-90, -70)],
    "Sokolská": [(-500, -800), (-500, -70)],
    "Komenského": [(-500, -70), (-500, 790)],
    "Polní": [(-720, -450), (-720, 620)],
    "Lesní": [(-940, -660), (-940, 430)],
    "Tylova": [(280, -450), (280, -70)],
    "Smetanova": [(280, 70), (280, 620)],
    "Dvořákova": [(480, -70), (480, 780)],
    "Pivovarská": [(480, -620), (480, -250)],
    "Sportovní": [(700, -740), (700, -70)],
    "Jabloňová": [(700, -70), (700, 580)],
    "Cihlářská": [(920, -250), (920, 410)],
    # Lanes and roads that cut across the grid.
    "K Rybníku": [(-720, -450), (-800, -560), (-940, -660)],
    "U Hřiště": [(700, -480), (860, -420), (920, -250)],
    "Na Výsluní": [(700, 580), (880, 640), (1040, 520), (1120, 280), (1120, -70)],
    "Ke Hvězdě": [(-1120, -70), (-1120, 130), (-1080, 320), (-940, 430)],
    "Úzká": [(-290, 70), (-190, 160), (-90, 240)],
    "Chmelová": [(920, -250), (1060, -330), (1050, -560)],
}


def project_plan_point(east: float, north: float) -> tuple[float, float]:
    """Return `(lng, lat)`. One smooth distortion for all streets preserves their junctions."""
    bent_east = east + 34 * math.sin(north / 310) + east * north / 16_000
    bent_north = north + 30 * math.sin(east / 370) - east * east / 24_000
    cosine, sine = math.cos(ROTATION_RADIANS), math.sin(ROTATION_RADIANS)
    rotated_east = bent_east * cosine - bent_north * sine
    rotated_north = bent_east * sine + bent_north * cosine
    return (
        CENTER_LNG + rotated_east / get_meters_per_longitude_degree(CENTER_LAT),
        CENTER_LAT + rotated_north / METERS_PER_LATITUDE_DEGREE,
    )


def locate_on_street(name: str, fraction: float) -> tuple[float, float]:
    """Return `(lat, lng)` at `fraction` (0 to 1) of the street's length."""
    point = LineString(PLAN_BY_STREET_NAME[name]).interpolate(fraction, normalized=True)
    lng, lat = project_plan_point(point.x, point.y)
    return round(lat, 6), round(lng, 6)


async def seed_streets(session: AsyncSession) -> None:
    for name, plan in PLAN_BY_STREET_NAME.items():
        vertices = LineString(plan).segmentize(VERTEX_SPACING_METERS).coords
        line = [project_plan_point(east, north) for east, north in vertices]
        geometry = {"type": "MultiLineString", "coordinates": [line]}
        await create_street(
            session, StreetWrite.model_validate({"name": name, "geometry": geometry})
        )
