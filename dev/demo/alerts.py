from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.alerts.models import AlertSeverity
from tilia.alerts.schemas import AlertWrite
from tilia.alerts.service import create_alert
from tilia.core.clock import get_current_time


async def seed_alerts(session: AsyncSession) -> None:
    current_hour = get_current_time().replace(minute=0, second=0, microsecond=0)
    alerts = [
        AlertWrite(
            title="Water outage in Mlýnská and Nádražní",
            body=(
                "A burst water main is being repaired at the corner of Mlýnská and Nádražní.\n\n"
                "A tanker with drinking water is parked in front of the railway station. If you "
                "cannot carry water yourself, call the district office and we will bring it.\n\n"
                "When the supply returns, let the tap run until the water is clear."
            ),
            severity=AlertSeverity.WARNING,
            streets=["Mlýnská", "Nádražní"],
            published_at=current_hour - timedelta(hours=2),
            valid_to=current_hour + timedelta(days=2),
        ),
        AlertWrite(
            title="Severe storm: stay out of the parks",
            body=(
                "Gusts of up to 110 km/h are expected this evening. Stay away from trees, secure "
                "loose objects on balconies, and call 150 if a fallen tree blocks a road."
            ),
            severity=AlertSeverity.CRITICAL,
            published_at=current_hour - timedelta(days=19),
            valid_to=current_hour - timedelta(days=18),
        ),
        AlertWrite(
            title="Trams do not run on Bělohorská",
            body="An overhead line is damaged. Replacement bus X22 serves all stops.",
            severity=AlertSeverity.INFO,
            streets=["Bělohorská"],
            published_at=current_hour - timedelta(days=41),
            valid_to=current_hour - timedelta(days=40, hours=16),
        ),
    ]
    for values in alerts:
        await create_alert(session, values)
