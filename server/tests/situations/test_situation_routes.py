from uuid import uuid4

import pytest

from tests.support import get_item_values

SITUATIONS_PATH = "/api/v1/admin/situations"
SITUATION_VALUES = {"category": "Pets", "title": "Register a dog", "steps": ["Fill in the form"]}


async def post_situation(editor, **values):
    return await editor.post(SITUATIONS_PATH, json={**SITUATION_VALUES, **values})


async def test_list_situations_omits_drafts(editor, client):
    await post_situation(editor, title="Published")
    await post_situation(editor, title="Draft", isDraft=True)

    response = await client.get("/api/v1/situations")

    assert get_item_values(response, "title") == ["Published"]


async def test_list_situations_omits_a_scheduled_guide(editor, client):
    response = await post_situation(editor, publishedAt="2199-01-01T00:00:00Z")

    assert response.status_code == 201
    assert (await client.get("/api/v1/situations")).json()["items"] == []


async def test_admin_list_pages_in_czech_order(editor):
    for category in ["Chov", "Hluk", "Čistota"]:
        await post_situation(editor, category=category)

    first_page = await editor.get(SITUATIONS_PATH, params={"limit": 2})
    cursor = first_page.json()["nextCursor"]
    last_page = await editor.get(SITUATIONS_PATH, params={"cursor": cursor})

    assert get_item_values(first_page, "category") == ["Čistota", "Hluk"]
    assert get_item_values(last_page, "category") == ["Chov"]


async def test_update_keeps_the_order_of_steps(editor, client):
    situation = (await post_situation(editor)).json()
    expected_steps = ["Chip the dog", "Apply", "Pay"]

    await editor.put(
        f"{SITUATIONS_PATH}/{situation['id']}", json={**situation, "steps": expected_steps}
    )

    assert get_item_values(await client.get("/api/v1/situations"), "steps") == [expected_steps]


async def test_categories_are_listed_once(editor):
    for category in ["Pets", "Housing", "Pets"]:
        await post_situation(editor, category=category)

    response = await editor.get(f"{SITUATIONS_PATH}/categories")

    assert response.json()["items"] == ["Housing", "Pets"]


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"steps": []}, "steps"),
        ({"steps": ["Apply", " "]}, "steps.1"),
        ({"departmentId": str(uuid4())}, "departmentId"),
    ],
)
async def test_create_situation_names_the_invalid_field(editor, values, expected_field):
    response = await post_situation(editor, **values)

    assert (response.status_code, list(response.json()["errors"])) == (422, [expected_field])
