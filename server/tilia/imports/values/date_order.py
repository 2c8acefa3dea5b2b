"""Whether 03/04/2027 is 3 April or 4 March, where the file's other dates settle it."""

import re
from collections.abc import Sequence

from tilia.imports.readers.table import Row

UNORDERED_DATE = re.compile(r"(?<![\d./:-])(\d\d?)([/-])(\d\d?)\2(\d{4}|(?<=/)\d\d)(?![\d:])")
MONTH_COUNT = 12


def resolve_date_order(rows: Sequence[Row], columns: Sequence[str]) -> None:
    """Rewrite such dates as `day.month.year` if only one order fits all of them."""
    matches = [
        match
        for row in rows
        for column in columns
        for match in UNORDERED_DATE.finditer(row.cells.get(column, ""))
    ]
    can_be_day_first = all(int(match[3]) <= MONTH_COUNT for match in matches)
    can_be_month_first = all(int(match[1]) <= MONTH_COUNT for match in matches)
    if can_be_day_first == can_be_month_first:
        return
    replacement = r"\1.\3.\4" if can_be_day_first else r"\3.\1.\4"
    for row in rows:
        for column in row.cells.keys() & columns:
            row.cells[column] = UNORDERED_DATE.sub(replacement, row.cells[column])
