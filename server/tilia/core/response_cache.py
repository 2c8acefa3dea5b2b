"""An in-process cache of serialized, compressed public responses.

An entry is valid within the current clock minute and until the next write of `PublicContent`.
"""

import asyncio
import gzip
import time
from collections import OrderedDict
from collections.abc import Awaitable, Callable, Coroutine
from dataclasses import dataclass
from hashlib import sha256
from typing import Any
from weakref import WeakValueDictionary

from anyio import to_thread
from fastapi import Request, Response
from fastapi.routing import APIRoute
from sqlalchemy import event, func, select
from sqlalchemy.orm import ORMExecuteState, Session
from starlette.types import ASGIApp, Receive, Scope, Send

from tilia.core.database import call_after_commit
from tilia.core.listener import database_listener
from tilia.core.models import PublicContent

CONTENT_CHANNEL = "content_changed"
MAX_CACHE_BYTES = 96 * 2**20
ENTRY_OVERHEAD_BYTES = 1000


@dataclass(frozen=True)
class CacheEntry:
    body: bytes
    gzip_body: bytes
    etag: str
    media_type: str | None
    route: APIRoute | None = None


def create_entry(response: Response, route: APIRoute) -> CacheEntry:
    body = bytes(response.body)
    etag = f'W/"{sha256(body).hexdigest()[:32]}"'
    gzip_body = gzip.compress(body, compresslevel=6)
    return CacheEntry(body, gzip_body, etag, response.media_type, route)


def measure_entry(key: str, entry: CacheEntry) -> int:
    return len(key) + len(entry.body) + len(entry.gzip_body) + ENTRY_OVERHEAD_BYTES


class ResponseCache:
    def __init__(self) -> None:
        self._entries: OrderedDict[str, CacheEntry] = OrderedDict()
        self._locks: WeakValueDictionary[str, asyncio.Lock] = WeakValueDictionary()
        self._byte_count = 0
        self._generation = 0
        self._minute = 0

    def clear_entries(self) -> None:
        self._entries.clear()
        self._byte_count = 0
        self._generation += 1

    async def get_entry(
        self, key: str, load_entry: Callable[[], Awaitable[CacheEntry]]
    ) -> CacheEntry:
        """Return the entry for `key`. Simultaneous misses share one call of `load_entry`."""
        if not database_listener.is_connected:
            return await load_entry()
        if entry := self.find_entry(key):
            return entry
        async with self._locks.setdefault(key, asyncio.Lock()):
            if entry := self.find_entry(key):
                return entry
            generation = self._generation
            entry = await load_entry()
            # Content that changed while the entry was loading may be missing from it.
            if generation == self._generation:
                self._store_entry(key, entry)
            return entry

    def find_entry(self, key: str) -> CacheEntry | None:
        if not database_listener.is_connected:
            return None
        minute = int(time.time() // 60)
        if minute != self._minute:
            self._minute = minute
            self.clear_entries()
        if entry := self._entries.get(key):
            self._entries.move_to_end(key)
        return entry

    def _store_entry(self, key: str, entry: CacheEntry) -> None:
        self._entries[key] = entry
        self._byte_count += measure_entry(key, entry)
        while self._byte_count > MAX_CACHE_BYTES:
            self._byte_count -= measure_entry(*self._entries.popitem(last=False))


response_cache = ResponseCache()
database_listener.subscribe_channel(CONTENT_CHANNEL, response_cache.clear_entries)


def build_cache_key(scope: Scope) -> str:
    return f"{scope['raw_path']!r}?{scope['query_string']!r}"


def build_response(request: Request, entry: CacheEntry) -> Response:
    headers = {"ETag": entry.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if entry.etag in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    if "gzip" in request.headers.get("accept-encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(entry.gzip_body, headers=headers, media_type=entry.media_type)
    return Response(entry.body, headers=headers, media_type=entry.media_type)


class CachedRoute(APIRoute):
    """A GET route whose response depends only on its URL, the clock minute and public content."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_uncached_request = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            async def load_entry() -> CacheEntry:
                response = await handle_uncached_request(request)
                return await to_thread.run_sync(create_entry, response, self)

            key = build_cache_key(request.scope)
            return build_response(request, await response_cache.get_entry(key, load_entry))

        return handle_request


class CacheHitMiddleware:
    """Serves what a `CachedRoute` has stored, ahead of the router, which tries routes in turn."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_read = scope["type"] == "http" and scope["method"] == "GET"
        if is_read and (entry := response_cache.find_entry(build_cache_key(scope))):
            # Metrics label a request by its route.
            scope["route"] = entry.route
            await build_response(Request(scope), entry)(scope, receive, send)
        else:
            await self.app(scope, receive, send)


def record_content_change(session: Session) -> None:
    """Clear the cache at commit: here directly, and in other processes by NOTIFY."""
    session.connection().execute(select(func.pg_notify(CONTENT_CHANNEL, "")))
    call_after_commit(session, response_cache.clear_entries)


@event.listens_for(Session, "after_flush")
def detect_flushed_content(session: Session, _flush_context: object) -> None:
    changed_rows = (*session.new, *session.dirty, *session.deleted)
    if any(isinstance(row, PublicContent) for row in changed_rows):
        record_content_change(session)


@event.listens_for(Session, "do_orm_execute")
def detect_bulk_content_statement(state: ORMExecuteState) -> None:
    is_write = state.is_insert or state.is_update or state.is_delete
    if is_write and state.bind_mapper and issubclass(state.bind_mapper.class_, PublicContent):
        record_content_change(state.session)
