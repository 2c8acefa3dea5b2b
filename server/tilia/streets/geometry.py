"""Distances on street geometry, in a planar approximation that holds within a district."""

import math
from collections.abc import Sequence
from typing import Any

import shapely
from pydantic_core import to_json

# A GeoJSON MultiLineString or MultiPoint.
GeoJson = dict[str, Any]

METERS_PER_LATITUDE_DEGREE = 111_195


def get_meters_per_longitude_degree(lat: float) -> float:
    return METERS_PER_LATITUDE_DEGREE * math.cos(math.radians(lat))


def measure_distances_meters(geometries: Sequence[GeoJson], lat: float, lng: float) -> list[float]:
    """Measure from a position to each geometry. Shapely is much faster on a whole array."""
    meters_per_degree = (get_meters_per_longitude_degree(lat), METERS_PER_LATITUDE_DEGREE)
    shapes = shapely.from_geojson([to_json(geometry) for geometry in geometries])
    offsets = shapely.transform(shapes, lambda points: (points - (lng, lat)) * meters_per_degree)
    return [float(distance) for distance in shapely.distance(offsets, shapely.Point(0, 0))]
