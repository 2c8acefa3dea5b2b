"""A start and an end that are spread over date and time columns."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import partial
from zoneinfo import ZoneInfo

from tilia.core.language import LocalizedText
from tilia.imports.errors import CellError
from tilia.imports.mapping import MappedRow
from tilia.imports.values.dates import ONE_DAY, Moment, build_instant, parse_moments

MISSING_DATE = LocalizedText(en="The date is missing.", cs="Chybí datum.")
CONFLICTING_MOMENTS = LocalizedText(
    en="This date or time contradicts another column of the row.",
    cs="Toto datum nebo čas odporuje jinému sloupci řádku.",
)


@dataclass(frozen=True)
class Period:
    start_day: date
    end_day: date
    start: Moment
    end: Moment
    time_zone: ZoneInfo

    @property
    def has_times(self) -> bool:
        return self.start.time_of_day is not None or self.end.time_of_day is not None

    @property
    def has_end(self) -> bool:
        return self.end != Moment()

    def get_start_instant(self) -> datetime:
        time_of_day = self.start.time_of_day or timedelta()
        return self.start.instant or build_instant(self.start_day, time_of_day, self.time_zone)

    def get_end_instant(self, default_time: timedelta = ONE_DAY) -> datetime:
        time_of_day = default_time if self.end.time_of_day is None else self.end.time_of_day
        return self.end.instant or build_instant(self.end_day, time_of_day, self.time_zone)


def combine_moments(first: Moment, second: Moment, field: str) -> Moment:
    # Exports write a plain date as its midnight, so a zero time gives way to another.
    days = {first.day, second.day} - {None}
    times = {first.time_of_day, second.time_of_day} - {None, timedelta()}
    if len(days) > 1 or len(times) > 1:
        raise CellError(CONFLICTING_MOMENTS, field)
    timed = first if first.time_of_day or second.time_of_day is None else second
    return Moment(first.day or second.day, timed.time_of_day, timed.instant)


def read_period(row: MappedRow, start_field: str, end_field: str, time_zone: ZoneInfo) -> Period:
    """Combine `start_field`, `end_field`, `from_time` and `to_time`. Each may hold a range."""
    start = end = Moment()
    for field in (start_field, "from_time", end_field, "to_time"):
        match row.parse_optional(field, partial(parse_moments, time_zone=time_zone)):
            case [range_start, range_end]:
                start = combine_moments(start, range_start, field)
                end = combine_moments(end, range_end, field)
            case [moment] if field in {start_field, "from_time"}:
                start = combine_moments(start, moment, field)
            case [moment]:
                end = combine_moments(end, moment, field)
    if start.day is None:
        raise CellError(MISSING_DATE, start_field)
    return Period(start.day, end.day or start.day, start, end, time_zone)
