from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.entities import add_entity
from tilia.core.models import CZECH_COLLATION
from tilia.core.search import build_search_filter
from tilia.reports.admin_schemas import ReplyTemplateWrite
from tilia.reports.models import ReplyTemplate


async def list_reply_templates(
    session: AsyncSession, query: str | None = None
) -> Sequence[ReplyTemplate]:
    statement = (
        select(ReplyTemplate)
        .where(build_search_filter(query, ReplyTemplate.title, ReplyTemplate.text))
        .order_by(ReplyTemplate.title.collate(CZECH_COLLATION))
    )
    return (await session.scalars(statement)).all()


async def create_reply_template(session: AsyncSession, values: ReplyTemplateWrite) -> ReplyTemplate:
    return await add_entity(session, ReplyTemplate(**values.model_dump()))
