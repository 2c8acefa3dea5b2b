"""Counts and trends for the back office. A merged duplicate counts as part of its original."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, Date, and_, cast, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.days import get_day_start
from tilia.core.schemas import ApiModel
from tilia.district.service import get_time_zone
from tilia.reports.models import OPEN_STATUSES, Report, ReportStatus

ACCEPTANCE_DEADLINE = timedelta(days=3)
RESOLUTION_DEADLINE = timedelta(days=30)
SECONDS_PER_HOUR = 3600


class ReportCounts(ApiModel):
    new: int
    accepted: int
    in_progress: int
    overdue: int


class DailyReportCounts(ApiModel):
    day: date
    received_count: int
    resolved_count: int
    median_resolution_hours: float | None


class ReportTrend(ApiModel):
    days: list[DailyReportCounts]
    median_resolution_hours: float | None


def build_overdue_filter() -> ColumnElement[bool]:
    now = get_current_time()
    return or_(
        and_(Report.status == ReportStatus.SENT, Report.created_at < now - ACCEPTANCE_DEADLINE),
        and_(Report.status.in_(OPEN_STATUSES), Report.created_at < now - RESOLUTION_DEADLINE),
    )


def is_report_overdue(report: Report) -> bool:
    if report.original_id or report.status not in OPEN_STATUSES:
        return False
    deadline = ACCEPTANCE_DEADLINE if report.status is ReportStatus.SENT else RESOLUTION_DEADLINE
    return report.created_at < get_current_time() - deadline


async def count_open_reports(session: AsyncSession) -> ReportCounts:
    result = await session.execute(
        select(
            func.count().filter(Report.status == ReportStatus.SENT).label("new"),
            func.count().filter(Report.status == ReportStatus.ACCEPTED).label("accepted"),
            func.count().filter(Report.status == ReportStatus.IN_PROGRESS).label("in_progress"),
            func.count().filter(build_overdue_filter()).label("overdue"),
        ).where(Report.status.in_(OPEN_STATUSES), Report.original_id.is_(None))
    )
    return ReportCounts.model_validate(result.one())


async def get_report_trend(session: AsyncSession, day_count: int = 30) -> ReportTrend:
    """Return the last `day_count` district days, oldest first and including today."""
    time_zone = await get_time_zone(session)
    first_day = get_current_time().astimezone(time_zone).date() - timedelta(days=day_count - 1)
    start = get_day_start(first_day, time_zone)

    received_day = cast(func.timezone(time_zone.key, Report.created_at), Date).label("day")
    received_rows = await session.execute(
        select(received_day, func.count())
        .where(Report.created_at >= start, Report.original_id.is_(None))
        .group_by("day")
    )
    received_counts = dict(received_rows.all())

    resolved_day = cast(func.timezone(time_zone.key, Report.closed_at), Date).label("day")
    hours = func.extract("epoch", Report.closed_at - Report.created_at) / SECONDS_PER_HOUR
    median_hours = func.percentile_cont(0.5).within_group(hours)
    is_resolved = and_(Report.status == ReportStatus.RESOLVED, Report.closed_at >= start)
    resolved_rows = await session.execute(
        select(resolved_day, func.count(), median_hours).where(is_resolved).group_by("day")
    )
    resolutions = {day: (count, median) for day, count, median in resolved_rows}

    days = []
    for day in (first_day + timedelta(days=offset) for offset in range(day_count)):
        resolved_count, median = resolutions.get(day, (0, None))
        days.append(
            DailyReportCounts(
                day=day,
                received_count=received_counts.get(day, 0),
                resolved_count=resolved_count,
                median_resolution_hours=median,
            )
        )
    overall_median = await session.scalar(select(median_hours).where(is_resolved))
    return ReportTrend(days=days, median_resolution_hours=overall_median)
