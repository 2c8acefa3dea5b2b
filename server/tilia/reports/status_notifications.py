"""Tells the reporter and the followers about a report's status."""

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.language import LocalizedText
from tilia.notifications.service import notify_devices
from tilia.reports.labels import CATEGORY_LABELS, STATUS_LABELS
from tilia.reports.models import Report, ReportFollower, ReportStatus


def build_title(report: Report, status: ReportStatus) -> LocalizedText:
    label = STATUS_LABELS[status]
    return LocalizedText(
        en=f"Report {report.number}: {label.en.lower()}",
        cs=f"Hlášení {report.number}: {label.cs.lower()}",
    )


def build_public_summary(report: Report) -> LocalizedText:
    label = CATEGORY_LABELS[report.category]
    suffix = f" · {report.street}" if report.street else ""
    return LocalizedText(en=label.en + suffix, cs=label.cs + suffix)


async def list_recipients(session: AsyncSession, report: Report) -> dict[str, Report]:
    """Map each interested device to the one report that it knows: `report` or a duplicate."""
    # The share locks make a concurrent erase wait, and so delete the notifications too.
    duplicates = await session.scalars(
        select(Report)
        .where(Report.original_id == report.id)
        .order_by(Report.id)
        .with_for_update(read=True)
    )
    followed_rows = await session.execute(
        select(ReportFollower.install_hash, Report)
        .join(Report)
        .where(or_(Report.id == report.id, Report.original_id == report.id))
        .with_for_update(read=True, of=ReportFollower)
    )
    reports_by_device = dict(followed_rows.all())
    # A device's own report takes precedence over one that it follows.
    for own_report in (*duplicates, report):
        if own_report.install_hash:
            reports_by_device[own_report.install_hash] = own_report
    return reports_by_device


async def notify_report_status(
    session: AsyncSession, report: Report, status: ReportStatus, note: str | None = None
) -> None:
    """Send one notification to each interested device. Only the reporter's carries `note`."""
    devices_by_message: dict[tuple[Report, str | None], list[str]] = {}
    for install_hash, known_report in (await list_recipients(session, report)).items():
        private_note = note if install_hash == report.install_hash else None
        devices_by_message.setdefault((known_report, private_note), []).append(install_hash)
    for (known_report, private_note), install_hashes in devices_by_message.items():
        await notify_devices(
            session,
            install_hashes,
            path=f"reports/{known_report.number}",
            title=build_title(known_report, status),
            body=private_note or build_public_summary(known_report),
        )
