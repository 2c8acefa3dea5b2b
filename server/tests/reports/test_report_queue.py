import csv
from datetime import UTC, date, datetime, timedelta
from io import StringIO

import pytest
import time_machine
from hypothesis import given
from hypothesis import strategies as st

from tests.support import call_service, get_item_values, get_problem
from tilia.core.language import Language
from tilia.reports import privacy, statistics
from tilia.reports.export import format_rows, neutralize_formulas

ADMIN_REPORTS = "/api/v1/admin/reports"
ADMIN_TEMPLATES = "/api/v1/admin/reply-templates"


def travel_back(**duration):
    return time_machine.travel(datetime.now(UTC) - timedelta(**duration))


@pytest.mark.parametrize("query", ["BELOHORSKA 14", "-0001", "jana@example.com"])
async def test_search_finds_address_id_and_contact(editor, create_report, query):
    expected_id = await create_report(address="Bělohorská 14", contact="jana@example.com")
    await create_report()

    response = await editor.get(ADMIN_REPORTS, params={"query": query})

    assert get_item_values(response, "id") == [expected_id]


async def test_search_finds_phone_number_in_another_format(editor, create_report):
    expected_id = await create_report(contact="+420777123456")

    response = await editor.get(ADMIN_REPORTS, params={"query": "777 123 456"})

    assert get_item_values(response, "id") == [expected_id]


async def test_pins_follow_the_filter_and_omit_reports_without_position(editor, create_report):
    expected_id = await create_report(category="road")
    await create_report(category="bench")
    await create_report(category="road", lat=None, lng=None, address="Lipová 14")

    response = await editor.get(f"{ADMIN_REPORTS}/pins", params={"category": "road"})

    assert get_item_values(response, "id") == [expected_id]


async def test_report_is_overdue_when_new_for_3_days_or_open_for_30(
    editor, create_report, set_report_status
):
    with travel_back(days=31):
        long_open_id = await create_report()
        await set_report_status(long_open_id, "accepted")
    with travel_back(days=4):
        unanswered_id = await create_report()
        await set_report_status(await create_report(), "accepted")
    await create_report()

    overdue = await editor.get(ADMIN_REPORTS, params={"queue": "overdue"})
    counts = await editor.get(f"{ADMIN_REPORTS}/counts")

    assert get_item_values(overdue, "id") == [unanswered_id, long_open_id]
    assert get_item_values(overdue, "isOverdue") == [True, True]
    assert counts.json() == {"new": 2, "accepted": 2, "inProgress": 0, "overdue": 2}


async def test_detail_lists_possible_duplicates(editor, create_report):
    report_id, neighbor_id = await create_report(), await create_report(lat=50.0802)

    response = await editor.get(f"{ADMIN_REPORTS}/{report_id}")

    assert [report["id"] for report in response.json()["possibleDuplicates"]] == [neighbor_id]


async def test_trend_counts_by_district_day(create_report, set_report_status):
    with time_machine.travel(datetime(2027, 5, 9, 22, 30, tzinfo=UTC), tick=False) as clock:
        report_id = await create_report()
        clock.shift(timedelta(hours=30))
        await set_report_status(report_id, "accepted", "in_progress", "resolved")

        trend = await call_service(statistics.get_report_trend, day_count=3)

    assert [(day.day, day.received_count, day.resolved_count) for day in trend.days] == [
        (date(2027, 5, 9), 0, 0),
        (date(2027, 5, 10), 1, 0),
        (date(2027, 5, 11), 0, 1),
    ]
    assert trend.median_resolution_hours == 30


async def test_export_holds_filtered_reports_with_formulas_neutralized(editor, create_report):
    report_id = await create_report(description='=HYPERLINK("x")', contact="777 123 456")
    await create_report(category="bench")

    response = await editor.get(f"{ADMIN_REPORTS}/export", params={"category": "lighting"})

    [row] = csv.DictReader(StringIO(response.content.decode("utf-8-sig")))
    assert (row["ID"], row["Status"]) == (report_id, "New")
    assert (row["Description"], row["Contact"]) == ('\'=HYPERLINK("x")', "'+420777123456")


@given(st.text(alphabet='=+-@,;\t\r\n" a'), st.sampled_from(Language), st.sampled_from(",;\t"))
def test_no_exported_cell_starts_a_formula_with_any_delimiter(text, language, delimiter):
    content = format_rows([["2027-0001", neutralize_formulas(text)]], language)

    rows = csv.reader(StringIO(content, newline=""), delimiter=delimiter)

    assert not any(cell.startswith(("=", "+", "-", "@")) for row in rows for cell in row)


async def test_reply_template_refuses_a_stale_version(editor):
    values = {"title": "Thanks", "text": "Thank you."}
    template = (await editor.post(ADMIN_TEMPLATES, json=values)).json()
    await editor.put(f"{ADMIN_TEMPLATES}/{template['id']}", json=template | {"text": "First"})

    response = await editor.put(
        f"{ADMIN_TEMPLATES}/{template['id']}", json=template | {"text": "Second"}
    )

    assert get_problem(response) == (409, "edit_conflict")
    assert get_item_values(await editor.get(ADMIN_TEMPLATES), "text") == ["First"]


async def test_retention_anonymizes_closed_reports_and_their_duplicates(
    client, editor, create_report, set_report_status
):
    original_id, duplicate_id, open_id = [await create_report(client) for _ in range(3)]
    await editor.put(f"{ADMIN_REPORTS}/{duplicate_id}/original", json={"originalId": original_id})
    await set_report_status(original_id, "rejected")

    await call_service(privacy.anonymize_closed_reports, datetime.now(UTC))

    assert get_item_values(await client.get("/api/v1/reports"), "id") == [open_id]
