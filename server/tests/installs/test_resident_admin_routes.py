import pytest

from tests.support import get_problem

EXPORT_URL = "/api/v1/admin/residents/export"
ERASE_URL = "/api/v1/admin/residents/erase"
NAME = "Zdeněk Křížek"
CONTACT = "zdenek@example.org"


@pytest.fixture
async def administrator(create_resident, create_staff_client):
    await create_resident(NAME, CONTACT)
    await create_resident("Eva Bílá", "eva@example.org", "2027-06-15T10:00+02:00")
    return await create_staff_client("administrator")


async def count_records(administrator, contact):
    records = (await administrator.post(EXPORT_URL, json={"contact": contact})).json()
    return [len(records[kind]) for kind in ("appointments", "reports", "suggestions")]


async def test_export_finds_contact_in_any_letter_case(administrator):
    assert await count_records(administrator, " Zdenek@EXAMPLE.org ") == [1, 1, 1]


async def test_export_finds_phone_number_in_another_format(administrator, create_report):
    await create_report(contact="+420 777 123 456")

    assert await count_records(administrator, "777123456") == [0, 1, 0]


async def test_erase_leaves_no_name_or_contact_in_any_table(administrator, find_tables_containing):
    response = await administrator.post(ERASE_URL, json={"contact": CONTACT})

    assert response.status_code == 204
    assert await find_tables_containing(NAME, CONTACT) == set()


async def test_erase_keeps_records_of_other_contacts(administrator):
    await administrator.post(ERASE_URL, json={"contact": CONTACT})

    assert await count_records(administrator, "eva@example.org") == [1, 1, 1]


@pytest.mark.parametrize("contact", ["", "%", "not a contact"])
async def test_erase_rejects_invalid_contact(create_staff_client, contact):
    administrator = await create_staff_client("administrator")

    response = await administrator.post(ERASE_URL, json={"contact": contact})

    assert get_problem(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("contact", "typed_contact"), [("+420777123456", "777 123 456"), (CONTACT, CONTACT.upper())]
)
async def test_erase_redacts_contact_in_report_without_contact_field(
    administrator, create_report, contact, typed_contact
):
    report_id = await create_report(description=f"The lamp is dark, ask {typed_contact}.")

    await administrator.post(ERASE_URL, json={"contact": contact})

    report = (await administrator.get(f"/api/v1/admin/reports/{report_id}")).json()
    assert report["description"] == "The lamp is dark, ask […]."
