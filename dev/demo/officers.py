from sqlalchemy.ext.asyncio import AsyncSession

from tilia.officers.schemas import OfficerAreaWrite
from tilia.officers.service import create_officer_area

# Bělohorská runs through two areas, and Chmelová belongs to none.
OFFICER_AREAS = (
    OfficerAreaWrite(
        name="Old Town",
        officer_role="Senior area officer",
        phone="+420 555 010 201",
        hours="Monday and Wednesday 15:00–18:00\nPolice station, Radniční 4",
        streets=[
            *("náměstí Míru", "Lipová", "Radniční", "Poštovní", "Školní", "Kostelní"),
            *("Úzká", "Šeříková", "Nádražní", "Smetanova", "Bělohorská"),
        ],
    ),
    OfficerAreaWrite(
        name="Vineyards",
        officer_role="Area officer",
        phone="+420 555 010 202",
        hours="Tuesday 9:00–11:00, Thursday 16:00–18:00\nLibrary, Komenského 12",
        streets=[
            *("Zahradní", "Na Vyhlídce", "Vinohradská", "Pod Hájem", "Kaštanová"),
            *("Komenského", "Polní", "Lesní", "Ke Hvězdě"),
        ],
    ),
    OfficerAreaWrite(
        name="Riverside",
        officer_role="Area officer",
        phone="+420 555 010 203",
        hours="Wednesday 16:00–18:00\nOld Mill, Mlýnská 2",
        streets=[
            *("Havlíčkova", "Mlýnská", "Rybářská", "Říční", "Husova", "Sokolská"),
            *("Tylova", "Pivovarská", "K Rybníku"),
        ],
    ),
    OfficerAreaWrite(
        name="Brickfields",
        officer_role="Area officer and school liaison",
        phone="+420 555 010 204",
        hours="Monday 8:00–10:00, Friday 13:00–15:00\nSports hall, Sportovní 1",
        streets=[
            *("Javorová", "Řeznická", "Čapkova", "Žitná", "Dvořákova", "Sportovní"),
            *("Jabloňová", "Cihlářská", "U Hřiště", "Na Výsluní", "Bělohorská"),
        ],
    ),
)


async def seed_officers(session: AsyncSession) -> None:
    for values in OFFICER_AREAS:
        await create_officer_area(session, values)
