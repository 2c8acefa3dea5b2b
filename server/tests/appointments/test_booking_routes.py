import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from tests.appointments.support import (
    format_appointment_url,
    get_only_status,
    list_free_times,
    list_own_appointments,
)
from tests.support import call_service, get_problem
from tilia.appointments.models import Appointment
from tilia.core.entities import add_entity, get_entity
from tilia.core.settings import get_settings

FIVE_STARTS = [f"2027-06-{day}T09:00+02:00" for day in (16, 17, 18, 21, 22)]


async def test_booking_is_listed_for_its_device(client, post_booking):
    response = await post_booking(client, contact="777 123 456")

    appointment = response.json()
    assert (response.status_code, appointment["status"]) == (201, "booked")
    assert (appointment["start"], appointment["end"], appointment["contact"]) == (
        "2027-06-15T07:00:00Z",
        "2027-06-15T08:00:00Z",
        "+420777123456",
    )
    assert await list_own_appointments(client) == [appointment]


async def test_booking_is_not_listed_for_another_device(client, create_client, book_appointment):
    await book_appointment(client)

    assert await list_own_appointments(create_client()) == []


async def test_second_device_to_book_a_slot_gets_a_conflict(create_client, post_booking):
    await post_booking(create_client())

    response = await post_booking(create_client())

    assert get_problem(response) == (409, "slot_conflict")
    assert response.json()["message"] == "Slot no longer free"


async def test_one_of_200_concurrent_bookings_succeeds(create_client, post_booking):
    responses = await asyncio.gather(*(post_booking(create_client()) for _ in range(200)))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 199}


async def test_database_refuses_an_overlapping_appointment(client, book_appointment):
    booked = await call_service(get_entity, Appointment, (await book_appointment(client))["id"])
    copied_names = ("counter_id", "ends_at", "name", "contact", "matter", "language")
    overlapping = Appointment(
        code="AAAAAA",
        starts_at=booked.starts_at + timedelta(minutes=10),
        **{name: getattr(booked, name) for name in copied_names},
    )

    with pytest.raises(IntegrityError, match="ex_appointments_overlap"):
        await call_service(add_entity, overlapping)


async def test_repeated_requests_return_the_same_booking(client, post_booking):
    headers = {"Idempotency-Key": "retry-1"}

    responses = await asyncio.gather(*(post_booking(client, headers=headers) for _ in range(3)))

    assert [response.json() for response in responses] == await list_own_appointments(client) * 3


async def test_device_cannot_book_two_counters_at_one_time(client, create_counter, post_booking):
    await post_booking(client)

    response = await post_booking(client, counterId=str((await create_counter(name="Dogs")).id))

    assert get_problem(response) == (409, "appointment_overlap")
    assert response.json()["message"] == "You already have an appointment at this time: ID cards."


@pytest.mark.parametrize(
    ("start", "expected_code"),
    [
        ("2027-06-11T09:00+02:00", "slot_in_past"),
        ("2027-06-14T08:00+02:00", "slot_too_soon"),
        ("2027-06-15T09:10+02:00", "slot_off_grid"),
        ("2027-06-15T12:00+02:00", "slot_off_grid"),
        ("2027-06-19T09:00+02:00", "slot_off_grid"),
        ("2027-07-15T09:00+02:00", "slot_beyond_horizon"),
    ],
)
async def test_invalid_start_is_refused_with_its_cause(client, post_booking, start, expected_code):
    assert get_problem(await post_booking(client, start)) == (422, expected_code)


async def test_booking_within_a_closure_is_refused(client, create_closure, post_booking):
    await create_closure(starts_at="2027-06-15T09:30+02:00", ends_at="2027-06-15T09:45+02:00")

    assert get_problem(await post_booking(client)) == (422, "counter_closed")


async def test_counter_that_takes_no_bookings_refuses_one(client, create_counter, post_booking):
    counter = await create_counter(is_bookable=False)

    response = await post_booking(client, counterId=str(counter.id))

    assert get_problem(response) == (422, "counter_not_bookable")


async def test_booking_at_an_unknown_counter_returns_404(client, post_booking):
    assert get_problem(await post_booking(client, counterId=str(uuid4()))) == (404, "not_found")


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("contact", "jana"), ("matter", "x" * 301), ("start", "2027-06-15T09:00")],
)
async def test_invalid_field_is_named(client, post_booking, field, value):
    response = await post_booking(client, **{field: value})

    assert (response.status_code, list(response.json()["errors"])) == (422, [field])


async def test_device_is_limited_to_five_upcoming_appointments(client, post_booking):
    for start in FIVE_STARTS:
        await post_booking(client, start)

    assert get_problem(await post_booking(client)) == (409, "appointment_limit_reached")


async def test_cancelled_appointment_does_not_count_toward_the_limit(client, post_booking):
    responses = [await post_booking(client, start) for start in FIVE_STARTS]
    await client.delete(format_appointment_url(responses[0].json()))

    assert (await post_booking(client)).status_code == 201


async def test_contact_is_limited_to_five_upcoming_appointments(create_client, post_booking):
    for start in FIVE_STARTS:
        await post_booking(create_client(), start, contact="777 123 456")

    response = await post_booking(create_client(), contact="+420777123456")

    assert get_problem(response) == (409, "contact_limit_reached")


async def test_address_limit_counts_only_successful_bookings(
    create_client, post_booking, monkeypatch
):
    monkeypatch.setattr(get_settings(), "address_bookings_per_day", 2)
    starts = [FIVE_STARTS[0], FIVE_STARTS[0], FIVE_STARTS[1], FIVE_STARTS[2]]

    responses = [await post_booking(create_client(), start) for start in starts]

    assert [response.status_code for response in responses] == [201, 409, 201, 429]
    assert responses[-1].headers["Retry-After"] == "86400"


async def test_cancelling_frees_the_slot(client, counter, book_appointment):
    appointment = await book_appointment(client)

    response = await client.delete(format_appointment_url(appointment))

    assert response.json()["status"] == "cancelled"
    assert "09:00" in await list_free_times(client, counter)


async def test_cancelling_exactly_two_hours_before_succeeds(client, book_appointment):
    appointment = await book_appointment(client, "2027-06-14T10:00+02:00")

    assert (await client.delete(format_appointment_url(appointment))).status_code == 200


async def test_cancelling_one_hour_before_is_refused(client, book_appointment):
    appointment = await book_appointment(client, "2027-06-14T09:00+02:00")

    response = await client.delete(format_appointment_url(appointment))

    assert get_problem(response) == (409, "cancellation_deadline_passed")
    assert await get_only_status(client) == "booked"


@pytest.mark.parametrize("method", ["DELETE", "PATCH"])
async def test_another_devices_appointment_returns_404(create_client, book_appointment, method):
    url = format_appointment_url(await book_appointment(create_client()))

    response = await create_client().request(method, url, json={"start": FIVE_STARTS[0]})

    assert get_problem(response) == (404, "not_found")


async def move_appointment(client, appointment, start="2027-06-15T10:00+02:00"):
    return await client.patch(format_appointment_url(appointment), json={"start": start})


async def test_moving_frees_the_original_slot(client, counter, book_appointment):
    appointment = await book_appointment(client)

    response = await move_appointment(client, appointment)

    assert response.json()["code"] == appointment["code"]
    assert (await list_free_times(client, counter))[:3] == ["08:00", "09:00", "11:00"]


async def test_moving_to_a_taken_slot_keeps_the_original(client, create_client, book_appointment):
    appointment = await book_appointment(client)
    await book_appointment(create_client(), "2027-06-15T10:00+02:00")

    response = await move_appointment(client, appointment)

    assert get_problem(response) == (409, "slot_conflict")
    assert await list_own_appointments(client) == [appointment]


async def test_repeated_move_succeeds(client, book_appointment):
    appointment = await book_appointment(client)
    first_response = await move_appointment(client, appointment, "2027-06-14T09:00+02:00")

    second_response = await move_appointment(client, appointment, "2027-06-14T09:00+02:00")

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


async def test_moving_one_hour_before_is_refused(client, book_appointment):
    appointment = await book_appointment(client, "2027-06-14T09:00+02:00")

    response = await move_appointment(client, appointment)

    assert get_problem(response) == (409, "cancellation_deadline_passed")


async def test_moving_a_cancelled_appointment_is_refused(client, book_appointment):
    appointment = await book_appointment(client)
    await client.delete(format_appointment_url(appointment))

    assert get_problem(await move_appointment(client, appointment)) == (409, "appointment_closed")
