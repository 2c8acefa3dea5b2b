"""A counter's slots, computed without the database."""

from collections.abc import Container, Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from tilia.appointments import errors
from tilia.appointments.admin_schemas import OpeningPeriod
from tilia.core.days import get_day_start


class Interval(NamedTuple):
    """Half-open, in UTC."""

    start: datetime
    end: datetime

    def overlaps_interval(self, other: "Interval") -> bool:
        return self.start < other.end and other.start < self.end


def build_day_interval(day: date, time_zone: ZoneInfo) -> Interval:
    next_day = day + timedelta(days=1)
    return Interval(get_day_start(day, time_zone), get_day_start(next_day, time_zone))


def list_opening_times(
    weekly_hours: Sequence[OpeningPeriod], day: date, time_zone: ZoneInfo
) -> list[tuple[datetime, datetime]]:
    """Return the local opening and closing times of `day`. They compare by the wall clock."""
    return [
        (
            datetime.combine(day, time.fromisoformat(period.opens_at), time_zone),
            datetime.combine(day, time.fromisoformat(period.closes_at), time_zone),
        )
        for period in weekly_hours
        if period.weekday == day.isoweekday()
    ]


def is_within_hours(
    interval: Interval, weekly_hours: Sequence[OpeningPeriod], time_zone: ZoneInfo
) -> bool:
    start, end = interval.start.astimezone(time_zone), interval.end.astimezone(time_zone)
    return any(
        opens_at <= start and end <= closes_at
        for opens_at, closes_at in list_opening_times(weekly_hours, start.date(), time_zone)
    )


def generate_slots(
    weekly_hours: Sequence[OpeningPeriod], slot_minutes: int, day: date, time_zone: ZoneInfo
) -> Iterator[Interval]:
    """Yield the slots of `day` in order, except those that a clock change skips or stretches."""
    duration = timedelta(minutes=slot_minutes)
    for opens_at, closes_at in list_opening_times(weekly_hours, day, time_zone):
        for slot_index in range((closes_at - opens_at) // duration):
            local_start = opens_at + slot_index * duration
            start = local_start.astimezone(UTC)
            end = start + duration
            round_trip = (start.astimezone(time_zone), end.astimezone(time_zone))
            if round_trip == (local_start, local_start + duration):
                yield Interval(start, end)


@dataclass(frozen=True)
class Schedule:
    """What one counter offers at the instant `now`, before any booking."""

    now: datetime
    time_zone: ZoneInfo
    weekly_hours: Sequence[OpeningPeriod]
    slot_minutes: int
    horizon_days: int
    min_notice: timedelta
    public_holidays: Container[date]
    closures: Sequence[Interval]

    @property
    def first_day(self) -> date:
        return self.now.astimezone(self.time_zone).date()

    @property
    def last_day(self) -> date:
        return self.first_day + timedelta(days=self.horizon_days)

    def list_regular_slots(self, day: date) -> list[Interval]:
        """Return the slots between the minimum notice and the horizon, closed or not."""
        if not self.first_day <= day <= self.last_day:
            return []
        slots = generate_slots(self.weekly_hours, self.slot_minutes, day, self.time_zone)
        return [slot for slot in slots if slot.start >= self.now + self.min_notice]

    def is_slot_open(self, slot: Interval) -> bool:
        is_holiday = slot.start.astimezone(self.time_zone).date() in self.public_holidays
        return not is_holiday and not any(map(slot.overlaps_interval, self.closures))

    def get_slot(self, start: datetime) -> Interval:
        """Return the open slot at `start`, or raise the `InvalidSlotError` that names the cause."""
        day = start.astimezone(self.time_zone).date()
        if start < self.now:
            raise errors.SlotInPastError(f"start {start} is in the past")
        if start < self.now + self.min_notice:
            raise errors.SlotTooSoonError(f"start is within the minimum notice {self.min_notice}")
        if day > self.last_day:
            raise errors.SlotBeyondHorizonError(
                f"day {day} is after {self.last_day}", last_day=f"{self.last_day:%d.%m.%Y}"
            )
        if day in self.public_holidays:
            raise errors.PublicHolidayError(f"day {day} is a public holiday")
        slot = Interval(start, start + timedelta(minutes=self.slot_minutes))
        if slot not in self.list_regular_slots(day):
            raise errors.SlotOffGridError(f"start {start} is not the start of a slot")
        if not self.is_slot_open(slot):
            raise errors.CounterClosedError(f"start {start} is within a closure")
        return slot
