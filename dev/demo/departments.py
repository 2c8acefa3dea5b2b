from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.departments.models import Department
from tilia.departments.schemas import DepartmentWrite
from tilia.departments.service import create_department

OFFICE_DAYS = "Mon, Wed 8:00–12:00, 13:00–18:00\nOther days by arrangement"
FULL_WEEK = "Mon, Wed 8:00–12:00, 13:00–18:00\nTue, Thu 8:00–12:00, 13:00–15:00\nFri 8:00–12:00"

# Name, mailbox, room, hours, agenda.
DEPARTMENTS = (
    (
        "Citizen Services",
        "citizens",
        "104",
        FULL_WEEK,
        "ID cards, passports, permanent residence, certified copies and signatures, Czech POINT"
        " extracts, lost and found.",
    ),
    (
        "Registry Office",
        "registry",
        "112",
        FULL_WEEK,
        "Birth, marriage and death certificates, weddings, changes of name, citizenship.",
    ),
    (
        "Finance",
        "finance",
        "118",
        OFFICE_DAYS,
        "Dog fees, fees for using public space, the cash desk, the district's budget and grants.",
    ),
    (
        "Transport",
        "transport",
        "212",
        OFFICE_DAYS,
        "Parking permits, road closures, traffic signs, repairs of roads and pavements, street"
        " lighting and street cleaning.",
    ),
    (
        "Environment",
        "environment",
        "215",
        OFFICE_DAYS,
        "Parks and trees, felling permits, waste collection, large containers, playgrounds,"
        " fishing licences.",
    ),
    (
        "Building Authority",
        "building",
        "301",
        OFFICE_DAYS,
        "Building permits, changes of use, final approvals, house numbers, the building archive.",
    ),
    (
        "Social Affairs",
        "social",
        "021",
        FULL_WEEK,
        "Help for seniors and people with disabilities, disabled parking cards, child protection,"
        " foster care, help in a crisis.",
    ),
    (
        "Education and Culture",
        "education",
        "224",
        OFFICE_DAYS,
        "Kindergarten and school enrolment, grants for culture and sport, public events, the"
        " district magazine.",
    ),
    (
        "Property and Housing",
        "property",
        "308",
        OFFICE_DAYS,
        "District flats, leases of shops and land, sales of property, benches and other street"
        " furniture.",
    ),
    (
        "Trade Licensing",
        "trades",
        "121",
        FULL_WEEK,
        "Starting, changing or suspending a trade, extracts from the trade register, markets.",
    ),
    (
        "Mayor's Office",
        "mayor",
        "201",
        OFFICE_DAYS,
        "Council and assembly meetings, petitions, complaints, requests for information,"
        " elections, crisis management.",
    ),
)


async def get_department_id(session: AsyncSession, name: str) -> UUID:
    return (await session.scalars(select(Department.id).where(Department.name == name))).one()


async def seed_departments(session: AsyncSession) -> None:
    for index, (name, mailbox, room, hours, agenda) in enumerate(DEPARTMENTS):
        values = DepartmentWrite(
            name=name,
            agenda=agenda,
            phone=f"+420 200 000 {110 + 10 * index}",
            email=f"{mailbox}@lindenhill.example",
            room=room,
            hours=hours,
        )
        await create_department(session, values)
