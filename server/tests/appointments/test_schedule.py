from datetime import date, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from tests.appointments.support import PRAGUE
from tilia.appointments.admin_schemas import OpeningPeriod
from tilia.appointments.availability import is_slot_free
from tilia.appointments.schedule import generate_slots

SPRING_CHANGE, AUTUMN_CHANGE = date(2027, 3, 28), date(2027, 10, 31)


def build_hours(*clock_times):
    """Open on every weekday from the first to the second time, the third to the fourth, etc."""
    return [
        OpeningPeriod(weekday=weekday, opens_at=opens_at, closes_at=closes_at)
        for weekday in range(1, 8)
        for opens_at, closes_at in zip(clock_times[::2], clock_times[1::2], strict=False)
    ]


# Half of the times are in the hours around a clock change.
minutes_of_day = st.integers(0, 4 * 60) | st.integers(0, 24 * 60 - 1)
weekly_hours = st.sets(minutes_of_day, min_size=2, max_size=6).map(
    lambda minutes: build_hours(*(f"{m // 60:02}:{m % 60:02}" for m in sorted(minutes)))
)
slot_lengths = st.integers(5, 40) | st.integers(5, 240)
days = st.sampled_from([SPRING_CHANGE, AUTUMN_CHANGE, date(2027, 10, 3), date(2027, 6, 15)])
# Lord Howe Island changes its clocks by 30 minutes, on 3 October.
time_zones = st.sampled_from([PRAGUE, ZoneInfo("Australia/Lord_Howe")])


@given(weekly_hours, slot_lengths, days, time_zones)
def test_slots_never_overlap(hours, slot_minutes, day, time_zone):
    slots = generate_slots(hours, slot_minutes, day, time_zone)

    assert all(earlier.end <= later.start for earlier, later in pairwise(slots))


@given(weekly_hours, slot_lengths, days, time_zones)
def test_slots_stay_inside_opening_hours(hours, slot_minutes, day, time_zone):
    for slot in generate_slots(hours, slot_minutes, day, time_zone):
        start, end = (instant.astimezone(time_zone) for instant in slot)

        assert start.date() == end.date() == day
        assert slot.end - slot.start == timedelta(minutes=slot_minutes)
        assert any(
            period.opens_at <= f"{start:%H:%M}" < f"{end:%H:%M}" <= period.closes_at
            for period in hours
        )


@given(weekly_hours, slot_lengths, slot_lengths, days, st.integers(1, 5))
def test_slot_of_a_new_length_is_free_only_if_it_overlaps_no_booking(
    hours, old_minutes, new_minutes, day, booking_step
):
    bookings = list(generate_slots(hours, old_minutes, day, PRAGUE))[::booking_step]

    for slot in generate_slots(hours, new_minutes, day, PRAGUE):
        is_disjoint = all(slot.end <= start or end <= slot.start for start, end in bookings)

        assert is_slot_free(slot, bookings) == is_disjoint


def test_hour_skipped_by_the_clock_change_has_no_slots():
    slots = generate_slots(build_hours("01:00", "04:00"), 30, SPRING_CHANGE, PRAGUE)

    local_starts = [f"{slot.start.astimezone(PRAGUE):%H:%M}" for slot in slots]
    assert local_starts == ["01:00", "03:00", "03:30"]
