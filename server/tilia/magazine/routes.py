from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.pagination import Page
from tilia.core.response_cache import CachedRoute
from tilia.magazine import service
from tilia.magazine.schemas import MagazineIssueRead

router = APIRouter(route_class=CachedRoute)


@router.get("/magazine")
async def list_magazine_issues(session: DatabaseSession) -> Page[MagazineIssueRead]:
    return Page[MagazineIssueRead].from_rows(await service.list_published_issues(session))
