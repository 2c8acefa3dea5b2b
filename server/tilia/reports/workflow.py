"""What the office does with a report: status changes, assignment and merging."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.errors import NotFoundError
from tilia.departments.service import check_department_exists, get_department
from tilia.reports import errors
from tilia.reports.admin_schemas import StatusChangeWrite
from tilia.reports.models import CLOSED_STATUSES, Report, ReportStatus, ReportStatusChange
from tilia.reports.service import select_reports
from tilia.reports.status_notifications import notify_report_status

# For each status, the targets that staff can choose and the steps that each one records.
STATUS_PATHS: dict[ReportStatus, dict[ReportStatus, list[ReportStatus]]] = {
    ReportStatus.SENT: {
        ReportStatus.ACCEPTED: [ReportStatus.ACCEPTED],
        # Only an accepted report can be rejected, so this records both steps.
        ReportStatus.REJECTED: [ReportStatus.ACCEPTED, ReportStatus.REJECTED],
    },
    ReportStatus.ACCEPTED: {
        ReportStatus.IN_PROGRESS: [ReportStatus.IN_PROGRESS],
        ReportStatus.REJECTED: [ReportStatus.REJECTED],
    },
    ReportStatus.IN_PROGRESS: {ReportStatus.RESOLVED: [ReportStatus.RESOLVED]},
    ReportStatus.RESOLVED: {},
    ReportStatus.REJECTED: {},
}


def list_next_statuses(report: Report) -> list[ReportStatus]:
    return [] if report.original_id else list(STATUS_PATHS[report.status])


async def lock_reports(session: AsyncSession, numbers: Collection[str]) -> dict[str, Report]:
    """Return the reports by number, locked in ID order so that two calls cannot deadlock."""
    reports = await session.scalars(
        select_reports(Report.number.in_(numbers))
        .order_by(Report.id)
        .with_for_update(key_share=True)
    )
    reports_by_number = {report.number: report for report in reports}
    if missing_numbers := set(numbers) - reports_by_number.keys():
        raise NotFoundError(f"report {min(missing_numbers)} does not exist")
    return reports_by_number


async def lock_report(session: AsyncSession, number: str) -> Report:
    return (await lock_reports(session, [number]))[number]


def check_not_merged(report: Report) -> None:
    if report.original_id:
        raise errors.ReportMergedError(f"report {report.number} is merged", number=report.number)


def record_status(report: Report, status: ReportStatus, note: str | None = None) -> None:
    check_not_merged(report)
    steps = STATUS_PATHS[report.status].get(status)
    if steps is None:
        raise errors.StatusTransitionError(
            f"status cannot change from {report.status} to {status}", number=report.number
        )
    now = get_current_time()
    for step in steps:
        report.status_changes.append(
            ReportStatusChange(
                index=len(report.status_changes),
                status=step,
                note=note if step is status else None,
                changed_at=now,
            )
        )
    report.status = status
    if status in CLOSED_STATUSES:
        report.closed_at = now


async def change_report_status(
    session: AsyncSession, number: str, values: StatusChangeWrite
) -> Report:
    report = await lock_report(session, number)
    record_status(report, values.status, values.note or None)
    await session.flush()
    await notify_report_status(session, report, values.status, values.note)
    return report


async def reject_spam_reports(session: AsyncSession, numbers: Collection[str]) -> None:
    """Reject all of `numbers` or none, without notifications."""
    for report in (await lock_reports(session, numbers)).values():
        record_status(report, ReportStatus.REJECTED)
    await session.flush()


async def assign_department(
    session: AsyncSession, number: str, department_id: UUID | None
) -> Report:
    await check_department_exists(session, department_id)
    report = await lock_report(session, number)
    check_not_merged(report)
    report.department = await get_department(session, department_id) if department_id else None
    await session.flush()
    return report


async def merge_report(session: AsyncSession, number: str, original_number: str) -> Report:
    """Make report `number`, and any duplicates of it, duplicates of `original_number`."""
    reports = await lock_reports(session, [number, original_number])
    duplicate, original = reports[number], reports[original_number]
    check_not_merged(duplicate)
    check_not_merged(original)
    if (
        duplicate is original
        or duplicate.status in CLOSED_STATUSES
        or original.status is ReportStatus.REJECTED
    ):
        raise errors.ReportMergeError(
            f"{number} ({duplicate.status}) cannot merge into {original_number} ({original.status})"
        )
    if original.status not in {duplicate.status, ReportStatus.SENT}:
        await notify_report_status(session, duplicate, original.status)
    earlier_duplicates = await session.scalars(
        select(Report).where(Report.original_id == duplicate.id)
    )
    for report in (*earlier_duplicates, duplicate):
        report.original = original
    await session.flush()
    return duplicate


async def unmerge_report(session: AsyncSession, number: str) -> Report:
    """Return a duplicate to the queue, in the status that it had before the merge."""
    report = await lock_report(session, number)
    report.original = None
    await session.flush()
    return report
