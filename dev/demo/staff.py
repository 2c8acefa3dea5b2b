from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.language import Language
from tilia.staff.models import StaffRole
from tilia.staff.schemas import StaffMemberWrite
from tilia.staff.service import create_staff_member

DEMO_PASSWORD = "linden-hill-demo"
DEMO_ACCOUNTS = (
    ("Alena Dvořáková", "admin@lindenhill.example", StaffRole.ADMINISTRATOR),
    ("Eva Malá", "editor@lindenhill.example", StaffRole.EDITOR),
    ("Karel Beneš", "clerk@lindenhill.example", StaffRole.CLERK),
)


async def seed_staff(session: AsyncSession) -> None:
    for name, email, role in DEMO_ACCOUNTS:
        values = StaffMemberWrite(name=name, email=email, role=role, language=Language.EN)
        await create_staff_member(session, values, DEMO_PASSWORD)
