from datetime import timedelta

import pytest

from tests.support import call_service
from tilia.core.settings import get_settings
from tilia.installs.retention import remove_expired_personal_data
from tilia.shared_places.moderation import reject_shared_place

INSTALL_URL = "/api/v1/installs/me"
NAME = "Zdeněk Křížek"
CONTACT = "zdenek@example.org"


@pytest.fixture
async def resident(create_resident):
    return await create_resident(NAME, CONTACT)


@pytest.fixture
def run_job_after(booking_clock):
    async def run_job(day_count):
        booking_clock.shift(timedelta(days=day_count))
        await remove_expired_personal_data()

    return run_job


async def get_records(client):
    return (await client.get(INSTALL_URL)).json()


async def test_job_keeps_everything_within_retention_period(resident, run_job_after):
    expected_records = await get_records(resident)

    await run_job_after(364)

    assert await get_records(resident) == expected_records


async def test_job_removes_name_and_contact_after_retention_period(
    resident, run_job_after, set_report_status, find_tables_containing
):
    await set_report_status(
        (await get_records(resident))["reports"][0]["id"], "rejected", note="No"
    )

    await run_job_after(367)

    assert await find_tables_containing(NAME, CONTACT) == set()


async def test_job_keeps_contact_of_open_report(resident, run_job_after, find_tables_containing):
    await run_job_after(367)

    assert await find_tables_containing(CONTACT) == {"reports"}


async def test_job_keeps_text_of_suggestion(resident, run_job_after, find_tables_containing):
    await run_job_after(367)

    assert await find_tables_containing("a dark map") == {"suggestions"}


async def test_job_deletes_rejected_place(resident, run_job_after):
    shared_place_id = (await get_records(resident))["sharedPlaces"][0]["id"]
    await call_service(reject_shared_place, shared_place_id, "Private garden")

    await run_job_after(367)

    assert (await get_records(resident))["sharedPlaces"] == []


async def test_retention_period_is_configurable(resident, run_job_after, monkeypatch):
    monkeypatch.setattr(get_settings(), "retention_days", 30)

    await run_job_after(32)

    assert (await get_records(resident))["appointments"] == []


async def test_job_redacts_contacts_typed_into_text(
    resident, create_report, set_report_status, run_job_after, find_tables_containing
):
    text = "Please call 777 123 456."
    await set_report_status(await create_report(resident, description=text), "rejected")
    await resident.post("/api/v1/suggestions", json={"text": text})

    await run_job_after(367)

    assert await find_tables_containing("777 123 456") == set()
