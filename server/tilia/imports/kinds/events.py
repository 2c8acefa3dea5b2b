from collections.abc import Mapping, Sequence
from typing import ClassVar

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.days import get_day_end, get_day_start
from tilia.events import service
from tilia.events.models import Event
from tilia.events.schemas import EventWrite
from tilia.imports import fields
from tilia.imports.fields import ImportField
from tilia.imports.kinds.base import ImportContext, ImportKind, KeyParts, Values
from tilia.imports.mapping import MappedRow
from tilia.imports.models import KindName
from tilia.imports.readers.links import repair_url
from tilia.imports.values.choices import BOOLEANS, EVENT_CATEGORIES
from tilia.imports.values.locations import read_position
from tilia.imports.values.markup import convert_to_html
from tilia.imports.values.periods import read_period


def read_times(row: MappedRow, context: ImportContext) -> Values:
    """An event without times lasts all day, and one with only a start has no duration."""
    period = read_period(row, "starts_at", "ends_at", context.time_zone)
    day_end = get_day_end(period.end_day, context.time_zone)
    if row.parse_optional("is_all_day", BOOLEANS.parse_choice) or not period.has_times:
        day_start = get_day_start(period.start_day, context.time_zone)
        return {"starts_at": day_start, "ends_at": day_end, "is_all_day": True}
    starts_at = period.get_start_instant()
    if period.end.time_of_day is not None:
        ends_at = period.get_end_instant()
    else:
        ends_at = day_end if period.has_end else starts_at
    return {"starts_at": starts_at, "ends_at": ends_at, "is_all_day": False}


class EventsKind(ImportKind[Event, EventWrite]):
    name = KindName.EVENTS
    model = Event
    schema = EventWrite
    required_fields = (fields.TITLE, fields.CATEGORY, fields.STARTS_AT)
    title_field = "title"
    detail_fields = ("starts_at", "ends_at", "venue_name")
    identity_fields = ("title", "starts_at")
    choices_by_field: ClassVar[Mapping[str, Sequence[str]]] = {"category": EVENT_CATEGORIES.names}
    template_row: ClassVar[Mapping[ImportField, str]] = {
        fields.TITLE: "Jarní koncert",
        fields.CATEGORY: "culture",
        fields.STARTS_AT: "2027-04-12",
        fields.FROM_TIME: "18:00",
        fields.ENDS_AT: "2027-04-12",
        fields.TO_TIME: "20:00",
        fields.VENUE_NAME: "Radnice",
        fields.LAT: "50.0875",
        fields.LNG: "14.4213",
        fields.DESCRIPTION: "",
    }
    fields = (
        *(fields.TITLE, fields.CATEGORY, fields.STARTS_AT, fields.FROM_TIME, fields.ENDS_AT),
        *(fields.TO_TIME, fields.IS_ALL_DAY, fields.IS_CANCELLED, fields.VENUE_NAME),
        *(*fields.POSITION_FIELDS, fields.DESCRIPTION, fields.IMAGE_URL, fields.KEY),
    )

    def convert_row(self, row: MappedRow, context: ImportContext) -> Values:
        position = read_position(row, context.crs)
        return {
            "title": row.require_text("title"),
            "category": row.parse_required("category", EVENT_CATEGORIES.parse_choice),
            **read_times(row, context),
            **(position._asdict() if position else {}),
            **row.parse_mapped("venue_name"),
            **row.parse_mapped("is_cancelled", parse=BOOLEANS.parse_choice, empty_value=False),
            **row.parse_mapped("description", parse=convert_to_html, empty_value=""),
            **row.parse_mapped("image_url", parse=repair_url),
        }

    def build_natural_key(self, values: Values) -> KeyParts:
        return values["title"], values["starts_at"], values.get("venue_name")

    def build_fallback_key(self, values: Values) -> KeyParts:
        return values["title"], values["starts_at"].date()

    async def create_entities(
        self, session: AsyncSession, values_list: Sequence[EventWrite]
    ) -> Sequence[Event]:
        return [await service.create_event(session, values) for values in values_list]

    async def update_entities(
        self, session: AsyncSession, updates: Sequence[tuple[Event, EventWrite]]
    ) -> Sequence[Event]:
        return [await service.update_event(session, event, values) for event, values in updates]
