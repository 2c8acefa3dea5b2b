from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.language import Language
from tilia.district.schemas import DistrictWrite
from tilia.district.service import update_district

CENTER_LAT = 50.0835
CENTER_LNG = 14.3520

# The browser preview uses this install ID, so it owns some of the demo's reports and bookings.
DEMO_INSTALL_ID = UUID("7111a000-0000-4000-8000-000000000001")


async def seed_district(session: AsyncSession) -> None:
    await update_district(
        session,
        DistrictWrite(
            name="Linden Hill",
            lat=CENTER_LAT,
            lng=CENTER_LNG,
            office_email="office@lindenhill.example",
            office_language=Language.EN,
        ),
    )
