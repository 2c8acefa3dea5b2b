"""The only admin routes that need no session."""

from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.database import DatabaseSession
from tilia.core.rate_limit import AddressHash
from tilia.mail.dependencies import SEND_MAIL
from tilia.staff import authentication, tokens
from tilia.staff.dependencies import BROWSER_COOKIE, CSRF_COOKIE, SESSION_COOKIE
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
    response.set_cookie(
        BROWSER_COOKIE,
        await tokens.create_browser_token(session, staff_id),
        max_age=int(tokens.BROWSER_TOKEN_LIFETIME.total_seconds()),
        httponly=True,
        secure=True,
        samesite="strict",
    )


async def end_session(session: AsyncSession, request: Request, response: Response) -> None:
    await tokens.revoke_session_token(session, request.cookies[SESSION_COOKIE])
    for name in (SESSION_COOKIE, CSRF_COOKIE):
        response.delete_cookie(name, secure=True, samesite="strict")


@router.post("/sign-in")
async def sign_in(
    credentials: Credentials, request: Request, response: Response, session: DatabaseSession
) -> StaffMemberRead:
    browser_token = request.cookies.get(BROWSER_COOKIE, "")
    staff_member = await authentication.authenticate_staff(session, credentials, browser_token)
    await start_session(session, response, staff_member.id)
    return StaffMemberRead.model_validate(staff_member)


@router.post("/password-reset-requests", status_code=204, dependencies=[SEND_MAIL])
async def request_password_reset(values: PasswordResetRequest, session: DatabaseSession) -> None:
    await authentication.request_password_reset(session, values.email)


@router.post("/password-resets")
async def reset_password(
    values: PasswordReset, response: Response, session: DatabaseSession
) -> StaffMemberRead:
    staff_member = await authentication.reset_password(session, values)
    await start_session(session, response, staff_member.id)
    return StaffMemberRead.model_validate(staff_member)
