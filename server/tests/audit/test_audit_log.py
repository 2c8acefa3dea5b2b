import pytest
from sqlalchemy import delete

from tests.support import get_item_values, shift_clock
from tilia.audit.listeners import set_audit_author
from tilia.audit.retention import delete_expired_entries
from tilia.core.database import open_transaction
from tilia.news.models import NewsItem

ADMIN = "/api/v1/admin"


@pytest.fixture
async def administrator(create_staff_client):
    return await create_staff_client("administrator", name="Alena Dvořáková")


async def list_entries(administrator, *fields):
    entries = (await administrator.get(f"{ADMIN}/audit")).json()["items"]
    return [tuple(entry[field] for field in fields) for entry in entries]


async def test_log_records_who_changed_what(administrator, create_staff_client):
    editor = await create_staff_client("editor", name="Eva Malá")

    item = (await editor.post(f"{ADMIN}/news", json={"title": "Fair"})).json()
    await administrator.put(f"{ADMIN}/news/{item['id']}", json=item | {"title": "Spring fair"})
    await editor.delete(f"{ADMIN}/news/{item['id']}")

    assert await list_entries(administrator, "staffName", "action", "label", "changedFields") == [
        ("Eva Malá", "deleted", "Spring fair", []),
        ("Alena Dvořáková", "updated", "Spring fair", ["title"]),
        ("Eva Malá", "created", "Fair", []),
    ]


async def test_save_without_a_change_is_not_recorded(administrator):
    item = (await administrator.post(f"{ADMIN}/news", json={"title": "Fair"})).json()

    await administrator.put(f"{ADMIN}/news/{item['id']}", json=item)

    assert await list_entries(administrator, "action") == [("created",)]


async def test_rolled_back_change_is_not_recorded(administrator):
    account = (await administrator.get(f"{ADMIN}/account")).json()

    response = await administrator.put(
        f"{ADMIN}/staff/{account['id']}", json=account | {"role": "clerk"}
    )

    assert (response.status_code, await list_entries(administrator, "action")) == (409, [])


async def test_report_is_named_only_by_its_number(administrator, client, create_report):
    report_id = await create_report(client, contact="jan@home.example")

    await administrator.post(f"{ADMIN}/reports/{report_id}/status", json={"status": "accepted"})

    response = await administrator.get(f"{ADMIN}/audit")
    assert get_item_values(response, "label") == [report_id]
    assert "jan@home.example" not in response.text


async def test_appointment_is_named_only_by_its_code(client, book_appointment, create_staff_client):
    await book_appointment(client, name="Jan Novák")
    administrator = await create_staff_client("administrator")
    [appointment] = (await client.get("/api/v1/appointments")).json()["items"]

    await administrator.post(
        f"{ADMIN}/appointments/{appointment['id']}/cancellation", json={"reason": "Illness"}
    )

    assert set(await list_entries(administrator, "label")) == {(appointment["code"],)}


async def test_bulk_statement_is_recorded_only_when_it_changes_rows(
    administrator, create_news_item
):
    await create_news_item()

    async with open_transaction() as session:
        set_audit_author(session, administrator.staff_member.id)
        await session.execute(delete(NewsItem))
        await session.execute(delete(NewsItem))

    assert await list_entries(administrator, "action", "tableName") == [("deleted", "news_items")]


async def test_log_is_searched_by_author(administrator, create_staff_client):
    editor = await create_staff_client("editor", name="Eva Malá")
    await editor.post(f"{ADMIN}/news", json={"title": "Fair"})
    await administrator.post(f"{ADMIN}/news", json={"title": "Budget"})

    response = await administrator.get(f"{ADMIN}/audit", params={"query": "mala"})

    assert get_item_values(response, "label") == ["Fair"]


async def test_export_of_reports_is_recorded(administrator, clerk):
    await clerk.get(f"{ADMIN}/reports/export")

    assert await list_entries(administrator, "staffName", "action", "tableName") == [
        (clerk.staff_member.name, "exported", "reports")
    ]


async def test_export_of_resident_records_is_recorded_without_the_contact(
    administrator, find_tables_containing
):
    await administrator.post(f"{ADMIN}/residents/export", json={"contact": "jan@home.example"})

    assert await list_entries(administrator, "action", "tableName") == [("exported", "residents")]
    assert await find_tables_containing("jan@home.example") == set()


@pytest.mark.parametrize(("day_count", "expected_labels"), [(1094, [("Fair",)]), (1096, [])])
async def test_entries_are_kept_for_three_years(administrator, day_count, expected_labels):
    await administrator.post(f"{ADMIN}/news", json={"title": "Fair"})

    with shift_clock(days=day_count):
        await delete_expired_entries()

    assert await list_entries(administrator, "label") == expected_labels
