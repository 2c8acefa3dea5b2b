from datetime import time, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.streets import PLAN_BY_STREET_NAME
from tilia.cleaning.schemas import CleaningSlotWrite
from tilia.cleaning.service import create_cleaning_slot
from tilia.district.service import get_current_date

ROUND_OFFSETS_DAYS = (0, 56, 133)
STREETS_PER_DAY = 3
TIME_WINDOWS = ((time(8), time(14)), (time(7, 30), time(12)), (time(9), time(15)))
SECTIONS_BY_STREET_NAME = {
    "Bělohorská": ("Lesní – náměstí Míru", "náměstí Míru – Cihlářská"),
    "Nádražní": ("Říční – náměstí Míru", "náměstí Míru – the station"),
}
# A pedestrian lane has no parked cars, and so no block cleaning.
UNCLEANED_STREET_NAME = "Úzká"


async def seed_cleaning(session: AsyncSession) -> None:
    """Clean every street three times, starting with Lipová tomorrow."""
    tomorrow = await get_current_date(session) + timedelta(days=1)
    street_names = [name for name in PLAN_BY_STREET_NAME if name != UNCLEANED_STREET_NAME]
    street_names.sort(key=lambda name: name != "Lipová")
    for index, street_name in enumerate(street_names):
        from_time, to_time = TIME_WINDOWS[index % len(TIME_WINDOWS)]
        first_day = tomorrow + timedelta(days=3 * (index // STREETS_PER_DAY))
        sections = SECTIONS_BY_STREET_NAME.get(street_name, (None,))
        for offset_days in ROUND_OFFSETS_DAYS:
            for section_index, section in enumerate(sections):
                values = CleaningSlotWrite(
                    street=street_name,
                    street_section=section,
                    date=first_day + timedelta(days=offset_days + section_index),
                    from_time=from_time,
                    to_time=to_time,
                )
                await create_cleaning_slot(session, values)
