import asyncio

import pytest

from tests.support import get_item_values, get_problem

PATH = "/api/v1/shared-places"


async def test_shared_place_is_pending_for_its_author(client, share_place):
    await share_place(client)

    assert get_item_values(await client.get(PATH), "status") == ["pending"]


async def test_pending_place_is_not_public(client, share_place):
    response = await share_place(client)

    assert response.status_code == 201
    assert get_item_values(await client.get("/api/v1/places"), "name") == []


async def test_photo_is_optional(client):
    fields = {"name": "Bench", "description": "A view", "lat": "50", "lng": "14"}

    response = await client.post(PATH, files={key: (None, value) for key, value in fields.items()})

    assert (response.status_code, response.json()["photoUrl"]) == (201, None)


async def test_form_fields_are_camel_case(client, share_place):
    response = await share_place(client, isApproximate="true")

    assert response.json()["isApproximate"] is True


async def test_concurrent_requests_with_one_key_create_one_place(client, share_place):
    headers = {"Idempotency-Key": "key-1"}

    responses = await asyncio.gather(*(share_place(client, headers=headers) for _ in range(3)))

    [stored_id] = get_item_values(await client.get(PATH), "id")
    assert [response.json()["id"] for response in responses] == [stored_id] * 3


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("name", "a\x00b"), ("description", "a" * 1001), ("lat", 91), ("lng", "NaN")],
)
async def test_invalid_field_is_named(client, share_place, field, value):
    response = await share_place(client, **{field: value})

    assert (response.status_code, list(response.json()["errors"])) == (422, [field])


async def test_file_that_is_not_an_image_stores_nothing(client, share_place):
    response = await share_place(client, photo=b"plain text")

    assert get_problem(response) == (422, "image_format_unsupported")
    assert get_item_values(await client.get(PATH), "id") == []


async def test_eleventh_place_of_a_day_returns_429(client, share_place):
    status_codes = [(await share_place(client)).status_code for _ in range(10)]

    response = await share_place(client)

    assert (status_codes, response.status_code) == ([201] * 10, 429)
    assert int(response.headers["Retry-After"]) > 0


async def test_other_device_cannot_list_place(client, create_client, share_place):
    await share_place(client)

    assert get_item_values(await create_client().get(PATH), "id") == []


async def test_other_device_cannot_delete_place(client, create_client, share_place):
    shared_place = (await share_place(client)).json()

    response = await create_client().delete(f"{PATH}/{shared_place['id']}")

    assert get_problem(response) == (404, "not_found")


@pytest.mark.parametrize("url_field", ["photoUrl", "thumbnailUrl"])
async def test_delete_removes_photo(client, share_place, url_field):
    shared_place = (await share_place(client)).json()
    response_before = await client.get(shared_place[url_field])

    await client.delete(f"{PATH}/{shared_place['id']}")

    response_after = await client.get(shared_place[url_field])
    assert (response_before.status_code, response_after.status_code) == (200, 404)
