from datetime import datetime
from itertools import pairwise
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from tilia.appointments.models import MAX_SLOT_MINUTES, CounterIcon
from tilia.appointments.schemas import AppointmentCreate, AppointmentRead, CounterRead
from tilia.core.errors import FieldError
from tilia.core.language import Language, LocalizedText
from tilia.core.schemas import (
    ApiModel,
    Instant,
    ShortText,
    Text,
    Title,
    VersionedRead,
    VersionedWrite,
)
from tilia.core.validation import END_BEFORE_START

ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class OpeningPeriod(ApiModel):
    weekday: int = Field(ge=1, le=7, description="ISO 8601: Monday is 1")
    opens_at: ClockTime
    closes_at: ClockTime

    @field_validator("closes_at")
    @classmethod
    def check_closing_time(cls, closes_at: str, info: ValidationInfo) -> str:
        if closes_at <= info.data.get("opens_at", ""):
            raise FieldError("closes_at must be after opens_at", END_BEFORE_START)
        return closes_at


class CancellationConsent(ApiModel):
    """The affected appointments that the editor has seen in the preview and agreed to cancel."""

    cancel_appointment_ids: list[UUID] = Field(default=[], exclude=True)


class CounterHours(ApiModel):
    weekly_hours: list[OpeningPeriod] = Field(max_length=42)

    @field_validator("weekly_hours")
    @classmethod
    def sort_disjoint_periods(cls, periods: list[OpeningPeriod]) -> list[OpeningPeriod]:
        sorted_periods = sorted(periods, key=lambda period: (period.weekday, period.opens_at))
        for earlier, later in pairwise(sorted_periods):
            if earlier.weekday == later.weekday and later.opens_at < earlier.closes_at:
                raise FieldError(
                    f"weekly_hours overlap on weekday {later.weekday}",
                    LocalizedText(
                        en="The hours of one day must not overlap.",
                        cs="Hodiny v jednom dni se nesmějí překrývat.",
                    ),
                )
        return sorted_periods


class CounterWrite(CounterHours):
    name: Title
    department_id: UUID
    icon: CounterIcon = CounterIcon.DOCUMENT
    room: ShortText = ""
    bring_text: Annotated[Text, Field(max_length=1000)] = ""
    slot_minutes: int = Field(default=20, ge=5, le=MAX_SLOT_MINUTES)
    horizon_days: int = Field(default=30, ge=1, le=180)
    min_notice_minutes: int = Field(default=60, ge=0, le=14 * 24 * 60)
    is_bookable: bool = True


class CounterUpdate(CounterWrite, CancellationConsent, VersionedWrite):
    pass


class AdminCounterRead(CounterRead, VersionedRead):
    weekly_hours: list[OpeningPeriod]
    is_bookable: bool


class ClosurePeriod(ApiModel):
    counter_id: UUID | None = None
    starts_at: Instant
    ends_at: Instant

    @field_validator("ends_at")
    @classmethod
    def check_end(cls, ends_at: datetime, info: ValidationInfo) -> datetime:
        if "starts_at" in info.data and ends_at <= info.data["starts_at"]:
            raise FieldError("ends_at must be after starts_at", END_BEFORE_START)
        return ends_at


class ClosureWrite(ClosurePeriod, CancellationConsent):
    reason: Title


class ClosureUpdate(ClosureWrite, VersionedWrite):
    pass


class ClosureRead(VersionedRead):
    id: UUID
    counter_id: UUID | None
    starts_at: datetime
    ends_at: datetime
    reason: str


class CallerAppointmentCreate(AppointmentCreate):
    language: Language


class OfficeCancellation(ApiModel):
    reason: Title


class AdminAppointmentRead(AppointmentRead):
    needs_call: bool
