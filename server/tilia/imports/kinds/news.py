from collections.abc import Mapping, Sequence
from functools import partial
from typing import ClassVar

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.imports import fields
from tilia.imports.kinds.base import ImportContext, ImportKind, KeyParts, Values
from tilia.imports.mapping import MappedRow
from tilia.imports.models import KindName
from tilia.imports.readers.links import repair_url, resolve_url
from tilia.imports.readers.syndication import read_news_feed
from tilia.imports.readers.table import HeaderScorer, Table
from tilia.imports.values.choices import NEWS_SOURCES
from tilia.imports.values.dates import parse_instant
from tilia.imports.values.markup import convert_to_html
from tilia.news import service
from tilia.news.models import NewsItem
from tilia.news.schemas import NewsItemWrite


class NewsKind(ImportKind[NewsItem, NewsItemWrite]):
    name = KindName.NEWS
    model = NewsItem
    schema = NewsItemWrite
    required_fields = (fields.TITLE,)
    title_field = "title"
    detail_fields = ("published_at",)
    choices_by_field: ClassVar[Mapping[str, Sequence[str]]] = {"source": NEWS_SOURCES.names}
    fields = (
        *(fields.TITLE, fields.BODY, fields.PUBLISHED_AT, fields.SOURCE_URL, fields.IMAGE_URL),
        *(fields.NEWS_SOURCE, fields.KEY),
    )

    def read_table(self, content: bytes, score_header: HeaderScorer) -> Table:
        return read_news_feed(content)

    def convert_row(self, row: MappedRow, context: ImportContext) -> Values:
        source_url = row.parse_optional("source_url", repair_url)
        values: Values = {
            "title": row.require_text("title"),
            "source_url": source_url,
            "body": row.parse_optional("body", partial(convert_to_html, base_url=source_url)) or "",
            "image_url": row.parse_optional("image_url", partial(resolve_url, base_url=source_url)),
            **row.parse_mapped("source", parse=NEWS_SOURCES.parse_choice),
        }
        # An item without a date keeps the time of its first import.
        parse_time = partial(parse_instant, time_zone=context.time_zone)
        if published_at := row.parse_optional("published_at", parse_time):
            values["published_at"] = published_at
        return values

    def build_natural_key(self, values: Values) -> KeyParts:
        return values["title"], values["source_url"], values.get("published_at")

    async def create_entities(
        self, session: AsyncSession, values_list: Sequence[NewsItemWrite]
    ) -> Sequence[NewsItem]:
        return [await service.create_news_item(session, values) for values in values_list]

    async def update_entities(
        self, session: AsyncSession, updates: Sequence[tuple[NewsItem, NewsItemWrite]]
    ) -> Sequence[NewsItem]:
        return [
            await service.update_news_item(session, news_item, values)
            for news_item, values in updates
        ]
