import asyncio
from io import BytesIO

import pytest
from PIL import Image

from tests.support import get_item_values

MAGAZINE_PATH = "/api/v1/admin/magazine"


@pytest.fixture
def post_issue(editor, create_document):
    async def post_values(**values):
        defaults = {"year": 2027, "number": 1, "documentId": str((await create_document()).id)}
        return await editor.post(MAGAZINE_PATH, json={**defaults, **values})

    return post_values


async def test_list_magazine_orders_by_year_then_number(client, post_issue):
    for year, number in [(2026, 12), (2027, 2), (2027, 10)]:
        await post_issue(year=year, number=number)

    response = await client.get("/api/v1/magazine")

    assert get_item_values(response, "number") == [10, 2, 12]


async def test_cover_is_rendered_from_the_first_page(client, post_issue):
    issue = (await post_issue()).json()

    cover = Image.open(BytesIO((await client.get(issue["coverUrl"])).content))

    assert cover.width / cover.height == pytest.approx(210 / 297, abs=0.01)
    assert cover.convert("L").getextrema()[0] < 128


async def test_published_issue_serves_its_pdf(client, post_issue):
    issue = (await post_issue()).json()

    response = await client.get(issue["pdfUrl"])

    assert len(response.content) == issue["document"]["byteCount"]


@pytest.mark.parametrize("values", [{"isDraft": True}, {"publishedAt": "2199-01-01T00:00:00Z"}])
async def test_unpublished_issue_and_its_pdf_are_hidden(client, post_issue, values):
    issue = (await post_issue(**values)).json()

    list_response = await client.get("/api/v1/magazine")
    pdf_response = await client.get(issue["pdfUrl"])

    assert (list_response.json()["items"], pdf_response.status_code) == ([], 404)


async def test_number_can_be_created_once_a_year(post_issue):
    responses = await asyncio.gather(post_issue(), post_issue())

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_replacing_the_pdf_replaces_the_cover(editor, post_issue, create_document):
    issue = (await post_issue()).json()
    document = await create_document(["Corrected"])

    response = await editor.put(
        f"{MAGAZINE_PATH}/{issue['id']}", json={**issue, "documentId": str(document.id)}
    )

    assert response.json()["coverUrl"] != issue["coverUrl"]
    assert response.json()["pdfUrl"].endswith(document.file_path)


async def test_admin_list_finds_an_issue_by_its_label(editor, post_issue):
    await post_issue(number=1)
    await post_issue(number=2)

    response = await editor.get(MAGAZINE_PATH, params={"query": "2/2027"})

    assert get_item_values(response, "number") == [2]
