from datetime import date

import pytest

from tests.support import shift_clock
from tilia.documents.usage import delete_unused_documents
from tilia.media.storage import resolve_media_path

HIDDEN_NOTICE_VALUES = [
    pytest.param({"remove_at": date(2020, 2, 1)}, id="expired"),
    pytest.param({"posted_at": date(2199, 1, 1)}, id="not posted yet"),
    pytest.param({"is_draft": True}, id="draft"),
]


@pytest.fixture
def create_attached_document(create_document, create_notice):
    async def create_item(page_texts=("Decision",), **notice_values):
        document = await create_document(page_texts)
        attachment = {"name": "Decision", "document_id": document.id}
        await create_notice(attachments=[attachment], **notice_values)
        return document

    return create_item


async def test_file_of_a_visible_notice_is_served_in_ranges(client, create_attached_document):
    document = await create_attached_document()

    response = await client.get(document.file_path, headers={"Range": "bytes=0-3"})

    assert (response.status_code, response.content) == (206, b"%PDF")
    assert response.headers["Content-Type"] == "application/pdf"


async def test_text_is_served_by_page(client, create_attached_document):
    document = await create_attached_document(["Lipová", "", "Mlýnská"])

    response = await client.get(f"/api/v1/documents/{document.id}/text")

    assert response.json() == {"pageTexts": ["Lipová", "", "Mlýnská"]}


@pytest.mark.parametrize("notice_values", HIDDEN_NOTICE_VALUES)
async def test_file_and_text_of_a_hidden_notice_are_not_served(
    client, create_attached_document, notice_values
):
    await create_attached_document()
    document = await create_attached_document(**notice_values)

    file_response = await client.get(document.file_path)
    text_response = await client.get(f"/api/v1/documents/{document.id}/text")

    assert (file_response.status_code, text_response.status_code) == (404, 404)


async def test_file_name_with_nul_is_refused(client):
    response = await client.get("/media/documents/a%00.pdf")

    assert response.status_code == 422


async def test_unused_document_is_kept_for_a_day(create_document):
    document = await create_document()

    await delete_unused_documents()

    assert resolve_media_path(document.file_path).exists()


async def test_cleanup_deletes_only_unused_documents(create_document, create_attached_document):
    unused_document = await create_document()
    archived_document = await create_attached_document(remove_at=date(2020, 2, 1))

    with shift_clock(days=2):
        await delete_unused_documents()

    assert not resolve_media_path(unused_document.file_path).exists()
    assert resolve_media_path(archived_document.file_path).exists()
