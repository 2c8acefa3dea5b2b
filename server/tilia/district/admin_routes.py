from fastapi import APIRouter

from tilia.core.database import DatabaseSession, acquire_transaction_lock
from tilia.core.entities import check_version
from tilia.core.language import Language
from tilia.core.schemas import VersionedRead, VersionedWrite
from tilia.district import service
from tilia.district.schemas import DistrictRead, DistrictWrite
from tilia.staff.dependencies import REQUIRE_ADMINISTRATOR, REQUIRE_STAFF

router = APIRouter(prefix="/district")


class DistrictUpdate(DistrictWrite, VersionedWrite):
    pass


class AdminDistrictRead(DistrictRead, VersionedRead):
    holiday_country: str
    office_language: Language
    tile_url: str | None
    tile_attribution: str | None


@router.get("", dependencies=[REQUIRE_STAFF])
async def get_admin_district(session: DatabaseSession) -> AdminDistrictRead:
    return AdminDistrictRead.model_validate(await service.get_district(session))


@router.put("", dependencies=[REQUIRE_ADMINISTRATOR])
async def update_district(values: DistrictUpdate, session: DatabaseSession) -> AdminDistrictRead:
    # The first save inserts the row, so no row version guards it against a concurrent one.
    await acquire_transaction_lock(session, "district")
    check_version(await service.get_district(session), values.version)
    return AdminDistrictRead.model_validate(await service.update_district(session, values))
