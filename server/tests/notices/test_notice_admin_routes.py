from uuid import uuid4

import pytest

from tests.support import get_item_values, get_problem
from tilia.core.database import open_transaction
from tilia.notices.models import Notice

NOTICES_PATH = "/api/v1/admin/notices"
NOTICE_VALUES = {"title": "Budget", "postedAt": "2020-01-10"}
LINK = {"name": "Decision", "sourceUrl": "https://example.org/file?id=1"}


async def post_notice(editor, **values):
    return await editor.post(NOTICES_PATH, json={**NOTICE_VALUES, **values})


async def put_notice(editor, notice, **values):
    return await editor.put(f"{NOTICES_PATH}/{notice['id']}", json={**notice, **values})


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"removeAt": "2020-01-09"}, "removeAt"),
        ({"departmentId": str(uuid4())}, "departmentId"),
        ({"attachments": [{"name": "Empty"}]}, "attachments.0"),
        ({"attachments": [{"name": "A", "sourceUrl": "javascript:1"}]}, "attachments.0.sourceUrl"),
    ],
)
async def test_create_notice_names_the_invalid_field(editor, values, expected_field):
    response = await post_notice(editor, **values)

    assert (response.status_code, list(response.json()["errors"])) == (422, [expected_field])


async def test_create_notice_refuses_an_unknown_document(editor):
    response = await post_notice(editor, attachments=[{"name": "A", "documentId": str(uuid4())}])

    assert get_problem(response) == (422, "document_unknown")


async def test_reordered_attachments_reach_the_public_list(editor, client, create_document):
    upload = {"name": "Map", "documentId": str((await create_document()).id)}
    notice = (await post_notice(editor, attachments=[LINK, upload])).json()
    await client.get("/api/v1/notices")

    await put_notice(editor, notice, attachments=notice["attachments"][::-1])

    [attachments] = get_item_values(await client.get("/api/v1/notices"), "attachments")
    assert [attachment["name"] for attachment in attachments] == ["Map", "Decision"]


async def test_change_of_attachments_alone_conflicts_with_a_second_editor(editor):
    notice = (await post_notice(editor)).json()
    await put_notice(editor, notice, attachments=[LINK])

    response = await put_notice(editor, notice, title="Other")

    assert get_problem(response) == (409, "edit_conflict")


async def test_unchanged_link_keeps_its_fetched_document(editor, create_document):
    document = await create_document()
    notice = (await post_notice(editor, attachments=[LINK])).json()
    async with open_transaction() as session:
        (await session.get(Notice, notice["id"])).attachments[0].document_id = document.id

    response = await put_notice(editor, notice, attachments=[{**LINK, "name": "Renamed"}])

    assert response.json()["attachments"][0]["documentId"] == str(document.id)


async def test_admin_list_pages_through_expired_notices(editor):
    await post_notice(editor, title="Older", removeAt="2020-02-01")
    await post_notice(editor, title="Newer", postedAt="2020-01-11", removeAt="2020-02-01")

    cursor = (await editor.get(NOTICES_PATH, params={"limit": 1})).json()["nextCursor"]
    response = await editor.get(NOTICES_PATH, params={"cursor": cursor})

    assert get_item_values(response, "title") == ["Older"]


async def test_deleted_notice_stops_serving_its_file(editor, client, create_document):
    upload = {"name": "Map", "documentId": str((await create_document()).id)}
    notice = (await post_notice(editor, attachments=[upload])).json()

    await editor.delete(f"{NOTICES_PATH}/{notice['id']}")

    assert (await client.get(notice["pdfUrl"])).status_code == 404
