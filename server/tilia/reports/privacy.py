"""Removes the link between reports and the people who sent or follow them."""

from datetime import datetime

from sqlalchemy import ColumnElement, delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.reports.models import Report, ReportFollower


async def anonymize_reports(session: AsyncSession, report_filter: ColumnElement[bool]) -> None:
    """Clear the device and contact of matching reports. The fault itself stays on record."""
    await session.execute(
        update(Report)
        .where(report_filter, or_(Report.install_hash.is_not(None), Report.contact.is_not(None)))
        .values(install_hash=None, idempotency_key=None, contact=None)
    )


async def erase_device_reports(session: AsyncSession, install_hash: str) -> None:
    await anonymize_reports(session, Report.install_hash == install_hash)
    await session.execute(delete(ReportFollower).where(ReportFollower.install_hash == install_hash))


async def anonymize_closed_reports(session: AsyncSession, closed_before: datetime) -> None:
    """Anonymize reports closed before `closed_before`, with their duplicates and followers."""
    closed_ids = select(Report.id).where(Report.closed_at < closed_before).correlate(None)
    is_expired = or_(Report.closed_at < closed_before, Report.original_id.in_(closed_ids))
    await anonymize_reports(session, is_expired)
    await session.execute(
        delete(ReportFollower).where(
            ReportFollower.report_id.in_(select(Report.id).where(is_expired))
        )
    )
