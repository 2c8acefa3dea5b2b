from collections.abc import Sequence

from sqlalchemy import delete, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.appointments.models import Appointment
from tilia.appointments.privacy import anonymize_appointments
from tilia.core.install_id import lock_device
from tilia.core.rate_limit import RateLimitCounter
from tilia.installs.scope import RecordScope
from tilia.mail.models import OutboxMail
from tilia.notifications.models import Notification, Subscription
from tilia.reports.models import Report
from tilia.reports.privacy import anonymize_reports, erase_device_reports
from tilia.shared_places.service import delete_shared_place, list_own_shared_places
from tilia.suggestions.models import Suggestion


async def list_contacts(session: AsyncSession, scope: RecordScope) -> list[str]:
    contacts = await session.scalars(
        union(
            select(Appointment.contact).where(scope.appointment_filter),
            select(Report.contact).where(scope.report_filter),
            select(Suggestion.email).where(scope.suggestion_filter),
        )
    )
    return [contact for contact in contacts if contact]


async def erase_records(session: AsyncSession, scope: RecordScope, contacts: Sequence[str]) -> None:
    await anonymize_appointments(session, scope.appointment_filter)
    await anonymize_reports(session, scope.report_filter)
    await session.execute(delete(Suggestion).where(scope.suggestion_filter))
    await session.execute(
        delete(OutboxMail).where(
            or_(OutboxMail.recipient.in_(contacts), OutboxMail.reply_to.in_(contacts))
        )
    )


async def erase_contact(session: AsyncSession, contact: str) -> None:
    """Erase the records that hold `contact`, but no other record of the devices that sent them."""
    await erase_records(session, RecordScope.from_contact(contact), [contact])


async def erase_install(session: AsyncSession, install_hash: str) -> None:
    await lock_device(session, install_hash)
    scope = RecordScope.from_install_hash(install_hash)
    await erase_records(session, scope, await list_contacts(session, scope))
    await erase_device_reports(session, install_hash)
    for shared_place in await list_own_shared_places(session, install_hash):
        await delete_shared_place(session, shared_place)
    # Notifications go last: the statements above wait for staff edits, which can add one.
    for model in (Subscription, Notification):
        await session.execute(delete(model).where(model.install_hash == install_hash))
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.subject == install_hash))
