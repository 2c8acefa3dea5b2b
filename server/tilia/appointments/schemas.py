from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tilia.appointments.models import AppointmentStatus, CounterIcon
from tilia.core.contact import Contact
from tilia.core.schemas import ApiModel, Instant, ShortText, Text


class CounterSummary(ApiModel):
    id: UUID
    name: str
    department_id: UUID
    icon: CounterIcon
    room: str
    bring_text: str
    slot_minutes: int


class CounterRead(CounterSummary):
    horizon_days: int
    min_notice_minutes: int


class SlotRead(ApiModel):
    counter_id: UUID
    start: datetime
    free: bool


class BookingDayRead(ApiModel):
    day: date
    is_closed: bool
    free_count: int
    first_free_start: datetime | None


class AppointmentMove(ApiModel):
    start: Instant


class AppointmentCreate(ApiModel):
    counter_id: UUID
    start: Instant
    name: Annotated[Text, Field(min_length=1, max_length=100)]
    contact: Contact
    matter: ShortText = ""


class AppointmentRead(ApiModel):
    id: UUID
    code: str
    counter_id: UUID
    counter: CounterSummary
    start: datetime = Field(validation_alias="starts_at")
    end: datetime = Field(validation_alias="ends_at")
    change_deadline: datetime
    name: str
    contact: str
    matter: str
    status: AppointmentStatus
    cancellation_reason: str | None
