import json
from datetime import UTC, date, datetime, time

import pytest

from tests.imports.support import get_counts, list_rows
from tilia.cleaning.models import CleaningSlot
from tilia.core.language import Language
from tilia.events.models import Event
from tilia.imports.kinds.registry import KINDS
from tilia.imports.templates import build_template
from tilia.officers.models import OfficerArea
from tilia.places.models import Place
from tilia.streets.models import Street

CULTURE = {"constants": {"category": "culture"}}


@pytest.fixture
async def streets(create_street):
    await create_street("Lipová", line=[(14.40, 50.08), (14.42, 50.08)])
    await create_street("Školní", line=[(14.405, 50.07), (14.405, 50.09)])
    await create_street("náměstí Míru")


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize(
    "kind", [kind for kind in KINDS if kind.template_row], ids=lambda kind: kind.name
)
async def test_a_template_imports_once(import_file, streets, kind, language):
    template = build_template(kind, language)
    await import_file(kind.name, template, overwrite_edited=True)

    assert get_counts(await import_file(kind.name, template)) == {"unchanged": 1}


async def test_address_points_become_one_street(import_file):
    content = (
        "Název obce;Název ulice;Souřadnice Y;Souřadnice X\n"
        "Praha;Lipová;743000.00;1043000.00\nPraha;Lipová;743050.00;1043000.00\n"
    )

    await import_file("streets", content.encode("cp1250"))

    [street] = await list_rows(Street)
    assert len(street.geometry["coordinates"]) == 2
    assert street.geometry["coordinates"][0] == pytest.approx([14.41859, 50.08735], abs=1e-5)


async def test_line_segments_become_one_street(import_file):
    lines = [[[14.4, 50.0], [14.5, 50.0]], [[14.5, 50.0], [14.5, 50.1]]]
    records = [
        {"Nazev": "Lipová", "geometry": {"type": "LineString", "coordinates": line}}
        for line in lines
    ]

    await import_file("streets", json.dumps(records))

    [street] = await list_rows(Street)
    assert street.geometry == {"type": "MultiLineString", "coordinates": lines}


async def test_a_list_of_names_leaves_geometry_untouched(import_file, streets):
    summary = await import_file("streets", "ulice\nLipová\n", overwrite_edited=True)

    assert get_counts(summary) == {"unchanged": 1}


async def test_streets_that_differ_in_diacritics_stay_apart(import_file):
    assert get_counts(await import_file("streets", "ulice\nKrátká\nKratka\n")) == {"created": 2}


async def test_the_bins_of_a_station_become_one_place(import_file):
    content = (
        "GlobalID;nazev;komodita;x;y\na;Úvoz 6;Papír;16.6;49.2\n"
        "b;Úvoz 6;Plasty, nápojové kartony;16.6;49.2\nc;Úvoz 6;Sklo bílé;16.6;49.2\n"
    )

    await import_file("places", content, constants={"type": "collection_point"})

    assert [(item.waste_types, item.waste_description) for item in await list_rows(Place)] == [
        (["plastic", "paper", "glass_clear"], "nápojové kartony")
    ]


async def test_the_czech_name_wins_in_a_bilingual_file(import_file):
    await import_file("places", "NAME;NAZEV;typ;gps\nYard;Dvůr;sběrný dvůr;50.1, 14.5\n")

    assert [(item.name, item.type) for item in await list_rows(Place)] == [("Dvůr", "waste_yard")]


@pytest.mark.parametrize(
    ("location", "expected_position"),
    [
        ("Lipová x Školní", (50.08, 14.405)),
        ("Staré Město: ul. Školní × Lipová - parkoviště", (50.08, 14.405)),
        ("Lipová 1987/25", (50.08, 14.41)),
    ],
)
async def test_a_container_is_placed_from_its_streets(
    import_file, streets, location, expected_position
):
    await import_file("containers", f"Datum;Od;Do;Lokalita\n1.9.2027;14:00;18:00;{location}\n")

    [place] = await list_rows(Place)
    assert (place.lat, place.lng, place.is_approximate) == (*expected_position, True)


@pytest.mark.parametrize(
    ("location", "expected_message"),
    [("proti restauraci", "matches no street"), ("Nám. Míru", "has no position")],
)
async def test_a_container_that_cannot_be_placed_is_rejected(
    import_file, streets, location, expected_message
):
    summary = await import_file("containers", f"Datum;Lokalita\n1.9.2027;{location}\n")

    assert expected_message in summary.rejected_rows[0].message


@pytest.mark.parametrize(
    ("header", "cells"),
    [
        ("datum_od;čas_od;datum_do;čas_do", "2027-09-01;9:00:00;2027-09-01;24:00:00"),
        ("Datum;Den;Čas", "01.09.2027;středa;9.00–24.00"),
        ("Datum;Od;Do", "2027-09-01T00:00:00;9:00;24:00"),
        ("validFrom;validTo", "2027-09-01T07:00:00Z;2027-09-01T22:00:00Z"),
    ],
)
async def test_a_container_window_is_read_from_any_layout(import_file, streets, header, cells):
    await import_file("containers", f"Stanoviště;{header}\nLipová;{cells}\n")

    [place] = await list_rows(Place)
    assert (place.valid_from, place.valid_to) == (
        datetime(2027, 9, 1, 7, tzinfo=UTC),
        datetime(2027, 9, 1, 22, tzinfo=UTC),
    )


async def test_cleaning_splits_the_section_from_the_street(import_file, streets):
    content = "name;date\nNám. Míru, úsek 1 z 2;2.11.2026\n"

    await import_file("cleaning", content)

    [slot] = await list_rows(CleaningSlot)
    assert (slot.street.name, slot.street_section) == ("náměstí Míru", "úsek 1 z 2")


async def test_cleaning_converts_utc_instants_to_district_time(import_file, streets):
    sweep = {"name": "Lipová", "from": "2026-11-02T07:00:00Z", "to": "2026-11-02T15:00:00Z"}

    await import_file("cleaning", json.dumps({"sweeps": [sweep]}))

    [slot] = await list_rows(CleaningSlot)
    assert (slot.date, slot.from_time, slot.to_time) == (date(2026, 11, 2), time(8), time(16))


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("Lipvá;2.11.2026", "The closest are: Lipová"),
        ("Školní náměstí;2.11.2026", "matches no street"),
        ("Lipová, Školní;2.11.2026", "names several streets"),
        ("Lipová;2.11.2026 - 4.11.2026", "more than one day"),
        ("Lipová;02/11/2026", "can mean 2026-02-11 or 2026-11-02"),
    ],
)
async def test_cleaning_rejects_what_it_would_have_to_guess(
    import_file, streets, row, expected_message
):
    summary = await import_file("cleaning", f"Ulice;Datum\n{row}\n")

    assert expected_message in summary.rejected_rows[0].message


@pytest.mark.parametrize("dates", [("02/11/2026", "13/11/2026"), ("11/02/2026", "11/13/2026")])
async def test_the_other_dates_of_a_file_settle_day_and_month(import_file, streets, dates):
    await import_file("cleaning", "Ulice;Datum\nLipová;{}\nŠkolní;{}\n".format(*dates))

    assert (await list_rows(CleaningSlot))[0].date == date(2026, 11, 2)


async def test_rows_of_one_officer_become_one_area(import_file, streets):
    content = (
        "Okrsek;Ulice;Funkce;Telefon\n1;Lipová, Školní;Okrskář;156 156\n"
        "1;Nám. Míru;Okrskář;156 156\n"
    )

    await import_file("officers", content)

    [area] = await list_rows(OfficerArea)
    assert [street.name for street in area.streets] == ["Lipová", "náměstí Míru", "Školní"]


async def test_an_officer_with_an_unknown_street_is_rejected(import_file, streets):
    summary = await import_file("officers", "Ulice;Funkce;Telefon\nŠkolská;Okrskář;156 156\n")

    assert "The closest are: Školní" in summary.rejected_rows[0].message


async def test_an_event_without_times_lasts_all_day(import_file):
    await import_file("events", "Název;Datum\nTrhy;28.3.2027\n", **CULTURE)

    [event] = await list_rows(Event)
    assert (event.is_all_day, event.starts_at, event.ends_at) == (
        True,
        datetime(2027, 3, 27, 23, tzinfo=UTC),
        datetime(2027, 3, 28, 21, 59, 59, tzinfo=UTC),
    )


async def test_mapped_event_columns_can_mix_dates_and_times(import_file):
    content = json.dumps({"akce": [{"t": "Kurz", "a": "2027-01-07T14:00", "b": "2027-01-28"}]})
    mapping = {"title": "t", "startsAt": "a", "endsAt": "b"}

    await import_file("events", content, mapping=mapping, **CULTURE)

    [event] = await list_rows(Event)
    assert (event.starts_at, event.ends_at) == (
        datetime(2027, 1, 7, 13, tzinfo=UTC),
        datetime(2027, 1, 28, 22, 59, 59, tzinfo=UTC),
    )


async def test_the_write_schema_rejects_a_row_and_names_its_column(import_file):
    summary = await import_file("departments", "Odbor;E-mail\nMatrika;matrika(at)example\n")

    assert [(row.column, row.message) for row in summary.rejected_rows] == [
        ("E-mail", "Check the e-mail address.")
    ]
