from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support import get_item_values, get_problem

PLACES_PATH = "/api/v1/places"
ADMIN_PATH = "/api/v1/admin/places"
START = datetime(2100, 5, 14, 12, tzinfo=UTC)
END = START + timedelta(hours=4)
PLACE_BODY = {"type": "sport", "name": "Sokol hall", "lat": 50.08, "lng": 14.35}


@pytest.fixture
def create_container(create_place):
    async def create_item(name, valid_to=END):
        valid_from = valid_to - timedelta(hours=4)
        return await create_place(
            type="large_container", name=name, valid_from=valid_from, valid_to=valid_to
        )

    return create_item


async def test_list_places_sorts_names_in_czech_order(client, create_place):
    for name in ["Chata", "Hřiště", "Čtyřlístek", "Dráček"]:
        await create_place(name=name)

    response = await client.get(PLACES_PATH)

    assert get_item_values(response, "name") == ["Čtyřlístek", "Dráček", "Hřiště", "Chata"]


async def test_list_places_filters_by_type(client, create_place):
    await create_place(type="sport", name="Pool")
    await create_place(type="playground")

    response = await client.get(PLACES_PATH, params={"type": "sport"})

    assert get_item_values(response, "name") == ["Pool"]


@pytest.mark.parametrize(
    ("now", "expected_names"),
    [(START - timedelta(days=9), ["Lipová"]), (END, ["Lipová"]), (END + timedelta(seconds=1), [])],
)
async def test_container_is_listed_until_valid_to(client, create_container, now, expected_names):
    await create_container("Lipová")

    with time_machine.travel(now, tick=False):
        response = await client.get(PLACES_PATH)

    assert get_item_values(response, "name") == expected_names


async def test_create_place_stores_each_waste_type_once(client, editor):
    await editor.post(ADMIN_PATH, json=PLACE_BODY | {"wasteTypes": ["paper", "plastic", "paper"]})

    response = await client.get(PLACES_PATH)

    assert get_item_values(response, "wasteTypes") == [["plastic", "paper"]]


@pytest.mark.parametrize(
    ("values", "expected_fields"),
    [
        ({"lat": 91}, ["lat"]),
        ({"name": " "}, ["name"]),
        ({"wasteTypes": ["metal"]}, ["wasteTypes.0"]),
        ({"type": "large_container"}, ["validFrom", "validTo"]),
        ({"validFrom": END.isoformat(), "validTo": START.isoformat()}, ["validTo"]),
    ],
)
async def test_create_place_names_invalid_fields(editor, values, expected_fields):
    response = await editor.post(ADMIN_PATH, json=PLACE_BODY | values)

    assert (response.status_code, list(response.json()["errors"])) == (422, expected_fields)


async def test_update_place_changes_cached_public_list(client, editor, create_place):
    place = await create_place()
    await client.get(PLACES_PATH)

    await editor.put(f"{ADMIN_PATH}/{place.id}", json=PLACE_BODY | {"version": place.version})

    assert get_item_values(await client.get(PLACES_PATH), "name") == ["Sokol hall"]


async def test_update_place_returns_409_for_outdated_version(editor, create_place):
    place = await create_place()
    body = PLACE_BODY | {"version": place.version}
    await editor.put(f"{ADMIN_PATH}/{place.id}", json=body)

    response = await editor.put(f"{ADMIN_PATH}/{place.id}", json=body)

    assert get_problem(response) == (409, "edit_conflict")


async def test_delete_place_removes_it_from_public_list(client, editor, create_place):
    place = await create_place()

    await editor.delete(f"{ADMIN_PATH}/{place.id}")

    assert get_item_values(await client.get(PLACES_PATH), "id") == []


async def test_admin_list_pages_containers_soonest_first(editor, create_container):
    await create_container("A later one", END + timedelta(days=1))
    await create_container("The sooner one")
    params = {"type": "large_container", "limit": 1}

    first_page = await editor.get(ADMIN_PATH, params=params)
    cursor = first_page.json()["nextCursor"]
    last_page = await editor.get(ADMIN_PATH, params=params | {"cursor": cursor})

    names = get_item_values(first_page, "name") + get_item_values(last_page, "name")
    assert names == ["The sooner one", "A later one"]


async def test_admin_list_shows_only_expired_places_on_request(
    editor, create_place, create_container
):
    await create_place()
    await create_container("Upcoming")
    await create_container("Ended", datetime(2020, 1, 1, tzinfo=UTC))

    response = await editor.get(ADMIN_PATH, params={"expired": True})

    assert get_item_values(response, "name") == ["Ended"]


async def test_place_pins_match_address_without_diacritics(editor, create_place):
    await create_place(name="Pool", address="Bělohorská 12")
    await create_place(name="Gym", address="Školní 3")

    response = await editor.get(f"{ADMIN_PATH}/pins", params={"query": "belohorska"})

    assert get_item_values(response, "name") == ["Pool"]
