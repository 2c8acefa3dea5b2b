from datetime import timedelta

import pytest

from tests.support import get_item_values, get_problem

STREETS_PATH = "/api/v1/admin/streets"


async def test_create_street_refuses_a_name_that_differs_only_in_case(editor, create_street):
    await create_street("Lipová")

    response = await editor.post(STREETS_PATH, json={"name": "LIPOVÁ"})

    assert get_problem(response) == (409, "duplicate_street")


@pytest.mark.parametrize(
    "geometry",
    [
        {"type": "MultiLineString", "coordinates": [[[14.35, 50.08]]]},
        {"type": "MultiPoint", "coordinates": [[14.35, 91]]},
        {"type": "MultiPoint", "coordinates": []},
        {"type": "Polygon", "coordinates": []},
    ],
)
async def test_create_street_refuses_invalid_geometry(editor, geometry):
    response = await editor.post(STREETS_PATH, json={"name": "Lipová", "geometry": geometry})

    assert get_problem(response) == (422, "invalid_request")


async def test_renamed_street_keeps_its_cleaning(editor, create_street, create_cleaning_slot):
    street = await create_street("Lipová")
    await create_cleaning_slot()

    await editor.put(f"{STREETS_PATH}/{street.id}", json={"name": "Lipová alej", "version": 1})

    response = await editor.get("/api/v1/cleaning", params={"street": "lipova alej"})
    assert get_item_values(response, "street") == ["Lipová alej"]


async def test_list_streets_continues_in_czech_order_on_the_next_page(editor, create_street):
    for name in ("Chmelová", "Husova", "Jabloňová"):
        await create_street(name)
    cursor = (await editor.get(STREETS_PATH, params={"limit": 1})).json()["nextCursor"]

    response = await editor.get(STREETS_PATH, params={"cursor": cursor})

    assert get_item_values(response, "name") == ["Chmelová", "Jabloňová"]


async def test_delete_street_says_what_uses_it(
    editor, create_street, create_cleaning_slot, create_officer_area
):
    street = await create_street()
    await create_cleaning_slot()
    await create_officer_area()

    response = await editor.delete(f"{STREETS_PATH}/{street.id}")

    assert get_problem(response) == (409, "street_in_use")
    assert "upcoming cleaning dates: 1, police officer areas: 1" in response.json()["message"]


async def test_delete_street_succeeds_with_only_past_cleaning(
    editor, create_street, create_cleaning_slot, district_date
):
    street = await create_street()
    await create_cleaning_slot(date=district_date - timedelta(days=1))

    response = await editor.delete(f"{STREETS_PATH}/{street.id}")

    assert response.status_code == 204
