from contextlib import suppress
from datetime import UTC, datetime
from types import SimpleNamespace

from hypothesis import given
from hypothesis import strategies as st

from tests.support import get_problem
from tilia.core.pagination import InvalidCursorError, decode_cursor, encode_cursor
from tilia.news.models import NewsItem

SORT_COLUMNS = [NewsItem.published_at, NewsItem.id]
instants = st.datetimes(
    datetime.fromisoformat("1901-01-01"),
    datetime.fromisoformat("2199-01-01"),
    timezones=st.just(UTC),
)


@given(instants, st.uuids())
def test_cursor_round_trips(published_at, row_id):
    cursor = encode_cursor(SimpleNamespace(published_at=published_at, id=row_id), SORT_COLUMNS)

    assert decode_cursor(cursor, SORT_COLUMNS) == [published_at, row_id]


@given(st.text())
def test_arbitrary_cursor_is_decoded_or_refused(cursor):
    with suppress(InvalidCursorError):
        assert len(decode_cursor(cursor, SORT_COLUMNS)) == 2


async def test_foreign_cursor_returns_400(client):
    response = await client.get("/api/v1/news", params={"cursor": "WzEsMiwzXQ=="})

    assert get_problem(response) == (400, "invalid_cursor")
