from sqlalchemy import ColumnElement, update
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.appointments.models import Appointment, AppointmentStatus


async def anonymize_appointments(session: AsyncSession, *filters: ColumnElement[bool]) -> None:
    """Cancel the upcoming matches without a mail, and remove personal data from all matches."""
    matching_rows = update(Appointment).where(*filters)
    await session.execute(
        matching_rows.where(Appointment.build_upcoming_filter()).values(
            status=AppointmentStatus.CANCELLED
        )
    )
    await session.execute(
        matching_rows.values(
            name="",
            contact="",
            matter="",
            install_hash=None,
            idempotency_key=None,
            cancellation_token=None,
            cancellation_reason=None,
            needs_call=False,
        )
    )
