"""Announces an item in the transaction that publishes it, whichever service wrote it."""

from collections.abc import Iterable

from sqlalchemy import event
from sqlalchemy.orm import Session

from tilia.core.models import PublishableEntity
from tilia.notifications.announcements import (
    ANNOUNCED_MODELS,
    announce_item,
    is_announceable,
    withdraw_announcements,
)


def select_publishable_items(rows: Iterable[object]) -> list[PublishableEntity]:
    return [row for row in rows if isinstance(row, ANNOUNCED_MODELS)]


@event.listens_for(Session, "after_flush")
def announce_flushed_items(session: Session, _flush_context: object) -> None:
    hidden_items = select_publishable_items(session.deleted)
    for item in select_publishable_items(session.new):
        if is_announceable(session, item):
            announce_item(session, item)
    for item in select_publishable_items(session.dirty):
        if is_announceable(session, item):
            announce_item(session, item)
        else:
            hidden_items.append(item)
    withdraw_announcements(session, hidden_items)
