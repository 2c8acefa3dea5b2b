"""Chooses the reader of a table by the file's content, since extensions are often wrong."""

import re

from tilia.core.language import LocalizedText
from tilia.imports.errors import UnusableFileError
from tilia.imports.readers.delimited import read_csv
from tilia.imports.readers.json_records import read_json_records
from tilia.imports.readers.table import HeaderScorer, Table, decode_text
from tilia.imports.readers.xlsx import read_xlsx

ZIP_SIGNATURE = b"PK\x03\x04"
JSON_START = re.compile(r'\s*(\{|\[\s*([\[\]{"\d]|$))')
MARKUP_START = re.compile(r"\s*<")

NOT_A_TABLE = LocalizedText(
    en="The file is XML or a web page. This import reads CSV, XLSX, JSON, GeoJSON and Esri JSON.",
    cs="Soubor je XML nebo webová stránka. Tento import čte CSV, XLSX, JSON, GeoJSON a Esri JSON.",
)


def read_tabular_file(content: bytes, score_header: HeaderScorer) -> Table:
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx(content, score_header)
    text = decode_text(content)
    if JSON_START.match(text):
        return read_json_records(text, score_header)
    if MARKUP_START.match(text):
        raise UnusableFileError(NOT_A_TABLE)
    return read_csv(text, score_header)
