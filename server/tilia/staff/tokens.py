"""Session, password and browser tokens."""

import hmac
import secrets
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.database import open_transaction
from tilia.staff.models import BrowserToken, PasswordToken, StaffMember, StaffSession, StaffToken

SESSION_LIFETIME = timedelta(hours=12)
BROWSER_TOKEN_LIFETIME = timedelta(days=90)
TOKEN_MODELS = (StaffSession, PasswordToken, BrowserToken)


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()


def derive_csrf_token(session_token: str) -> str:
    """Bind the CSRF token to its session, so that a planted CSRF cookie is useless."""
    return hmac.new(session_token.encode(), b"csrf", sha256).hexdigest()


async def issue_token(
    session: AsyncSession, model: type[StaffToken], staff_id: UUID, lifetime: timedelta
) -> str:
    token = secrets.token_urlsafe(32)
    expires_at = get_current_time() + lifetime
    session.add(model(token_hash=hash_token(token), staff_id=staff_id, expires_at=expires_at))
    await session.flush()
    return token


async def create_session_token(session: AsyncSession, staff_id: UUID) -> str:
    return await issue_token(session, StaffSession, staff_id, SESSION_LIFETIME)


async def create_browser_token(session: AsyncSession, staff_id: UUID) -> str:
    return await issue_token(session, BrowserToken, staff_id, BROWSER_TOKEN_LIFETIME)


async def find_token_owner(
    session: AsyncSession, model: type[StaffToken], token: str
) -> StaffMember | None:
    """Return the active account that `token` belongs to, unless the token has expired."""
    return await session.scalar(
        select(StaffMember)
        .join(model)
        .where(
            model.token_hash == hash_token(token),
            model.expires_at > get_current_time(),
            StaffMember.is_active,
        )
    )


async def revoke_session_token(session: AsyncSession, token: str) -> None:
    await session.execute(delete(StaffSession).where(StaffSession.token_hash == hash_token(token)))


async def revoke_all_tokens(session: AsyncSession, staff_id: UUID) -> None:
    for model in TOKEN_MODELS:
        await session.execute(delete(model).where(model.staff_id == staff_id))


async def delete_expired_tokens() -> None:
    async with open_transaction() as session:
        for model in TOKEN_MODELS:
            await session.execute(delete(model).where(model.expires_at <= get_current_time()))
