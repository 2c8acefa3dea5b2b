"""Converts reports to what each audience may see."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.reports.models import Report, ReportFollower
from tilia.reports.schemas import (
    NearbyReport,
    PublicReport,
    PublicStatusChange,
    ReportRead,
    StatusChangeRead,
)


async def count_followers(session: AsyncSession, reports: Sequence[Report]) -> Counter[UUID]:
    rows = await session.execute(
        select(ReportFollower.report_id, func.count())
        .where(ReportFollower.report_id.in_([report.id for report in reports]))
        .group_by(ReportFollower.report_id)
    )
    return Counter(dict(rows.all()))


def build_history(report: Report) -> list[StatusChangeRead]:
    """Return the report's timeline. A merged duplicate continues with its original's steps."""
    own_changes = [StatusChangeRead.model_validate(change) for change in report.status_changes]
    if report.original is None:
        return own_changes
    own_changes_by_status = {change.status: change for change in own_changes}
    # The original's notes were written to its reporter and stay private.
    return [
        own_changes_by_status.get(change.status)
        or StatusChangeRead(
            status=change.status,
            changed_at=max(change.changed_at, own_changes[-1].changed_at),
            note=None,
        )
        for change in report.original.status_changes
    ]


def build_report_read(report: Report, follower_count: int) -> ReportRead:
    history = build_history(report)
    department = (report.original or report).department
    photo_paths = [photo.path for photo in report.photos]
    return ReportRead(
        id=report.number,
        category=report.category,
        description=report.description,
        lat=report.lat,
        lng=report.lng,
        address=report.address,
        street=report.street,
        contact=report.contact,
        photo_urls=photo_paths,
        thumbnail_urls=photo_paths,
        status=history[-1].status,
        status_note=history[-1].note,
        department_name=department.name if department else None,
        merged_into_id=report.original.number if report.original else None,
        follower_count=follower_count,
        history=history,
        created_at=report.created_at,
    )


def build_public_report(report: Report, follower_count: int) -> PublicReport:
    history = build_history(report)
    return PublicReport(
        id=report.number,
        category=report.category,
        lat=report.lat,
        lng=report.lng,
        street=report.street,
        status=history[-1].status,
        follower_count=follower_count,
        history=[
            PublicStatusChange(status=change.status, changed_at=change.changed_at)
            for change in history
        ],
    )


async def build_reporter_views(
    session: AsyncSession, reports: Sequence[Report]
) -> list[ReportRead]:
    follower_counts = await count_followers(session, reports)
    return [build_report_read(report, follower_counts[report.id]) for report in reports]


async def build_reporter_view(session: AsyncSession, report: Report) -> ReportRead:
    return (await build_reporter_views(session, [report]))[0]


async def build_public_views(
    session: AsyncSession, reports: Sequence[Report]
) -> list[PublicReport]:
    follower_counts = await count_followers(session, reports)
    return [build_public_report(report, follower_counts[report.id]) for report in reports]


async def build_nearby_views(
    session: AsyncSession,
    matches: Sequence[tuple[Report, int]],
    install_hash: str,
    followed_numbers: set[str],
) -> list[NearbyReport]:
    public_reports = await build_public_views(session, [report for report, _ in matches])
    return [
        NearbyReport(
            **dict(public_report),
            distance_meters=distance_meters,
            is_own=report.install_hash == install_hash,
            is_followed=report.number in followed_numbers,
        )
        for public_report, (report, distance_meters) in zip(public_reports, matches, strict=True)
    ]
