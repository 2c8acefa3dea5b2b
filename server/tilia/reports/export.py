"""The filtered queue as a CSV file for spreadsheets."""

import csv
import re
from collections.abc import AsyncIterator, Iterable, Sequence
from datetime import datetime
from io import StringIO
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from tilia.core.database import open_transaction
from tilia.core.language import Language, LocalizedText
from tilia.departments.models import Department
from tilia.district.service import get_time_zone
from tilia.reports.admin_schemas import ReportFilter
from tilia.reports.labels import CATEGORY_LABELS, STATUS_LABELS
from tilia.reports.models import Report, ReportCategory, ReportStatus
from tilia.reports.queue import build_report_filter

BATCH_ROW_COUNT = 500
# Excel reads a CSV file as UTF-8 only when it starts with this mark.
BYTE_ORDER_MARK = "\ufeff"
# Excel splits cells at the list separator of the user's locale.
DELIMITERS = {Language.EN: ",", Language.CS: ";"}
# A spreadsheet that splits at the other delimiter also starts a cell after one, or after a line.
FORMULA_START_PATTERN = re.compile(r"(^|[,;\t\r\n])(?=[ \"]*[=+\-@])")

HEADERS = (
    LocalizedText(en="ID", cs="Číslo"),
    LocalizedText(en="Received", cs="Doručeno"),
    LocalizedText(en="Category", cs="Kategorie"),
    LocalizedText(en="Status", cs="Stav"),
    LocalizedText(en="Description", cs="Popis"),
    LocalizedText(en="Address", cs="Adresa"),
    LocalizedText(en="Street", cs="Ulice"),
    LocalizedText(en="Latitude", cs="Zeměpisná šířka"),
    LocalizedText(en="Longitude", cs="Zeměpisná délka"),
    LocalizedText(en="Contact", cs="Kontakt"),
    LocalizedText(en="Department", cs="Odbor"),
    LocalizedText(en="Closed", cs="Uzavřeno"),
    LocalizedText(en="Merged into", cs="Sloučeno s"),
)


def neutralize_formulas(text: str) -> str:
    """Put an apostrophe wherever a spreadsheet could start a formula in `text`."""
    return FORMULA_START_PATTERN.sub(r"\1'", text)


def format_cell(value: object, language: Language, time_zone: ZoneInfo) -> object:
    match value:
        case ReportCategory():
            return CATEGORY_LABELS[value].render_text(language)
        case ReportStatus():
            return STATUS_LABELS[value].render_text(language)
        case datetime():
            return value.astimezone(time_zone).strftime("%Y-%m-%d %H:%M")
        case str():
            return neutralize_formulas(value)
        case _:
            return value


def format_rows(rows: Iterable[Sequence[object]], language: Language) -> str:
    output = StringIO()
    csv.writer(output, delimiter=DELIMITERS[language]).writerows(rows)
    return output.getvalue()


async def stream_reports_csv(values: ReportFilter, language: Language) -> AsyncIterator[str]:
    """Yield the file in batches, from a transaction that outlives the request's own."""
    original = aliased(Report)
    department_id = func.coalesce(original.department_id, Report.department_id)
    statement = (
        select(
            Report.number,
            Report.created_at,
            Report.category,
            func.coalesce(original.status, Report.status),
            Report.description,
            Report.address,
            Report.street,
            Report.lat,
            Report.lng,
            Report.contact,
            Department.name,
            func.coalesce(original.closed_at, Report.closed_at),
            original.number,
        )
        .select_from(Report)
        .outerjoin(original, original.id == Report.original_id)
        .outerjoin(Department, Department.id == department_id)
        .where(build_report_filter(values))
        .order_by(Report.created_at.desc())
    )
    headers = [header.render_text(language) for header in HEADERS]
    yield BYTE_ORDER_MARK + format_rows([headers], language)
    async with open_transaction() as session:
        time_zone = await get_time_zone(session)
        result = await session.stream(statement)
        async for rows in result.partitions(BATCH_ROW_COUNT):
            cells = ([format_cell(value, language, time_zone) for value in row] for row in rows)
            yield format_rows(cells, language)
