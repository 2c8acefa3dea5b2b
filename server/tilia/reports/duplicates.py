"""Open reports of the same fault, and following one instead of reporting it again."""

import math
from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, delete, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.reports.models import OPEN_STATUSES, Report, ReportCategory, ReportFollower
from tilia.reports.service import get_report, select_reports
from tilia.streets.geometry import METERS_PER_LATITUDE_DEGREE

DUPLICATE_RADIUS_METERS = 100
MAX_NEARBY_COUNT = 10


def build_discoverable_filter() -> ColumnElement[bool]:
    """Match the reports that other residents can find by position."""
    return and_(
        Report.status.in_(OPEN_STATUSES), Report.original_id.is_(None), Report.lat.is_not(None)
    )


def build_followed_filter(install_hash: str) -> ColumnElement[bool]:
    return Report.id.in_(
        select(ReportFollower.report_id).where(ReportFollower.install_hash == install_hash)
    )


async def list_nearby_reports(
    session: AsyncSession,
    category: ReportCategory,
    lat: float,
    lng: float,
    *filters: ColumnElement[bool],
) -> list[tuple[Report, int]]:
    """Return open reports within DUPLICATE_RADIUS_METERS and their distances, nearest first."""
    # An equirectangular projection is exact to centimetres at this range.
    lat_offset = Report.lat - lat
    lng_offset = (Report.lng - lng) * math.cos(math.radians(lat))
    # Rounding keeps the squares of tiny offsets from raising an underflow error in PostgreSQL.
    north, east = (
        func.round(offset * METERS_PER_LATITUDE_DEGREE) for offset in (lat_offset, lng_offset)
    )
    distance = func.sqrt(north * north + east * east)
    radius_degrees = DUPLICATE_RADIUS_METERS / METERS_PER_LATITUDE_DEGREE
    rows = await session.execute(
        select_reports(
            build_discoverable_filter(),
            Report.category == category,
            Report.lat.between(lat - radius_degrees, lat + radius_degrees),
            distance <= DUPLICATE_RADIUS_METERS,
            *filters,
        )
        .add_columns(distance)
        .order_by(distance, Report.created_at)
        .limit(MAX_NEARBY_COUNT)
    )
    return [(report, round(meters)) for report, meters in rows]


async def list_followed_reports(session: AsyncSession, install_hash: str) -> Sequence[Report]:
    statement = select_reports(build_followed_filter(install_hash))
    return (await session.scalars(statement.order_by(Report.created_at.desc()))).all()


async def get_followed_numbers(session: AsyncSession, install_hash: str) -> set[str]:
    statement = select(Report.number).where(build_followed_filter(install_hash))
    return set(await session.scalars(statement))


async def follow_report(session: AsyncSession, number: str, install_hash: str) -> Report:
    is_followable = or_(build_discoverable_filter(), build_followed_filter(install_hash))
    report = await get_report(session, number, is_followable)
    if report.install_hash != install_hash:
        await session.execute(
            insert(ReportFollower)
            .values(report_id=report.id, install_hash=install_hash)
            .on_conflict_do_nothing()
        )
    return report


async def unfollow_report(session: AsyncSession, number: str, install_hash: str) -> None:
    await session.execute(
        delete(ReportFollower).where(
            ReportFollower.install_hash == install_hash,
            ReportFollower.report_id.in_(select(Report.id).where(Report.number == number)),
        )
    )
