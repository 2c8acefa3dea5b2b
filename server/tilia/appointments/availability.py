"""A counter's schedule combined with its bookings."""

from bisect import bisect_right
from collections.abc import Sequence
from datetime import date, timedelta
from zoneinfo import ZoneInfo

import holidays
from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.appointments.admin_schemas import OpeningPeriod
from tilia.appointments.models import Appointment, Closure, Counter
from tilia.appointments.schedule import Interval, Schedule, build_day_interval
from tilia.appointments.schemas import BookingDayRead, SlotRead
from tilia.core.clock import get_current_time
from tilia.district.service import get_district


async def load_schedule(
    session: AsyncSession, counter: Counter, *, waive_notice: bool = False
) -> Schedule:
    now = get_current_time()
    district = await get_district(session)
    closure_rows = await session.execute(
        select(Closure.starts_at, Closure.ends_at).where(
            or_(Closure.counter_id == counter.id, Closure.counter_id.is_(None)),
            Closure.ends_at > now,
        )
    )
    weekly_hours = counter.weekly_hours if counter.is_bookable else []
    return Schedule(
        now=now,
        time_zone=ZoneInfo(district.time_zone),
        weekly_hours=[OpeningPeriod.model_validate(period) for period in weekly_hours],
        slot_minutes=counter.slot_minutes,
        horizon_days=counter.horizon_days,
        min_notice=timedelta(minutes=0 if waive_notice else counter.min_notice_minutes),
        public_holidays=holidays.country_holidays(district.holiday_country),
        closures=[Interval(*row) for row in closure_rows],
    )


async def list_booked_intervals(
    session: AsyncSession, counter: Counter, interval: Interval
) -> list[Interval]:
    rows = await session.execute(
        select(Appointment.starts_at, Appointment.ends_at)
        .where(Appointment.counter_id == counter.id, Appointment.build_overlap_filter(*interval))
        .order_by(Appointment.starts_at)
    )
    return [Interval(*row) for row in rows]


def is_slot_free(slot: Interval, booked_intervals: Sequence[Interval]) -> bool:
    """`booked_intervals` are sorted and disjoint, and may be off the current grid."""
    index = bisect_right(booked_intervals, slot.start, key=lambda interval: interval.end)
    return index == len(booked_intervals) or not slot.overlaps_interval(booked_intervals[index])


async def list_slots(
    session: AsyncSession, counter: Counter, day: date, *, waive_notice: bool = False
) -> list[SlotRead]:
    schedule = await load_schedule(session, counter, waive_notice=waive_notice)
    day_interval = build_day_interval(day, schedule.time_zone)
    booked_intervals = await list_booked_intervals(session, counter, day_interval)
    return [
        SlotRead(counter_id=counter.id, start=slot.start, free=is_slot_free(slot, booked_intervals))
        for slot in schedule.list_regular_slots(day)
        if schedule.is_slot_open(slot)
    ]


async def list_booking_days(
    session: AsyncSession, counter: Counter, *, waive_notice: bool = False
) -> list[BookingDayRead]:
    """Summarize each day up to the horizon on which the counter would normally be open."""
    schedule = await load_schedule(session, counter, waive_notice=waive_notice)
    horizon_end = build_day_interval(schedule.last_day, schedule.time_zone).end
    booked_intervals = await list_booked_intervals(
        session, counter, Interval(schedule.now, horizon_end)
    )
    booking_days = []
    for day_offset in range(schedule.horizon_days + 1):
        day = schedule.first_day + timedelta(days=day_offset)
        if regular_slots := schedule.list_regular_slots(day):
            open_slots = list(filter(schedule.is_slot_open, regular_slots))
            free_slots = [slot for slot in open_slots if is_slot_free(slot, booked_intervals)]
            booking_days.append(
                BookingDayRead(
                    day=day,
                    is_closed=not open_slots,
                    free_count=len(free_slots),
                    first_free_start=free_slots[0].start if free_slots else None,
                )
            )
    return booking_days
