"""Guards of the admin routes: `APIRouter(dependencies=[REQUIRE_EDITOR])`."""

import secrets
from typing import Annotated

from fastapi import Depends, Request, Response

from tilia.audit.listeners import set_audit_author
from tilia.core.database import DatabaseSession, open_transaction
from tilia.core.errors import ForbiddenError
from tilia.staff import tokens
from tilia.staff.errors import CsrfTokenError, SessionRequiredError
from tilia.staff.models import StaffMember, StaffRole, StaffSession

# The prefix makes a browser refuse the cookie from a subdomain or without Secure.
SESSION_COOKIE = "__Host-tilia-session"
CSRF_COOKIE = "__Host-tilia-csrf"
BROWSER_COOKIE = "__Host-tilia-browser"
CSRF_HEADER = "X-CSRF-Token"


def check_csrf_token(request: Request) -> None:
    expected_token = tokens.derive_csrf_token(request.cookies[SESSION_COOKIE])
    received_token = request.headers.get(CSRF_HEADER, "")
    if not secrets.compare_digest(received_token.encode(), expected_token.encode()):
        raise CsrfTokenError(f"header {CSRF_HEADER} does not match the session")


async def get_session_owner(request: Request) -> StaffMember:
    session_token = request.cookies.get(SESSION_COOKIE, "")
    # Its own transaction: a route that converts an upload must not hold a connection meanwhile.
    async with open_transaction() as session:
        staff_member = await tokens.find_token_owner(session, StaffSession, session_token)
    if staff_member is None:
        raise SessionRequiredError("session cookie is missing, expired or revoked")
    return staff_member


async def get_current_staff(
    request: Request, response: Response, session: DatabaseSession
) -> StaffMember:
    """Return the signed-in account, detached, and make it the author of `session`'s writes."""
    staff_member = await get_session_owner(request)
    if request.method not in {"GET", "HEAD"}:
        check_csrf_token(request)
    set_audit_author(session, staff_member.id)
    # Residents' data must not stay in the browser's cache after a sign-out.
    response.headers["Cache-Control"] = "no-store"
    return staff_member


CurrentStaff = Annotated[StaffMember, Depends(get_current_staff)]


class RoleGuard:
    """Admits the given roles and administrators."""

    def __init__(self, *roles: StaffRole) -> None:
        self.roles = {*roles, StaffRole.ADMINISTRATOR}

    async def __call__(self, staff_member: CurrentStaff) -> None:
        if staff_member.role not in self.roles:
            raise ForbiddenError(f"role {staff_member.role} may not use this route")


REQUIRE_STAFF = Depends(RoleGuard(*StaffRole))
REQUIRE_EDITOR = Depends(RoleGuard(StaffRole.EDITOR))
REQUIRE_CLERK = Depends(RoleGuard(StaffRole.CLERK))
REQUIRE_ADMINISTRATOR = Depends(RoleGuard())
