"""Copies the PDFs that notices link to, so that the app can show them and read their text."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import or_, select

from tilia.core.clock import get_current_time
from tilia.core.database import open_transaction
from tilia.core.errors import ProblemError
from tilia.district.expressions import build_current_date
from tilia.documents.pdf import MAX_MEGABYTES, ProcessedPdf, process_pdf
from tilia.documents.service import store_document
from tilia.imports.errors import FetchError
from tilia.imports.feeds.fetching import FetchLimits, fetch_url
from tilia.notices.models import Notice, NoticeAttachment

ATTACHMENT_LIMITS = FetchLimits(max_megabytes=MAX_MEGABYTES, timeout_seconds=120)
BATCH_SIZE = 30
FIRST_RETRY_DELAY = timedelta(minutes=5)
# The delays double, so the last attempt comes after about two days.
MAX_ATTEMPT_COUNT = 10

logger = structlog.get_logger()


async def download_pdf(url: str) -> ProcessedPdf | None:
    """Return None for a file that is not a usable PDF, and so stays a link."""
    download = await fetch_url(url, ATTACHMENT_LIMITS)
    try:
        return await process_pdf(download.content or b"")
    except ProblemError:
        return None


async def record_attempt(attachment_id: UUID, pdf: ProcessedPdf | None, *, is_final: bool) -> None:
    async with open_transaction() as session:
        attachment = await session.get(
            NoticeAttachment, attachment_id, with_for_update={"of": NoticeAttachment}
        )
        # Staff can remove or replace an attachment during its download.
        if attachment is None or attachment.next_fetch_at is None:
            return
        if pdf:
            attachment.document = await store_document(session, pdf)
        retry_delay = FIRST_RETRY_DELAY * 2**attachment.fetch_attempt_count
        attachment.fetch_attempt_count += 1
        is_last_attempt = is_final or attachment.fetch_attempt_count >= MAX_ATTEMPT_COUNT
        attachment.next_fetch_at = None if is_last_attempt else get_current_time() + retry_delay


async def fetch_due_attachments() -> None:
    statement = (
        select(NoticeAttachment.id, NoticeAttachment.source_url)
        .join(Notice)
        .where(
            NoticeAttachment.next_fetch_at <= get_current_time(),
            or_(Notice.remove_at.is_(None), Notice.remove_at >= build_current_date()),
        )
        .order_by(Notice.posted_at.desc(), NoticeAttachment.next_fetch_at)
        .limit(BATCH_SIZE)
    )
    async with open_transaction() as session:
        due_attachments = (await session.execute(statement)).all()
    for attachment_id, source_url in due_attachments:
        try:
            pdf = await download_pdf(source_url or "")
        except FetchError as error:
            logger.warning("attachment_fetch_failed", id=str(attachment_id), cause=str(error))
            await record_attempt(attachment_id, None, is_final=False)
        else:
            await record_attempt(attachment_id, pdf, is_final=True)
