import json
from contextlib import suppress
from datetime import date, time, timedelta
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.imports.support import build_xlsx, get_counts, list_rows
from tilia.imports.errors import UnusableFileError
from tilia.imports.readers.table import MAX_FILE_BYTES, MAX_ROW_COUNT, decode_text
from tilia.imports.readers.tabular import read_tabular_file
from tilia.places.models import Place

PLAYGROUND = {"constants": {"type": "playground"}}
CSV = 'Název,Adresa,lat,lon\nŽlutý ďáblík,"Školní 3, Praha",50.0871,14.4213\n'
SEMICOLON_CSV = "NAZEV;ADRESA;Lat;Lon\r\nŽlutý ďáblík;Školní 3, Praha;50,0871;14,4213\r\n"
GRID = [["Název", "Adresa", "lat", "lon"], ["Žlutý ďáblík", "Školní 3, Praha", 50.0871, 14.4213]]
PROPERTIES = {"name": "Žlutý ďáblík", "address": "Školní 3, Praha"}
POINT = {"type": "Point", "coordinates": [14.4213, 50.0871]}
FEATURE = {"type": "Feature", "properties": PROPERTIES, "geometry": POINT}
ESRI_FEATURE = {"attributes": PROPERTIES, "geometry": {"x": 14.4213, "y": 50.0871}}
SAME_TABLE_BY_FORMAT = {
    "commas": CSV,
    "semicolons": SEMICOLON_CSV,
    "pipes": SEMICOLON_CSV.replace(";", "|"),
    "windows-1250": SEMICOLON_CSV.encode("cp1250"),
    "byte-order-mark": CSV.encode("utf-8-sig"),
    "utf-16-tabs": SEMICOLON_CSV.replace(";", "\t").encode("utf-16"),
    "title-row": f"Hřiště, stav k 1. 1.;;;\r\n;;;\r\n{SEMICOLON_CSV};;;\r\n",
    "xlsx": build_xlsx(GRID),
    "xlsx-title-row": build_xlsx([["Hřiště"], [], *GRID]),
    "xlsx-second-sheet": build_xlsx([["Pokyny"]], GRID),
    "json-records": json.dumps({"data": [PROPERTIES | {"lat": 50.0871, "lng": 14.4213}]}),
    "json-with-geometry": json.dumps([PROPERTIES | {"geometry": POINT}]),
    "geojson": json.dumps({"type": "FeatureCollection", "features": [FEATURE]}),
    "bare-features": json.dumps([FEATURE]),
    "esri": json.dumps({"spatialReference": {"wkid": 4326}, "features": [ESRI_FEATURE]}),
}


def build_zip_bomb():
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", bytes(20 * 2**20))
    return output.getvalue()


def build_xlsx_with_entities():
    output = BytesIO()
    with ZipFile(BytesIO(build_xlsx(GRID))) as workbook, ZipFile(output, "w") as archive:
        for name in workbook.namelist():
            doctype = b'<!DOCTYPE worksheet [<!ENTITY e "text">]>' if "sheet1" in name else b""
            archive.writestr(name, doctype + workbook.read(name))
    return output.getvalue()


@pytest.mark.parametrize("format_name", SAME_TABLE_BY_FORMAT)
async def test_every_format_of_one_table_gives_the_same_place(import_file, format_name):
    await import_file("places", SAME_TABLE_BY_FORMAT[format_name], **PLAYGROUND)

    assert [(item.name, item.address, item.lat, item.lng) for item in await list_rows(Place)] == [
        ("Žlutý ďáblík", "Školní 3, Praha", 50.0871, 14.4213)
    ]


@pytest.mark.parametrize(
    ("build_content", "expected_message"),
    [
        (lambda: b"", "no records"),
        (lambda: "Název,lat,lon\n", "no records"),
        (lambda: CSV[:-22], "quotation mark"),
        (lambda: CSV[:-11], "ends in the middle of row 2"),
        (lambda: SAME_TABLE_BY_FORMAT["geojson"][:-9], "not valid JSON"),
        (lambda: build_xlsx(GRID)[:-200], "not a readable XLSX"),
        (lambda: b"\x89PNG\r\n\x1a\n" + bytes(range(256)), "neither XLSX nor text"),
        (lambda: b"a" * (MAX_FILE_BYTES + 1), "limit of 50 MB"),
        (lambda: "name\n" + "a\n" * (MAX_ROW_COUNT + 1), "limit of 200,000"),
        (build_xlsx_with_entities, "not a readable XLSX"),
        (build_zip_bomb, "unpacks to more than"),
        (lambda: "[" * 100_000, "not valid JSON"),
        (lambda: "<html><body>Sign in</body></html>", "web page"),
        (lambda: build_xlsx(GRID, GRID), "several tables"),
        (lambda: "Název,Název,lat,lon\nA,B,50,14\n", "all fit the field “name”"),
        (lambda: "Popis,lat,lon\nA,50,14\n", "No column holds “name”"),
        (lambda: "Název\nA\n", "No column holds the position"),
    ],
)
async def test_an_unusable_file_gets_a_message_and_changes_nothing(
    import_file, build_content, expected_message
):
    with pytest.raises(UnusableFileError, match=expected_message):
        await import_file("places", build_content(), **PLAYGROUND)

    assert await list_rows(Place) == []


async def test_row_numbers_count_title_rows_and_empty_rows(import_file):
    summary = await import_file("places", "Hřiště\nNázev;lat;lon\n\nA;north;14\n", **PLAYGROUND)

    assert [row.model_dump() for row in summary.rejected_rows] == [
        {"row_number": 4, "column": "lat", "message": "“north” is not a number."}
    ]


async def test_a_row_shifted_by_an_unquoted_separator_is_rejected(import_file):
    summary = await import_file("places", "Název,lat,lon\nA,50,08,14,42\n", **PLAYGROUND)

    assert "more cells than the header" in summary.rejected_rows[0].message


async def test_a_filter_keeps_only_matching_rows(import_file):
    content = "Název;lat;lon;PŘÍSTUP\nA;50;14;volně\nB;50;14;obyvatelům domu\n"

    summary = await import_file("places", content, filters={"pristup": "Volně"}, **PLAYGROUND)

    assert get_counts(summary) == {"created": 1}


def test_xlsx_dates_and_times_become_iso_text():
    content = build_xlsx([["a", "b", "c"], [date(2027, 4, 3), time(8), timedelta(days=1)]])

    table = read_tabular_file(content, lambda _cells: 0)

    assert table.rows[0].cells == {"a": "2027-04-03", "b": "08:00:00", "c": "24:00"}


def test_esri_dates_become_iso_text():
    fields = [{"name": "from", "type": "esriFieldTypeDate"}]
    document = {"fields": fields, "features": [{"attributes": {"from": 1_800_000_000_000}}]}

    table = read_tabular_file(json.dumps(document).encode(), lambda _cells: 0)

    assert table.rows[0].cells == {"from": "2027-01-15T08:00:00+00:00"}


@given(st.text("aeikn ;,\n0159ěščřžýáíéůúťďňŠŽ–„“煎来", min_size=1))
def test_decode_text_never_misreads_utf_8(text):
    assert decode_text(text.encode()) == text


@given(st.text('a1 ,;\t\r\n"[]{}:', max_size=40) | st.text(max_size=40))
def test_read_tabular_file_raises_only_file_errors(text):
    with suppress(UnusableFileError):
        table = read_tabular_file(text.encode(), lambda _cells: 0)

        assert all(row.cells.keys() <= set(table.columns) for row in table.rows)
