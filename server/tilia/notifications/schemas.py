from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field

from tilia.core.language import Language
from tilia.core.schemas import ApiModel, Title
from tilia.notifications.models import Notification, Topic


class SubscriptionWrite(ApiModel):
    topics: Annotated[list[Topic], Field(max_length=len(Topic))]
    street: Title | None = None


class SubscriptionRead(ApiModel):
    topics: list[Topic]
    street: str | None


class NotificationRead(ApiModel):
    """`topic` is null in a personal message."""

    id: UUID
    topic: Topic | None
    path: str
    title: str
    body: str
    created_at: datetime
    expires_at: datetime | None

    @classmethod
    def from_row(cls, notification: Notification, language: Language) -> Self:
        is_czech = language is Language.CS
        return cls(
            id=notification.id,
            topic=notification.topic,
            path=notification.path,
            title=notification.title_cs if is_czech else notification.title_en,
            body=notification.body_cs if is_czech else notification.body_en,
            created_at=notification.created_at,
            expires_at=notification.expires_at,
        )


class NotificationFeed(ApiModel):
    """`nextCursor` is never null: the device stores it for its next request.

    `subscription` is what filtered `items`. A device replaces it when it differs from its own.
    """

    items: list[NotificationRead]
    next_cursor: str
    has_more: bool
    subscription: SubscriptionRead | None
