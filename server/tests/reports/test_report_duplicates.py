import pytest

from tests.support import get_item_values, get_problem

DEGREES_PER_METER = 1 / 111_195


async def get_nearby(client, **parameters):
    defaults = {"category": "lighting", "lat": 50.08, "lng": 14.35}
    return await client.get("/api/v1/reports/nearby", params=defaults | parameters)


async def test_nearby_lists_reports_within_100_meters_nearest_first(client, create_report):
    for meters in (95, 20, 105):
        await create_report(lat=50.08 + meters * DEGREES_PER_METER)

    assert get_item_values(await get_nearby(client), "distanceMeters") == [20, 95]


async def test_nearby_scales_longitude_by_latitude(client, create_report):
    await create_report(lng=14.3513)

    assert get_item_values(await get_nearby(client), "distanceMeters") == [93]


async def test_nearby_accepts_a_subnormal_coordinate(client, create_report):
    await create_report(lat=0, lng=0)

    response = await get_nearby(client, lat=5e-324, lng=5e-324)

    assert get_item_values(response, "distanceMeters") == [0]


async def test_nearby_omits_other_categories(client, create_report):
    await create_report(category="bench")

    assert (await get_nearby(client)).json()["items"] == []


async def test_nearby_omits_closed_reports(client, create_report, set_report_status):
    await set_report_status(await create_report(), "rejected")

    assert (await get_nearby(client)).json()["items"] == []


async def test_nearby_marks_own_and_followed_reports(client, create_report):
    await create_report(client)
    await client.put(f"/api/v1/reports/{await create_report()}/follow")

    response = await get_nearby(client)

    assert get_item_values(response, "isOwn") == [True, False]
    assert get_item_values(response, "isFollowed") == [False, True]


async def test_other_devices_see_no_text_photo_note_or_contact(
    client, create_report, set_report_status, report_photo
):
    report_id = await create_report(
        description="A private description",
        address="private address",
        contact="private@example.com",
        photos=[report_photo],
    )
    await set_report_status(report_id, "accepted", note="A private note")

    responses = [
        await get_nearby(client),
        await client.put(f"/api/v1/reports/{report_id}/follow"),
        await client.get("/api/v1/reports/followed"),
    ]

    for response in responses:
        assert report_id in response.text
        assert "private" not in response.text
        assert "/media/" not in response.text


async def test_following_twice_counts_once(client, create_report):
    report_id = await create_report()

    await client.put(f"/api/v1/reports/{report_id}/follow")
    response = await client.put(f"/api/v1/reports/{report_id}/follow")

    assert response.json()["followerCount"] == 1


async def test_unfollow_removes_the_report_from_the_list(client, create_report):
    report_id = await create_report()
    await client.put(f"/api/v1/reports/{report_id}/follow")

    await client.delete(f"/api/v1/reports/{report_id}/follow")

    assert (await client.get("/api/v1/reports/followed")).json()["items"] == []


@pytest.mark.parametrize(
    ("fields", "statuses"),
    [({"lat": None, "lng": None, "address": "Lipová 14"}, []), ({}, ["rejected"])],
    ids=["no position", "closed"],
)
async def test_report_that_is_never_listed_as_nearby_cannot_be_followed(
    client, create_report, set_report_status, fields, statuses
):
    report_id = await create_report(**fields)
    await set_report_status(report_id, *statuses)

    response = await client.put(f"/api/v1/reports/{report_id}/follow")

    assert get_problem(response) == (404, "not_found")
