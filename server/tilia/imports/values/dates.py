"""Dates, times and ranges of them, as Czech and English tables write them."""

import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from email.utils import parsedate_to_datetime
from functools import lru_cache
from zoneinfo import ZoneInfo

from dateutil.tz import datetime_ambiguous, datetime_exists

from tilia.core.language import LocalizedText
from tilia.core.schemas import MAX_YEAR, MIN_YEAR
from tilia.core.search import normalize_search_text
from tilia.imports.errors import CellError

# A text is read with every format, and accepted when all that fit give the same date.
DATE_FORMATS = (
    *("%Y-%m-%d", "%Y/%m/%d", "%Y.%m.%d", "%d.%m.%Y", "%d.%m.%y"),
    *("%d/%m/%Y", "%m/%d/%Y", "%d/%m/%y", "%m/%d/%y", "%d-%m-%Y", "%m-%d-%Y"),
    *("%d %B %Y", "%d %b %Y", "%B %d %Y", "%b %d %Y", "%d-%b-%Y", "%d-%b-%y"),
)
CZECH_MONTHS = (
    *("ledna", "unora", "brezna", "dubna", "kvetna", "cervna"),
    *("cervence", "srpna", "zari", "rijna", "listopadu", "prosince"),
)
MAX_TEXT_LENGTH = 80
ONE_DAY = timedelta(days=1)

CZECH_MONTH = re.compile(rf"\.? ?\b({'|'.join(CZECH_MONTHS)}) ")
WEEKDAY = re.compile(
    r"^(po(ndeli)?|ut(ery)?|st(reda)?|ct(vrtek)?|pa(tek)?|so(bota)?|ne(dele)?"
    r"|(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?)\.?,? "
)
TIME = re.compile(
    r"(?:od |from )?(\d{1,2})(?:[:.](\d\d)(?::(\d\d)(?:\.\d+)?)?)? ?(am|pm|h|hod|hodin)?\.?"
)
DATE_AND_TIME = re.compile(r"(.*\d)(?:t|,? (?:v |ve |at )?)(\d{1,2}[:.]\d\d.*|\d+ ?[aph]\D*)")
# Without a `T` or seconds, the `-12:00` of `08:00-12:00` is the end of a range, not an offset.
ISO_INSTANT = re.compile(
    r"\d{4}-\d\d-\d\d(T[\d:.]+(Z|[+-][\d:]+)| [\d:.]+ ?(Z|\+[\d:]+)| [\d:.]{8,}-\d\d(:?\d\d)?)"
)
RFC_822_INSTANT = re.compile(r"(\w+, )?\d+ [A-Za-z]{3} \d+ [\d:]+ (GMT|UTC?|Z|[+-]\d{4})")
RANGE_SEPARATOR = re.compile(r"[-–—]| až | do | to ")

NOT_A_DATE = LocalizedText(
    en="“{value}” is not a date or a time. Write it as 31.12.2027 or 14:00.",
    cs="„{value}“ není datum ani čas. Zapište hodnotu jako 31.12.2027 nebo 14:00.",
)
AMBIGUOUS_DATE = LocalizedText(
    en="“{value}” can mean {first} or {second}. Write it as 31.12.2027 or 2027-12-31.",
    cs="„{value}“ může znamenat {first} i {second}. Zapište datum jako 31.12.2027.",
)
AMBIGUOUS_TIME = LocalizedText(
    en="{value} is skipped or repeated when the clocks change. Add the UTC offset.",
    cs="{value} při změně času nenastane, nebo nastane dvakrát. Doplňte posun vůči UTC.",
)


@dataclass(frozen=True, slots=True)
class Moment:
    """What one cell says about a point in time, on the district's clock."""

    day: date | None = None
    # From 0:00 to 24:00.
    time_of_day: timedelta | None = None
    # Set when the cell has a UTC offset.
    instant: datetime | None = None


def match_date(text: str) -> date | None:
    numeric_text = CZECH_MONTH.sub(lambda match: f".{CZECH_MONTHS.index(match[1]) + 1}.", text)
    compact_text = re.sub(r" ?([./]) ?", r"\1", WEEKDAY.sub("", numeric_text)).replace(",", "")
    days = set()
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            days.add(datetime.strptime(compact_text, date_format).date())  # noqa: DTZ007
    plausible_days = sorted(day for day in days if MIN_YEAR <= day.year <= MAX_YEAR)
    if len(plausible_days) > 1:
        first, second = plausible_days
        raise CellError(AMBIGUOUS_DATE, value=text, first=first, second=second)
    return plausible_days[0] if plausible_days else None


def match_time(text: str) -> timedelta | None:
    if not (match := TIME.fullmatch(text)):
        return None
    hours, minutes, seconds = (int(part or 0) for part in match.group(1, 2, 3))
    if match[4] in {"am", "pm"}:
        if hours > 12:
            return None
        hours = hours % 12 + (12 if match[4] == "pm" else 0)
    time_of_day = timedelta(hours=hours, minutes=minutes, seconds=seconds)
    return time_of_day if minutes < 60 and seconds < 60 and time_of_day <= ONE_DAY else None


def match_instant(text: str, time_zone: ZoneInfo) -> Moment | None:
    try:
        if ISO_INSTANT.fullmatch(text):
            instant = datetime.fromisoformat(text)
        elif RFC_822_INSTANT.fullmatch(text):
            # The parser returns a naive value for the offset `-0000`.
            instant = parsedate_to_datetime(text.replace("-0000", "+0000"))
        else:
            return None
    except (ValueError, OverflowError):
        return None
    if not MIN_YEAR <= instant.year <= MAX_YEAR:
        return None
    local_time = instant.astimezone(time_zone)
    midnight = datetime.combine(local_time, time(), time_zone)
    return Moment(local_time.date(), local_time - midnight, instant)


def match_moment(text: str, time_zone: ZoneInfo) -> Moment | None:
    if moment := match_instant(text.strip(), time_zone):
        return moment
    plain_text = normalize_search_text(text)
    if (time_of_day := match_time(plain_text)) is not None:
        return Moment(time_of_day=time_of_day)
    if match := DATE_AND_TIME.fullmatch(plain_text):
        time_of_day = match_time(match[2])
        if time_of_day is not None and (day := match_date(match[1])):
            return Moment(day, time_of_day)
    day = match_date(plain_text)
    return Moment(day) if day else None


@lru_cache(maxsize=4096)
def parse_moments(text: str, time_zone: ZoneInfo) -> tuple[Moment, ...]:
    """Return one moment, or the two ends of a range such as `14.00–18.00`."""
    if len(text) <= MAX_TEXT_LENGTH:
        if moment := match_moment(text, time_zone):
            return (moment,)
        for separator in RANGE_SEPARATOR.finditer(text):
            start = match_moment(text[: separator.start()], time_zone)
            end = start and match_moment(text[separator.end() :], time_zone)
            if start and end:
                return start, end
    raise CellError(NOT_A_DATE, value=text)


def build_instant(day: date, time_of_day: timedelta, time_zone: ZoneInfo) -> datetime:
    local_time = datetime.combine(day, time(), time_zone) + time_of_day
    if not datetime_exists(local_time) or datetime_ambiguous(local_time):
        raise CellError(AMBIGUOUS_TIME, value=f"{local_time:%Y-%m-%d %H:%M}")
    return local_time


def parse_dated_moment(text: str, time_zone: ZoneInfo) -> tuple[date, Moment]:
    match parse_moments(text, time_zone):
        case [Moment(day=date() as day) as moment]:
            return day, moment
    raise CellError(NOT_A_DATE, value=text)


def parse_date(text: str, time_zone: ZoneInfo) -> date:
    return parse_dated_moment(text, time_zone)[0]


def parse_instant(text: str, time_zone: ZoneInfo) -> datetime:
    """A date without a time stands for the start of that day."""
    day, moment = parse_dated_moment(text, time_zone)
    return moment.instant or build_instant(day, moment.time_of_day or timedelta(), time_zone)
