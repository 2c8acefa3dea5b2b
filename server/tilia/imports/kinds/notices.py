from collections.abc import Sequence
from functools import partial
from textwrap import shorten

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.search import normalize_search_text
from tilia.imports import fields
from tilia.imports.kinds.base import ImportContext, ImportKind, KeyParts, Values
from tilia.imports.mapping import MappedRow
from tilia.imports.models import KindName
from tilia.imports.readers.links import repair_url
from tilia.imports.readers.ofn import read_notice_board
from tilia.imports.readers.table import HeaderScorer, Table
from tilia.imports.values.dates import parse_date
from tilia.notices import service
from tilia.notices.models import Notice
from tilia.notices.schemas import NoticeWrite

MAX_ATTACHMENT_NAME_LENGTH = 300


class NoticesKind(ImportKind[Notice, NoticeWrite]):
    """Removing a notice makes it a draft, so that the office keeps a record of it."""

    name = KindName.NOTICES
    model = Notice
    schema = NoticeWrite
    required_fields = (fields.TITLE, fields.POSTED_AT)
    title_field = "title"
    detail_fields = ("posted_at", "remove_at", "reference_number")
    is_removal_reversible = True
    fields = (
        *(fields.TITLE, fields.POSTED_AT, fields.REMOVE_AT, fields.REFERENCE_NUMBER),
        *(fields.SOURCE_URL, fields.DEPARTMENT, fields.KEY),
    )

    def read_table(self, content: bytes, score_header: HeaderScorer) -> Table:
        return read_notice_board(content)

    def convert_row(self, row: MappedRow, context: ImportContext) -> Values:
        parse_day = partial(parse_date, time_zone=context.time_zone)
        title = row.require_text("title")
        attachments = [
            {
                "name": shorten(file.name or title, MAX_ATTACHMENT_NAME_LENGTH),
                "source_url": file.url,
            }
            for file in row.row.linked_files
        ]
        values: Values = {
            "title": title,
            "posted_at": row.parse_required("posted_at", parse_day),
            "remove_at": row.parse_optional("remove_at", parse_day),
            "reference_number": row.get_text("reference_number"),
            "source_url": row.parse_optional("source_url", repair_url),
            "attachments": attachments,
            "is_draft": False,
        }
        # The norm has no department. Some boards add a name or an abbreviation of their own.
        department_name = normalize_search_text(row.get_text("department") or "")
        if department_id := context.department_ids_by_name.get(department_name):
            values["department_id"] = department_id
        return values

    def build_natural_key(self, values: Values) -> KeyParts:
        return values["title"], values["posted_at"], values["source_url"]

    def read_values(self, entity: Notice) -> Values:
        attachments = [
            {"name": item.name, "source_url": item.source_url}
            if item.source_url
            else {"name": item.name, "document_id": item.document_id}
            for item in entity.attachments
        ]
        return super().read_values(entity) | {"attachments": attachments}

    def is_removed(self, entity: Notice) -> bool:
        return entity.is_draft

    async def create_entities(
        self, session: AsyncSession, values_list: Sequence[NoticeWrite]
    ) -> Sequence[Notice]:
        return [await service.create_notice(session, values) for values in values_list]

    async def update_entities(
        self, session: AsyncSession, updates: Sequence[tuple[Notice, NoticeWrite]]
    ) -> Sequence[Notice]:
        return [await service.update_notice(session, notice, values) for notice, values in updates]

    async def remove_entity(self, session: AsyncSession, entity: Notice) -> None:
        entity.is_draft = True
