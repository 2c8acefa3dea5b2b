from datetime import datetime, timedelta

import time_machine

from tests.support import call_service, shift_clock
from tilia.mail.service import enqueue_mail, send_pending_mail


async def get_today(create_staff_client):
    editor = await create_staff_client("editor")
    return (await editor.get("/api/v1/admin/today")).json()


async def test_missing_forecast_is_stale(create_staff_client):
    assert (await get_today(create_staff_client))["isForecastStale"] is True


async def test_report_is_overdue_after_three_days(create_staff_client, client, create_report):
    await create_report(client)

    with shift_clock(days=4):
        counts = (await get_today(create_staff_client))["reportCounts"]

    assert (counts["new"], counts["overdue"]) == (1, 1)


async def test_appointment_counts_on_its_own_day(create_staff_client, client, book_appointment):
    await book_appointment(client)
    [appointment] = (await client.get("/api/v1/appointments")).json()["items"]
    start = datetime.fromisoformat(appointment["start"])

    counts = []
    for instant in (start - timedelta(days=1), start):
        with time_machine.travel(instant):
            counts.append((await get_today(create_staff_client))["appointmentCount"])

    assert counts == [0, 1]


async def test_failed_mail_is_counted(create_staff_client, smtp_server):
    smtp_server.is_available = False
    await call_service(enqueue_mail, recipient="jan@home.example", subject="Hello", text="Hello")
    await send_pending_mail()

    assert (await get_today(create_staff_client))["undeliveredMailCount"] == 1
