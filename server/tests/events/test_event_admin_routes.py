from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support import get_item_values, get_problem

EVENTS_PATH = "/api/v1/admin/events"


@pytest.fixture
async def editor(create_staff_client):
    with time_machine.travel(datetime(2027, 6, 1, tzinfo=UTC)):
        yield await create_staff_client("editor")


async def post_weekly_event(editor, starts_at, repeat_until):
    values = {"title": "Yoga", "category": "sport", "startsAt": starts_at, "endsAt": starts_at}
    return await editor.post(EVENTS_PATH, json=values | {"repeatUntil": repeat_until})


async def test_weekly_event_keeps_its_local_time_when_the_clocks_change(editor):
    await post_weekly_event(editor, "2027-10-26T14:00:00+02:00", "2027-11-02")

    start_times = get_item_values(await editor.get(EVENTS_PATH), "startsAt")

    assert start_times == ["2027-10-26T12:00:00Z", "2027-11-02T13:00:00Z"]


async def test_weekly_event_after_midnight_stays_on_its_local_weekday(editor):
    await post_weekly_event(editor, "2027-07-01T00:30:00+02:00", "2027-07-15")

    start_times = get_item_values(await editor.get(EVENTS_PATH), "startsAt")

    assert [datetime.fromisoformat(start_time) for start_time in start_times] == [
        datetime.fromisoformat(f"2027-07-{day:02}T00:30+02:00") for day in (1, 8, 15)
    ]


async def test_repeat_that_ends_before_the_start_is_a_field_error(editor):
    response = await post_weekly_event(editor, "2027-07-01T10:00:00+02:00", "2027-06-30")

    assert (response.status_code, list(response.json()["errors"])) == (422, ["repeatUntil"])


async def test_cancelling_one_occurrence_leaves_the_others(editor, client):
    first = (await post_weekly_event(editor, "2027-07-01T10:00:00+02:00", "2027-07-08")).json()

    await editor.put(f"{EVENTS_PATH}/{first['id']}", json=first | {"isCancelled": True})

    assert get_item_values(await client.get("/api/v1/events"), "isCancelled") == [True, False]


@pytest.mark.parametrize("period", ["upcoming", "past"])
async def test_list_filters_by_period(editor, create_event, period):
    await create_event(title="upcoming")
    await create_event(title="past", starts_at=datetime.now(UTC) - timedelta(days=1))

    response = await editor.get(EVENTS_PATH, params={"period": period})

    assert get_item_values(response, "title") == [period]


async def test_update_from_an_old_version_returns_409(editor):
    event = (await post_weekly_event(editor, "2027-07-01T10:00:00+02:00", None)).json()
    await editor.put(f"{EVENTS_PATH}/{event['id']}", json=event | {"title": "Pilates"})

    response = await editor.put(f"{EVENTS_PATH}/{event['id']}", json=event)

    assert get_problem(response) == (409, "edit_conflict")


async def test_deleted_event_leaves_the_list(editor, create_event):
    event = await create_event()

    await editor.delete(f"{EVENTS_PATH}/{event.id}")

    assert get_item_values(await editor.get(EVENTS_PATH), "id") == []
