from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.install_id import InstallHash
from tilia.core.language import RequestLanguage
from tilia.installs import erasure, export
from tilia.installs.schemas import InstallRecords

router = APIRouter(prefix="/installs/me")


@router.get("")
async def export_install(
    session: DatabaseSession,
    install_hash: InstallHash,
    language: RequestLanguage,
) -> InstallRecords:
    return await export.export_install(session, install_hash, language)


@router.delete("", status_code=204)
async def erase_install(session: DatabaseSession, install_hash: InstallHash) -> None:
    await erasure.erase_install(session, install_hash)
