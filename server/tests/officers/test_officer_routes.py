import pytest

from tests.support import get_item_values, get_problem

ADMIN_PATH = "/api/v1/admin/officers"
AREA_BODY = {"streets": ["Lipová"], "officerRole": "Area officer", "phone": "555 010 201"}


@pytest.fixture(autouse=True)
async def streets(create_street):
    for name in ("Lipová", "Školní", "Chmelová"):
        await create_street(name)


@pytest.mark.parametrize(
    ("street", "expected_names"),
    [
        ("", ["Old Town", "Vineyards"]),
        ("skolni", ["Vineyards"]),
        ("Lipová", ["Old Town", "Vineyards"]),
        ("Chmelová", []),
        ("Unknown", []),
    ],
)
async def test_list_officers_filters_by_street(client, create_officer_area, street, expected_names):
    await create_officer_area(name="Old Town", streets=["Lipová"])
    await create_officer_area(name="Vineyards", streets=["Školní", "Lipová"])

    response = await client.get("/api/v1/officers", params={"street": street})

    assert get_item_values(response, "name") == expected_names


async def test_create_area_stores_a_repeated_street_once(editor):
    response = await editor.post(ADMIN_PATH, json={**AREA_BODY, "streets": ["Lipová", "lipova"]})

    assert response.json()["streets"] == ["Lipová"]


async def test_create_area_names_an_unknown_street(editor):
    response = await editor.post(ADMIN_PATH, json={**AREA_BODY, "streets": ["Lipová", "Polní"]})

    assert response.json()["errors"] == {"streets": "Polní is not in the street list."}


async def test_changing_only_the_streets_conflicts_with_a_second_editor(
    editor, create_officer_area
):
    area = await create_officer_area()
    body = {**AREA_BODY, "version": area.version}
    await editor.put(f"{ADMIN_PATH}/{area.id}", json={**body, "streets": ["Školní"]})

    response = await editor.put(f"{ADMIN_PATH}/{area.id}", json=body)

    assert get_problem(response) == (409, "edit_conflict")


async def test_admin_list_finds_an_area_by_its_street(editor, create_officer_area):
    await create_officer_area(name="Old Town", streets=["Lipová"])
    await create_officer_area(name="Vineyards", streets=["Školní"])

    response = await editor.get(ADMIN_PATH, params={"query": "skol"})

    assert get_item_values(response, "name") == ["Vineyards"]


async def test_deleted_area_leaves_the_public_list(editor, create_officer_area):
    area = await create_officer_area()

    await editor.delete(f"{ADMIN_PATH}/{area.id}")

    assert (await editor.get("/api/v1/officers")).json()["items"] == []
