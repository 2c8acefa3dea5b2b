"""What clerks do with appointments."""

from collections.abc import Mapping, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.appointments.errors import AppointmentNotDueError
from tilia.appointments.messages import notify_office_cancellation
from tilia.appointments.models import Appointment, AppointmentStatus
from tilia.appointments.schedule import build_day_interval
from tilia.appointments.service import check_is_booked, lock_appointment, record_cancellation
from tilia.core.contact import is_email_address
from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.search import build_word_filter
from tilia.district.service import get_current_date, get_time_zone


def select_chronologically(*filters: ColumnElement[bool]) -> Select[Appointment]:
    return select(Appointment).where(*filters).order_by(Appointment.starts_at, Appointment.id)


async def list_day_appointments(session: AsyncSession, day: date) -> Sequence[Appointment]:
    """Return the appointments of all counters on `day`, cancelled ones included."""
    start, end = build_day_interval(day, await get_time_zone(session))
    day_filter = and_(Appointment.starts_at >= start, Appointment.starts_at < end)
    return (await session.scalars(select_chronologically(day_filter))).all()


async def list_call_list(session: AsyncSession) -> Sequence[Appointment]:
    return (await session.scalars(select_chronologically(Appointment.needs_call.expression))).all()


async def search_appointments(
    session: AsyncSession, page: PageRequest, query: str
) -> tuple[Sequence[Appointment], str | None]:
    """Match each word of `query` against the code and the name; latest first."""
    statement = select(Appointment).where(build_word_filter(query, Appointment.search_text))
    return await fetch_page(session, statement, page, [Appointment.starts_at, Appointment.id])


async def mark_done(session: AsyncSession, appointment_id: UUID) -> Appointment:
    appointment = await lock_appointment(session, Appointment.id == appointment_id)
    check_is_booked(appointment)
    day = appointment.starts_at.astimezone(await get_time_zone(session)).date()
    if day > await get_current_date(session):
        raise AppointmentNotDueError(f"day {day} is in the future")
    appointment.status = AppointmentStatus.DONE
    await session.flush()
    return appointment


async def mark_contacted(session: AsyncSession, appointment_id: UUID) -> Appointment:
    appointment = await lock_appointment(session, Appointment.id == appointment_id)
    appointment.needs_call = False
    await session.flush()
    return appointment


async def cancel_as_office(
    session: AsyncSession, reasons_by_appointment: Mapping[Appointment, str]
) -> None:
    """Cancel locked appointments, and tell the residents by every available channel."""
    # A mail locks its recipient's rate limit counter. Those locks are taken in one order, and
    # before the notification log's.
    appointments = sorted(reasons_by_appointment, key=lambda appointment: appointment.contact)
    for appointment in appointments:
        check_is_booked(appointment)
        contact = appointment.contact
        appointment.cancellation_reason = reasons_by_appointment[appointment]
        appointment.needs_call = bool(contact) and not is_email_address(contact)
        await record_cancellation(session, appointment)
    for appointment in appointments:
        await notify_office_cancellation(session, appointment)


async def cancel_with_reason(
    session: AsyncSession, appointment_id: UUID, reason: str
) -> Appointment:
    appointment = await lock_appointment(session, Appointment.id == appointment_id)
    await cancel_as_office(session, {appointment: reason})
    return appointment
