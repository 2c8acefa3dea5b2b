import asyncio

import pytest

from tests.support import call_service, get_item_values, get_problem
from tilia.district.schemas import DistrictWrite
from tilia.district.service import update_district
from tilia.mail.service import send_pending_mail

INBOX_PATH = "/api/v1/admin/suggestions"
TEXT = "Please add {tram} departures, děkuji."


@pytest.fixture
async def office_mailbox(database, smtp_server):
    await call_service(update_district, DistrictWrite(office_email="office@example.org"))
    return smtp_server.messages


async def post_suggestion(client, headers=None, **values):
    return await client.post("/api/v1/suggestions", json={"text": TEXT, **values}, headers=headers)


async def test_suggestion_is_mailed_to_the_office(client, office_mailbox):
    await post_suggestion(client, email="Jana@example.org")

    [message] = office_mailbox
    assert (message["To"], message["Reply-To"]) == ("office@example.org", "jana@example.org")
    assert TEXT in message.get_content()


async def test_suggestion_sent_while_smtp_is_down_is_mailed_later(
    client, office_mailbox, smtp_server
):
    smtp_server.is_available = False
    response = await post_suggestion(client)

    smtp_server.is_available = True
    await send_pending_mail()

    assert (response.status_code, len(office_mailbox)) == (201, 1)


async def test_suggestion_is_stored_when_the_office_has_no_address(client, clerk):
    await post_suggestion(client)

    assert get_item_values(await clerk.get(INBOX_PATH), "text") == [TEXT]


async def test_repeated_request_creates_one_suggestion_and_one_mail(client, office_mailbox):
    headers = {"Idempotency-Key": "key"}

    responses = await asyncio.gather(*(post_suggestion(client, headers) for _ in range(3)))
    await send_pending_mail()

    assert len({response.json()["id"] for response in responses}) == 1
    assert len(office_mailbox) == 1


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"text": "  too short  "}, "text"),
        ({"text": "a" * 2001}, "text"),
        ({"text": "Contains a \x00 character"}, "text"),
        ({"email": "jana@"}, "email"),
        ({"email": "jana@example.org\nBcc: other@example.org"}, "email"),
    ],
)
async def test_invalid_suggestion_names_the_field(client, values, expected_field):
    response = await post_suggestion(client, **values)

    assert (response.status_code, list(response.json()["errors"])) == (422, [expected_field])


async def test_eleventh_suggestion_of_a_day_is_refused(client):
    for _ in range(10):
        await post_suggestion(client)

    response = await post_suggestion(client)

    assert get_problem(response) == (429, "suggestion_limit_reached")
    assert int(response.headers["Retry-After"]) > 0


async def test_office_gets_more_than_20_suggestions_a_day(create_client, office_mailbox):
    for _ in range(21):
        await post_suggestion(create_client())

    assert len(office_mailbox) == 21


async def test_handled_suggestion_leaves_the_new_ones(client, clerk):
    handled_id = (await post_suggestion(client)).json()["id"]
    new_id = (await post_suggestion(client)).json()["id"]

    await clerk.put(f"{INBOX_PATH}/{handled_id}/status", json={"status": "handled"})

    assert get_item_values(await clerk.get(INBOX_PATH, params={"status": "new"}), "id") == [new_id]
    assert (await clerk.get(f"{INBOX_PATH}/new-count")).json() == 1
