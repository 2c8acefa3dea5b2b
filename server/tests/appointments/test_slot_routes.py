from datetime import UTC, datetime

import pytest

from tests.appointments.support import list_free_times
from tests.support import get_item_values, get_problem


async def list_booking_days(client, counter):
    response = await client.get("/api/v1/booking-days", params={"counterId": str(counter.id)})
    return {item["day"]: item for item in response.json()["items"]}


async def test_list_counters_hides_those_that_take_no_bookings(client, create_counter):
    await create_counter(name="Passports")
    await create_counter(name="Elections", is_bookable=False)

    response = await client.get("/api/v1/counters")

    assert get_item_values(response, "name") == ["Passports"]


async def test_slots_follow_the_hours_and_skip_the_break(client, counter):
    expected_times = ["08:00", "09:00", "10:00", "11:00", "13:00", "14:00", "15:00", "16:00"]

    assert await list_free_times(client, counter) == expected_times


async def test_slots_start_after_the_minimum_notice(client, create_counter):
    counter = await create_counter(min_notice_minutes=150)

    assert (await list_free_times(client, counter, "2027-06-14"))[0] == "11:00"


async def test_booked_slot_is_listed_as_not_free(client, counter, book_appointment):
    await book_appointment(client)

    params = {"counterId": str(counter.id), "day": "2027-06-15"}
    response = await client.get("/api/v1/slots", params=params)

    expected_slot = {"counterId": str(counter.id), "start": "2027-06-15T07:00:00Z", "free": False}
    assert response.json()["items"][1] == expected_slot


async def test_closure_of_the_whole_office_removes_the_slots_it_overlaps(
    client, counter, create_closure
):
    await create_closure(starts_at="2027-06-15T09:30+02:00", ends_at="2027-06-15T16:00+02:00")

    assert await list_free_times(client, counter) == ["08:00", "16:00"]


async def test_closure_of_another_counter_removes_no_slots(
    client, counter, create_counter, create_closure
):
    await create_closure(
        counter_id=(await create_counter()).id,
        starts_at="2027-06-15T00:00+02:00",
        ends_at="2027-06-16T00:00+02:00",
    )

    assert len(await list_free_times(client, counter)) == 8


@pytest.mark.parametrize("day", ["2027-03-26", "2027-03-29", "2027-07-05"])
class TestPublicHoliday:
    @pytest.fixture
    async def counter(self, create_counter, booking_clock):
        booking_clock.move_to(datetime(2027, 3, 22, tzinfo=UTC))
        return await create_counter(horizon_days=180)

    async def test_has_no_slots(self, client, counter, day):
        assert await list_free_times(client, counter, day) == []

    async def test_is_listed_as_closed(self, client, counter, day):
        assert (await list_booking_days(client, counter))[day]["isClosed"]

    async def test_refuses_a_direct_booking(self, client, post_booking, day):
        response = await post_booking(client, f"{day}T09:00Z")

        assert get_problem(response) == (422, "public_holiday")


async def test_booking_day_has_its_free_count_and_first_free_slot(
    client, counter, book_appointment
):
    await book_appointment(client, "2027-06-15T08:00+02:00")

    booking_days = await list_booking_days(client, counter)

    assert booking_days["2027-06-15"] == {
        "day": "2027-06-15",
        "isClosed": False,
        "freeCount": 7,
        "firstFreeStart": "2027-06-15T07:00:00Z",
    }


async def test_booking_days_skip_weekends_and_end_at_the_horizon(client, create_counter):
    counter = await create_counter(horizon_days=7)

    booking_days = await list_booking_days(client, counter)

    assert [day[-2:] for day in booking_days] == ["14", "15", "16", "17", "18", "21"]


@pytest.mark.parametrize("day", ["1900-01-01", "2027-06-11", "2200-12-31"])
async def test_day_outside_the_horizon_has_no_slots(client, counter, day):
    assert await list_free_times(client, counter, day) == []
