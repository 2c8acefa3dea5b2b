"""The bounds of a calendar day in a time zone, as UTC instants."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, time_zone).astimezone(UTC)


def get_day_end(day: date, time_zone: ZoneInfo) -> datetime:
    """Return the last whole second of `day`."""
    return get_day_start(day + timedelta(days=1), time_zone) - timedelta(seconds=1)
