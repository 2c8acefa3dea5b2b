from uuid import UUID

from fastapi import APIRouter

from tilia.alerts import service
from tilia.alerts.models import EmergencyAlert
from tilia.alerts.schemas import AdminAlertRead, AlertUpdate, AlertWrite
from tilia.core.database import DatabaseSession
from tilia.core.entities import check_version, get_entity
from tilia.core.pagination import Page, RequestedPage
from tilia.core.publishing import PublishingStatus
from tilia.core.schemas import ShortText
from tilia.staff.dependencies import REQUIRE_EDITOR

router = APIRouter(prefix="/alerts", dependencies=[REQUIRE_EDITOR])


@router.get("")
async def list_admin_alerts(
    session: DatabaseSession,
    page: RequestedPage,
    query: ShortText | None = None,
    status: PublishingStatus | None = None,
) -> Page[AdminAlertRead]:
    alerts, next_cursor = await service.list_all_alerts(session, page, query, status)
    return Page[AdminAlertRead].from_rows(alerts, next_cursor)


@router.post("", status_code=201)
async def create_alert(values: AlertWrite, session: DatabaseSession) -> AdminAlertRead:
    return AdminAlertRead.model_validate(await service.create_alert(session, values))


@router.get("/{id}")
async def get_admin_alert(id: UUID, session: DatabaseSession) -> AdminAlertRead:
    return AdminAlertRead.model_validate(await get_entity(session, EmergencyAlert, id))


@router.put("/{id}")
async def update_alert(id: UUID, values: AlertUpdate, session: DatabaseSession) -> AdminAlertRead:
    alert = await get_entity(session, EmergencyAlert, id)
    check_version(alert, values.version)
    await service.update_alert(session, alert, values)
    return AdminAlertRead.model_validate(alert)


@router.delete("/{id}", status_code=204)
async def delete_alert(id: UUID, session: DatabaseSession) -> None:
    await session.delete(await get_entity(session, EmergencyAlert, id))
