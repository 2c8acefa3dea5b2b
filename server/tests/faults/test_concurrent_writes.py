"""Each test holds one lock, so that two requests meet in the order that is dangerous."""

import asyncio
from uuid import UUID

from sqlalchemy import text

from tests.support import wait_until
from tilia.core.database import open_transaction
from tilia.core.install_id import hash_install_id

ADMIN = "/api/v1/admin"
LOCK_NOTIFICATION_LOG = "SELECT pg_advisory_xact_lock(hashtextextended('notifications', 0))"


async def count_blocked_transactions():
    statement = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    async with open_transaction() as session:
        return await session.scalar(statement)


async def send_while_locked(lock_statement, *requests):
    """Start each request once the earlier ones are blocked, and return their status codes."""
    tasks = []

    async def are_all_blocked_or_done():
        return await count_blocked_transactions() >= sum(not task.done() for task in tasks)

    async with open_transaction() as session:
        await session.execute(text(lock_statement))
        for request in requests:
            tasks.append(asyncio.ensure_future(request))
            await wait_until(are_all_blocked_or_done)
    return [response.status_code for response in await asyncio.gather(*tasks)]


async def test_author_deletes_a_place_while_an_editor_rejects_it(client, editor, share_place):
    place_id = (await share_place(client)).json()["id"]
    await editor.post(f"{ADMIN}/shared-places/{place_id}/approval")

    status_codes = await send_while_locked(
        "SELECT FROM shared_places FOR UPDATE",
        editor.post(f"{ADMIN}/shared-places/{place_id}/rejection", json={"reason": "Private"}),
        client.delete(f"/api/v1/shared-places/{place_id}"),
    )

    assert status_codes == [200, 204]


async def test_closure_and_cancellation_mail_the_same_resident(
    create_client, book_appointment, create_staff_client
):
    closed_appointments = [
        await book_appointment(create_client(), "2027-06-15T09:00+02:00"),
        await book_appointment(create_client(), "2027-06-15T10:00+02:00", contact="z@example.org"),
    ]
    other_appointment = await book_appointment(
        create_client(), "2027-06-16T09:00+02:00", contact="z@example.org"
    )
    clerk = await create_staff_client("clerk")
    closure = {
        "startsAt": "2027-06-15T08:00+02:00",
        "endsAt": "2027-06-15T12:00+02:00",
        "reason": "Training",
        "cancelAppointmentIds": [appointment["id"] for appointment in closed_appointments],
    }

    status_codes = await send_while_locked(
        LOCK_NOTIFICATION_LOG,
        clerk.post(f"{ADMIN}/closures", json=closure),
        clerk.post(
            f"{ADMIN}/appointments/{other_appointment['id']}/cancellation", json={"reason": "Flu"}
        ),
    )

    assert status_codes == [201, 200]


async def test_erase_during_a_status_change_leaves_no_message_for_the_follower(
    client, clerk, create_report, find_tables_containing
):
    report_id = await create_report()
    await client.put(f"/api/v1/reports/{report_id}/follow")

    await send_while_locked(
        LOCK_NOTIFICATION_LOG,
        clerk.post(f"{ADMIN}/reports/{report_id}/status", json={"status": "accepted"}),
        client.delete("/api/v1/installs/me"),
    )

    install_hash = hash_install_id(UUID(client.headers["X-Install-Id"]))
    assert await find_tables_containing(install_hash) == set()
