"""The one notification of each published item whose `notify_residents` is set."""

import html
import re
from collections.abc import Sequence
from zoneinfo import ZoneInfo

import nh3
from sqlalchemy import Text, any_, cast, exists, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from tilia.alerts.models import EmergencyAlert
from tilia.core.clock import get_current_time
from tilia.core.database import open_transaction
from tilia.core.days import get_day_end
from tilia.core.language import LocalizedText
from tilia.core.models import PublishableEntity
from tilia.district.expressions import build_time_zone
from tilia.events.models import Event
from tilia.news.models import NewsItem
from tilia.notices.models import Notice
from tilia.notifications.log import Message, append_notifications
from tilia.notifications.models import Notification, Topic

ANNOUNCED_MODELS = (NewsItem, Event, Notice, EmergencyAlert)
BLOCK_BOUNDARY = re.compile(r"<br>|</(?:p|div|h\d|li|td|th|blockquote|figcaption)>")
NOTICE_BODY = LocalizedText(en="New on the notice board", cs="Nově na úřední desce")


def extract_plain_text(sanitized_html: str) -> str:
    text = nh3.clean(BLOCK_BOUNDARY.sub(" ", sanitized_html), tags=set())
    return " ".join(html.unescape(text).split())


def build_news_message(item: NewsItem) -> Message:
    return Message(f"news/{item.id}", item.title, extract_plain_text(item.body), Topic.NEWS)


def build_event_message(event: Event) -> Message:
    return Message(
        f"events/{event.id}",
        event.title,
        extract_plain_text(event.description) or event.venue_name or "",
        Topic.EVENTS,
        expires_at=get_current_time() if event.is_cancelled else event.ends_at,
    )


def build_notice_message(notice: Notice, time_zone: ZoneInfo) -> Message:
    expires_at = get_day_end(notice.remove_at, time_zone) if notice.remove_at else None
    return Message(
        f"notices/{notice.id}", notice.title, NOTICE_BODY, Topic.NOTICES, expires_at=expires_at
    )


def build_alert_message(alert: EmergencyAlert) -> Message:
    return Message(
        f"alerts/{alert.id}",
        alert.title,
        alert.body,
        Topic.EMERGENCIES,
        streets=alert.streets,
        expires_at=alert.valid_to,
    )


def build_message(session: Session, item: PublishableEntity) -> Message:
    match item:
        case NewsItem():
            return build_news_message(item)
        case Event():
            return build_event_message(item)
        case Notice():
            time_zone_name = session.connection().execute(select(build_time_zone())).scalar_one()
            return build_notice_message(item, ZoneInfo(time_zone_name))
        case EmergencyAlert():
            return build_alert_message(item)
    raise TypeError(f"{type(item).__name__} is not in ANNOUNCED_MODELS")


def build_deduplication_key(item: PublishableEntity) -> str:
    return f"{item.__tablename__}:{item.id}"


def is_announceable(session: Session, item: PublishableEntity) -> bool:
    if not item.notify_residents:
        return False
    model = type(item)
    is_published = exists().where(model.id == item.id, model.build_published_filter())
    return session.connection().execute(select(is_published)).scalar_one()


def announce_item(session: Session, item: PublishableEntity) -> None:
    """Log the item's notification, or update it for the devices that have not fetched it yet."""
    key = build_deduplication_key(item)
    values = build_message(session, item).build_column_values()
    result = session.connection().execute(
        update(Notification).where(Notification.deduplication_key == key).values(values)
    )
    if result.rowcount == 0:
        append_notifications(session, [{**values, "deduplication_key": key}])


def withdraw_announcements(session: Session, items: Sequence[PublishableEntity]) -> None:
    """Stop delivery. The rows stay, so that publishing an item again does not notify again."""
    if not items:
        return
    # One array parameter: an import can exceed the driver's limit of 65,535 parameters.
    keys = literal([build_deduplication_key(item) for item in items], ARRAY(Text))
    session.connection().execute(
        update(Notification)
        .where(Notification.deduplication_key == any_(keys))
        .values(expires_at=get_current_time())
    )


async def announce_scheduled_items() -> None:
    """Announce the items whose publishing time has come since they were saved."""
    for model in ANNOUNCED_MODELS:
        key = f"{model.__tablename__}:" + cast(model.id, Text)
        statement = select(model).where(
            model.notify_residents,
            model.build_published_filter(),
            ~exists().where(Notification.deduplication_key == key),
        )
        async with open_transaction() as session:
            # The row lock keeps an editor from unpublishing an item while it is being announced.
            items = await session.scalars(
                statement.order_by(model.published_at).with_for_update(skip_locked=True)
            )
            for item in items:
                await session.run_sync(announce_item, item)
