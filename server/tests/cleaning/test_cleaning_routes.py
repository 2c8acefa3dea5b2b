from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support import get_item_values, get_problem

ADMIN_PATH = "/api/v1/admin/cleaning"


@pytest.fixture(autouse=True)
async def streets(create_street):
    await create_street("Lipová")
    await create_street("Bělohorská")


async def test_list_cleaning_is_complete_without_a_street(client, create_cleaning_slot):
    await create_cleaning_slot(street="Lipová", from_time="09:00")
    await create_cleaning_slot(street="Bělohorská", from_time="08:00")

    response = await client.get("/api/v1/cleaning")

    assert get_item_values(response, "street") == ["Bělohorská", "Lipová"]


@pytest.mark.parametrize(("street", "expected"), [("belohorska", ["Bělohorská"]), ("Polní", [])])
async def test_list_cleaning_filters_by_street(client, create_cleaning_slot, street, expected):
    await create_cleaning_slot(street="Lipová")
    await create_cleaning_slot(street="Bělohorská")

    response = await client.get("/api/v1/cleaning", params={"street": street})

    assert get_item_values(response, "street") == expected


async def test_list_cleaning_drops_a_date_at_district_midnight(client, create_cleaning_slot):
    await create_cleaning_slot(date="2027-06-14")
    await create_cleaning_slot(date="2027-06-15")

    with time_machine.travel(datetime(2027, 6, 14, 22, 1, tzinfo=UTC)):
        response = await client.get("/api/v1/cleaning")

    assert get_item_values(response, "date") == ["2027-06-15"]


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"street": "Polní"}, "street"),
        ({"fromTime": "14:00", "toTime": "08:00"}, "toTime"),
        ({"fromTime": "08:00+02:00", "toTime": "14:00"}, "fromTime"),
    ],
)
async def test_create_cleaning_names_the_invalid_field(editor, values, expected_field):
    body = {"street": "Lipová", "date": "2027-06-15", **values}

    response = await editor.post(ADMIN_PATH, json=body)

    assert (response.status_code, list(response.json()["errors"])) == (422, [expected_field])


async def test_update_cleaning_refuses_an_outdated_version(editor, create_cleaning_slot):
    slot = await create_cleaning_slot()
    body = {"street": "Bělohorská", "date": str(slot.date), "version": slot.version}
    await editor.put(f"{ADMIN_PATH}/{slot.id}", json=body)

    response = await editor.put(f"{ADMIN_PATH}/{slot.id}", json=body)

    assert get_problem(response) == (409, "edit_conflict")


async def test_admin_list_pages_past_dates_newest_first(
    editor, create_cleaning_slot, district_date
):
    for day_count in (0, 1, 2):
        await create_cleaning_slot(date=district_date - timedelta(days=day_count))
    first_page = await editor.get(ADMIN_PATH, params={"period": "past", "limit": 1})

    response = await editor.get(
        ADMIN_PATH, params={"period": "past", "cursor": first_page.json()["nextCursor"]}
    )

    assert get_item_values(response, "date") == [str(district_date - timedelta(days=2))]


async def test_admin_search_matches_each_word_in_the_street_or_the_section(
    editor, create_cleaning_slot
):
    await create_cleaning_slot(street="Lipová", street_section="U školky")
    await create_cleaning_slot(street="Lipová")
    await create_cleaning_slot(street="Bělohorská", street_section="U školky")

    response = await editor.get(ADMIN_PATH, params={"query": "lipova skolky"})

    assert get_item_values(response, "streetSection") == ["U školky"]
