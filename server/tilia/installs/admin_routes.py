"""Both routes are POSTs, which keeps the contact out of URLs and proxy logs."""

from fastapi import APIRouter

from tilia.audit.exports import record_export
from tilia.core.database import DatabaseSession
from tilia.installs import erasure, export
from tilia.installs.schemas import ResidentLookup, ResidentRecords
from tilia.installs.scope import RecordScope
from tilia.staff.dependencies import REQUIRE_ADMINISTRATOR

router = APIRouter(prefix="/residents", dependencies=[REQUIRE_ADMINISTRATOR])


@router.post("/export")
async def export_resident_records(
    lookup: ResidentLookup, session: DatabaseSession
) -> ResidentRecords:
    await record_export(session, "residents")
    return await export.export_records(session, RecordScope.from_contact(lookup.contact))


@router.post("/erase", status_code=204)
async def erase_resident_records(lookup: ResidentLookup, session: DatabaseSession) -> None:
    await erasure.erase_contact(session, lookup.contact)
