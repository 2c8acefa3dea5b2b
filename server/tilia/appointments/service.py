"""Booking, moving and cancelling.

Locks are always taken in this order: device, contact, counter, appointment, mail recipient,
notification log.
"""

import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.appointments import errors
from tilia.appointments.availability import load_schedule
from tilia.appointments.codes import generate_code
from tilia.appointments.messages import MailKind, enqueue_appointment_mail
from tilia.appointments.models import Appointment, AppointmentStatus, Counter
from tilia.appointments.schedule import Interval
from tilia.appointments.schemas import AppointmentCreate
from tilia.core.clock import get_current_time
from tilia.core.database import acquire_transaction_lock
from tilia.core.entities import add_entity, get_entity
from tilia.core.errors import NotFoundError
from tilia.core.install_id import find_repeated_request, lock_device
from tilia.core.language import Language
from tilia.core.rate_limit import RateLimit, consume_rate_limit
from tilia.core.settings import get_settings

MAX_UPCOMING_COUNT = 5


async def lock_counter(session: AsyncSession, counter_id: UUID) -> Counter:
    """Lock the counter row: concurrent inserts deadlock on the exclusion constraint."""
    counter = await session.get(
        Counter, counter_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if counter is None:
        raise NotFoundError(f"Counter {counter_id} does not exist")
    return counter


async def lock_appointment(session: AsyncSession, *filters: ColumnElement[bool]) -> Appointment:
    statement = select(Appointment).where(*filters).with_for_update()
    appointment = await session.scalar(statement.execution_options(populate_existing=True))
    if appointment is None:
        raise NotFoundError("the appointment does not exist")
    return appointment


async def list_device_appointments(
    session: AsyncSession, install_hash: str
) -> Sequence[Appointment]:
    statement = select(Appointment).where(Appointment.install_hash == install_hash)
    return (await session.scalars(statement.order_by(Appointment.starts_at.desc()))).all()


async def count_appointments(session: AsyncSession, *filters: ColumnElement[bool]) -> int:
    statement = select(func.count()).select_from(Appointment).where(*filters)
    return (await session.execute(statement)).scalar_one()


async def generate_unused_code(session: AsyncSession) -> str:
    while True:
        code = generate_code(secrets.SystemRandom())
        if not await session.scalar(select(exists().where(Appointment.code == code))):
            return code


async def get_free_slot(
    session: AsyncSession,
    counter: Counter,
    start: datetime,
    *,
    install_hash: str | None,
    moved_appointment_id: UUID | None = None,
) -> Interval:
    """Validate `start` for a locked counter. Staff, who have no `install_hash`, need no notice."""
    if not counter.is_bookable:
        raise errors.CounterNotBookableError(f"counter {counter.id} has is_bookable=False")
    schedule = await load_schedule(session, counter, waive_notice=install_hash is None)
    slot = schedule.get_slot(start)
    overlapping_appointments = select(Appointment).where(
        Appointment.build_overlap_filter(*slot), Appointment.id != moved_appointment_id
    )
    at_counter = overlapping_appointments.where(Appointment.counter_id == counter.id)
    if await session.scalar(select(at_counter.exists())):
        raise errors.SlotConflictError(f"the slot at {start} is booked")
    of_device = overlapping_appointments.where(Appointment.install_hash == install_hash)
    if install_hash and (other_appointment := await session.scalar(of_device.limit(1))):
        raise errors.AppointmentOverlapError(
            f"the slot overlaps appointment {other_appointment.id} of this device",
            counter_name=other_appointment.counter.name,
        )
    return slot


async def check_upcoming_limit(
    session: AsyncSession, owner_filter: ColumnElement[bool], error_type: type[errors.ConflictError]
) -> None:
    count = await count_appointments(session, owner_filter, Appointment.build_upcoming_filter())
    if count >= MAX_UPCOMING_COUNT:
        raise error_type(
            f"limit of {MAX_UPCOMING_COUNT} upcoming appointments is reached",
            max_count=MAX_UPCOMING_COUNT,
        )


async def create_appointment(
    session: AsyncSession,
    values: AppointmentCreate,
    language: Language,
    install_hash: str | None = None,
    idempotency_key: str | None = None,
) -> Appointment:
    await acquire_transaction_lock(session, f"appointment_contact:{values.contact}")
    counter = await lock_counter(session, values.counter_id)
    slot = await get_free_slot(session, counter, values.start, install_hash=install_hash)
    await check_upcoming_limit(
        session, Appointment.contact == values.contact, errors.ContactLimitError
    )
    code = await generate_unused_code(session)
    appointment = Appointment(
        code=code,
        counter=counter,
        starts_at=slot.start,
        ends_at=slot.end,
        name=values.name,
        contact=values.contact,
        matter=values.matter,
        language=language,
        cancellation_token=secrets.token_urlsafe(32),
        install_hash=install_hash,
        idempotency_key=idempotency_key,
    )
    await add_entity(session, appointment)
    await enqueue_appointment_mail(session, appointment, MailKind.BOOKED)
    return appointment


async def book_appointment(
    session: AsyncSession,
    values: AppointmentCreate,
    *,
    language: Language,
    install_hash: str,
    idempotency_key: str | None,
    address_hash: str,
) -> Appointment:
    """Book for a device, within its limits. A repeated request returns the first one's booking."""
    if repeated := await find_repeated_request(session, Appointment, install_hash, idempotency_key):
        return repeated
    await check_upcoming_limit(
        session, Appointment.install_hash == install_hash, errors.DeviceLimitError
    )
    appointment = await create_appointment(session, values, language, install_hash, idempotency_key)
    max_count = get_settings().address_bookings_per_day
    limit = RateLimit("address_bookings", max_count, timedelta(days=1), errors.AddressLimitError)
    await consume_rate_limit(session, limit, address_hash)
    return appointment


def check_is_booked(appointment: Appointment) -> None:
    if appointment.status is not AppointmentStatus.BOOKED:
        raise errors.AppointmentClosedError(f"status is {appointment.status}, expected booked")


def check_resident_can_change(appointment: Appointment) -> None:
    check_is_booked(appointment)
    if get_current_time() > appointment.change_deadline:
        raise errors.ChangeDeadlineError(f"the deadline was {appointment.change_deadline}")


async def move_appointment(
    session: AsyncSession, appointment_id: UUID, install_hash: str, start: datetime
) -> Appointment:
    """Move a booking within its counter. Moving it to its current start changes nothing."""
    await lock_device(session, install_hash)
    appointment = await get_entity(
        session, Appointment, appointment_id, Appointment.install_hash == install_hash
    )
    counter = await lock_counter(session, appointment.counter_id)
    appointment = await lock_appointment(session, Appointment.id == appointment_id)
    if appointment.status is AppointmentStatus.BOOKED and appointment.starts_at == start:
        return appointment
    check_resident_can_change(appointment)
    appointment.starts_at, appointment.ends_at = await get_free_slot(
        session, counter, start, install_hash=install_hash, moved_appointment_id=appointment.id
    )
    appointment.calendar_sequence += 1
    await session.flush()
    await enqueue_appointment_mail(session, appointment, MailKind.MOVED)
    return appointment


async def record_cancellation(session: AsyncSession, appointment: Appointment) -> None:
    appointment.status = AppointmentStatus.CANCELLED
    appointment.calendar_sequence += 1
    await session.flush()
    await enqueue_appointment_mail(session, appointment, MailKind.CANCELLED)


async def cancel_as_resident(session: AsyncSession, appointment: Appointment) -> None:
    """Cancel a locked appointment. Cancelling it again changes nothing."""
    if appointment.status is not AppointmentStatus.CANCELLED:
        check_resident_can_change(appointment)
        await record_cancellation(session, appointment)


async def cancel_device_appointment(
    session: AsyncSession, appointment_id: UUID, install_hash: str
) -> Appointment:
    appointment = await lock_appointment(
        session, Appointment.id == appointment_id, Appointment.install_hash == install_hash
    )
    await cancel_as_resident(session, appointment)
    return appointment


async def lock_token_appointment(session: AsyncSession, token: str) -> Appointment:
    return await lock_appointment(session, Appointment.cancellation_token == token)
