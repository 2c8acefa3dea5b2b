"""The Czech open formal norm for notice boards: https://ofn.gov.cz/úřední-desky/2021-07-20/."""

from tilia.core.language import LocalizedText
from tilia.imports.errors import UnusableFileError
from tilia.imports.readers.json_records import JsonObject, check_records, parse_json
from tilia.imports.readers.links import repair_url
from tilia.imports.readers.table import LinkedFile, Row, Table, clean_cell, decode_text

COLUMNS = ["iri", "název", "vyvěšení", "relevantní_do", "url", "číslo_jednací", "odbor"]

NOT_A_NOTICE_BOARD = LocalizedText(
    en="The file is not a notice board in the open formal norm (OFN): it has no list “informace”.",
    cs="Soubor není úřední deska podle otevřené formální normy (OFN): chybí seznam „informace“.",
)


def get_text(value: object) -> str:
    """Return a plain value, a multilingual text or a point in time as text."""
    match value:
        case str():
            return clean_cell(value)
        case {"cs": text} | {"en": text} | {"datum": text} | {"datum_a_čas": text}:
            return get_text(text)
    return ""


def get_items(value: object) -> list[object]:
    """JSON-LD may write a list of one as the item itself."""
    return value if isinstance(value, list) else [value]


def build_row(number: int, record: JsonObject) -> Row:
    cells = {column: text for column in COLUMNS if (text := get_text(record.get(column)))}
    linked_files = [
        LinkedFile(get_text(document.get("název")), repair_url(url))
        for document in get_items(record.get("dokument"))
        if isinstance(document, dict) and (url := get_text(document.get("url")))
    ]
    return Row(number, cells, linked_files=linked_files)


def read_notice_board(content: bytes) -> Table:
    match parse_json(decode_text(content)):
        case {"informace": list() | dict() as notices}:
            records = check_records(get_items(notices))
            return Table(COLUMNS, [build_row(*item) for item in enumerate(records, 1)])
    raise UnusableFileError(NOT_A_NOTICE_BOARD)
