"""Fault reports in every status, created through the services at times in the past."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.artwork import store_artwork
from dev.demo.departments import get_department_id
from dev.demo.district import DEMO_INSTALL_ID
from dev.demo.streets import locate_on_street
from tilia.core.clock import get_current_time
from tilia.core.install_id import hash_install_id
from tilia.reports import duplicates, reply_templates, service, workflow
from tilia.reports.admin_schemas import ReplyTemplateWrite
from tilia.reports.models import Report, ReportCategory, ReportPhoto, ReportStatus
from tilia.reports.schemas import ReportWrite

STEPS_BY_STATUS = {
    "sent": [],
    "accepted": ["accepted"],
    "in_progress": ["accepted", "in_progress"],
    "resolved": ["accepted", "in_progress", "resolved"],
    "rejected": ["rejected"],
}
ARTWORK_THEMES = {
    "bench": "bench",
    "lighting": "lamp",
    "waste": "waste",
    "road": "pothole",
    "greenery": "park",
    "other": "playground",
}
DEPARTMENT_NAMES = {
    "bench": "Property and Housing",
    "lighting": "Transport",
    "waste": "Environment",
    "road": "Transport",
    "greenery": "Environment",
    "other": "Property and Housing",
}
DEFAULT_NOTES = {
    "in_progress": "The work is ordered and planned for this week.",
    "resolved": "This has been fixed. Thank you for letting us know.",
    "rejected": "This is private land. We have written to its owner.",
}
REPLY_TEMPLATES = {
    "Passed to the lighting contractor": (
        "Thank you. We have passed this to the lighting contractor, who usually repairs lamps "
        "within five working days."
    ),
    "Passed to the waste company": "Thank you. The waste company will clear it on its next round.",
    "Work is planned": DEFAULT_NOTES["in_progress"],
    "Fixed": DEFAULT_NOTES["resolved"],
    "Private land": DEFAULT_NOTES["rejected"],
}


@dataclass(frozen=True)
class DemoReport:
    age_hours: float
    status: str
    category: str
    address: str
    description: str
    note: str | None = None
    # Whether the preview's device sent it, or follows it.
    is_own: bool = False
    is_followed: bool = False
    follower_count: int = 0


# Oldest first, so that the IDs ascend.
DEMO_REPORTS = (
    DemoReport(830, "in_progress", "road", "Říční 52", "The bank path has sunk by the footbridge."),
    DemoReport(690, "resolved", "waste", "Polní 17", "A fridge was left beside the bins."),
    DemoReport(640, "resolved", "lighting", "Husova 9", "The lamp stays on all day."),
    DemoReport(560, "resolved", "road", "Tylova 30", "A drain cover rattles under every car."),
    DemoReport(540, "rejected", "greenery", "Žitná 44", "The hedge next door is overgrown."),
    DemoReport(470, "resolved", "other", "Sportovní 61", "The swing has a cracked seat."),
    DemoReport(410, "resolved", "greenery", "Lesní 23", "A fallen tree blocks the footpath."),
    DemoReport(395, "resolved", "waste", "Kostelní 12", "The glass container is overflowing."),
    DemoReport(
        330,
        "resolved",
        "bench",
        "Zahradní 35",
        "The backrest is loose and a screw sticks out.",
        note="We have replaced the backrest and repainted the bench.",
        is_own=True,
    ),
    DemoReport(290, "in_progress", "other", "Sokolská 48", "Graffiti on the sports hall wall."),
    DemoReport(250, "resolved", "lighting", "Čapkova 70", "Two lamps are out at the bus stop."),
    DemoReport(220, "accepted", "road", "Dvořákova 26", "The crossing markings have worn away."),
    DemoReport(200, "resolved", "waste", "Javorová 58", "The dog waste bin has no bags."),
    DemoReport(170, "in_progress", "greenery", "Pod Hájem 40", "A young linden has dried out."),
    DemoReport(150, "resolved", "road", "Poštovní 21", "Loose paving by the post office door."),
    DemoReport(125, "accepted", "bench", "Na Vyhlídce 66", "The viewpoint bench is rotten."),
    DemoReport(100, "sent", "other", "Poštovní 63", "The street name sign has fallen off."),
    DemoReport(96, "resolved", "waste", "Smetanova 15", "Broken glass around the bottle bank."),
    DemoReport(80, "accepted", "greenery", "Komenského 54", "Branches hide the give-way sign."),
    DemoReport(
        74,
        "in_progress",
        "lighting",
        "Lipová 46",
        "The lamp outside the library has been dark all week.",
        note="The cable is damaged. The repair crew comes on Thursday.",
        is_own=True,
        follower_count=3,
    ),
    DemoReport(66, "in_progress", "lighting", "náměstí Míru 37", "The corner lamp is out."),
    DemoReport(58, "sent", "lighting", "Nádražní 47", "Three lamps flicker all night."),
    DemoReport(52, "sent", "bench", "náměstí Míru 2", "Two slats are missing."),
    DemoReport(45, "accepted", "waste", "Havlíčkova 37", "Builders' rubble on the grass verge."),
    DemoReport(27, "sent", "greenery", "Radniční 9", "A broken branch hangs over the path."),
    DemoReport(
        5, "sent", "road", "Bělohorská 52", "Deep pothole in the cycle lane.", is_followed=True
    ),
    DemoReport(3, "sent", "lighting", "Lipová 16", "No light at the pedestrian crossing."),
    DemoReport(2, "sent", "waste", "Školní 43", "Bags piled beside the paper container."),
    DemoReport(
        0.4,
        "sent",
        "lighting",
        "Lipová 14",
        "The lamp by the crossing has been dark since Sunday.",
        follower_count=3,
    ),
)


def get_resident_hash(index: int) -> str:
    return hash_install_id(UUID(int=index))


async def submit_report(session: AsyncSession, demo: DemoReport, index: int) -> Report:
    street, house_number = demo.address.rsplit(" ", 1)
    lat, lng = locate_on_street(street, int(house_number) / 80)
    values = ReportWrite(
        category=ReportCategory(demo.category),
        description=demo.description,
        lat=lat,
        lng=lng,
        address=demo.address,
        contact=f"resident{index}@example.com" if index % 3 == 1 else None,
    )
    install_hash = hash_install_id(DEMO_INSTALL_ID) if demo.is_own else get_resident_hash(index)
    report = await service.create_report(session, values, install_hash)
    if demo.is_own or demo.status != "resolved":
        path = await store_artwork(session, ARTWORK_THEMES[demo.category], index)
        report.photos.append(ReportPhoto(index=0, path=path))
    for follower_index in range(demo.follower_count):
        await duplicates.follow_report(session, report.number, get_resident_hash(follower_index))
    return report


async def advance_report(
    session: AsyncSession, report: Report, demo: DemoReport, now: datetime
) -> None:
    steps = STEPS_BY_STATUS[demo.status]
    step_duration = min((now - report.created_at) / 4, timedelta(hours=14 + demo.age_hours % 37))
    if steps:
        department_id = await get_department_id(session, DEPARTMENT_NAMES[demo.category])
        await workflow.assign_department(session, report.number, department_id)
    for step_number, step in enumerate(steps, start=1):
        note = (demo.note or DEFAULT_NOTES.get(step)) if step == demo.status else None
        with time_machine.travel(report.created_at + step_number * step_duration):
            workflow.record_status(report, ReportStatus(step), note)


async def seed_reports(session: AsyncSession) -> None:
    for title, text in REPLY_TEMPLATES.items():
        values = ReplyTemplateWrite(title=title, text=text)
        await reply_templates.create_reply_template(session, values)
    now = get_current_time()
    for index, demo in enumerate(DEMO_REPORTS):
        with time_machine.travel(now - timedelta(hours=demo.age_hours)):
            report = await submit_report(session, demo, index)
        await advance_report(session, report, demo, now)
        if demo.is_followed:
            await duplicates.follow_report(session, report.number, hash_install_id(DEMO_INSTALL_ID))
