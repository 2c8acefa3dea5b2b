from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.content import load_items
from dev.demo.departments import get_department_id
from tilia.situations.schemas import LifeSituationWrite
from tilia.situations.service import create_situation


async def seed_situations(session: AsyncSession) -> None:
    for item in load_items("situations"):
        department_id = await get_department_id(session, item["department"])
        values = LifeSituationWrite.model_validate({**item, "department_id": department_id})
        await create_situation(session, values)
