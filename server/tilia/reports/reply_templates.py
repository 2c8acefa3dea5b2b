from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.entities import add_entity
from tilia.core.models import CZECH_COLLATION
from tilia.reports.admin_schemas import ReplyTemplateWrite
from tilia.reports.models import ReplyTemplate


async def list_reply_templates(session: AsyncSession) -> Sequence[ReplyTemplate]:
    statement = select(ReplyTemplate).order_by(ReplyTemplate.title.collate(CZECH_COLLATION))
    return (await session.scalars(statement)).all()


async def create_reply_template(session: AsyncSession, values: ReplyTemplateWrite) -> ReplyTemplate:
    return await add_entity(session, ReplyTemplate(**values.model_dump()))
