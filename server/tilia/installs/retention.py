from datetime import datetime, timedelta

from sqlalchemy import delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.appointments.models import Appointment
from tilia.appointments.privacy import anonymize_appointments
from tilia.core.clock import get_current_time
from tilia.core.database import open_transaction
from tilia.core.redaction import redact_text
from tilia.core.settings import get_settings
from tilia.mail.models import OutboxMail
from tilia.notifications.models import Notification, Subscription
from tilia.reports.privacy import anonymize_closed_reports
from tilia.shared_places.models import SharedPlace, SharedPlaceStatus
from tilia.shared_places.service import delete_shared_place
from tilia.suggestions.models import Suggestion


async def anonymize_suggestions(session: AsyncSession, created_before: datetime) -> None:
    suggestions = await session.scalars(
        select(Suggestion)
        .where(
            Suggestion.created_at < created_before,
            or_(Suggestion.email.is_not(None), Suggestion.install_hash.is_not(None)),
        )
        .with_for_update()
    )
    for suggestion in suggestions:
        suggestion.email = suggestion.install_hash = suggestion.idempotency_key = None
        suggestion.text = redact_text(suggestion.text)


async def delete_rejected_places(session: AsyncSession, rejected_before: datetime) -> None:
    shared_places = await session.scalars(
        select(SharedPlace).where(
            SharedPlace.status == SharedPlaceStatus.REJECTED,
            SharedPlace.updated_at < rejected_before,
        )
    )
    for shared_place in shared_places:
        await delete_shared_place(session, shared_place)


async def remove_expired_personal_data() -> None:
    """Remove the personal data of everything that ended more than RETENTION_DAYS ago."""
    cutoff = get_current_time() - timedelta(days=get_settings().retention_days)
    async with open_transaction() as session:
        await anonymize_appointments(
            session, Appointment.starts_at < cutoff, Appointment.name != ""
        )
        await anonymize_closed_reports(session, cutoff)
        await anonymize_suggestions(session, cutoff)
        await delete_rejected_places(session, cutoff)
        await session.execute(delete(OutboxMail).where(OutboxMail.created_at < cutoff))
        await session.execute(
            delete(Notification).where(
                Notification.install_hash.is_not(None), Notification.created_at < cutoff
            )
        )
        # A device that is still in use saves its subscription again on its next fetch.
        await session.execute(delete(Subscription).where(Subscription.updated_at < cutoff))
