"""Event times in the district's time zone."""

from datetime import UTC, date, timedelta
from zoneinfo import ZoneInfo

from tilia.core.days import get_day_end, get_day_start
from tilia.events.errors import RepeatRangeError
from tilia.events.schemas import EventWrite

MAX_REPEAT_WEEK_COUNT = 104


def align_all_day_times(values: EventWrite, time_zone: ZoneInfo) -> EventWrite:
    """Extend an all-day event to the whole of its first and last day."""
    if not values.is_all_day:
        return values
    starts_at = get_day_start(values.starts_at.astimezone(time_zone).date(), time_zone)
    ends_at = get_day_end(values.ends_at.astimezone(time_zone).date(), time_zone)
    return values.model_copy(update={"starts_at": starts_at, "ends_at": ends_at})


def shift_by_weeks(values: EventWrite, week_count: int, time_zone: ZoneInfo) -> EventWrite:
    """Keep the wall-clock times, also across a daylight-saving change."""
    starts_at, ends_at = (
        (instant.astimezone(time_zone) + timedelta(weeks=week_count)).astimezone(UTC)
        for instant in (values.starts_at, values.ends_at)
    )
    # A start inside the spring gap moves an hour on, which can be past the end.
    if ends_at < starts_at:
        ends_at = starts_at + (values.ends_at - values.starts_at)
    return values.model_copy(update={"starts_at": starts_at, "ends_at": ends_at})


def expand_weekly_repeats(
    values: EventWrite, repeat_until: date, time_zone: ZoneInfo
) -> list[EventWrite]:
    """Return each occurrence that starts by `repeat_until`. Only the first notifies residents."""
    first_day = values.starts_at.astimezone(time_zone).date()
    repeat_count = (repeat_until - first_day).days // 7
    if not 0 <= repeat_count <= MAX_REPEAT_WEEK_COUNT:
        raise RepeatRangeError(
            f"repeat_until must be within {MAX_REPEAT_WEEK_COUNT} weeks after {first_day}",
            week_count=MAX_REPEAT_WEEK_COUNT,
        )
    repeat_values = values.model_copy(update={"notify_residents": False})
    week_counts = range(1, repeat_count + 1)
    return [values, *(shift_by_weeks(repeat_values, count, time_zone) for count in week_counts)]
