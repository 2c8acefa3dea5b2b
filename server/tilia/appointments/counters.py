"""Counters and closures. A change cancels the bookings that it affects, once they are confirmed."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.appointments.admin_schemas import (
    CancellationConsent,
    ClosurePeriod,
    ClosureUpdate,
    ClosureWrite,
    CounterHours,
    CounterUpdate,
    CounterWrite,
)
from tilia.appointments.errors import CounterInUseError, UnconfirmedCancellationsError
from tilia.appointments.models import Appointment, Closure, Counter
from tilia.appointments.office import cancel_as_office, select_chronologically
from tilia.appointments.schedule import Interval, is_within_hours
from tilia.appointments.service import count_appointments, lock_counter
from tilia.core.clock import get_current_time
from tilia.core.entities import add_entity, check_version, get_entity, update_entity
from tilia.core.language import LocalizedText
from tilia.core.models import CZECH_COLLATION
from tilia.departments.service import check_department_exists
from tilia.district.service import get_time_zone

HOURS_CHANGED = LocalizedText(
    en="The counter's opening hours have changed.", cs="Úřední hodiny přepážky se změnily."
)


async def list_counters(session: AsyncSession, *filters: ColumnElement[bool]) -> Sequence[Counter]:
    statement = select(Counter).where(*filters).order_by(Counter.name.collate(CZECH_COLLATION))
    return (await session.scalars(statement)).all()


async def list_bookable_counters(session: AsyncSession) -> Sequence[Counter]:
    return await list_counters(session, Counter.is_bookable.expression)


async def create_counter(session: AsyncSession, values: CounterWrite) -> Counter:
    await check_department_exists(session, values.department_id)
    return await add_entity(session, Counter(**values.model_dump()))


async def list_appointments_outside_hours(
    session: AsyncSession, counter_id: UUID, values: CounterHours
) -> list[Appointment]:
    """A booking that is merely off the new grid stays, and blocks the slots that it overlaps."""
    time_zone = await get_time_zone(session)
    statement = select_chronologically(
        Appointment.counter_id == counter_id, Appointment.build_upcoming_filter()
    )
    return [
        appointment
        for appointment in await session.scalars(statement)
        if not is_within_hours(
            Interval(appointment.starts_at, appointment.ends_at), values.weekly_hours, time_zone
        )
    ]


async def lock_confirmed_appointments(
    session: AsyncSession, appointments: Sequence[Appointment], consent: CancellationConsent
) -> Sequence[Appointment]:
    """Return those of `appointments` that are still booked, provided that `consent` covers all."""
    appointment_ids = {appointment.id for appointment in appointments}
    if unconfirmed_ids := appointment_ids.difference(consent.cancel_appointment_ids):
        raise UnconfirmedCancellationsError(
            f"cancelAppointmentIds lacks {len(unconfirmed_ids)} affected appointments"
        )
    statement = select_chronologically(
        Appointment.id.in_(appointment_ids), Appointment.build_upcoming_filter()
    ).with_for_update()
    return (await session.scalars(statement.execution_options(populate_existing=True))).all()


async def update_counter(session: AsyncSession, counter_id: UUID, values: CounterUpdate) -> Counter:
    counter = await lock_counter(session, counter_id)
    check_version(counter, values.version)
    await check_department_exists(session, values.department_id)
    affected_appointments = await list_appointments_outside_hours(session, counter_id, values)
    reasons_by_appointment = {
        appointment: HOURS_CHANGED.render_text(appointment.language)
        for appointment in await lock_confirmed_appointments(session, affected_appointments, values)
    }
    await cancel_as_office(session, reasons_by_appointment)
    return await update_entity(session, counter, values)


async def delete_counter(session: AsyncSession, counter_id: UUID) -> None:
    """Delete the counter with its anonymized appointments, unless it has any others."""
    counter = await lock_counter(session, counter_id)
    is_at_counter = Appointment.counter_id == counter_id
    if count := await count_appointments(session, is_at_counter, Appointment.name != ""):
        raise CounterInUseError(f"counter {counter_id} has {count} appointments", count=count)
    await session.execute(delete(Appointment).where(is_at_counter))
    await session.delete(counter)


async def list_current_closures(session: AsyncSession) -> Sequence[Closure]:
    statement = select(Closure).where(Closure.ends_at > get_current_time())
    return (await session.scalars(statement.order_by(Closure.starts_at))).all()


async def list_appointments_in_closure(
    session: AsyncSession, values: ClosurePeriod
) -> Sequence[Appointment]:
    statement = select_chronologically(
        Appointment.build_upcoming_filter(),
        Appointment.build_overlap_filter(values.starts_at, values.ends_at),
    )
    if values.counter_id:
        statement = statement.where(Appointment.counter_id == values.counter_id)
    return (await session.scalars(statement)).all()


async def cancel_appointments_in_closure(session: AsyncSession, values: ClosureWrite) -> None:
    # The locks keep new bookings out until the closure is committed.
    if values.counter_id:
        await lock_counter(session, values.counter_id)
    else:
        all_counters = select(Counter.id).order_by(Counter.id)
        await session.execute(all_counters.with_for_update(key_share=True))
    affected_appointments = await list_appointments_in_closure(session, values)
    appointments = await lock_confirmed_appointments(session, affected_appointments, values)
    await cancel_as_office(session, dict.fromkeys(appointments, values.reason))


async def create_closure(session: AsyncSession, values: ClosureWrite) -> Closure:
    await cancel_appointments_in_closure(session, values)
    return await add_entity(session, Closure(**values.model_dump()))


async def update_closure(session: AsyncSession, closure_id: UUID, values: ClosureUpdate) -> Closure:
    closure = await get_entity(session, Closure, closure_id)
    check_version(closure, values.version)
    await cancel_appointments_in_closure(session, values)
    return await update_entity(session, closure, values)
