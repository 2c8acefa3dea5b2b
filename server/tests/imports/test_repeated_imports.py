import asyncio
import json
from datetime import date

import pytest
from sqlalchemy.orm.exc import StaleDataError

from tests.imports.support import delete_row, edit_row, get_counts, list_rows
from tests.support import call_service
from tilia.imports.errors import UnusableFileError
from tilia.places.bulk_service import update_places
from tilia.places.models import Place
from tilia.places.schemas import PlaceWrite
from tilia.streets.models import Street

LINDEN = "1;Linden playground;50.08;14.42;8-20"
MILL = "2;Mill playground;50.09;14.43;8-20"
LINDEN_LATE = "1;Linden playground;50.08;14.42;8-22"


@pytest.fixture
def import_places(import_file):
    async def import_rows(*rows, **options):
        content = "\n".join(["id;name;lat;lng;hours", *rows])
        return get_counts(
            await import_file("places", content, constants={"type": "playground"}, **options)
        )

    return import_rows


async def list_place_names():
    return sorted(place.name for place in await list_rows(Place))


async def test_a_second_import_changes_nothing(import_places):
    await import_places(LINDEN, MILL)

    counts = await import_places(LINDEN, MILL)

    assert counts == {"unchanged": 2}
    assert [place.version for place in await list_rows(Place)] == [1, 1]


async def test_simultaneous_imports_do_not_duplicate(import_places):
    await asyncio.gather(import_places(LINDEN), import_places(LINDEN))

    assert await list_place_names() == ["Linden playground"]


async def test_the_source_key_updates_a_renamed_record(import_places):
    await import_places(LINDEN)

    await import_places("1;Lime playground;50.08;14.42;8-20")

    assert await list_place_names() == ["Lime playground"]


async def test_a_corrected_position_updates_a_record_without_a_key(import_places):
    await import_places(";Linden playground;50.0801;14.42;")

    assert await import_places(";Linden playground;50.0803;14.42;") == {"updated": 1}


async def test_one_name_at_two_positions_is_two_records(import_places):
    await import_places(";Pharmacy;50.0801;14.42;")

    counts = await import_places(";Pharmacy;50.0801;14.42;", ";Pharmacy;50.0803;14.42;")

    assert counts == {"unchanged": 1, "created": 1}


async def test_a_key_that_repeats_does_not_merge_records(import_places):
    rows = ["0;Pharmacy;50.08;14.42;", "0;Bank;50.09;14.43;"]
    await import_places(*rows)

    assert await import_places(*rows) == {"unchanged": 2}


async def test_a_renumbered_file_shifts_no_record(import_places):
    await import_places(LINDEN, MILL)

    assert await import_places("2" + LINDEN[1:], "1" + MILL[1:]) == {"unchanged": 2}


async def test_a_key_reused_for_another_record_is_rejected(import_places):
    await import_places(LINDEN)

    assert await import_places("1" + MILL[1:]) == {"rejected": 1}


async def test_two_rows_that_contradict_each_other_are_not_merged(import_places):
    assert await import_places(LINDEN, LINDEN_LATE) == {"created": 1, "rejected": 1}


async def test_a_renamed_file_does_not_duplicate(import_places):
    await import_places(LINDEN, source="2026.csv")

    assert await import_places(LINDEN_LATE, source="2027.csv") == {"updated": 1}


async def test_a_rejected_row_prevents_all_writing(import_places):
    await import_places(LINDEN, "2;;50.09;14.43;")

    assert await list_place_names() == []


async def test_skip_invalid_writes_the_valid_rows(import_places):
    await import_places(LINDEN, "2;;50.09;14.43;", skip_invalid=True)

    assert await list_place_names() == ["Linden playground"]


async def test_a_record_that_left_the_file_stays_by_default(import_places):
    await import_places(LINDEN, MILL)

    assert await import_places(LINDEN) == {"unchanged": 1, "missing": 1}


async def test_remove_missing_is_limited_to_the_source(import_places):
    await import_places(LINDEN, MILL)
    await import_places("1;Pond;50.1;14.5;", source="other")

    await import_places(LINDEN, remove_missing=True)

    assert await list_place_names() == ["Linden playground", "Pond"]


async def test_a_record_is_removed_only_when_its_last_source_drops_it(import_places):
    await import_places(LINDEN, MILL)
    await import_places(LINDEN, MILL, source="other")

    first_counts = await import_places(LINDEN, remove_missing=True)
    last_counts = await import_places(LINDEN, source="other", remove_missing=True)

    assert (first_counts.get("removed"), last_counts.get("removed")) == (None, 1)


@pytest.mark.parametrize("key", ["2", ""])
async def test_remove_missing_keeps_the_record_of_a_rejected_row(import_places, key):
    await import_places(LINDEN, MILL)

    await import_places(LINDEN, f"{key};Mill;north;14.43;", remove_missing=True, skip_invalid=True)

    assert "Mill playground" in await list_place_names()


async def test_a_partial_map_export_removes_nothing(import_file, import_places):
    await import_places(LINDEN)
    feature = {"attributes": {"name": "Pond", "type": "sport"}, "geometry": {"x": 14, "y": 50}}
    content = json.dumps({"exceededTransferLimit": True, "features": [feature]})

    summary = await import_file("places", content, remove_missing=True)

    assert get_counts(summary) == {"created": 1}
    assert "only a part" in summary.warnings[0]


async def test_removing_a_street_in_use_undoes_the_whole_import(import_file, create_cleaning_slot):
    await import_file("streets", "ulice\nLipová\n")
    await create_cleaning_slot(street="Lipová", date=date(2099, 4, 1))

    with pytest.raises(UnusableFileError, match="“Lipová” cannot be removed"):
        await import_file("streets", "ulice\nŠkolní\n", remove_missing=True)

    assert [street.name for street in await list_rows(Street)] == ["Lipová"]


async def test_a_staff_edit_survives_repeated_imports(import_places):
    await import_places(LINDEN)
    await edit_row((await list_rows(Place))[0], name="Lime playground")

    counts = [await import_places(LINDEN_LATE) for _ in range(2)]

    assert counts == [{"kept": 1}, {"kept": 1}]
    assert await list_place_names() == ["Lime playground"]


async def test_overwrite_edited_replaces_only_the_fields_of_the_file(import_places):
    await import_places(LINDEN)
    await edit_row((await list_rows(Place))[0], hours="closed", access_notes="Ramp")

    await import_places(LINDEN, overwrite_edited=True)

    assert [(item.hours, item.access_notes) for item in await list_rows(Place)] == [
        ("8-20", "Ramp")
    ]


async def test_remove_missing_keeps_a_record_that_staff_edited(import_places):
    await import_places(MILL)
    await edit_row((await list_rows(Place))[0], access_notes="Ramp")

    assert await import_places(LINDEN, remove_missing=True) == {"created": 1, "missing": 1}


async def test_a_record_that_staff_deleted_does_not_return(import_places):
    await import_places(LINDEN)
    await delete_row((await list_rows(Place))[0])

    assert await import_places(LINDEN) == {"kept": 1}


async def test_overwrite_edited_restores_a_deleted_record_once(import_places):
    await import_places(LINDEN)
    await delete_row((await list_rows(Place))[0])

    counts = [await import_places(LINDEN, overwrite_edited=True) for _ in range(2)]

    assert counts == [{"created": 1}, {"unchanged": 1}]


async def test_a_record_that_staff_created_is_not_overwritten(import_file, create_department):
    await create_department(name="Matrika", room="104")

    summary = await import_file("departments", "Odbor;Kancelář\nMatrika;201\n")

    assert get_counts(summary) == {"kept": 1}


async def test_an_edit_between_planning_and_writing_is_not_overwritten(import_places):
    await import_places(LINDEN)
    [stale_place] = await list_rows(Place)
    await edit_row(stale_place, hours="closed")

    with pytest.raises(StaleDataError):
        await call_service(update_places, [(stale_place, PlaceWrite.model_validate(stale_place))])


async def test_an_update_is_not_mistaken_for_a_staff_edit(import_places):
    await import_places(LINDEN)
    await import_places(LINDEN_LATE)

    assert await import_places(LINDEN) == {"updated": 1}
    assert [(item.hours, item.version) for item in await list_rows(Place)] == [("8-20", 3)]
