from datetime import date, timedelta
from itertools import chain
from random import Random
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.departments import get_department_id
from dev.demo.district import DEMO_INSTALL_ID
from tilia.appointments.admin_schemas import ClosureWrite, CounterWrite, OpeningPeriod
from tilia.appointments.availability import load_schedule
from tilia.appointments.codes import generate_code
from tilia.appointments.counters import create_closure, create_counter
from tilia.appointments.models import Appointment, AppointmentStatus, Counter, CounterIcon
from tilia.appointments.schedule import Interval, Schedule, build_day_interval, generate_slots
from tilia.core.install_id import hash_install_id
from tilia.core.language import Language
from tilia.core.search import normalize_search_text
from tilia.district.service import get_current_date, get_time_zone

MORNING, SHORT_AFTERNOON, LONG_AFTERNOON = (
    ("08:00", "12:00"),
    ("13:00", "15:00"),
    ("13:00", "18:00"),
)
OFFICE_DAYS = {1: [MORNING, LONG_AFTERNOON], 3: [MORNING, LONG_AFTERNOON]}
FULL_WEEK = OFFICE_DAYS | {
    2: [MORNING, SHORT_AFTERNOON],
    4: [MORNING, SHORT_AFTERNOON],
    5: [MORNING],
}


class DemoCounter(NamedTuple):
    name: str
    department_name: str
    icon: CounterIcon
    room: str
    slot_minutes: int
    periods_by_weekday: dict[int, list[tuple[str, str]]]
    bring_text: str
    matters: tuple[str, ...]


COUNTERS = (
    DemoCounter(
        "ID cards and passports",
        "Citizen Services",
        CounterIcon.ID_CARD,
        "104",
        20,
        FULL_WEEK,
        "Your current ID card or birth certificate. We take the photo here.",
        ("A new ID card", "A passport for my daughter", "Collecting a passport", "Lost ID card"),
    ),
    DemoCounter(
        "Permanent residence",
        "Citizen Services",
        CounterIcon.HOME,
        "106",
        20,
        FULL_WEEK,
        "Your ID card, and your lease or proof that you own the flat.",
        ("Moving in from Brno", "Registering a newborn", "Change of address"),
    ),
    DemoCounter(
        "Weddings and certificates",
        "Registry Office",
        CounterIcon.FAMILY,
        "112",
        30,
        FULL_WEEK,
        "ID cards and birth certificates of both partners.",
        ("A wedding in September", "A copy of a birth certificate"),
    ),
    DemoCounter(
        "Parking permits",
        "Transport",
        CounterIcon.CAR,
        "212",
        15,
        OFFICE_DAYS,
        "Your ID card and the vehicle’s registration certificate.",
        ("A resident’s permit", "A new number plate", "Renewing a permit"),
    ),
    DemoCounter(
        "Dog and local fees",
        "Finance",
        CounterIcon.PET,
        "118",
        15,
        OFFICE_DAYS,
        "Your ID card and the dog’s vaccination card with its chip number.",
        ("Registering a puppy", "A fee for a front garden"),
    ),
    DemoCounter(
        "Trade licences",
        "Trade Licensing",
        CounterIcon.BUSINESS,
        "121",
        30,
        FULL_WEEK,
        "Your ID card and proof of qualification, if the trade needs one.",
        ("Starting a trade", "Suspending a trade"),
    ),
)
MEN = ("Petr", "Martin", "Tomáš", "Jakub", "Pavel", "Ondřej", "David", "Filip", "Josef", "Karel")
WOMEN = ("Lucie", "Eva", "Hana", "Tereza", "Věra", "Marie", "Zuzana", "Klára", "Anna", "Iva")
SURNAMES = ("Dvořák", "Horák", "Beneš", "Kolář", "Urban", "Král", "Zeman", "Čech", "Mach", "Holub")
NAMES = (
    *(f"{name} {surname}" for name in MEN for surname in SURNAMES),
    *(f"{name} {surname}ová" for name in WOMEN for surname in SURNAMES),
    "Minh Nguyen",
    "Olena Kovalenko",
)
# The booked share of a counter's slots, from its first open day on.
OCCUPANCY_BY_DAY = (0.55, 0.45, 0.3, 0.2, 0.1)


def build_appointment(random: Random, counter: Counter, slot: Interval, matter: str) -> Appointment:
    name = random.choice(NAMES)
    mailbox = normalize_search_text(name).replace(" ", ".") + str(random.randrange(100))
    phone_number = f"+420200000{random.randrange(300, 1000)}"
    return Appointment(
        counter=counter,
        starts_at=slot.start,
        ends_at=slot.end,
        name=name,
        contact=random.choice([f"{mailbox}@example.org", f"{mailbox}@example.com", phone_number]),
        matter=matter,
        language=Language.EN,
    )


def list_slots_by_day(schedule: Schedule, first_day: date) -> list[list[Interval]]:
    """Return the open slots of the next open days, past ones included."""
    days = [first_day + timedelta(days=offset) for offset in range(28)]
    slots_by_day = [
        generate_slots(schedule.weekly_hours, schedule.slot_minutes, day, schedule.time_zone)
        for day in days
    ]
    open_slots_by_day = [list(filter(schedule.is_slot_open, slots)) for slots in slots_by_day]
    return [slots for slots in open_slots_by_day if slots]


def build_bookings(
    random: Random, counter: Counter, schedule: Schedule, matters: tuple[str, ...]
) -> list[Appointment]:
    slots_by_day = list_slots_by_day(schedule, schedule.first_day)
    appointments = [
        build_appointment(random, counter, slot, random.choice(matters))
        for slots, occupancy in zip(slots_by_day, OCCUPANCY_BY_DAY, strict=False)
        for slot in sorted(random.sample(slots, round(occupancy * len(slots))))
    ]
    for appointment in appointments:
        if appointment.ends_at < schedule.now:
            appointment.status = AppointmentStatus.DONE
    return appointments


def assign_to_demo_device(appointment: Appointment) -> Appointment:
    appointment.install_hash = hash_install_id(DEMO_INSTALL_ID)
    appointment.name, appointment.contact = "Jana Nováková", "jana.novakova@example.org"
    return appointment


def add_to_call_list(appointment: Appointment, phone_number: str) -> None:
    appointment.status = AppointmentStatus.CANCELLED
    appointment.cancellation_reason = "The clerk is away that day."
    appointment.contact = phone_number
    appointment.needs_call = True


async def build_past_visit(
    session: AsyncSession, random: Random, template: Appointment, age_days: int
) -> Appointment:
    schedule = await load_schedule(session, template.counter)
    slots = list_slots_by_day(schedule, schedule.first_day - timedelta(days=age_days))[0]
    visit = build_appointment(random, template.counter, random.choice(slots), template.matter)
    visit.status = AppointmentStatus.DONE
    return assign_to_demo_device(visit)


def assign_unique_codes(random: Random, appointments: list[Appointment]) -> None:
    codes = dict.fromkeys(generate_code(random) for _ in range(2 * len(appointments)))
    for appointment, code in zip(appointments, codes, strict=False):
        appointment.code = code


async def seed_training_closure(session: AsyncSession) -> None:
    today = await get_current_date(session)
    next_week_friday = today + timedelta(days=12 - today.isoweekday())
    starts_at, ends_at = build_day_interval(next_week_friday, await get_time_zone(session))
    await create_closure(
        session, ClosureWrite(starts_at=starts_at, ends_at=ends_at, reason="Staff training")
    )


async def seed_counter(session: AsyncSession, demo_counter: DemoCounter) -> Counter:
    values = CounterWrite(
        name=demo_counter.name,
        department_id=await get_department_id(session, demo_counter.department_name),
        icon=demo_counter.icon,
        room=demo_counter.room,
        slot_minutes=demo_counter.slot_minutes,
        bring_text=demo_counter.bring_text,
        weekly_hours=[
            OpeningPeriod(weekday=weekday, opens_at=opens_at, closes_at=closes_at)
            for weekday, periods in demo_counter.periods_by_weekday.items()
            for opens_at, closes_at in periods
        ],
    )
    return await create_counter(session, values)


async def seed_appointments(session: AsyncSession) -> None:
    """Insert bookings directly: the service refuses past slots and would mail each resident."""
    random = Random(7)
    await seed_training_closure(session)
    bookings_by_counter_name = {}
    for demo_counter in COUNTERS:
        counter = await seed_counter(session, demo_counter)
        schedule = await load_schedule(session, counter)
        appointments = build_bookings(random, counter, schedule, demo_counter.matters)
        bookings_by_counter_name[counter.name] = appointments
    assign_to_demo_device(bookings_by_counter_name["ID cards and passports"][-8])
    add_to_call_list(bookings_by_counter_name["Permanent residence"][-1], "+420200000201")
    add_to_call_list(bookings_by_counter_name["Trade licences"][-1], "+420200000202")
    all_appointments = [
        *chain.from_iterable(bookings_by_counter_name.values()),
        await build_past_visit(session, random, bookings_by_counter_name["Parking permits"][0], 30),
        await build_past_visit(session, random, bookings_by_counter_name["Trade licences"][0], 90),
    ]
    assign_unique_codes(random, all_appointments)
    session.add_all(all_appointments)
    await session.flush()
