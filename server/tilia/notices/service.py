from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.entities import add_entity, get_entity
from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.publishing import PublishingStatus, build_publishing_filter
from tilia.core.search import build_word_filter
from tilia.departments.service import check_department_exists
from tilia.documents.service import get_referenced_document
from tilia.notices.models import Notice, NoticeAttachment
from tilia.notices.schemas import NoticeAttachmentWrite, NoticeWrite


async def list_visible_notices(session: AsyncSession) -> Sequence[Notice]:
    statement = (
        select(Notice)
        .where(Notice.build_published_filter())
        .order_by(Notice.posted_at.desc(), Notice.created_at.desc(), Notice.id)
    )
    return (await session.scalars(statement)).all()


async def get_visible_notice(session: AsyncSession, notice_id: UUID) -> Notice:
    return await get_entity(session, Notice, notice_id, Notice.build_published_filter())


async def list_all_notices(
    session: AsyncSession, page: PageRequest, query: str | None, status: PublishingStatus | None
) -> tuple[Sequence[Notice], str | None]:
    statement = select(Notice).where(
        build_publishing_filter(Notice, status),
        build_word_filter(query, Notice.search_text),
    )
    return await fetch_page(session, statement, page, [Notice.posted_at, Notice.id])


async def build_attachments(
    session: AsyncSession,
    attachment_values: Sequence[NoticeAttachmentWrite],
    current_attachments: Sequence[NoticeAttachment],
) -> list[NoticeAttachment]:
    """A link that the notice already has keeps its row, and with it the fetched document."""
    links_by_url = {item.source_url: item for item in current_attachments if item.source_url}
    attachments = []
    for position, values in enumerate(attachment_values):
        if values.source_url:
            attachment = links_by_url.pop(values.source_url, None) or NoticeAttachment(
                source_url=values.source_url, document=None, next_fetch_at=get_current_time()
            )
        else:
            attachment = NoticeAttachment(source_url=None)
        if values.document_id:
            attachment.document = await get_referenced_document(session, values.document_id)
            attachment.next_fetch_at = None
        attachment.position = position
        attachment.name = values.name
        attachments.append(attachment)
    return attachments


async def create_notice(session: AsyncSession, values: NoticeWrite) -> Notice:
    await check_department_exists(session, values.department_id)
    attachments = await build_attachments(session, values.attachments, [])
    notice = Notice(**values.model_dump(exclude={"attachments"}), attachments=attachments)
    return await add_entity(session, notice)


async def update_notice(session: AsyncSession, notice: Notice, values: NoticeWrite) -> Notice:
    await check_department_exists(session, values.department_id)
    notice.attachments = await build_attachments(session, values.attachments, notice.attachments)
    for name, value in values.model_dump(exclude={"attachments", "version"}).items():
        setattr(notice, name, value)
    # A change of the attachments alone must increment `version` too.
    notice.updated_at = get_current_time()
    await session.flush()
    return notice
