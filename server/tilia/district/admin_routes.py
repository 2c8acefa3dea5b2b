from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.entities import check_version
from tilia.district import service
from tilia.district.admin_schemas import AdminDistrictRead, DistrictUpdate
from tilia.staff.dependencies import REQUIRE_ADMINISTRATOR, REQUIRE_STAFF

router = APIRouter(prefix="/district")


@router.get("", dependencies=[REQUIRE_STAFF])
async def get_admin_district(session: DatabaseSession) -> AdminDistrictRead:
    return AdminDistrictRead.model_validate(await service.get_district(session))


@router.put("", dependencies=[REQUIRE_ADMINISTRATOR])
async def update_district(values: DistrictUpdate, session: DatabaseSession) -> AdminDistrictRead:
    check_version(await service.lock_district(session), values.version)
    return AdminDistrictRead.model_validate(await service.update_district(session, values))
