"""Writes to the notification log. Synchronous, so that session events can call it too."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tilia.core.language import LocalizedText
from tilia.notifications.models import Notification, Topic
from tilia.streets.names import normalize_street_name

NOTIFICATION_CHANNEL = "notification_added"
MAX_BODY_LENGTH = 500

ColumnValues = dict[str, Any]


def localize_text(text: LocalizedText | str) -> LocalizedText:
    return text if isinstance(text, LocalizedText) else LocalizedText(en=text, cs=text)


def truncate_body(body: str) -> str:
    return body if len(body) <= MAX_BODY_LENGTH else body[: MAX_BODY_LENGTH - 1].rstrip() + "…"


@dataclass(frozen=True)
class Message:
    path: str
    title: LocalizedText | str
    body: LocalizedText | str
    topic: Topic | None = None
    streets: Iterable[str] | None = None
    expires_at: datetime | None = None

    def build_column_values(self) -> ColumnValues:
        title, body = localize_text(self.title), localize_text(self.body)
        street_keys = sorted({normalize_street_name(street) for street in self.streets or ()})
        return {
            "topic": self.topic,
            "street_keys": street_keys or None,
            "path": self.path,
            "title_en": title.en,
            "title_cs": title.cs,
            "body_en": truncate_body(body.en),
            "body_cs": truncate_body(body.cs),
            "expires_at": self.expires_at,
        }


def append_notifications(session: Session, rows: Sequence[ColumnValues]) -> None:
    """Insert `rows`, skip repeated deduplication keys, and signal every API process at commit."""
    if not rows:
        return
    connection = session.connection()
    # The lock makes sequence numbers commit in order, so a cursor never passes an uncommitted row.
    connection.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(Notification.__tablename__, 0)))
    )
    inserted_ids = connection.execute(
        insert(Notification)
        .on_conflict_do_nothing(index_elements=[Notification.deduplication_key])
        .returning(Notification.id),
        rows,
    ).all()
    if inserted_ids:
        connection.execute(select(func.pg_notify(NOTIFICATION_CHANNEL, "")))
