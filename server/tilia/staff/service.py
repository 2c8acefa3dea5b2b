from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.database import acquire_transaction_lock
from tilia.core.entities import add_entity, update_entity
from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.search import build_search_filter
from tilia.staff import errors, tokens
from tilia.staff.models import StaffMember, StaffRole
from tilia.staff.password_mail import INVITATION_MAIL, enqueue_password_mail
from tilia.staff.passwords import hash_password
from tilia.staff.schemas import StaffMemberWrite

# Serializes account changes: two administrators could otherwise deactivate each other.
STAFF_LOCK = "staff_members"


async def list_staff_members(
    session: AsyncSession, page: PageRequest, query: str | None
) -> tuple[Sequence[StaffMember], str | None]:
    statement = select(StaffMember).where(
        build_search_filter(query, StaffMember.name, StaffMember.email)
    )
    sort_columns = [StaffMember.name, StaffMember.id]
    return await fetch_page(session, statement, page, sort_columns, descending=False)


async def find_staff_member(session: AsyncSession, email: str) -> StaffMember | None:
    return await session.scalar(select(StaffMember).where(StaffMember.email == email))


async def check_email_is_free(session: AsyncSession, email: str, own_id: UUID | None) -> None:
    owner = await find_staff_member(session, email)
    if owner and owner.id != own_id:
        raise errors.DuplicateEmailError("email belongs to another account")


async def check_administrator_exists(session: AsyncSession) -> None:
    has_administrator = exists().where(
        StaffMember.role == StaffRole.ADMINISTRATOR,
        StaffMember.is_active,
        StaffMember.password_hash.is_not(None),
    )
    if not await session.scalar(select(has_administrator)):
        raise errors.LastAdministratorError("no active administrator with a password would remain")


async def create_staff_member(
    session: AsyncSession, values: StaffMemberWrite, password: str | None = None
) -> StaffMember:
    password_hash = await hash_password(password) if password else None
    await acquire_transaction_lock(session, STAFF_LOCK)
    await check_email_is_free(session, values.email, None)
    staff_member = StaffMember(**values.model_dump(), password_hash=password_hash)
    return await add_entity(session, staff_member)


async def send_invitation(session: AsyncSession, staff_member: StaffMember) -> None:
    if not staff_member.is_active:
        raise errors.InactiveAccountError(f"account {staff_member.id} is deactivated")
    await enqueue_password_mail(session, staff_member, INVITATION_MAIL)


async def update_staff_member(
    session: AsyncSession, staff_member: StaffMember, values: StaffMemberWrite
) -> StaffMember:
    await acquire_transaction_lock(session, STAFF_LOCK)
    await check_email_is_free(session, values.email, staff_member.id)
    # A link that went to a mistyped address must stop working once the address is corrected.
    loses_access = not values.is_active or values.email != staff_member.email
    await update_entity(session, staff_member, values)
    await check_administrator_exists(session)
    if loses_access:
        await tokens.revoke_all_tokens(session, staff_member.id)
    return staff_member
