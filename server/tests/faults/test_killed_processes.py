import asyncio

import httpx2
from sqlalchemy import text

from tests.processes import run_api, run_tilia
from tests.support import call_service, get_item_values, shift_clock, wait_until
from tilia.core.database import open_transaction
from tilia.core.settings import get_settings
from tilia.mail.service import enqueue_mail, send_pending_mail
from tilia.media.cleanup import delete_unreferenced_files


def list_media_files():
    return set(get_settings().media_directory.glob("*/*"))


async def test_api_killed_mid_request_loses_nothing_acknowledged_and_leaves_no_orphan(
    client, post_report, report_photo
):
    async with run_api() as (process, api):
        acknowledged_id = (await post_report(api, photos=[report_photo])).json()["id"]
        acknowledged_files = list_media_files()
        async with open_transaction() as session:
            # The second request writes its files, then waits for this lock until it is killed.
            await session.execute(text("LOCK reports IN SHARE MODE"))
            request = asyncio.ensure_future(post_report(api, photos=[report_photo]))
            await wait_until(lambda: list_media_files() > acknowledged_files)
            process.kill()
            [outcome] = await asyncio.gather(request, return_exceptions=True)
    with shift_clock(days=2):
        await delete_unreferenced_files()

    reports = await client.get("/api/v1/reports", headers=api.headers)
    assert isinstance(outcome, httpx2.TransportError)
    assert get_item_values(reports, "id") == [acknowledged_id]
    assert list_media_files() == acknowledged_files


async def test_mail_claimed_by_a_killed_worker_is_sent_later(database, smtp_server):
    await call_service(enqueue_mail, recipient="eva@example.org", subject="Booked", text="K7M")
    connections = []
    silent_server = await asyncio.start_server(
        lambda _reader, writer: connections.append(writer), "127.0.0.1", 0
    )
    smtp_url = f"smtp://127.0.0.1:{silent_server.sockets[0].getsockname()[1]}"

    async with run_tilia("worker", SMTP_URL=smtp_url):
        await wait_until(lambda: connections, timeout_seconds=90)
    silent_server.close()

    async def retry_delivery():
        await send_pending_mail()
        return smtp_server.messages

    await wait_until(retry_delivery)
    assert [message["Subject"] for message in smtp_server.messages] == ["Booked"]
