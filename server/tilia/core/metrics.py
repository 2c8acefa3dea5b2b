"""Prometheus metrics."""

import os
import secrets

from fastapi import APIRouter, Request, Response
from prometheus_client import (
    CONTENT_TYPE_LATEST,
    REGISTRY,
    CollectorRegistry,
    Histogram,
    generate_latest,
)
from prometheus_client.multiprocess import MultiProcessCollector

from tilia.core.errors import NotFoundError
from tilia.core.settings import get_settings

REQUEST_DURATION = Histogram(
    "tilia_request_duration_seconds",
    "Duration of HTTP requests",
    ["route", "status"],
    buckets=(0.005, 0.025, 0.1, 0.5, 2.5, 10),
)

router = APIRouter(include_in_schema=False)


def get_registry() -> CollectorRegistry:
    """Several API processes share their counters through files in PROMETHEUS_MULTIPROC_DIR."""
    if "PROMETHEUS_MULTIPROC_DIR" not in os.environ:
        return REGISTRY
    registry = CollectorRegistry()
    MultiProcessCollector(registry)  # type: ignore[no-untyped-call]
    return registry


@router.get("/metrics")
def get_metrics(request: Request) -> Response:
    token = get_settings().metrics_token
    authorization = request.headers.get("authorization", "").encode()
    if not token or not secrets.compare_digest(authorization, f"Bearer {token}".encode()):
        raise NotFoundError("no resource at this path")
    return Response(generate_latest(get_registry()), media_type=CONTENT_TYPE_LATEST)
