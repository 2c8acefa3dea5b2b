"""The connection pool and transaction scope."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import cache
from typing import Annotated, TypeVar

from fastapi import Depends
from sqlalchemy import URL, func, make_url, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import Session

from tilia.core.settings import get_settings

ResultT = TypeVar("ResultT")

CONNECT_TIMEOUT_SECONDS = 5


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


@cache
def get_engine() -> AsyncEngine:
    settings = get_settings()
    return create_async_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        pool_pre_ping=True,
        # Statement parameters hold personal data and must not reach error messages.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    )


def call_after_commit(session: AsyncSession | Session, callback: Callable[[], object]) -> None:
    session.info.setdefault("commit_callbacks", []).append(callback)


def call_after_rollback(session: AsyncSession, callback: Callable[[], object]) -> None:
    """Register `callback` for a definite rollback. A failed COMMIT may have been applied."""
    session.info.setdefault("rollback_callbacks", []).append(callback)


@asynccontextmanager
async def open_transaction() -> AsyncIterator[AsyncSession]:
    """Yield a session that commits on exit, or rolls back on an exception."""
    async with AsyncSession(get_engine(), expire_on_commit=False) as session:
        try:
            yield session
            await session.flush()
        except BaseException:
            for callback in session.info.get("rollback_callbacks", []):
                callback()
            raise
        await session.commit()
        for callback in session.info.get("commit_callbacks", []):
            callback()


async def get_session() -> AsyncIterator[AsyncSession]:
    async with open_transaction() as session:
        yield session


# The "function" scope commits before the response is sent, so a failed commit is not a 2xx.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]


async def acquire_transaction_lock(session: AsyncSession, lock_name: str) -> None:
    """Wait for the advisory lock `lock_name`, which is held until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_name, 0))))


def run_with_database(awaitable: Awaitable[ResultT]) -> ResultT:
    """Run `awaitable` from a synchronous command, then close the connection pool."""

    async def run_and_dispose() -> ResultT:
        try:
            return await awaitable
        finally:
            await get_engine().dispose()

    return asyncio.run(run_and_dispose())
