import calendar
import tomllib
from datetime import date, datetime, time, timedelta
from html import escape
from pathlib import Path
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.artwork import store_artwork
from dev.demo.streets import locate_on_street
from tilia.core.clock import get_current_time
from tilia.core.schemas import ApiModel
from tilia.district.service import get_current_date, get_time_zone
from tilia.events.models import EventCategory
from tilia.events.schemas import EventWrite
from tilia.events.service import create_weekly_events

POSITIONS_BY_VENUE_NAME = {
    "Community centre": locate_on_street("Havlíčkova", 0.6),
    "Football ground": locate_on_street("U Hřiště", 0.4),
    "Library": locate_on_street("Komenského", 0.3),
    "Little Theatre": locate_on_street("Tylova", 0.7),
    "Mill pond": locate_on_street("K Rybníku", 0.6),
    "Old Mill": locate_on_street("Mlýnská", 0.2),
    "Primary school": locate_on_street("Školní", 0.6),
    "River park": locate_on_street("Říční", 0.5),
    "Sports hall": locate_on_street("Sportovní", 0.5),
    "St Anne's church": locate_on_street("Kostelní", 0.15),
    "Town hall": locate_on_street("náměstí Míru", 0.65),
    "Town hall gallery": locate_on_street("náměstí Míru", 0.65),
    "Town Hall square": locate_on_street("náměstí Míru", 0.15),
    "Zahradní playground": locate_on_street("Zahradní", 0.5),
}


class DemoEvent(ApiModel):
    """One entry of `events.toml`."""

    title: str
    category: EventCategory
    description: str
    day: int
    from_saturday: bool = False
    day_count: int = 1
    week_count: int = 1
    hours: tuple[time, time] | None = None
    venue_name: str | None = None
    artwork: str | None = None
    is_cancelled: bool = False

    def get_first_day(self, today: date) -> date:
        saturday_offset = (calendar.SATURDAY - today.weekday()) % 7 if self.from_saturday else 0
        return today + timedelta(days=saturday_offset + self.day)


def build_event_values(event: DemoEvent, first_day: date, time_zone: ZoneInfo) -> EventWrite:
    start_time, end_time = event.hours or (time.min, time.min)
    last_day = first_day + timedelta(days=event.day_count - 1)
    lat, lng = POSITIONS_BY_VENUE_NAME[event.venue_name] if event.venue_name else (None, None)
    return EventWrite(
        title=event.title,
        category=event.category,
        starts_at=datetime.combine(first_day, start_time, time_zone),
        ends_at=datetime.combine(last_day, end_time, time_zone),
        is_all_day=event.hours is None,
        is_cancelled=event.is_cancelled,
        venue_name=event.venue_name,
        lat=lat,
        lng=lng,
        description=f"<p>{escape(event.description)}</p>",
        published_at=get_current_time() - timedelta(days=40),
    )


def read_demo_events() -> list[DemoEvent]:
    document = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    return [DemoEvent.model_validate(entry) for entry in document["events"]]


async def seed_events(session: AsyncSession) -> None:
    today = await get_current_date(session)
    time_zone = await get_time_zone(session)
    for index, event in enumerate(read_demo_events()):
        first_day = event.get_first_day(today)
        values = build_event_values(event, first_day, time_zone)
        if event.artwork:
            values.image_url = await store_artwork(session, event.artwork, variant=index)
            values.image_description = f"Illustration: {event.artwork.replace('_', ' ')}"
        repeat_until = first_day + timedelta(weeks=event.week_count - 1)
        await create_weekly_events(session, values, repeat_until)
