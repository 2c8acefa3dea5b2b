"""The back office's filtered lists and its detail of a report."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, Row, and_, false, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from tilia.core.contact import normalize_contact
from tilia.core.errors import FieldError
from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.search import build_word_filter
from tilia.reports.admin_schemas import (
    AdminReport,
    PossibleDuplicate,
    QueuedReport,
    ReportFilter,
    ReportQueue,
)
from tilia.reports.duplicates import list_nearby_reports
from tilia.reports.models import CLOSED_STATUSES, Report, ReportCategory, ReportStatus
from tilia.reports.statistics import build_overdue_filter, is_report_overdue
from tilia.reports.views import build_reporter_view
from tilia.reports.workflow import list_next_statuses

MAX_PIN_COUNT = 2000
STATUSES_BY_QUEUE = {
    ReportQueue.NEW: [ReportStatus.SENT],
    ReportQueue.ACCEPTED: [ReportStatus.ACCEPTED],
    ReportQueue.IN_PROGRESS: [ReportStatus.IN_PROGRESS],
    ReportQueue.CLOSED: list(CLOSED_STATUSES),
}


def build_queue_filter(queue: ReportQueue) -> ColumnElement[bool]:
    """A merged duplicate is in no queue: its original stands for it."""
    is_in_queue = (
        build_overdue_filter()
        if queue is ReportQueue.OVERDUE
        else Report.status.in_(STATUSES_BY_QUEUE[queue])
    )
    return and_(is_in_queue, Report.original_id.is_(None))


def build_contact_filter(query: str) -> ColumnElement[bool]:
    try:
        return Report.contact == normalize_contact(query)
    except FieldError:
        return false()


def build_report_filter(values: ReportFilter) -> ColumnElement[bool]:
    filters = []
    if values.queue:
        filters.append(build_queue_filter(values.queue))
    if values.category:
        filters.append(Report.category == values.category)
    if values.department_id:
        filters.append(Report.department_id == values.department_id)
    if values.query:
        has_words = build_word_filter(values.query, Report.search_text)
        filters.append(or_(has_words, build_contact_filter(values.query)))
    return and_(true(), *filters)


def build_queued_report(report: Report) -> QueuedReport:
    return QueuedReport(
        id=report.number,
        category=report.category,
        description=report.description,
        lat=report.lat,
        lng=report.lng,
        address=report.address,
        street=report.street,
        status=(report.original or report).status,
        is_overdue=is_report_overdue(report),
        merged_into_id=report.original.number if report.original else None,
        created_at=report.created_at,
    )


async def list_queued_reports(
    session: AsyncSession, values: ReportFilter, page: PageRequest
) -> tuple[list[QueuedReport], str | None]:
    statement = (
        select(Report).where(build_report_filter(values)).options(selectinload(Report.original))
    )
    reports, cursor = await fetch_page(session, statement, page, [Report.created_at, Report.id])
    return [build_queued_report(report) for report in reports], cursor


async def list_report_pins(
    session: AsyncSession, values: ReportFilter
) -> Sequence[Row[str, ReportCategory, float | None, float | None]]:
    """Return the positions of the newest MAX_PIN_COUNT matching reports."""
    rows = await session.execute(
        select(Report.number, Report.category, Report.lat, Report.lng)
        .where(build_report_filter(values), Report.lat.is_not(None))
        .order_by(Report.created_at.desc())
        .limit(MAX_PIN_COUNT)
    )
    return rows.all()


async def list_possible_duplicates(
    session: AsyncSession, report: Report
) -> list[PossibleDuplicate]:
    if report.lat is None or report.lng is None or not list_next_statuses(report):
        return []
    matches = await list_nearby_reports(
        session, report.category, report.lat, report.lng, Report.id != report.id
    )
    return [
        PossibleDuplicate(**dict(build_queued_report(match)), distance_meters=distance_meters)
        for match, distance_meters in matches
    ]


async def build_admin_view(session: AsyncSession, report: Report) -> AdminReport:
    merged_reports = await session.scalars(
        select(Report)
        .where(Report.original_id == report.id)
        .options(selectinload(Report.original))
        .order_by(Report.created_at)
    )
    return AdminReport(
        **dict(await build_reporter_view(session, report)),
        department_id=(report.original or report).department_id,
        is_overdue=is_report_overdue(report),
        next_statuses=list_next_statuses(report),
        merged_reports=[build_queued_report(merged_report) for merged_report in merged_reports],
        possible_duplicates=await list_possible_duplicates(session, report),
    )
