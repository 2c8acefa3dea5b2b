from tests.support import get_problem

DISTRICT_PATH = "/api/v1/admin/district"


async def test_first_save_is_public(administrator, client):
    settings = (await administrator.get(DISTRICT_PATH)).json()

    await administrator.put(DISTRICT_PATH, json=settings | {"name": "Linden Hill"})

    assert (await client.get("/api/v1/district")).json()["name"] == "Linden Hill"


async def test_second_save_from_the_unsaved_defaults_returns_409(administrator):
    settings = (await administrator.get(DISTRICT_PATH)).json()
    await administrator.put(DISTRICT_PATH, json=settings | {"name": "Linden Hill"})

    response = await administrator.put(DISTRICT_PATH, json=settings)

    assert get_problem(response) == (409, "edit_conflict")


async def test_unknown_time_zone_is_a_field_error(administrator):
    response = await administrator.put(DISTRICT_PATH, json={"version": 0, "timeZone": "Brno"})

    assert (response.status_code, list(response.json()["errors"])) == (422, ["timeZone"])
