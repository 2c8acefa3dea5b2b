"""Finds the header among the rows of a CSV file or a sheet, and names the cells below it."""

from collections import Counter
from collections.abc import Iterable, Sequence
from itertools import chain, islice

from tilia.imports.readers.table import (
    HeaderScorer,
    Row,
    Table,
    check_column_count,
    check_row_count,
    clean_cell,
)

HEADER_SEARCH_ROW_COUNT = 50
# A sheet's size. It bounds the time that a file of empty rows can take.
MAX_SHEET_ROW_COUNT = 2**20

GridRow = Sequence[str]


def rank_header(cells: GridRow, score_header: HeaderScorer) -> tuple[int, int]:
    """Rank by known column names, then by filled cells: a title row has few of either."""
    filled_cells = list(filter(str.strip, cells))
    check_column_count(len(filled_cells))
    return score_header(filled_cells), len(filled_cells)


def find_header(first_rows: Sequence[GridRow], score_header: HeaderScorer) -> GridRow:
    return max(first_rows, key=lambda cells: rank_header(cells, score_header), default=[])


def name_columns(header: GridRow) -> list[str]:
    """Return unique names. An unnamed column gets its position, a repeated one a number."""
    names = [" ".join(clean_cell(cell).split()) for cell in header]
    while names and not names[-1]:
        names.pop()
    check_column_count(len(names))
    name_counts: Counter[str] = Counter()
    columns = []
    for position, name in enumerate(names, 1):
        name_counts[name] += 1
        unique_name = name if name_counts[name] == 1 else f"{name} ({name_counts[name]})"
        columns.append(unique_name if name else f"#{position}")
    return columns


def build_table(grid: Iterable[GridRow], score_header: HeaderScorer) -> Table:
    remaining_rows = iter(grid)
    first_rows = list(islice(remaining_rows, HEADER_SEARCH_ROW_COUNT))
    header = find_header(first_rows, score_header)
    columns = name_columns(header)
    if not columns:
        return Table([], [])
    header_number = first_rows.index(header) + 1
    data_rows = chain(first_rows[header_number:], remaining_rows)
    rows: list[Row] = []
    for number, raw_cells in enumerate(data_rows, header_number + 1):
        if number > MAX_SHEET_ROW_COUNT:
            check_row_count(number)
        # Joined exports and printed lists repeat the header.
        if not any(raw_cells) or raw_cells == header:
            continue
        texts = [clean_cell(cell) for cell in raw_cells[: len(columns)]]
        cells = {column: text for column, text in zip(columns, texts, strict=False) if text}
        surplus_cell = next(filter(str.strip, raw_cells[len(columns) :]), None)
        if cells:
            rows.append(Row(number, cells, surplus_cell=surplus_cell))
            check_row_count(len(rows))
    return Table(columns, rows)
