from collections.abc import Sequence

from sqlalchemy import delete, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.appointments.models import Appointment
from tilia.appointments.privacy import anonymize_appointments
from tilia.core.install_id import lock_device
from tilia.core.rate_limit import RateLimitCounter
from tilia.installs.scope import RecordScope
from tilia.mail.models import OutboxMail
from tilia.notifications.models import Notification, Subscription
from tilia.reports.models import ReportFollower
from tilia.reports.privacy import anonymize_reports, redact_contact_mentions
from tilia.shared_places.service import delete_shared_place, list_own_shared_places
from tilia.suggestions.models import Suggestion


async def list_names(session: AsyncSession, scope: RecordScope) -> Sequence[str]:
    statement = select(Appointment.name).where(scope.appointment_filter).distinct()
    return (await session.scalars(statement)).all()


async def erase_records(session: AsyncSession, scope: RecordScope, names: Sequence[str]) -> None:
    record_ids = await session.scalars(
        union(
            select(Appointment.id).where(scope.appointment_filter),
            select(Suggestion.id).where(scope.suggestion_filter),
        )
    )
    await anonymize_appointments(session, scope.appointment_filter)
    await anonymize_reports(session, scope.report_filter, names)
    await session.execute(delete(Suggestion).where(scope.suggestion_filter))
    # By record, not by recipient: a device can enter any address, and must not delete its mail.
    await session.execute(delete(OutboxMail).where(OutboxMail.record_id.in_(record_ids.all())))


async def erase_contact(session: AsyncSession, contact: str) -> None:
    """Erase the records that hold `contact`, but no other record of the devices that sent them."""
    scope = RecordScope.from_contact(contact)
    names = await list_names(session, scope)
    await erase_records(session, scope, names)
    await redact_contact_mentions(session, contact, names)


async def erase_install(session: AsyncSession, install_hash: str) -> None:
    await lock_device(session, install_hash)
    scope = RecordScope.from_install_hash(install_hash)
    await erase_records(session, scope, await list_names(session, scope))
    for shared_place in await list_own_shared_places(session, install_hash):
        await delete_shared_place(session, shared_place)
    # Notifications go last: the earlier statements wait for staff edits, which can add one.
    for model in (ReportFollower, Subscription, Notification):
        await session.execute(delete(model).where(model.install_hash == install_hash))
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.subject == install_hash))
