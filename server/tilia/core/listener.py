"""One connection a process that receives PostgreSQL notifications."""

import asyncio
from collections.abc import Callable

import psycopg
import structlog
from psycopg import sql

from tilia.core.database import CONNECT_TIMEOUT_SECONDS
from tilia.core.settings import get_settings

HEARTBEAT_SECONDS = 2
RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


class DatabaseListener:
    def __init__(self) -> None:
        self.is_connected = False
        self._callbacks: dict[str, Callable[[], object]] = {}

    def subscribe_channel(self, channel: str, callback: Callable[[], object]) -> None:
        """Register `callback` at import time, for each NOTIFY on `channel`.

        It is also called after each connect, since notifications may have been missed.
        """
        self._callbacks[channel] = callback

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._receive_notifications()
            except (psycopg.Error, TimeoutError) as error:
                logger.warning("listener_disconnected", error_type=type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self) -> None:
        connection = await psycopg.AsyncConnection.connect(
            get_settings().database_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
        try:
            for channel, callback in self._callbacks.items():
                await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
                callback()
            self.is_connected = True
            while True:
                async for notification in connection.notifies(timeout=HEARTBEAT_SECONDS):
                    self._callbacks[notification.channel]()
                # A connection that was dropped without a TCP reset only shows when it is used.
                async with asyncio.timeout(HEARTBEAT_SECONDS):
                    await connection.execute("SELECT 1")
        finally:
            self.is_connected = False
            await connection.close()


database_listener = DatabaseListener()
