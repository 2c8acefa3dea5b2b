from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.alerts.models import AlertSeverity, EmergencyAlert
from tilia.alerts.schemas import AlertWrite
from tilia.core.clock import get_current_time
from tilia.core.entities import add_entity, get_entity, update_entity
from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.publishing import PublishingStatus, build_publishing_filter
from tilia.core.search import build_search_filter
from tilia.streets.service import resolve_street_names

SEVERITY_ORDER = (AlertSeverity.CRITICAL, AlertSeverity.WARNING, AlertSeverity.INFO)


async def list_active_alerts(session: AsyncSession) -> list[EmergencyAlert]:
    """Return the alerts that are valid now: the most severe first, then the newest."""
    alerts = await session.scalars(
        select(EmergencyAlert)
        .where(
            EmergencyAlert.build_published_filter(), EmergencyAlert.valid_to > get_current_time()
        )
        .order_by(EmergencyAlert.published_at.desc(), EmergencyAlert.id)
    )
    return sorted(alerts, key=lambda alert: SEVERITY_ORDER.index(alert.severity))


async def get_published_alert(session: AsyncSession, alert_id: UUID) -> EmergencyAlert:
    """Return the alert even after `valid_to`, so that a notification can show that it ended."""
    return await get_entity(
        session, EmergencyAlert, alert_id, EmergencyAlert.build_published_filter()
    )


async def list_all_alerts(
    session: AsyncSession, page: PageRequest, query: str | None, status: PublishingStatus | None
) -> tuple[Sequence[EmergencyAlert], str | None]:
    statement = select(EmergencyAlert).where(
        build_publishing_filter(EmergencyAlert, status),
        build_search_filter(query, EmergencyAlert.title),
    )
    return await fetch_page(
        session, statement, page, [EmergencyAlert.published_at, EmergencyAlert.id]
    )


async def resolve_alert_streets(session: AsyncSession, values: AlertWrite) -> AlertWrite:
    """Use the street list's spelling, and refuse an unknown name: it would reach no device."""
    streets = await resolve_street_names(session, values.streets, field="streets")
    return values.model_copy(update={"streets": [street.name for street in streets]})


async def create_alert(session: AsyncSession, values: AlertWrite) -> EmergencyAlert:
    values = await resolve_alert_streets(session, values)
    return await add_entity(session, EmergencyAlert(**values.model_dump()))


async def update_alert(
    session: AsyncSession, alert: EmergencyAlert, values: AlertWrite
) -> EmergencyAlert:
    return await update_entity(session, alert, await resolve_alert_streets(session, values))
