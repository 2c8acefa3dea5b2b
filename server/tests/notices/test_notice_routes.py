from datetime import UTC, date, datetime

import pytest
import time_machine

from tests.support import call_service, get_item_values, get_problem
from tilia.district.schemas import DistrictWrite
from tilia.district.service import update_district

JUNE_NOTICE = {
    "published_at": datetime(2027, 1, 1, tzinfo=UTC),
    "posted_at": date(2027, 6, 1),
    "remove_at": date(2027, 6, 15),
}


async def count_notices_at(client, instant):
    with time_machine.travel(datetime.fromisoformat(instant), tick=False):
        return len((await client.get("/api/v1/notices")).json()["items"])


async def test_list_notices_returns_the_latest_posting_first(client, create_notice):
    await create_notice(title="Newer", posted_at=date(2021, 1, 1))
    await create_notice(title="Older", posted_at=date(2020, 1, 1))

    response = await client.get("/api/v1/notices")

    assert get_item_values(response, "title") == ["Newer", "Older"]


@pytest.mark.parametrize(
    ("instant", "expected_count"),
    [
        ("2027-05-31T21:59Z", 0),
        ("2027-05-31T22:00Z", 1),
        ("2027-06-15T21:59Z", 1),
        ("2027-06-15T22:00Z", 0),
    ],
)
async def test_notice_is_visible_for_whole_district_days(
    client, create_notice, instant, expected_count
):
    await create_notice(**JUNE_NOTICE)

    assert await count_notices_at(client, instant) == expected_count


async def test_removal_follows_the_configured_time_zone(client, create_notice):
    await call_service(update_district, DistrictWrite(time_zone="Europe/Lisbon"))
    await create_notice(**JUNE_NOTICE)

    assert await count_notices_at(client, "2027-06-15T22:30Z") == 1


async def test_get_notice_returns_404_once_it_has_expired(client, create_notice):
    notice = await create_notice(remove_at=date(2020, 2, 1))

    response = await client.get(f"/api/v1/notices/{notice.id}")

    assert get_problem(response) == (404, "not_found")


async def test_pdf_url_is_the_first_stored_document(client, create_notice, create_document):
    document = await create_document()
    link = {"name": "Form", "source_url": "https://example.org/form.docx"}
    notice = await create_notice(attachments=[link, {"name": "PDF", "document_id": document.id}])

    body = (await client.get(f"/api/v1/notices/{notice.id}")).json()

    assert body["pdfUrl"].endswith(document.file_path)
    assert [item["url"] for item in body["attachments"]] == [link["source_url"], body["pdfUrl"]]
