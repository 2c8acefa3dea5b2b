"""Excel workbooks."""

import warnings
import zlib
from collections.abc import Iterator
from datetime import datetime, time, timedelta
from io import BytesIO
from itertools import islice
from typing import Any
from zipfile import BadZipFile, ZipFile

from openpyxl import load_workbook
from openpyxl.styles.numbers import is_datetime

from tilia.core.language import LocalizedText
from tilia.imports.errors import UnusableFileError
from tilia.imports.readers.grid import HEADER_SEARCH_ROW_COUNT, build_table, find_header
from tilia.imports.readers.table import (
    MAX_COLUMN_COUNT,
    HeaderScorer,
    Table,
    choose_table_name,
)

MAX_UNPACKED_MEGABYTES = 200
# Real sheets shrink about tenfold.
MAX_COMPRESSION_RATIO = 100
EXCEL_FIRST_DAY = datetime(1900, 1, 1)  # noqa: DTZ001

# openpyxl has no common base class for the failures of its ZIP, XML and descriptor layers.
WORKBOOK_ERROR_TYPES = (
    *(BadZipFile, zlib.error, EOFError, OSError, RuntimeError, SyntaxError),
    *(ArithmeticError, AttributeError, LookupError, TypeError, ValueError),
)

DAMAGED_WORKBOOK = LocalizedText(
    en="The file is not a readable XLSX workbook. Save it again as XLSX or CSV.",
    cs="Soubor není čitelný sešit XLSX. Uložte jej znovu jako XLSX nebo CSV.",
)
WORKBOOK_TOO_LARGE = LocalizedText(
    en="The workbook unpacks to more than {limit} MB, or to over {ratio} times its size. "
    "Save the table as CSV.",
    cs="Sešit má po rozbalení více než {limit} MB nebo přes {ratio}násobek své velikosti. "
    "Uložte tabulku jako CSV.",
)

# These report the styles and extensions that openpyxl would lose on saving.
warnings.filterwarnings("ignore", module="openpyxl")


def check_unpacked_size(content: bytes) -> None:
    # `ZipFile` never returns more than an entry's declared size.
    with ZipFile(BytesIO(content)) as archive:
        unpacked_size = sum(entry.file_size for entry in archive.infolist())
    if unpacked_size > min(MAX_UNPACKED_MEGABYTES * 2**20, MAX_COMPRESSION_RATIO * len(content)):
        raise UnusableFileError(
            WORKBOOK_TOO_LARGE, limit=MAX_UNPACKED_MEGABYTES, ratio=MAX_COMPRESSION_RATIO
        )


def format_cell(cell: Any) -> str:  # noqa: ANN401
    """Return the text that the same cell would have in a CSV file."""
    match cell.value:
        case None:
            return ""
        case datetime() as value if value == EXCEL_FIRST_DAY:
            # Excel stores the time 24:00 as day 1.
            return "24:00"
        case datetime() as value if value.time() == time():
            is_date = is_datetime(cell.number_format.lower()) == "date"
            return value.date().isoformat() if is_date else value.isoformat()
        case datetime() | time() as value:
            return value.isoformat(timespec="seconds")
        case timedelta() as value:
            hours, minutes = divmod(round(value / timedelta(minutes=1)), 60)
            return f"{hours}:{minutes:02}"
        case value:
            return str(value)


def read_grid(sheet: Any) -> Iterator[list[str]]:  # noqa: ANN401
    # Some programs declare a wrong sheet size, which would cut rows off.
    sheet.reset_dimensions()
    for cells in sheet.iter_rows():
        yield [format_cell(cell) for cell in cells[: MAX_COLUMN_COUNT + 1]]


def read_best_sheet(content: bytes, score_header: HeaderScorer) -> Table:
    workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    scores_by_name = {}
    for sheet in workbook.worksheets:
        header = find_header(list(islice(read_grid(sheet), HEADER_SEARCH_ROW_COUNT)), score_header)
        if sheet.sheet_state == "visible" and any(header):
            scores_by_name[sheet.title] = score_header(header)
    return build_table(read_grid(workbook[choose_table_name(scores_by_name)]), score_header)


def read_xlsx(content: bytes, score_header: HeaderScorer) -> Table:
    try:
        check_unpacked_size(content)
        return read_best_sheet(content, score_header)
    except WORKBOOK_ERROR_TYPES as error:
        raise UnusableFileError(DAMAGED_WORKBOOK) from error
