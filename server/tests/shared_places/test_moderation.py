import asyncio

import pytest

from tests.support import get_item_values, get_problem
from tilia.places.schemas import PlaceRead

ADMIN_PATH = "/api/v1/admin/shared-places"
OWN_PATH = "/api/v1/shared-places"
PUBLIC_PATH = "/api/v1/places"


@pytest.fixture
async def shared_place(client, share_place):
    return (await share_place(client)).json()


async def post_approval(editor, shared_place):
    return await editor.post(f"{ADMIN_PATH}/{shared_place['id']}/approval")


async def post_rejection(editor, shared_place, reason="A private garden."):
    return await editor.post(
        f"{ADMIN_PATH}/{shared_place['id']}/rejection", json={"reason": reason}
    )


async def test_queue_lists_pending_places_oldest_first(client, editor, share_place):
    await share_place(client, name="First")
    await post_approval(editor, (await share_place(client, name="Approved")).json())
    await share_place(client, name="Second")

    response = await editor.get(ADMIN_PATH)

    assert get_item_values(response, "name") == ["First", "Second"]


async def test_approved_place_is_public_with_description_and_photo(client, editor, shared_place):
    await post_approval(editor, shared_place)

    [place] = (await client.get(PUBLIC_PATH)).json()["items"]

    assert place["type"] == "interesting"
    for field in ["name", "description", "photoUrl", "lat", "lng"]:
        assert place[field] == shared_place[field]


async def test_public_place_does_not_identify_its_author(client, editor, shared_place):
    await post_approval(editor, shared_place)

    response = await client.get(PUBLIC_PATH)

    assert get_item_values(response, "name") == ["Old well"]
    assert shared_place["id"] not in response.text
    assert {"install_hash", "shared_place_id", "created_at"}.isdisjoint(PlaceRead.model_fields)


async def test_concurrent_approvals_publish_one_place(client, editor, shared_place):
    responses = await asyncio.gather(*(post_approval(editor, shared_place) for _ in range(3)))

    assert [response.status_code for response in responses] == [200] * 3
    assert get_item_values(await client.get(PUBLIC_PATH), "name") == ["Old well"]


async def test_author_sees_rejection_reason(client, editor, shared_place):
    await post_rejection(editor, shared_place)

    [own_place] = (await client.get(OWN_PATH)).json()["items"]

    assert (own_place["status"], own_place["rejectionReason"]) == ("rejected", "A private garden.")


async def test_rejection_requires_reason(editor, shared_place):
    response = await post_rejection(editor, shared_place, reason=" ")

    assert get_problem(response) == (422, "invalid_request")


async def test_rejection_removes_approved_place_from_map(client, editor, shared_place):
    await post_approval(editor, shared_place)
    await client.get(PUBLIC_PATH)

    await post_rejection(editor, shared_place)

    assert get_item_values(await client.get(PUBLIC_PATH), "name") == []


async def test_approval_clears_rejection_reason(editor, shared_place):
    await post_rejection(editor, shared_place)

    response = await post_approval(editor, shared_place)

    assert (response.json()["status"], response.json()["rejectionReason"]) == ("approved", None)


async def test_deletion_by_author_removes_approved_place_from_map(client, editor, shared_place):
    await post_approval(editor, shared_place)
    await client.get(PUBLIC_PATH)

    await client.delete(f"{OWN_PATH}/{shared_place['id']}")

    assert get_item_values(await client.get(PUBLIC_PATH), "name") == []


async def test_approval_of_deleted_place_returns_404(client, editor, shared_place):
    await client.delete(f"{OWN_PATH}/{shared_place['id']}")

    assert get_problem(await post_approval(editor, shared_place)) == (404, "not_found")


async def test_staff_cannot_delete_public_copy(client, editor, shared_place):
    await post_approval(editor, shared_place)
    [place_id] = get_item_values(await client.get(PUBLIC_PATH), "id")

    response = await editor.delete(f"/api/v1/admin/places/{place_id}")

    assert get_problem(response) == (409, "place_is_shared")


async def test_repeated_approval_notifies_author_once(
    editor, shared_place, list_logged_notifications
):
    await post_approval(editor, shared_place)
    await post_approval(editor, shared_place)

    [notification] = await list_logged_notifications()

    assert (notification.path, notification.body_en) == ("my-places", "Old well")


async def test_pending_count_excludes_decided_places(client, editor, shared_place, share_place):
    await share_place(client)
    await post_rejection(editor, shared_place)

    assert (await editor.get(f"{ADMIN_PATH}/pending-count")).json() == 1


async def test_rejecting_a_public_place_revokes_its_photo_url(client, editor, shared_place):
    await post_approval(editor, shared_place)

    await post_rejection(editor, shared_place)

    [own_place] = (await client.get(OWN_PATH)).json()["items"]
    assert (await client.get(shared_place["photoUrl"])).status_code == 404
    assert (await client.get(own_place["photoUrl"])).status_code == 200
