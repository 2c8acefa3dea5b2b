"""Sending notifications.

A sender holds the log's lock until it commits, so notify after locking the rows that you change.
"""

from collections.abc import Iterable
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.language import LocalizedText
from tilia.notifications.log import Message, append_notifications
from tilia.notifications.models import Topic


async def notify_topic(
    session: AsyncSession,
    topic: Topic,
    *,
    path: str,
    title: LocalizedText | str,
    body: LocalizedText | str,
    streets: Iterable[str] | None = None,
    expires_at: datetime | None = None,
) -> None:
    """Notify the subscribers of `topic`; with `streets`, only those who saved one of them.

    Nothing is delivered after `expires_at`.
    """
    values = Message(path, title, body, topic, streets, expires_at).build_column_values()
    await session.flush()
    await session.run_sync(append_notifications, [values])


async def notify_devices(
    session: AsyncSession,
    install_hashes: Iterable[str | None],
    *,
    path: str,
    title: LocalizedText | str,
    body: LocalizedText | str,
) -> None:
    """Send one personal message to each device. `None` (no device, or an erased one) is skipped."""
    values = Message(path, title, body).build_column_values()
    rows = [
        {**values, "install_hash": install_hash}
        for install_hash in set(install_hashes)
        if install_hash
    ]
    await session.flush()
    await session.run_sync(append_notifications, rows)
