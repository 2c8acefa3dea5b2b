"""The only admin routes that need no session."""

from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.database import DatabaseSession
from tilia.core.rate_limit import AddressHash
from tilia.mail.service import send_pending_mail
from tilia.staff import authentication, tokens
from tilia.staff.dependencies import CSRF_COOKIE, SESSION_COOKIE
from tilia.staff.schemas import Credentials, PasswordReset, PasswordResetRequest, StaffMemberRead


async def limit_address_attempts(address_hash: AddressHash) -> None:
    await authentication.count_attempt(authentication.ADDRESS_ATTEMPT_LIMIT, address_hash)


router = APIRouter(prefix="/auth", dependencies=[Depends(limit_address_attempts)])


async def start_session(session: AsyncSession, response: Response, staff_id: UUID) -> None:
    token = await tokens.create_session_token(session, staff_id)
    response.set_cookie(SESSION_COOKIE, token, httponly=True, secure=True, samesite="strict")
    # The back office's script reads this cookie and repeats it in a header.
    csrf_token = tokens.derive_csrf_token(token)
    response.set_cookie(CSRF_COOKIE, csrf_token, secure=True, samesite="strict")


async def end_session(session: AsyncSession, request: Request, response: Response) -> None:
    await tokens.revoke_session_token(session, request.cookies[SESSION_COOKIE])
    for name in (SESSION_COOKIE, CSRF_COOKIE):
        response.delete_cookie(name, secure=True, samesite="strict")


@router.post("/sign-in")
async def sign_in(
    credentials: Credentials, response: Response, session: DatabaseSession
) -> StaffMemberRead:
    staff_member = await authentication.authenticate_staff(session, credentials)
    await start_session(session, response, staff_member.id)
    return StaffMemberRead.model_validate(staff_member)


@router.post("/password-reset-requests", status_code=204)
async def request_password_reset(
    values: PasswordResetRequest, session: DatabaseSession, background_tasks: BackgroundTasks
) -> None:
    await authentication.request_password_reset(session, values.email)
    background_tasks.add_task(send_pending_mail)


@router.post("/password-resets")
async def reset_password(
    values: PasswordReset, response: Response, session: DatabaseSession
) -> StaffMemberRead:
    staff_member = await authentication.reset_password(session, values)
    await start_session(session, response, staff_member.id)
    return StaffMemberRead.model_validate(staff_member)
