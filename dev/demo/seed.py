"""The fictional district of Linden Hill, with dates relative to today."""

from dev.demo.alerts import seed_alerts
from dev.demo.appointments import seed_appointments
from dev.demo.cleaning import seed_cleaning
from dev.demo.departments import seed_departments
from dev.demo.district import seed_district
from dev.demo.events import seed_events
from dev.demo.magazine import seed_magazine
from dev.demo.news import seed_news
from dev.demo.notices import seed_notices
from dev.demo.officers import seed_officers
from dev.demo.places import seed_places
from dev.demo.reports import seed_reports
from dev.demo.shared_places import seed_shared_places
from dev.demo.situations import seed_situations
from dev.demo.staff import seed_staff
from dev.demo.streets import seed_streets
from dev.demo.suggestions import seed_suggestions
from dev.demo.weather import seed_weather
from tilia.core.database import open_transaction

# In dependency order.
SEED_STEPS = (
    seed_district,
    seed_staff,
    seed_streets,
    seed_departments,
    seed_news,
    seed_events,
    seed_weather,
    seed_places,
    seed_cleaning,
    seed_officers,
    seed_shared_places,
    seed_appointments,
    seed_notices,
    seed_situations,
    seed_magazine,
    seed_reports,
    seed_suggestions,
    seed_alerts,
)


async def seed_demo_district() -> None:
    async with open_transaction() as session:
        for seed_step in SEED_STEPS:
            await seed_step(session)
