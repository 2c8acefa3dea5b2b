from uuid import uuid4

import pytest

from tests.support import get_item_values, get_problem

DEPARTMENTS_URL = "/api/v1/admin/departments"


@pytest.fixture
async def editor(create_staff_client, booking_clock):
    return await create_staff_client("editor")


async def test_updated_department_is_public(editor, client):
    department = (await editor.post(DEPARTMENTS_URL, json={"name": "Roads"})).json()

    await editor.put(f"{DEPARTMENTS_URL}/{department['id']}", json=department | {"room": "212"})

    assert get_item_values(await client.get("/api/v1/departments"), "room") == ["212"]


async def test_invalid_e_mail_is_refused(editor):
    response = await editor.post(DEPARTMENTS_URL, json={"name": "Roads", "email": "roads"})

    assert response.json()["errors"] == {"email": "Check the e-mail address."}


async def test_search_matches_the_agenda(editor, create_department):
    await create_department(name="Finance", agenda="Dog fees")
    await create_department(name="Transport", agenda="Parking")

    response = await editor.get(DEPARTMENTS_URL, params={"query": "dog"})

    assert get_item_values(response, "name") == ["Finance"]


async def test_unused_department_can_be_deleted(editor, client, create_department):
    await editor.delete(f"{DEPARTMENTS_URL}/{(await create_department()).id}")

    assert (await client.get("/api/v1/departments")).json()["items"] == []


async def test_deleting_a_department_in_use_says_what_uses_it(editor, counter):
    response = await editor.delete(f"{DEPARTMENTS_URL}/{counter.department_id}")

    assert response.status_code == 409
    assert "counters (1)" in response.json()["message"]


async def test_reference_to_an_unknown_department_is_refused(create_staff_client):
    clerk = await create_staff_client("clerk")
    body = {"name": "Dog fees", "departmentId": str(uuid4()), "weeklyHours": []}

    response = await clerk.post("/api/v1/admin/counters", json=body)

    assert get_problem(response) == (422, "unknown_department")
