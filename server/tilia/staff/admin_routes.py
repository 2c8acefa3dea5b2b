from uuid import UUID

from fastapi import APIRouter, Request, Response

from tilia.core.database import DatabaseSession
from tilia.core.entities import check_version, get_entity
from tilia.core.pagination import Page, RequestedPage
from tilia.core.schemas import ShortText
from tilia.mail.dependencies import SEND_MAIL
from tilia.staff import auth_routes, authentication, service
from tilia.staff.dependencies import REQUIRE_ADMINISTRATOR, REQUIRE_STAFF, CurrentStaff
from tilia.staff.models import StaffMember
from tilia.staff.schemas import PasswordChange, StaffMemberRead, StaffMemberUpdate, StaffMemberWrite

account_router = APIRouter(prefix="/account", dependencies=[REQUIRE_STAFF])
staff_router = APIRouter(prefix="/staff", dependencies=[REQUIRE_ADMINISTRATOR])


@account_router.get("")
async def get_account(staff_member: CurrentStaff) -> StaffMemberRead:
    return StaffMemberRead.model_validate(staff_member)


@account_router.put("/password", status_code=204)
async def change_password(
    values: PasswordChange, staff_member: CurrentStaff, response: Response, session: DatabaseSession
) -> None:
    await authentication.change_password(session, staff_member, values)
    await auth_routes.start_session(session, response, staff_member.id)


@account_router.post("/sign-out", status_code=204)
async def sign_out(request: Request, response: Response, session: DatabaseSession) -> None:
    await auth_routes.end_session(session, request, response)


@staff_router.get("")
async def list_staff_members(
    session: DatabaseSession, page: RequestedPage, query: ShortText | None = None
) -> Page[StaffMemberRead]:
    staff_members, next_cursor = await service.list_staff_members(session, page, query)
    return Page[StaffMemberRead].from_rows(staff_members, next_cursor)


@staff_router.post("", status_code=201, dependencies=[SEND_MAIL])
async def invite_staff_member(
    values: StaffMemberWrite, session: DatabaseSession
) -> StaffMemberRead:
    staff_member = await service.create_staff_member(session, values)
    await service.send_invitation(session, staff_member)
    return StaffMemberRead.model_validate(staff_member)


@staff_router.get("/{id}")
async def get_staff_member(id: UUID, session: DatabaseSession) -> StaffMemberRead:
    return StaffMemberRead.model_validate(await get_entity(session, StaffMember, id))


@staff_router.put("/{id}")
async def update_staff_member(
    id: UUID, values: StaffMemberUpdate, session: DatabaseSession
) -> StaffMemberRead:
    staff_member = await get_entity(session, StaffMember, id)
    check_version(staff_member, values.version)
    await service.update_staff_member(session, staff_member, values)
    return StaffMemberRead.model_validate(staff_member)


@staff_router.post("/{id}/invitation", status_code=204, dependencies=[SEND_MAIL])
async def resend_invitation(id: UUID, session: DatabaseSession) -> None:
    await service.send_invitation(session, await get_entity(session, StaffMember, id))


router = APIRouter()
router.include_router(auth_routes.router)
router.include_router(account_router)
router.include_router(staff_router)
