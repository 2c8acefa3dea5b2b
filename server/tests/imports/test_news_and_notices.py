from datetime import UTC, date, datetime

import pytest

from tests.imports.support import (
    build_board,
    build_board_notice,
    build_rss,
    build_rss_item,
    get_counts,
    list_rows,
)
from tilia.imports.errors import UnusableFileError
from tilia.news.models import NewsItem
from tilia.notices.models import Notice

ATOM_FEED = """<feed xmlns="http://www.w3.org/2005/Atom"><entry>
  <id>urn:1</id><title type="html">Roads &amp;amp; &lt;b&gt;rails&lt;/b&gt;</title>
  <link rel="self" href="https://town.example/1.atom"/><link href="https://town.example/1"/>
  <updated>2026-09-03T08:15:33+02:00</updated>
  <content type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml"><b>Closed</b></div></content>
</entry></feed>"""
ENTITY_BOMB = (
    '<!DOCTYPE rss [<!ENTITY e0 "text">'
    + "".join(f'<!ENTITY e{level + 1} "{f"&e{level};" * 10}">' for level in range(9))
    + "]><rss><channel><item><title>&e9;</title></item></channel></rss>"
)


async def test_an_rss_item_becomes_a_news_item(import_file):
    link = "<link><![CDATA[https://town.example/d.asp?org=1&amp;id=2]]></link><description/>"

    await import_file("news", build_rss(build_rss_item("Úřední hodiny", extra_xml=link)))

    assert [
        (item.title, item.published_at, item.source_url) for item in await list_rows(NewsItem)
    ] == [
        (
            "Úřední hodiny",
            datetime(2026, 9, 3, 6, 15, 33, tzinfo=UTC),
            "https://town.example/d.asp?org=1&id=2",
        )
    ]


async def test_an_atom_entry_becomes_a_news_item(import_file):
    await import_file("news", ATOM_FEED)

    assert [(item.title, item.body, item.source_url) for item in await list_rows(NewsItem)] == [
        ("Roads & rails", "<div><b>Closed</b></div>", "https://town.example/1")
    ]


async def test_a_feed_in_windows_1250_keeps_its_diacritics(import_file):
    content = '<?xml version="1.0" encoding="windows-1250"?>' + build_rss(build_rss_item("Čištění"))

    await import_file("news", content.encode("cp1250"))

    assert (await list_rows(NewsItem))[0].title == "Čištění"


async def test_a_news_body_is_sanitised_and_its_links_made_absolute(import_file):
    extra_xml = (
        "<link>https://town.example/news/1</link><description>"
        '<![CDATA[<script>alert(1)</script><a href="/map">Map</a>]]></description>'
    )

    await import_file("news", build_rss(build_rss_item("Detour", extra_xml=extra_xml)))

    assert (await list_rows(NewsItem))[0].body == '<a href="https://town.example/map">Map</a>'


async def test_an_image_enclosure_becomes_the_image(import_file):
    extra_xml = '<enclosure type="image/jpeg" url="https://town.example/a b.jpg"/>'

    await import_file("news", build_rss(build_rss_item("Detour", extra_xml=extra_xml)))

    assert (await list_rows(NewsItem))[0].image_url == "https://town.example/a%20b.jpg"


async def test_news_without_a_guid_or_a_date_imports_once(import_file):
    content = build_rss("<item><title>Detour</title></item>")
    await import_file("news", content)

    assert get_counts(await import_file("news", content)) == {"unchanged": 1}


@pytest.mark.parametrize(
    ("kind_name", "content", "expected_message"),
    [
        ("news", ENTITY_BOMB, "declares XML entities"),
        ("news", build_rss(build_rss_item("Detour"))[:-8], "not valid XML"),
        ("news", "<html></html>", "not an RSS or Atom feed"),
        ("notices", '{"items": []}', "not a notice board"),
    ],
)
async def test_an_unusable_document_gets_a_message(
    import_file, kind_name, content, expected_message
):
    with pytest.raises(UnusableFileError, match=expected_message):
        await import_file(kind_name, content)


async def test_a_notice_without_an_end_date_stays_on_the_board(import_file):
    await import_file("notices", build_board(build_board_notice("Auction")))

    [notice] = await list_rows(Notice)
    assert (notice.posted_at, notice.remove_at) == (date(2020, 1, 20), None)


async def test_notice_attachments_keep_their_order_with_repaired_links(import_file):
    documents = [
        {"název": {"cs": "Order"}, "url": "https://town.example/f.ashx?org=1&amp;id=2"},
        {"url": "https://town.example/map.pdf"},
    ]

    await import_file("notices", build_board(build_board_notice("Auction", dokument=documents)))

    [notice] = await list_rows(Notice)
    assert [(item.name, item.source_url) for item in notice.attachments] == [
        ("Order", "https://town.example/f.ashx?org=1&id=2"),
        ("Auction", "https://town.example/map.pdf"),
    ]


async def test_notices_with_one_title_stay_apart_by_their_iri(import_file):
    notices = [build_board_notice("Auction", iri=f"urn:{number}") for number in (1, 2)]
    await import_file("notices", build_board(*notices))

    assert get_counts(await import_file("notices", build_board(*notices))) == {"unchanged": 2}


async def test_the_notice_board_is_served_in_the_open_formal_norm(client, create_notice):
    attachment = {"name": "Order", "source_url": "https://town.example/order.pdf"}
    notice = await create_notice(title="Auction", attachments=[attachment])

    response = await client.get("/api/v1/notice-board.jsonld")

    iri = f"http://localhost:8000/api/v1/notices/{notice.id}"
    assert response.headers["content-type"] == "application/ld+json"
    assert response.json()["informace"] == [
        {
            "typ": ["Digitální objekt", "Informace na úřední desce"],
            "iri": iri,
            "url": iri,
            "název": {"cs": "Auction"},
            "vyvěšení": {"typ": "Časový okamžik", "datum": "2020-01-01"},
            "relevantní_do": {"typ": "Časový okamžik", "nespecifikovaný": True},
            "dokument": [
                {
                    "typ": "Digitální objekt",
                    "název": {"cs": "Order"},
                    "url": "https://town.example/order.pdf",
                }
            ],
        }
    ]


async def test_the_served_board_omits_drafts_and_removed_notices(client, create_notice):
    await create_notice(is_draft=True)
    await create_notice(remove_at=date(2020, 2, 1))

    response = await client.get("/api/v1/notice-board.jsonld")

    assert response.json()["informace"] == []
