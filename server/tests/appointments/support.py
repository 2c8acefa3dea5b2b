from datetime import datetime
from zoneinfo import ZoneInfo

PRAGUE = ZoneInfo("Europe/Prague")


async def list_free_times(client, counter, day="2027-06-15"):
    response = await client.get("/api/v1/slots", params={"counterId": str(counter.id), "day": day})
    return [
        f"{datetime.fromisoformat(slot['start']).astimezone(PRAGUE):%H:%M}"
        for slot in response.json()["items"]
        if slot["free"]
    ]


async def list_own_appointments(client):
    return (await client.get("/api/v1/appointments")).json()["items"]


async def get_only_status(client):
    [appointment] = await list_own_appointments(client)
    return appointment["status"]


def format_appointment_url(appointment):
    return f"/api/v1/appointments/{appointment['id']}"
