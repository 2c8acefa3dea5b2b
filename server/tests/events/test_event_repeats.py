from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import ValidationError

from tests.support import call_service
from tilia.events import service
from tilia.events.errors import RepeatRangeError
from tilia.events.schedule import expand_weekly_repeats
from tilia.events.schemas import EventWrite

PRAGUE = ZoneInfo("Europe/Prague")


def build_values(starts_at, duration=timedelta(hours=1), **values):
    ends_at = starts_at.astimezone(UTC) + duration
    return EventWrite(
        title="Yoga", category="sport", starts_at=starts_at, ends_at=ends_at, **values
    )


async def test_weekly_repeat_keeps_district_time_across_the_clock_change(database):
    values = build_values(datetime(2027, 10, 26, 14, tzinfo=PRAGUE))

    events = await call_service(service.create_weekly_events, values, date(2027, 11, 2))

    assert [event.starts_at for event in events] == [
        datetime(2027, 10, 26, 12, tzinfo=UTC),
        datetime(2027, 11, 2, 13, tzinfo=UTC),
    ]


async def test_weekly_repeat_after_midnight_keeps_the_district_weekday(database):
    values = build_values(datetime(2027, 7, 1, 0, 30, tzinfo=PRAGUE))

    events = await call_service(service.create_weekly_events, values, date(2027, 7, 21))

    assert [event.starts_at.astimezone(PRAGUE).day for event in events] == [1, 8, 15]


def test_only_the_first_occurrence_notifies_residents():
    values = build_values(datetime(2027, 7, 1, 18, tzinfo=PRAGUE), notify_residents=True)

    occurrences = expand_weekly_repeats(values, date(2027, 7, 8), PRAGUE)

    assert [occurrence.notify_residents for occurrence in occurrences] == [True, False]


@pytest.mark.parametrize("repeat_until", [date(2027, 6, 30), date(2030, 1, 1)])
def test_repeat_range_is_limited(repeat_until):
    values = build_values(datetime(2027, 7, 1, 18, tzinfo=PRAGUE))

    with pytest.raises(RepeatRangeError):
        expand_weekly_repeats(values, repeat_until, PRAGUE)


@given(start_minute=st.integers(0, 24 * 60 - 1), duration_minutes=st.integers(0, 180))
def test_no_occurrence_on_sundays_ends_before_it_starts(start_minute, duration_minutes):
    starts_at = datetime(2027, 3, 21, tzinfo=PRAGUE) + timedelta(minutes=start_minute)
    values = build_values(starts_at, timedelta(minutes=duration_minutes))

    occurrences = expand_weekly_repeats(values, date(2027, 11, 7), PRAGUE)

    assert all(occurrence.starts_at <= occurrence.ends_at for occurrence in occurrences)


@pytest.mark.parametrize("values", [{"duration": timedelta(minutes=-1)}, {"lat": 50.08}])
def test_event_refuses_reversed_times_and_half_a_position(values):
    with pytest.raises(ValidationError):
        build_values(datetime(2027, 7, 1, 18, tzinfo=PRAGUE), **values)
