import asyncio

import pytest

from dev.testing.pdfs import build_pdf
from tests.support import get_problem
from tilia.core.settings import get_settings
from tilia.documents.pdf import MAX_PAGE_COUNT

UPLOAD_PATH = "/api/v1/admin/documents"
PDF_CONTENT = build_pdf(["First page", "Second page"])


async def test_upload_reports_size_pages_and_text(editor):
    response = await editor.post(UPLOAD_PATH, content=PDF_CONTENT)

    document = response.json()
    assert response.status_code == 201
    assert document["byteCount"] == len(PDF_CONTENT)
    assert (document["pageCount"], document["hasText"]) == (2, True)


async def test_upload_reports_a_scan_as_having_no_text(editor):
    response = await editor.post(UPLOAD_PATH, content=build_pdf(["", ""]))

    assert response.json()["hasText"] is False


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "pdf_invalid", id="empty"),
        pytest.param(b"plain text", "pdf_invalid", id="text"),
        pytest.param(PDF_CONTENT[:200], "pdf_invalid", id="truncated"),
        pytest.param(build_pdf(["Secret"], password="secret"), "pdf_encrypted", id="encrypted"),
        pytest.param(build_pdf([""] * (MAX_PAGE_COUNT + 1)), "pdf_too_many_pages", id="long"),
    ],
)
async def test_upload_refuses_an_unusable_file_and_stores_nothing(editor, content, expected_code):
    response = await editor.post(UPLOAD_PATH, content=content)

    assert get_problem(response) == (422, expected_code)
    assert list(get_settings().media_directory.glob("documents/*")) == []


async def test_upload_refuses_a_file_over_the_limit(editor):
    headers = {"Content-Length": str(102 * 2**20)}

    response = await editor.post(UPLOAD_PATH, content=PDF_CONTENT, headers=headers)

    assert get_problem(response) == (413, "body_too_large")


async def test_upload_without_a_session_is_refused_before_the_body_is_read(client):
    sent_chunks = []

    async def stream_body():
        sent_chunks.append(PDF_CONTENT)
        yield PDF_CONTENT

    response = await client.post(UPLOAD_PATH, content=stream_body())

    assert (response.status_code, sent_chunks) == (401, [])


async def test_concurrent_uploads_each_get_their_own_result(editor):
    expected_counts = list(range(1, 9))

    responses = await asyncio.gather(
        *(editor.post(UPLOAD_PATH, content=build_pdf(["A"] * count)) for count in expected_counts)
    )

    assert [response.json()["pageCount"] for response in responses] == expected_counts


async def test_only_staff_can_read_an_upload_that_nothing_publishes(editor, client):
    document = (await editor.post(UPLOAD_PATH, content=PDF_CONTENT)).json()

    staff_response = await editor.get(f"{UPLOAD_PATH}/{document['id']}/file")
    public_response = await client.get(document["url"])

    assert staff_response.content == PDF_CONTENT
    assert get_problem(public_response) == (404, "not_found")
