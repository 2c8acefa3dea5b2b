from fastapi import APIRouter

from tilia.core.database import DatabaseSession
from tilia.core.pagination import Page
from tilia.core.response_cache import CachedRoute
from tilia.departments import service
from tilia.departments.schemas import DepartmentRead

router = APIRouter(route_class=CachedRoute)


@router.get("/departments")
async def list_departments(session: DatabaseSession) -> Page[DepartmentRead]:
    return Page[DepartmentRead].from_rows(await service.list_departments(session))
