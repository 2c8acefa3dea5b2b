"""A device's subscription, and its view of the notification log."""

from sqlalchemy import ColumnElement, exists, false, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.language import Language
from tilia.notifications.models import Notification, Subscription, Topic
from tilia.notifications.schemas import (
    NotificationFeed,
    NotificationRead,
    SubscriptionRead,
    SubscriptionWrite,
)
from tilia.streets.models import Street
from tilia.streets.names import normalize_street_name

PAGE_SIZE = 100
DEFAULT_SUBSCRIPTION = SubscriptionRead(topics=list(Topic), street=None)


async def save_subscription(
    session: AsyncSession, install_hash: str, values: SubscriptionWrite
) -> None:
    columns = {**values.model_dump(mode="json"), "updated_at": get_current_time()}
    await session.execute(
        insert(Subscription)
        .values(install_hash=install_hash, **columns)
        .on_conflict_do_update(index_elements=[Subscription.install_hash], set_=columns)
    )


async def find_subscription(session: AsyncSession, install_hash: str) -> SubscriptionRead | None:
    subscription = await session.get(Subscription, install_hash)
    return SubscriptionRead.model_validate(subscription) if subscription else None


def build_subscription_filter(subscription: SubscriptionRead) -> ColumnElement[bool]:
    if not subscription.topics:
        return false()
    street_key = normalize_street_name(subscription.street or "")
    has_known_street = exists().where(Street.normalized_name == street_key)
    return Notification.topic.in_(subscription.topics) & or_(
        Notification.street_keys.is_(None),
        Notification.street_keys.contains([street_key]),
        # A device whose street was renamed or deleted gets every alert, as one without a street.
        (Notification.topic == Topic.EMERGENCIES) & ~has_known_street,
    )


async def read_feed(
    session: AsyncSession, install_hash: str, cursor: int | None, language: Language
) -> NotificationFeed:
    """Return the device's messages after `cursor`, oldest first.

    Without a cursor (a new install), or with one beyond the log (after a restore from backup),
    return no messages and the cursor of the log's end.
    """
    subscription = await find_subscription(session, install_hash)
    end_cursor = await session.scalar(select(func.max(Notification.sequence_number))) or 0
    notifications: list[Notification] = []
    if cursor is not None and cursor < end_cursor:
        statement = select(Notification).where(
            Notification.sequence_number.between(cursor + 1, end_cursor),
            or_(Notification.expires_at.is_(None), Notification.expires_at > get_current_time()),
            or_(
                Notification.install_hash == install_hash,
                build_subscription_filter(subscription or DEFAULT_SUBSCRIPTION),
            ),
        )
        notifications += await session.scalars(
            statement.order_by(Notification.sequence_number).limit(PAGE_SIZE)
        )
    has_more = len(notifications) == PAGE_SIZE
    return NotificationFeed(
        items=[NotificationRead.from_row(notification, language) for notification in notifications],
        next_cursor=str(notifications[-1].sequence_number if has_more else end_cursor),
        has_more=has_more,
        subscription=subscription,
    )
