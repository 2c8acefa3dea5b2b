from collections.abc import Mapping, Sequence
from functools import partial
from typing import ClassVar

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.language import LocalizedText
from tilia.imports import fields
from tilia.imports.errors import CellError, UnusableFileError
from tilia.imports.fields import ImportField
from tilia.imports.kinds.base import ImportContext, ImportKind, KeyParts, Values
from tilia.imports.mapping import FieldMapping, MappedRow
from tilia.imports.models import KindName
from tilia.imports.readers.table import Table
from tilia.imports.values.choices import WEATHER_SYMBOLS
from tilia.imports.values.dates import parse_date, parse_instant
from tilia.imports.values.numbers import parse_number
from tilia.weather import service
from tilia.weather.models import WeatherDay
from tilia.weather.schemas import WeatherDayWrite, WeatherNowWrite

INVALID_CONDITIONS = LocalizedText(
    en="“now” needs a valid “temp”, “symbol” and “updatedAt”.",
    cs="Údaj „now“ musí mít platné hodnoty „temp“, „symbol“ a „updatedAt“.",
)


def read_current_conditions(table: Table, context: ImportContext) -> WeatherNowWrite | None:
    if not any(name.startswith("now.") for name in table.properties):
        return None
    try:
        return WeatherNowWrite(
            temp=parse_number(table.properties["now.temp"]),
            symbol=WEATHER_SYMBOLS.parse_choice(table.properties["now.symbol"]),
            updated_at=parse_instant(table.properties["now.updatedAt"], context.time_zone),
        )
    except (KeyError, CellError, ValidationError) as error:
        raise UnusableFileError(INVALID_CONDITIONS) from error


class WeatherKind(ImportKind[WeatherDay, WeatherDayWrite]):
    """The rows are days. A JSON document can also hold the current conditions, as `now`."""

    name = KindName.WEATHER
    model = WeatherDay
    schema = WeatherDayWrite
    required_fields = (fields.DATE, fields.TEMP_MIN, fields.TEMP_MAX, fields.SYMBOL)
    title_field = "date"
    detail_fields = ("temp_min", "temp_max", "symbol", "precip_mm")
    template_row: ClassVar[Mapping[ImportField, str]] = {
        fields.DATE: "2027-04-12",
        fields.TEMP_MIN: "4",
        fields.TEMP_MAX: "15",
        fields.SYMBOL: "partly_cloudy",
        fields.PRECIP_MM: "0",
    }
    fields = tuple(template_row)

    def check_table(self, table: Table, mapping: FieldMapping, context: ImportContext) -> None:
        read_current_conditions(table, context)

    def convert_row(self, row: MappedRow, context: ImportContext) -> Values:
        return {
            "date": row.parse_required("date", partial(parse_date, time_zone=context.time_zone)),
            "temp_min": row.parse_required("temp_min", parse_number),
            "temp_max": row.parse_required("temp_max", parse_number),
            "symbol": row.parse_required("symbol", WEATHER_SYMBOLS.parse_choice),
            **row.parse_mapped("precip_mm", parse=parse_number, empty_value=0),
        }

    def build_natural_key(self, values: Values) -> KeyParts:
        return (values["date"],)

    async def create_entities(
        self, session: AsyncSession, values_list: Sequence[WeatherDayWrite]
    ) -> Sequence[WeatherDay]:
        return [await service.save_weather_day(session, values) for values in values_list]

    async def update_entities(
        self, session: AsyncSession, updates: Sequence[tuple[WeatherDay, WeatherDayWrite]]
    ) -> Sequence[WeatherDay]:
        return await self.create_entities(session, [values for _day, values in updates])

    async def write_table_properties(
        self, session: AsyncSession, table: Table, context: ImportContext
    ) -> None:
        if conditions := read_current_conditions(table, context):
            await service.save_weather_now(session, conditions)
