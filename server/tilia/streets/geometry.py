"""Distances on street geometry, in a planar approximation that holds within a district."""

import math
from typing import Any

from shapely import Point
from shapely.affinity import scale
from shapely.geometry import shape

# A GeoJSON MultiLineString or MultiPoint.
GeoJson = dict[str, Any]

METERS_PER_LATITUDE_DEGREE = 111_195


def get_meters_per_longitude_degree(lat: float) -> float:
    return METERS_PER_LATITUDE_DEGREE * math.cos(math.radians(lat))


def measure_distance_meters(geometry: GeoJson, lat: float, lng: float) -> float:
    origin = Point(lng, lat)
    geometry_in_meters = scale(
        shape(geometry),
        xfact=get_meters_per_longitude_degree(lat),
        yfact=METERS_PER_LATITUDE_DEGREE,
        origin=origin,
    )
    return float(geometry_in_meters.distance(origin))
