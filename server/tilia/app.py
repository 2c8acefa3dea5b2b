"""The ASGI application."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Any

from fastapi import Depends, FastAPI
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from tilia.core import health, metrics
from tilia.core.body_limit import MEGABYTE, BodyLimitMiddleware
from tilia.core.database import get_engine
from tilia.core.listener import database_listener
from tilia.core.logs import RequestLogMiddleware, configure_logging
from tilia.core.problems import PROBLEM_RESPONSES, add_exception_handlers
from tilia.core.rate_limit import limit_address_writes
from tilia.core.response_cache import CacheHitMiddleware
from tilia.core.settings import get_settings
from tilia.core.upload_pacing import UploadPacingMiddleware
from tilia.features import import_feature_modules, load_models
from tilia.notifications.signals import SignalSocketMiddleware
from tilia.staff.upload_guard import UploadGuardMiddleware

API_PREFIX = "/api/v1"
ADMIN_PREFIX = f"{API_PREFIX}/admin"

# Each limit is the size of the route's files plus 1 MB for the other form fields.
UPLOAD_LIMITS_BY_PATH = {
    f"{API_PREFIX}/reports": 46 * MEGABYTE,
    f"{API_PREFIX}/shared-places": 16 * MEGABYTE,
    f"{ADMIN_PREFIX}/images": 16 * MEGABYTE,
    f"{ADMIN_PREFIX}/documents": 101 * MEGABYTE,
    f"{ADMIN_PREFIX}/imports": 51 * MEGABYTE,
}


@asynccontextmanager
async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
    # Imported modules live as long as the process. Scanning them made each full garbage
    # collection a long pause for every request.
    gc.freeze()
    listener_task = asyncio.create_task(database_listener.listen_forever())
    yield
    listener_task.cancel()
    with suppress(asyncio.CancelledError):
        await listener_task
    await get_engine().dispose()


def create_routed_app() -> FastAPI:
    """Return the routes without middleware, which needs no settings."""
    load_models()
    app = FastAPI(
        title="Tilia",
        version="1",
        lifespan=lifespan,
        openapi_url=None,
        responses=PROBLEM_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    for module in import_feature_modules("routes"):
        app.include_router(
            module.router, prefix=API_PREFIX, dependencies=[Depends(limit_address_writes)]
        )
    app.include_router(health.router)
    app.include_router(metrics.router)
    for module in import_feature_modules("root_routes"):
        app.include_router(module.router, include_in_schema=False)
    for module in import_feature_modules("admin_routes"):
        app.include_router(module.router, prefix=ADMIN_PREFIX, tags=["admin"])
    add_exception_handlers(app)
    return app


def build_openapi_document() -> dict[str, Any]:
    return create_routed_app().openapi()


def create_app() -> FastAPI:
    configure_logging()
    app = create_routed_app()
    app.add_middleware(
        GZipMiddleware,
        compresslevel=6,
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf"),
    )
    app.add_middleware(UploadPacingMiddleware, paths=UPLOAD_LIMITS_BY_PATH)
    staff_upload_paths = {path for path in UPLOAD_LIMITS_BY_PATH if path.startswith(ADMIN_PREFIX)}
    app.add_middleware(UploadGuardMiddleware, paths=staff_upload_paths)
    app.add_middleware(BodyLimitMiddleware, limits_by_path=UPLOAD_LIMITS_BY_PATH)
    app.add_middleware(CacheHitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    if cors_origins := get_settings().cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Retry-After"],
        )
    app.add_middleware(SignalSocketMiddleware)
    return app
