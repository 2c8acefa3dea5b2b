from fastapi import APIRouter
from fastapi.responses import JSONResponse

from tilia.core.database import DatabaseSession
from tilia.core.response_cache import CachedRoute
from tilia.imports.ofn_output import build_notice_board

router = APIRouter(route_class=CachedRoute)


# For open data catalogues. The app's generated client has no use for it.
@router.get("/notice-board.jsonld", include_in_schema=False)
async def get_notice_board(session: DatabaseSession) -> JSONResponse:
    return JSONResponse(await build_notice_board(session), media_type="application/ld+json")
