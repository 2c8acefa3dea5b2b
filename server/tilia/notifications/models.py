from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, CheckConstraint, Identity, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tilia.core.models import Base, Entity


class Topic(StrEnum):
    NEWS = "news"
    EVENTS = "events"
    NOTICES = "notices"
    CLEANING = "cleaning"
    EMERGENCIES = "emergencies"


class Notification(Entity):
    """A row of the log: either for a topic's subscribers, or a personal one for one device."""

    __tablename__ = "notifications"
    __table_args__ = (
        CheckConstraint("(topic IS NULL) <> (install_hash IS NULL)", name="one_audience"),
    )

    # The feed's cursor. Unlike `id`, a value can be issued again after a restore from backup.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    topic: Mapped[Topic | None]
    install_hash: Mapped[str | None] = mapped_column(index=True)
    # Normalized street names; NULL addresses the whole district.
    street_keys: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    deduplication_key: Mapped[str | None] = mapped_column(unique=True)
    # The app's deep link, such as `news/<id>`.
    path: Mapped[str]
    title_en: Mapped[str]
    title_cs: Mapped[str]
    body_en: Mapped[str]
    body_cs: Mapped[str]
    expires_at: Mapped[datetime | None]


class Subscription(Base):
    __tablename__ = "subscriptions"

    install_hash: Mapped[str] = mapped_column(primary_key=True)
    topics: Mapped[list[str]] = mapped_column(ARRAY(Text))
    street: Mapped[str | None]
    updated_at: Mapped[datetime]
