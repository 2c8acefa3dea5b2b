from fastapi import APIRouter
from sqlalchemy import select

from tilia.core.database import DatabaseSession

router = APIRouter(prefix="/health", include_in_schema=False)


@router.api_route("/live", methods=["GET", "HEAD"], status_code=204)
async def check_liveness() -> None:
    """204, which a captive portal does not answer with: the app's connectivity probe needs it."""


@router.get("/ready", status_code=204)
async def check_readiness(session: DatabaseSession) -> None:
    await session.execute(select(1))
