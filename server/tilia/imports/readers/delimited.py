"""CSV with commas, semicolons, tabs or pipes."""

import csv
from collections.abc import Iterator
from io import StringIO
from itertools import islice

from tilia.core.language import LocalizedText
from tilia.imports.errors import UnusableFileError
from tilia.imports.readers.grid import (
    HEADER_SEARCH_ROW_COUNT,
    build_table,
    find_header,
    rank_header,
)
from tilia.imports.readers.table import HeaderScorer, Table

# A one-column file ties on all of them and takes the first, which its values hold least often.
DELIMITERS = "\t;,|"
SAMPLE_LENGTH = 64_000

MALFORMED_CSV = LocalizedText(
    en="Row {row_number} has a quotation mark that is not closed properly. "
    "The file is damaged or incomplete.",
    cs="Na řádku {row_number} nejsou správně uzavřené uvozovky. Soubor je poškozený nebo neúplný.",
)
TRUNCATED_CSV = LocalizedText(
    en="The file ends in the middle of row {row_number}. Export it again.",
    cs="Soubor končí uprostřed řádku {row_number}. Exportujte jej znovu.",
)


def detect_delimiter(text: str, score_header: HeaderScorer) -> str:
    """Return the delimiter that yields the best header. `csv.Sniffer` fails on title rows."""

    def rank_delimiter(delimiter: str) -> tuple[int, int]:
        reader = csv.reader(StringIO(text[:SAMPLE_LENGTH], newline=None), delimiter=delimiter)
        header = find_header(list(islice(reader, HEADER_SEARCH_ROW_COUNT)), score_header)
        return rank_header(header, score_header)

    return max(DELIMITERS, key=rank_delimiter)


def read_grid(text: str, delimiter: str) -> Iterator[list[str]]:
    reader = csv.reader(
        StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 0
    previous_cells: list[str] = []
    cells: list[str] = []
    try:
        for next_cells in reader:
            row_number += 1
            previous_cells, cells = cells, next_cells
            yield cells
    except csv.Error as error:
        raise UnusableFileError(MALFORMED_CSV, row_number=row_number + 1) from error
    is_last_row_short = any(map(str.strip, cells)) and len(cells) < len(previous_cells)
    if is_last_row_short and not text.endswith(("\n", "\r")):
        raise UnusableFileError(TRUNCATED_CSV, row_number=row_number)


def read_csv(text: str, score_header: HeaderScorer) -> Table:
    return build_table(read_grid(text, detect_delimiter(text, score_header)), score_header)
