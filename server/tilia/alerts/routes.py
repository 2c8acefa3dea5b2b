from uuid import UUID

from fastapi import APIRouter

from tilia.alerts import service
from tilia.alerts.schemas import AlertRead
from tilia.core.database import DatabaseSession
from tilia.core.pagination import Page
from tilia.core.response_cache import CachedRoute

router = APIRouter(route_class=CachedRoute)


@router.get("/alerts")
async def list_alerts(session: DatabaseSession) -> Page[AlertRead]:
    return Page[AlertRead].from_rows(await service.list_active_alerts(session))


@router.get("/alerts/{alert_id}")
async def get_alert(alert_id: UUID, session: DatabaseSession) -> AlertRead:
    return AlertRead.model_validate(await service.get_published_alert(session, alert_id))
