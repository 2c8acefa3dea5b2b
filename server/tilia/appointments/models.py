from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Index,
    UniqueConstraint,
    and_,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB, ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tilia.core.clock import get_current_time
from tilia.core.language import Language
from tilia.core.models import ContentEntity, DeviceEntity, VersionedEntity
from tilia.core.search import declare_search_index, declare_search_text

# A resident can cancel or move an appointment until this long before it starts.
CHANGE_NOTICE = timedelta(hours=2)
MAX_SLOT_MINUTES = 240


class CounterIcon(StrEnum):
    DOCUMENT = "document"
    ID_CARD = "id_card"
    HOME = "home"
    FAMILY = "family"
    CAR = "car"
    PET = "pet"
    BUSINESS = "business"
    PAYMENT = "payment"


class Counter(ContentEntity):
    __tablename__ = "counters"

    name: Mapped[str]
    department_id: Mapped[UUID] = mapped_column(ForeignKey("departments.id"), index=True)
    icon: Mapped[CounterIcon]
    room: Mapped[str]
    bring_text: Mapped[str]
    slot_minutes: Mapped[int]
    horizon_days: Mapped[int]
    min_notice_minutes: Mapped[int]
    # Serialized `OpeningPeriod` values. A break is the gap between two periods of one weekday.
    weekly_hours: Mapped[list[dict[str, object]]] = mapped_column(JSONB)
    # False stops new bookings and keeps the existing ones.
    is_bookable: Mapped[bool]


class Closure(VersionedEntity):
    __tablename__ = "closures"

    # NULL closes every counter.
    counter_id: Mapped[UUID | None] = mapped_column(ForeignKey("counters.id", ondelete="CASCADE"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime] = mapped_column(index=True)
    reason: Mapped[str]


class AppointmentStatus(StrEnum):
    BOOKED = "booked"
    CANCELLED = "cancelled"
    DONE = "done"


class Appointment(DeviceEntity):
    """`name`, `contact` and `matter` are empty strings after anonymization."""

    __tablename__ = "appointments"
    __table_args__ = (
        UniqueConstraint("install_hash", "idempotency_key"),
        CheckConstraint("starts_at < ends_at", name="positive_duration"),
        ExcludeConstraint(
            ("counter_id", "="),
            (text("tstzrange(starts_at, ends_at)"), "&&"),
            where=text("status <> 'cancelled'"),
            name="ex_appointments_overlap",
        ),
        Index(None, "counter_id", "starts_at"),
        Index(None, "starts_at", "id"),
        Index(None, "needs_call", postgresql_where=text("needs_call")),
        declare_search_index(),
    )

    code: Mapped[str] = mapped_column(unique=True)
    counter_id: Mapped[UUID] = mapped_column(ForeignKey("counters.id"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    status: Mapped[AppointmentStatus] = mapped_column(default=AppointmentStatus.BOOKED)
    name: Mapped[str]
    contact: Mapped[str] = mapped_column(index=True)
    matter: Mapped[str]
    language: Mapped[Language]
    search_text: Mapped[str] = declare_search_text("code", "name")
    cancellation_token: Mapped[str | None] = mapped_column(unique=True)
    # Set only when the office cancelled.
    cancellation_reason: Mapped[str | None]
    # The office cancelled and has only a phone number, which nobody has called yet.
    needs_call: Mapped[bool] = mapped_column(default=False)
    # The iCalendar SEQUENCE: a calendar replaces its copy of the event with a higher one.
    calendar_sequence: Mapped[int] = mapped_column(default=0)

    counter: Mapped[Counter] = relationship(lazy="selectin")

    @property
    def change_deadline(self) -> datetime:
        return self.starts_at - CHANGE_NOTICE

    @classmethod
    def build_upcoming_filter(cls) -> ColumnElement[bool]:
        return and_(cls.status == AppointmentStatus.BOOKED, cls.starts_at > get_current_time())

    @classmethod
    def build_overlap_filter(cls, starts_at: datetime, ends_at: datetime) -> ColumnElement[bool]:
        """Match appointments that occupy any part of the interval."""
        return and_(
            cls.status != AppointmentStatus.CANCELLED,
            cls.starts_at < ends_at,
            cls.ends_at > starts_at,
            # Implied by the other conditions; it bounds the index scan.
            cls.starts_at > starts_at - timedelta(minutes=MAX_SLOT_MINUTES),
        )
