"""The form that every reader produces, and the limits that all of them apply."""

import re
import unicodedata
from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any

from charset_normalizer import from_bytes

from tilia.core.language import LocalizedText
from tilia.imports.errors import UnusableFileError

MAX_FILE_MEGABYTES = 50
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 2**20
MAX_ROW_COUNT = 200_000
MAX_COLUMN_COUNT = 500
# By preference.
ENCODINGS = ["utf_8", "utf_16", "cp1250"]

EMPTY_FILE = LocalizedText(en="The file has no records.", cs="Soubor neobsahuje žádné záznamy.")
FILE_TOO_LARGE = LocalizedText(
    en="The file is larger than the limit of {limit} MB.",
    cs="Soubor je větší než limit {limit} MB.",
)
TOO_MANY_ROWS = LocalizedText(
    en="The file has more rows than the limit of {limit:,}. Split it.",
    cs="Soubor má více řádků, než je limit {limit}. Rozdělte jej.",
)
TOO_MANY_COLUMNS = LocalizedText(
    en="The file has more columns than the limit of {limit}.",
    cs="Soubor má více sloupců, než je limit {limit}.",
)
NOT_TEXT = LocalizedText(
    en="The file is neither XLSX nor text in UTF-8, UTF-16 or Windows-1250. "
    "Save it as XLSX or CSV.",
    cs="Soubor není XLSX ani text v kódování UTF-8, UTF-16 či Windows-1250. "
    "Uložte jej jako XLSX nebo CSV.",
)
SEVERAL_TABLES = LocalizedText(
    en="The file holds several tables ({names}). Save the one to import as a file of its own.",
    cs="Soubor obsahuje více tabulek ({names}). Uložte tu správnou jako samostatný soubor.",
)

BINARY_CHARACTERS = re.compile(r"[\x00-\x08]")
INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\u200b\ufeff]")

# Returns how many of the given cells are column names that the import knows.
HeaderScorer = Callable[[Iterable[str]], int]


@dataclass(frozen=True, slots=True)
class LinkedFile:
    name: str
    url: str


@dataclass(frozen=True, slots=True)
class Row:
    """`number` is the row as a spreadsheet shows it, or the record's position in JSON and XML."""

    number: int
    # Text by column name. Empty cells are absent.
    cells: dict[str, str]
    # A GeoJSON geometry in the table's coordinate system, not yet validated.
    geometry: Mapping[str, Any] | None = None
    linked_files: Sequence[LinkedFile] = ()
    # A value to the right of the last column: the row's cells are probably shifted.
    surplus_cell: str | None = None


@dataclass(frozen=True)
class Table:
    columns: list[str]
    rows: list[Row]
    # The coordinate system that the file declares for its geometries.
    crs: str | None = None
    # The values of a JSON document outside its list of records.
    properties: dict[str, str] = field(default_factory=dict)
    # The file says that it holds only some of the source's records.
    is_partial: bool = False


def check_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise UnusableFileError(FILE_TOO_LARGE, limit=MAX_FILE_MEGABYTES)


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise UnusableFileError(TOO_MANY_ROWS, limit=MAX_ROW_COUNT)


def check_column_count(column_count: int) -> None:
    if column_count > MAX_COLUMN_COUNT:
        raise UnusableFileError(TOO_MANY_COLUMNS, limit=MAX_COLUMN_COUNT)


def decode_text(content: bytes) -> str:
    # The library's ranking is made for prose. It rejects tables of codes as "messy", and can
    # prefer Windows-1250 for valid UTF-8.
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=100, preemptive_behaviour=False)
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    if match is None or BINARY_CHARACTERS.search(text := str(match)):
        raise UnusableFileError(NOT_TEXT)
    return text


def clean_cell(text: str) -> str:
    visible_text = INVISIBLE_CHARACTERS.sub("", text).replace("\N{NO-BREAK SPACE}", " ")
    return unicodedata.normalize("NFC", visible_text).strip()


def choose_table_name(scores_by_name: Mapping[str, int]) -> str:
    """Return the sheet or JSON list whose column names fit the import best."""
    if not scores_by_name:
        raise UnusableFileError(EMPTY_FILE)
    best_score = max(scores_by_name.values())
    best_names = [name for name, score in scores_by_name.items() if score == best_score]
    if len(best_names) > 1:
        raise UnusableFileError(SEVERAL_TABLES, names=clean_cell(", ".join(best_names[:10])))
    return best_names[0]
