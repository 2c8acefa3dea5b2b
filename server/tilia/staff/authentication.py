"""Sign-in and passwords."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.audit.listeners import set_audit_author
from tilia.core.database import open_transaction
from tilia.core.rate_limit import RateLimit, RateLimitCounter, consume_rate_limit, hash_subject
from tilia.staff import errors, tokens
from tilia.staff.models import BrowserToken, PasswordToken, StaffMember
from tilia.staff.password_mail import RESET_MAIL, enqueue_password_mail
from tilia.staff.passwords import hash_password, verify_password
from tilia.staff.schemas import Credentials, PasswordChange, PasswordReset
from tilia.staff.service import find_staff_member

ATTEMPT_WINDOW = timedelta(minutes=15)
ACCOUNT_ATTEMPT_LIMIT = RateLimit(
    "account_password_attempts", 10, ATTEMPT_WINDOW, errors.PasswordAttemptLimitError
)
# An office shares one address, and successful sign-ins count too.
ADDRESS_ATTEMPT_LIMIT = RateLimit(
    "address_password_attempts", 200, ATTEMPT_WINDOW, errors.PasswordAttemptLimitError
)
RESET_REQUEST_LIMIT = RateLimit(
    "password_reset_requests", 3, ATTEMPT_WINDOW, errors.PasswordAttemptLimitError
)


async def count_attempt(limit: RateLimit, subject: str) -> None:
    # Its own transaction: the count must survive the rollback of a refused request.
    async with open_transaction() as session:
        await consume_rate_limit(session, limit, subject)


async def clear_account_attempts(session: AsyncSession, subject: str) -> None:
    await session.execute(
        delete(RateLimitCounter).where(
            RateLimitCounter.subject == subject,
            RateLimitCounter.name == ACCOUNT_ATTEMPT_LIMIT.name,
        )
    )


async def lock_unchanged_account(session: AsyncSession, snapshot: StaffMember) -> StaffMember:
    """Lock the account, unless it was deactivated or got a new password since `snapshot`."""
    account = await session.get_one(StaffMember, snapshot.id, with_for_update=True)
    if not account.is_active or account.password_hash != snapshot.password_hash:
        raise errors.InvalidCredentialsError("email or password is incorrect")
    return account


async def get_attempt_subject(session: AsyncSession, email: str, browser_token: str) -> str:
    """Return the rate limit subject of a sign-in to the account `email`.

    A browser in which the account has signed in has a counter of its own, so that failures
    elsewhere cannot lock the account's owner out. All other browsers share one counter.
    """
    owner = await tokens.find_token_owner(session, BrowserToken, browser_token)
    return hash_subject(browser_token if owner and owner.email == email else email)


async def authenticate_staff(
    session: AsyncSession, credentials: Credentials, browser_token: str
) -> StaffMember:
    # No connection is held while the password waits for a hashing thread.
    async with open_transaction() as lookup_session:
        snapshot = await find_staff_member(lookup_session, credentials.email)
        subject = await get_attempt_subject(lookup_session, credentials.email, browser_token)
    await count_attempt(ACCOUNT_ATTEMPT_LIMIT, subject)
    password_hash = snapshot.password_hash if snapshot else None
    if not await verify_password(password_hash, credentials.password) or snapshot is None:
        raise errors.InvalidCredentialsError("email or password is incorrect")
    staff_member = await lock_unchanged_account(session, snapshot)
    await clear_account_attempts(session, subject)
    return staff_member


async def replace_password(session: AsyncSession, staff_id: UUID, password: str) -> StaffMember:
    """Set the password, and end all of the account's sessions and password links."""
    staff_member = await session.get_one(StaffMember, staff_id)
    staff_member.password_hash = await hash_password(password)
    await tokens.revoke_all_tokens(session, staff_id)
    await clear_account_attempts(session, hash_subject(staff_member.email))
    return staff_member


async def change_password(
    session: AsyncSession, staff_member: StaffMember, values: PasswordChange
) -> None:
    await count_attempt(ACCOUNT_ATTEMPT_LIMIT, hash_subject(str(staff_member.id)))
    if not await verify_password(staff_member.password_hash, values.current_password):
        raise errors.CurrentPasswordError("current_password is incorrect")
    await lock_unchanged_account(session, staff_member)
    await replace_password(session, staff_member.id, values.new_password)


async def request_password_reset(session: AsyncSession, email: str) -> None:
    """Mail a link if `email` has an active account. The caller cannot tell whether it has."""
    await count_attempt(RESET_REQUEST_LIMIT, hash_subject(email))
    staff_member = await find_staff_member(session, email)
    if staff_member and staff_member.is_active:
        await enqueue_password_mail(session, staff_member, RESET_MAIL)


async def reset_password(session: AsyncSession, values: PasswordReset) -> StaffMember:
    staff_member = await tokens.find_token_owner(session, PasswordToken, values.token)
    if staff_member is None:
        raise errors.PasswordTokenError("token is unknown, used or expired")
    set_audit_author(session, staff_member.id)
    return await replace_password(session, staff_member.id, values.new_password)
