from datetime import UTC, datetime

import pytest

from tests.support import call_service, get_item_values, get_problem, get_time_from_now
from tilia.events import service


async def test_list_events_holds_running_and_future_events_by_start(client, create_event):
    await create_event(title="Future")
    await create_event(title="Running", starts_at=get_time_from_now(hours=-1))
    await create_event(title="Ended", starts_at=get_time_from_now(hours=-3))

    response = await client.get("/api/v1/events")

    assert get_item_values(response, "title") == ["Running", "Future"]


async def test_list_past_events_holds_ended_events_newest_first(client, create_event):
    await create_event(title="Running", starts_at=get_time_from_now(hours=-1))
    await create_event(title="Last week", starts_at=get_time_from_now(days=-7))
    await create_event(title="Yesterday", starts_at=get_time_from_now(days=-1))

    response = await client.get("/api/v1/events/past")

    assert get_item_values(response, "title") == ["Yesterday", "Last week"]


@pytest.mark.parametrize(
    ("parameters", "is_included"),
    [
        ({"fromDate": "2025-06-10", "toDate": "2025-06-12"}, True),
        ({"fromDate": "2025-06-30"}, True),
        ({"fromDate": "2025-07-01"}, False),
        ({"toDate": "2025-06-01"}, True),
        ({"toDate": "2025-05-31"}, False),
        ({"category": "culture"}, True),
        ({"category": "sport"}, False),
        ({"query": "VYSTAVA mlyn"}, True),
        ({"query": "koncert"}, False),
    ],
)
async def test_list_past_events_applies_filters(client, create_event, parameters, is_included):
    await create_event(
        title="Výstava",
        venue_name="Starý mlýn",
        starts_at=datetime.fromisoformat("2025-06-01T00:00+02:00"),
        ends_at=datetime.fromisoformat("2025-07-01T00:00+02:00"),
    )

    response = await client.get("/api/v1/events/past", params=parameters)

    assert bool(response.json()["items"]) == is_included


async def test_get_event_returns_404_for_draft(client, create_event):
    draft = await create_event(is_draft=True)

    response = await client.get(f"/api/v1/events/{draft.id}")

    assert get_problem(response) == (404, "not_found")


async def test_all_day_event_covers_the_23_hours_of_the_clock_change(client, create_event):
    noon = datetime(2027, 3, 28, 12, tzinfo=UTC)
    event = await create_event(starts_at=noon, ends_at=noon, is_all_day=True)

    body = (await client.get(f"/api/v1/events/{event.id}")).json()

    assert (body["startsAt"], body["endsAt"]) == ("2027-03-27T23:00:00Z", "2027-03-28T21:59:59Z")


async def test_next_events_skip_cancelled_and_put_long_running_last(create_event):
    await create_event(title="Cancelled", is_cancelled=True)
    await create_event(
        title="Exhibition", starts_at=get_time_from_now(days=-9), ends_at=get_time_from_now(days=9)
    )
    await create_event(title="Concert")

    events = await call_service(service.list_next_events, 3)

    assert [event.title for event in events] == ["Concert", "Exhibition"]
