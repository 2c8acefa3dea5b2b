from collections.abc import Mapping, Sequence
from datetime import datetime, time, timedelta
from typing import ClassVar

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.cleaning import service
from tilia.cleaning.models import CleaningSlot
from tilia.cleaning.schemas import CleaningSlotWrite
from tilia.core.language import LocalizedText
from tilia.imports import fields
from tilia.imports.errors import CellError
from tilia.imports.fields import ImportField
from tilia.imports.kinds.base import ImportContext, ImportKind, KeyParts, Values
from tilia.imports.mapping import MappedRow
from tilia.imports.models import KindName
from tilia.imports.values.choices import split_list
from tilia.imports.values.dates import ONE_DAY
from tilia.imports.values.periods import Period, read_period

LAST_MINUTE = timedelta(hours=23, minutes=59)

SEVERAL_DAYS = LocalizedText(
    en="The cleaning spans more than one day. Give each day a row of its own.",
    cs="Čištění zasahuje do více dnů. Uveďte každý den na samostatném řádku.",
)
SEVERAL_STREETS = LocalizedText(
    en="“{value}” names several streets. Give each street a row of its own.",
    cs="„{value}“ uvádí více ulic. Uveďte každou ulici na samostatném řádku.",
)


def convert_time(time_of_day: timedelta | None) -> time | None:
    """A `time` cannot hold 24:00, so the end of the day is 23:59."""
    if time_of_day is None:
        return None
    midnight = datetime.combine(datetime.min, time())  # noqa: DTZ901
    return (midnight + min(time_of_day, LAST_MINUTE)).time().replace(second=0)


def get_end_time(period: Period) -> time | None:
    if period.end_day == period.start_day:
        return convert_time(period.end.time_of_day)
    if period.end_day == period.start_day + ONE_DAY and period.end.time_of_day == timedelta():
        return convert_time(ONE_DAY)
    raise CellError(SEVERAL_DAYS, "to_time")


def read_street(row: MappedRow, context: ImportContext) -> Values:
    street, rest = row.parse_required("street", context.streets.resolve_leading_street)
    is_list = rest.startswith((",", ";")) and any(
        map(context.streets.find_street, split_list(rest)[:1])
    )
    if is_list:
        raise CellError(SEVERAL_STREETS, "street", value=row.get_text("street"))
    section_parts = (" ".join(rest.split()).lstrip(" ,;:.-–"), row.get_text("street_section"))
    return {"street": street.name, "street_section": ", ".join(filter(None, section_parts)) or None}


class CleaningKind(ImportKind[CleaningSlot, CleaningSlotWrite]):
    name = KindName.CLEANING
    model = CleaningSlot
    schema = CleaningSlotWrite
    required_fields = (fields.STREET, fields.DATE)
    title_field = "street"
    detail_fields = ("street_section", "date", "from_time", "to_time")
    identity_fields = ("street", "date")
    template_row: ClassVar[Mapping[ImportField, str]] = {
        fields.STREET: "Lipová",
        fields.STREET_SECTION: "",
        fields.DATE: "2027-04-12",
        fields.FROM_TIME: "8:00",
        fields.TO_TIME: "14:00",
    }
    fields = (
        *(fields.STREET, fields.STREET_SECTION, fields.DATE, fields.FROM_TIME, fields.TO_TIME),
        *(fields.END_DATE, fields.KEY),
    )

    def convert_row(self, row: MappedRow, context: ImportContext) -> Values:
        period = read_period(row, "date", "end_date", context.time_zone)
        return {
            **read_street(row, context),
            "date": period.start_day,
            "from_time": convert_time(period.start.time_of_day),
            "to_time": get_end_time(period),
        }

    def build_natural_key(self, values: Values) -> KeyParts:
        return *self.build_fallback_key(values), values["from_time"]

    def build_fallback_key(self, values: Values) -> KeyParts:
        return values["street"], values["street_section"], values["date"]

    def read_values(self, entity: CleaningSlot) -> Values:
        return super().read_values(entity) | {"street": entity.street.name}

    async def create_entities(
        self, session: AsyncSession, values_list: Sequence[CleaningSlotWrite]
    ) -> Sequence[CleaningSlot]:
        return [await service.create_cleaning_slot(session, values) for values in values_list]

    async def update_entities(
        self, session: AsyncSession, updates: Sequence[tuple[CleaningSlot, CleaningSlotWrite]]
    ) -> Sequence[CleaningSlot]:
        return [
            await service.update_cleaning_slot(session, slot, values) for slot, values in updates
        ]

    async def remove_entity(self, session: AsyncSession, entity: CleaningSlot) -> None:
        await service.delete_cleaning_slot(session, entity)
