import re
from datetime import UTC, datetime

from dateutil.parser import isoparse
from hypothesis import given
from hypothesis import strategies as st

from tests.appointments.support import format_appointment_url, get_only_status
from tilia.appointments.icalendar import escape_text, fold_line


def get_text(message):
    return message.get_body().get_content()


def parse_calendar(message):
    [attachment] = message.iter_attachments()
    unfolded_text = re.sub(r"\r?\n ", "", attachment.get_content())
    return dict(line.split(":", 1) for line in unfolded_text.splitlines())


def get_cancellation_url(message):
    return re.search(r"/appointments/cancel\?\S+", get_text(message))[0]


async def test_confirmation_has_the_code_and_the_local_time(client, book_appointment, smtp_server):
    code = (await book_appointment(client, contact="jana@example.org"))["code"]

    [message] = smtp_server.messages
    assert message["To"] == "jana@example.org"
    assert message["Subject"] == "Your appointment is booked: Tuesday 15 June 2027, 9:00"
    assert f"{code[:3]} {code[3:]}" in get_text(message)


async def test_confirmation_is_in_the_residents_language(client, book_appointment, smtp_server):
    await book_appointment(client, headers={"Accept-Language": "cs"})

    expected_subject = "Vaše rezervace je potvrzena: úterý 15. 6. 2027, 9:00"
    assert smtp_server.messages[0]["Subject"] == expected_subject


async def test_calendar_attachment_starts_at_the_instant_of_the_slot(
    client, book_appointment, smtp_server
):
    await book_appointment(client, "2027-06-15T09:00+02:00")

    calendar = parse_calendar(smtp_server.messages[0])
    assert isoparse(calendar["DTSTART"]) == datetime(2027, 6, 15, 7, tzinfo=UTC)


async def test_move_and_cancellation_update_the_same_calendar_event(
    client, book_appointment, smtp_server
):
    appointment = await book_appointment(client)
    url = format_appointment_url(appointment)

    await client.patch(url, json={"start": "2027-06-15T10:00+02:00"})
    await client.delete(url)

    calendars = [parse_calendar(message) for message in smtp_server.messages]
    assert {calendar["UID"] for calendar in calendars} == {appointment["id"]}
    assert [(item["SEQUENCE"], item["DTSTART"], item["STATUS"]) for item in calendars] == [
        ("0", "20270615T070000Z", "CONFIRMED"),
        ("1", "20270615T080000Z", "CONFIRMED"),
        ("2", "20270615T080000Z", "CANCELLED"),
    ]


async def test_repeated_cancellation_sends_one_mail(client, book_appointment, smtp_server):
    url = format_appointment_url(await book_appointment(client))

    responses = [await client.delete(url), await client.delete(url)]

    assert [response.status_code for response in responses] == [200, 200]
    assert len(smtp_server.messages) == 2


async def test_phone_contact_gets_no_mail(client, book_appointment, smtp_server):
    await book_appointment(client, contact="777 123 456")

    assert smtp_server.messages == []


@given(st.text(max_size=200))
def test_calendar_text_stays_in_one_property_of_short_lines(text):
    first_line, *continuation_lines = fold_line(f"SUMMARY:{escape_text(text)}").splitlines()

    assert all(line.startswith(" ") for line in continuation_lines)
    assert all(len(line.encode()) <= 75 for line in [first_line, *continuation_lines])


async def test_opening_the_cancellation_link_only_asks(client, book_appointment, smtp_server):
    await book_appointment(client)

    response = await client.get(get_cancellation_url(smtp_server.messages[0]))

    assert '<form method="post">' in response.text
    assert await get_only_status(client) == "booked"


async def test_confirming_the_cancellation_page_cancels_without_the_device(
    client, create_client, book_appointment, smtp_server
):
    await book_appointment(client)

    response = await create_client().post(get_cancellation_url(smtp_server.messages[0]))

    assert "Your appointment is cancelled" in response.text
    assert await get_only_status(client) == "cancelled"


async def test_cancellation_page_enforces_the_deadline(client, book_appointment, smtp_server):
    await book_appointment(client, "2027-06-14T09:00+02:00")

    response = await client.post(get_cancellation_url(smtp_server.messages[0]))

    assert "only until 2 hours before" in response.text
    assert await get_only_status(client) == "booked"


async def test_cancellation_page_refuses_an_unknown_token(client, book_appointment):
    await book_appointment(client)

    response = await client.post("/appointments/cancel?token=unknown")

    assert response.status_code == 404
    assert await get_only_status(client) == "booked"


async def test_cancellation_page_shows_markup_as_text(
    client, create_counter, book_appointment, smtp_server
):
    await book_appointment(client, counterId=str((await create_counter(name="<script>")).id))

    response = await client.get(get_cancellation_url(smtp_server.messages[0]))

    assert "<li>&lt;script&gt;</li>" in response.text
