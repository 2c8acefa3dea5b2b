"""Removes the link between reports and the people who sent or follow them."""

import re
from collections.abc import Collection, Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from tilia.core.contact import is_email_address
from tilia.core.redaction import redact_text
from tilia.core.search import normalize_search_text
from tilia.reports.models import Report, ReportFollower

BATCH_SIZE = 1000
NATIONAL_DIGIT_COUNT = 9


async def lock_report_batch(
    session: AsyncSession, *filters: ColumnElement[bool]
) -> Sequence[Report]:
    """Lock in ID order, as `workflow.lock_reports` does, so that the two cannot deadlock."""
    reports = await session.scalars(
        select(Report)
        .where(*filters)
        .options(selectinload(Report.status_changes))
        .order_by(Report.id)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True)
    )
    return reports.all()


def redact_report(report: Report, names: Collection[str]) -> None:
    report.description = redact_text(report.description, names)
    report.address = report.address and redact_text(report.address, names)
    for change in report.status_changes:
        change.note = change.note and redact_text(change.note, names)


async def anonymize_reports(
    session: AsyncSession, report_filter: ColumnElement[bool], names: Collection[str] = ()
) -> None:
    """Clear the device and contact, and redact contacts and `names` in the reports' text.

    The fault itself stays on record.
    """
    has_reporter = or_(Report.install_hash.is_not(None), Report.contact.is_not(None))
    while reports := await lock_report_batch(session, report_filter, has_reporter):
        for report in reports:
            report.install_hash = report.idempotency_key = report.contact = None
            redact_report(report, names)
        await session.flush()


async def redact_contact_mentions(
    session: AsyncSession, contact: str, names: Collection[str]
) -> None:
    """Redact the reports that hold `contact` only in their description or address."""
    if is_email_address(contact):
        pattern = re.escape(normalize_search_text(contact))
    else:
        pattern = "[ -]?".join(contact.removeprefix("+")[-NATIONAL_DIGIT_COUNT:])
    for report in await lock_report_batch(session, Report.search_text.regexp_match(pattern)):
        redact_report(report, names)
    await session.flush()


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
