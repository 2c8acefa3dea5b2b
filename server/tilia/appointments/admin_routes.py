from uuid import UUID

from fastapi import APIRouter

from tilia.appointments import availability, counters, office, service
from tilia.appointments.admin_schemas import (
    AdminAppointmentRead,
    AdminCounterRead,
    CallerAppointmentCreate,
    ClosurePeriod,
    ClosureRead,
    ClosureUpdate,
    ClosureWrite,
    CounterHours,
    CounterUpdate,
    CounterWrite,
    OfficeCancellation,
)
from tilia.appointments.models import Closure, Counter
from tilia.appointments.schemas import BookingDayRead, SlotRead
from tilia.core.database import DatabaseSession
from tilia.core.entities import get_entity
from tilia.core.pagination import Page, RequestedPage
from tilia.core.schemas import Day, ShortText
from tilia.mail.dependencies import SEND_MAIL
from tilia.staff.dependencies import REQUIRE_CLERK

AppointmentPage = Page[AdminAppointmentRead]

router = APIRouter(dependencies=[REQUIRE_CLERK])


@router.get("/appointments")
async def search_appointments(
    session: DatabaseSession, page: RequestedPage, query: ShortText = ""
) -> AppointmentPage:
    return AppointmentPage.from_rows(*await office.search_appointments(session, page, query))


@router.get("/appointments/day")
async def list_day_appointments(day: Day, session: DatabaseSession) -> AppointmentPage:
    return AppointmentPage.from_rows(await office.list_day_appointments(session, day))


@router.get("/appointments/call-list")
async def list_call_list(session: DatabaseSession) -> AppointmentPage:
    return AppointmentPage.from_rows(await office.list_call_list(session))


@router.post("/appointments", status_code=201, dependencies=[SEND_MAIL])
async def book_for_caller(
    values: CallerAppointmentCreate, session: DatabaseSession
) -> AdminAppointmentRead:
    appointment = await service.create_appointment(session, values, values.language)
    return AdminAppointmentRead.model_validate(appointment)


@router.post("/appointments/{id}/done")
async def mark_appointment_done(id: UUID, session: DatabaseSession) -> AdminAppointmentRead:
    return AdminAppointmentRead.model_validate(await office.mark_done(session, id))


@router.post("/appointments/{id}/contacted")
async def mark_appointment_contacted(id: UUID, session: DatabaseSession) -> AdminAppointmentRead:
    return AdminAppointmentRead.model_validate(await office.mark_contacted(session, id))


@router.post("/appointments/{id}/cancellation", dependencies=[SEND_MAIL])
async def cancel_appointment_with_reason(
    id: UUID, values: OfficeCancellation, session: DatabaseSession
) -> AdminAppointmentRead:
    appointment = await office.cancel_with_reason(session, id, values.reason)
    return AdminAppointmentRead.model_validate(appointment)


@router.get("/counters")
async def list_admin_counters(session: DatabaseSession) -> Page[AdminCounterRead]:
    return Page[AdminCounterRead].from_rows(await counters.list_counters(session))


@router.post("/counters", status_code=201)
async def create_counter(values: CounterWrite, session: DatabaseSession) -> AdminCounterRead:
    return AdminCounterRead.model_validate(await counters.create_counter(session, values))


@router.get("/counters/{id}")
async def get_admin_counter(id: UUID, session: DatabaseSession) -> AdminCounterRead:
    return AdminCounterRead.model_validate(await get_entity(session, Counter, id))


@router.post("/counters/{id}/preview")
async def preview_counter_update(
    id: UUID, values: CounterHours, session: DatabaseSession
) -> AppointmentPage:
    """List the appointments that saving `values` would cancel."""
    appointments = await counters.list_appointments_outside_hours(session, id, values)
    return AppointmentPage.from_rows(appointments)


@router.put("/counters/{id}", dependencies=[SEND_MAIL])
async def update_counter(
    id: UUID, values: CounterUpdate, session: DatabaseSession
) -> AdminCounterRead:
    return AdminCounterRead.model_validate(await counters.update_counter(session, id, values))


@router.delete("/counters/{id}", status_code=204)
async def delete_counter(id: UUID, session: DatabaseSession) -> None:
    await counters.delete_counter(session, id)


@router.get("/counters/{id}/booking-days")
async def list_admin_booking_days(id: UUID, session: DatabaseSession) -> Page[BookingDayRead]:
    counter = await get_entity(session, Counter, id)
    booking_days = await availability.list_booking_days(session, counter, waive_notice=True)
    return Page[BookingDayRead].from_rows(booking_days)


@router.get("/counters/{id}/slots")
async def list_admin_slots(id: UUID, day: Day, session: DatabaseSession) -> Page[SlotRead]:
    counter = await get_entity(session, Counter, id)
    slots = await availability.list_slots(session, counter, day, waive_notice=True)
    return Page[SlotRead].from_rows(slots)


@router.get("/closures")
async def list_closures(session: DatabaseSession) -> Page[ClosureRead]:
    return Page[ClosureRead].from_rows(await counters.list_current_closures(session))


@router.post("/closures/preview")
async def preview_closure(values: ClosurePeriod, session: DatabaseSession) -> AppointmentPage:
    """List the appointments that saving `values` would cancel."""
    return AppointmentPage.from_rows(await counters.list_appointments_in_closure(session, values))


@router.post("/closures", status_code=201, dependencies=[SEND_MAIL])
async def create_closure(values: ClosureWrite, session: DatabaseSession) -> ClosureRead:
    return ClosureRead.model_validate(await counters.create_closure(session, values))


@router.get("/closures/{id}")
async def get_closure(id: UUID, session: DatabaseSession) -> ClosureRead:
    return ClosureRead.model_validate(await get_entity(session, Closure, id))


@router.put("/closures/{id}", dependencies=[SEND_MAIL])
async def update_closure(id: UUID, values: ClosureUpdate, session: DatabaseSession) -> ClosureRead:
    return ClosureRead.model_validate(await counters.update_closure(session, id, values))


@router.delete("/closures/{id}", status_code=204)
async def delete_closure(id: UUID, session: DatabaseSession) -> None:
    await session.delete(await get_entity(session, Closure, id))
