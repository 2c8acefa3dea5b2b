import asyncio

import pytest

from tests.appointments.support import get_only_status, list_free_times, list_own_appointments
from tests.support import call_service, get_item_values, get_problem
from tilia.appointments.models import Appointment
from tilia.appointments.privacy import anonymize_appointments

APPOINTMENTS_URL = "/api/v1/admin/appointments"
CLOSURES_URL = "/api/v1/admin/closures"
TUESDAY_CLOSURE = {
    "startsAt": "2027-06-15T00:00+02:00",
    "endsAt": "2027-06-16T00:00+02:00",
    "reason": "Power cut",
}


@pytest.fixture
async def clerk(create_staff_client, booking_clock):
    return await create_staff_client("clerk")


@pytest.fixture
def counter_url(counter):
    return f"/api/v1/admin/counters/{counter.id}"


async def build_counter_update(clerk, counter_url, **changes):
    return (await clerk.get(counter_url)).json() | changes


def build_tuesday_hours(*periods):
    return [{"weekday": 2, "opensAt": start, "closesAt": end} for start, end in periods]


async def cancel_as_clerk(clerk, appointment):
    url = f"{APPOINTMENTS_URL}/{appointment['id']}/cancellation"
    return await clerk.post(url, json={"reason": "The clerk is ill."})


async def test_day_list_holds_that_days_appointments_in_order(clerk, client, book_appointment):
    await book_appointment(client, "2027-06-15T14:00+02:00", name="Second")
    await book_appointment(client, "2027-06-15T08:00+02:00", name="First")
    await book_appointment(client, "2027-06-16T08:00+02:00", name="Next day")

    response = await clerk.get(f"{APPOINTMENTS_URL}/day", params={"day": "2027-06-15"})

    assert get_item_values(response, "name") == ["First", "Second"]


@pytest.mark.parametrize("query_template", ["dvorak", "DVOŘÁK petr", "{0}{1}{2} {3}{4}{5}"])
async def test_search_matches_the_name_or_the_code(clerk, client, book_appointment, query_template):
    await book_appointment(client)
    appointment = await book_appointment(client, "2027-06-16T09:00+02:00", name="Petr Dvořák")

    params = {"query": query_template.format(*appointment["code"])}
    response = await clerk.get(APPOINTMENTS_URL, params=params)

    assert get_item_values(response, "name") == ["Petr Dvořák"]


async def test_mark_done_shows_on_the_device(clerk, client, book_appointment):
    appointment = await book_appointment(client, "2027-06-14T09:00+02:00")

    await clerk.post(f"{APPOINTMENTS_URL}/{appointment['id']}/done")

    assert await get_only_status(client) == "done"


async def test_mark_done_is_refused_before_the_day(clerk, client, book_appointment):
    appointment = await book_appointment(client)

    response = await clerk.post(f"{APPOINTMENTS_URL}/{appointment['id']}/done")

    assert get_problem(response) == (409, "appointment_not_due")


async def test_clerk_can_book_for_a_caller_within_the_minimum_notice(clerk, counter):
    body = {
        "counterId": str(counter.id),
        "start": "2027-06-14T08:00+02:00",
        "name": "Marie Svobodová",
        "contact": "602 111 222",
        "language": "cs",
    }

    response = await clerk.post(APPOINTMENTS_URL, json=body)

    assert (response.status_code, response.json()["start"]) == (201, "2027-06-14T06:00:00Z")


async def test_office_cancellation_notifies_only_that_device(
    clerk, client, create_client, book_appointment, subscribe_device
):
    fetch_own_messages = await subscribe_device(client)
    fetch_other_messages = await subscribe_device(create_client())

    await cancel_as_clerk(clerk, await book_appointment(client))

    [message] = await fetch_own_messages()
    assert message["path"] == "appointments"
    assert message["body"] == "ID cards, Tuesday 15 June 2027, 9:00. The clerk is ill."
    assert await fetch_other_messages() == []


async def test_office_cancellation_mails_the_reason(clerk, client, book_appointment, smtp_server):
    await cancel_as_clerk(clerk, await book_appointment(client))

    assert "Reason: The clerk is ill." in smtp_server.messages[-1].get_body().get_content()


async def test_second_office_cancellation_is_refused(clerk, client, book_appointment):
    appointment = await book_appointment(client)
    await cancel_as_clerk(clerk, appointment)

    assert get_problem(await cancel_as_clerk(clerk, appointment)) == (409, "appointment_closed")


async def test_call_list_holds_only_residents_without_e_mail(clerk, client, book_appointment):
    await cancel_as_clerk(clerk, await book_appointment(client, contact="jana@example.org"))
    await cancel_as_clerk(clerk, await book_appointment(client, contact="777 123 456"))

    response = await clerk.get(f"{APPOINTMENTS_URL}/call-list")

    assert get_item_values(response, "contact") == ["+420777123456"]


async def test_contacted_resident_leaves_the_call_list(clerk, client, book_appointment):
    appointment = await book_appointment(client, contact="777 123 456")
    await cancel_as_clerk(clerk, appointment)

    await clerk.post(f"{APPOINTMENTS_URL}/{appointment['id']}/contacted")

    assert (await clerk.get(f"{APPOINTMENTS_URL}/call-list")).json()["items"] == []


async def test_closure_preview_lists_only_affected_bookings(clerk, client, book_appointment):
    affected_appointment = await book_appointment(client)
    await book_appointment(client, "2027-06-16T09:00+02:00")

    response = await clerk.post(f"{CLOSURES_URL}/preview", json=TUESDAY_CLOSURE)

    assert get_item_values(response, "id") == [affected_appointment["id"]]


async def test_closure_cancels_confirmed_bookings_with_its_reason(clerk, client, book_appointment):
    consent = {"cancelAppointmentIds": [(await book_appointment(client))["id"]]}

    await clerk.post(CLOSURES_URL, json=TUESDAY_CLOSURE | consent)

    [appointment] = await list_own_appointments(client)
    assert (appointment["status"], appointment["cancellationReason"]) == ("cancelled", "Power cut")


async def test_closure_is_refused_if_a_booking_was_not_confirmed(clerk, client, book_appointment):
    await book_appointment(client)

    response = await clerk.post(CLOSURES_URL, json=TUESDAY_CLOSURE)

    assert get_problem(response) == (409, "appointments_affected")
    assert await get_only_status(client) == "booked"


async def test_concurrent_closure_and_booking_never_both_succeed(clerk, client, post_booking):
    responses = await asyncio.gather(
        clerk.post(CLOSURES_URL, json=TUESDAY_CLOSURE), post_booking(client)
    )

    assert [response.status_code for response in responses] in ([201, 422], [409, 201])


async def test_extending_a_closure_cancels_newly_affected_bookings(clerk, client, book_appointment):
    appointment = await book_appointment(client, "2027-06-16T09:00+02:00")
    closure = (await clerk.post(CLOSURES_URL, json=TUESDAY_CLOSURE)).json()
    changes = {"endsAt": "2027-06-17T00:00+02:00", "cancelAppointmentIds": [appointment["id"]]}

    await clerk.put(f"{CLOSURES_URL}/{closure['id']}", json=closure | changes)

    assert await get_only_status(client) == "cancelled"


async def test_deleting_a_closure_restores_its_slots(clerk, client, counter):
    closure = (await clerk.post(CLOSURES_URL, json=TUESDAY_CLOSURE)).json()

    await clerk.delete(f"{CLOSURES_URL}/{closure['id']}")

    assert len(await list_free_times(client, counter)) == 8


async def test_closure_must_end_after_it_starts(clerk):
    response = await clerk.post(
        CLOSURES_URL, json=TUESDAY_CLOSURE | {"endsAt": "2027-06-14T00:00Z"}
    )

    assert response.json()["errors"] == {"endsAt": "The end must be after the start."}


async def test_shorter_hours_cancel_only_the_bookings_outside_them(
    clerk, client, counter_url, book_appointment
):
    await book_appointment(client, "2027-06-15T09:00+02:00")
    await book_appointment(client, "2027-06-15T10:00+02:00")
    hours = build_tuesday_hours(("08:00", "10:30"))
    update = await build_counter_update(clerk, counter_url, weeklyHours=hours)
    preview = await clerk.post(f"{counter_url}/preview", json=update)

    await clerk.put(
        counter_url, json=update | {"cancelAppointmentIds": get_item_values(preview, "id")}
    )

    assert {item["start"]: item["status"] for item in await list_own_appointments(client)} == {
        "2027-06-15T07:00:00Z": "booked",
        "2027-06-15T08:00:00Z": "cancelled",
    }


async def test_booking_blocks_the_slots_it_overlaps_after_a_change_of_length(
    clerk, client, counter, counter_url, book_appointment
):
    await book_appointment(client)

    await clerk.put(
        counter_url, json=await build_counter_update(clerk, counter_url, slotMinutes=45)
    )

    assert (await list_free_times(client, counter))[:2] == ["08:00", "10:15"]


async def test_overlapping_hours_are_refused(clerk, counter_url):
    hours = build_tuesday_hours(("11:00", "15:00"), ("08:00", "12:00"))
    update = await build_counter_update(clerk, counter_url, weeklyHours=hours)

    response = await clerk.put(counter_url, json=update)

    assert response.json()["errors"] == {"weeklyHours": "The hours of one day must not overlap."}


async def test_counter_update_from_an_old_version_is_refused(clerk, counter_url):
    update = await build_counter_update(clerk, counter_url, name="Passports")
    await clerk.put(counter_url, json=update)

    assert get_problem(await clerk.put(counter_url, json=update)) == (409, "edit_conflict")


async def test_counter_with_appointments_cannot_be_deleted(
    clerk, client, counter_url, book_appointment
):
    await book_appointment(client)

    assert get_problem(await clerk.delete(counter_url)) == (409, "counter_in_use")


async def test_counter_with_only_anonymized_bookings_can_be_deleted(
    clerk, client, book_appointment, counter_url
):
    appointment = await book_appointment(client)
    await call_service(anonymize_appointments, Appointment.id == appointment["id"])

    assert (await clerk.delete(counter_url)).status_code == 204


async def test_anonymized_booking_is_cancelled_and_cannot_be_found_by_name(
    clerk, client, book_appointment
):
    appointment = await book_appointment(client, name="Petr Dvořák")

    await call_service(anonymize_appointments, Appointment.id == appointment["id"])

    [row] = (await clerk.get(APPOINTMENTS_URL)).json()["items"]
    assert (row["status"], row["name"], row["contact"], row["matter"]) == ("cancelled", "", "", "")
    assert (await clerk.get(APPOINTMENTS_URL, params={"query": "petr"})).json()["items"] == []
