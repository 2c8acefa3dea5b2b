import pytest

from tests.support import call_service, get_problem
from tilia.core.settings import get_settings
from tilia.district.schemas import DistrictWrite
from tilia.district.service import update_district

INSTALL_URL = "/api/v1/installs/me"
NAME = "Zdeněk Křížek"
NORMALIZED_NAME = "zdenek krizek"
CONTACT = "zdenek@example.org"
RECORD_KINDS = (
    "appointments",
    "reports",
    "followedReportIds",
    "sharedPlaces",
    "suggestions",
    "messages",
)


@pytest.fixture
async def resident(create_resident):
    await call_service(update_district, DistrictWrite(office_email="office@example.org"))
    return await create_resident(NAME, CONTACT)


async def count_records(client):
    records = (await client.get(INSTALL_URL)).json()
    return {kind: len(records[kind]) for kind in RECORD_KINDS}


async def test_export_lists_every_kind_of_record(resident):
    assert await count_records(resident) == dict.fromkeys(RECORD_KINDS, 1)


async def test_export_omits_records_of_other_devices(resident, client):
    assert await count_records(client) == dict.fromkeys(RECORD_KINDS, 0)


async def test_export_omits_install_hash(resident):
    response = await resident.get(INSTALL_URL)

    assert resident.install_hash not in response.text


async def test_erase_leaves_no_name_contact_or_install_hash_in_any_table(
    resident, create_staff_client, find_tables_containing
):
    administrator = await create_staff_client("administrator")
    records = (await resident.get(INSTALL_URL)).json()
    for path, body in (
        (
            f"appointments/{records['appointments'][0]['id']}/cancellation",
            {"reason": "Staff illness"},
        ),
        (f"shared-places/{records['sharedPlaces'][0]['id']}/approval", None),
    ):
        (await administrator.post(f"/api/v1/admin/{path}", json=body)).raise_for_status()
    personal_values = (NAME, NORMALIZED_NAME, CONTACT, resident.install_hash)
    tables_before = await find_tables_containing(*personal_values)

    response = await resident.delete(INSTALL_URL)

    assert response.status_code == 204
    assert tables_before >= {"appointments", "outbox_mails", "notifications", "subscriptions"}
    assert await find_tables_containing(*personal_values) == set()


async def test_erase_frees_slot_of_upcoming_booking(resident, client, post_booking):
    await resident.delete(INSTALL_URL)

    response = await post_booking(client)

    assert response.status_code == 201


async def test_erase_keeps_report_for_the_office(resident, create_staff_client):
    clerk = await create_staff_client("clerk")
    report_id = (await resident.get(INSTALL_URL)).json()["reports"][0]["id"]

    await resident.delete(INSTALL_URL)

    report = (await clerk.get(f"/api/v1/admin/reports/{report_id}")).json()
    assert (report["status"], report["contact"]) == ("accepted", None)


async def test_erase_deletes_photo_of_shared_place(resident):
    await resident.delete(INSTALL_URL)

    assert list(get_settings().media_directory.glob("*/*")) == []


async def test_erase_keeps_records_of_other_devices(resident, create_resident):
    neighbour = await create_resident("Eva Bílá", "eva@example.org", "2027-06-15T10:00+02:00")

    await resident.delete(INSTALL_URL)

    assert await count_records(neighbour) == dict.fromkeys(RECORD_KINDS, 1)


async def test_erase_of_unknown_device_returns_204(client):
    response = await client.delete(INSTALL_URL)

    assert response.status_code == 204


async def test_erase_requires_install_id(client):
    del client.headers["X-Install-Id"]

    response = await client.delete(INSTALL_URL)

    assert get_problem(response) == (401, "install_id_missing")


async def test_erase_redacts_name_and_contacts_typed_into_a_report(
    resident, create_report, set_report_status, find_tables_containing
):
    report_id = await create_report(
        resident,
        description=f"The lamp is dark. {NAME}, 777 123 456",
        address=f"Lipová 4, ask {CONTACT}",
    )
    await set_report_status(report_id, "accepted", note=f"We will call {NAME} on 777123456.")

    await resident.delete(INSTALL_URL)

    personal_values = (NAME, NORMALIZED_NAME, CONTACT, "777 123 456", "777123456")
    assert await find_tables_containing(*personal_values) == set()
    assert await find_tables_containing("The lamp is dark.") == {"reports"}


async def test_erase_keeps_mail_of_another_device_to_the_same_address(
    resident, client, create_report, find_tables_containing
):
    await create_report(client, contact=CONTACT)

    await client.delete(INSTALL_URL)

    assert "outbox_mails" in await find_tables_containing(CONTACT)


async def test_erase_deletes_waiting_mail_about_a_suggestion_without_email(
    resident, find_tables_containing
):
    await resident.post("/api/v1/suggestions", json={"text": "Please add tram times."})

    await resident.delete(INSTALL_URL)

    assert await find_tables_containing("tram times") == set()


@pytest.mark.parametrize(
    "path", ["installs/me", "appointments", "reports", "admin/reports", "admin/reports/export"]
)
async def test_response_with_resident_data_forbids_caching(clerk, path):
    response = await clerk.get(f"/api/v1/{path}")

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")
