"""The outbox: mail is stored in the transaction that causes it and delivered at least once."""

import asyncio
from collections.abc import Iterable
from dataclasses import asdict, dataclass
from datetime import timedelta
from uuid import UUID

import structlog
from anyio import to_thread
from sqlalchemy import delete, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.core.database import open_transaction
from tilia.core.errors import RateLimitError
from tilia.core.rate_limit import RateLimit, consume_rate_limit, hash_subject
from tilia.mail.models import OutboxAttachment, OutboxMail
from tilia.mail.smtp import MailRejectedError, deliver_mail

RECIPIENT_LIMIT = RateLimit("recipient_mails", 20, timedelta(days=1))
MAX_RETRY_DELAY_MINUTES = 60
OVERDUE_AGE = timedelta(minutes=10)
MAX_MAIL_AGE = timedelta(days=14)

logger = structlog.get_logger()
sender_lock = asyncio.Lock()


@dataclass(frozen=True)
class MailAttachment:
    file_name: str
    # May have parameters: "text/calendar; charset=utf-8; method=PUBLISH".
    media_type: str
    content: bytes


async def enqueue_mail(
    session: AsyncSession,
    *,
    recipient: str,
    subject: str,
    text: str,
    attachments: Iterable[MailAttachment] = (),
    reply_to: str | None = None,
    record_id: UUID | None = None,
    is_rate_limited: bool = True,
) -> None:
    """Store a plain-text mail. Beyond the recipient's daily limit it is dropped and logged."""
    if is_rate_limited:
        try:
            await consume_rate_limit(session, RECIPIENT_LIMIT, hash_subject(recipient.lower()))
        except RateLimitError:
            logger.warning("mail_dropped", limit=RECIPIENT_LIMIT.name)
            return
    session.add(
        OutboxMail(
            recipient=recipient,
            reply_to=reply_to,
            record_id=record_id,
            # A header cannot contain a line break.
            subject=" ".join(subject.split()),
            text=text,
            attachments=[OutboxAttachment(**asdict(attachment)) for attachment in attachments],
            next_attempt_at=get_current_time(),
        )
    )
    await session.flush()


def get_retry_delay(attempt_count: int) -> timedelta:
    return timedelta(minutes=min(2 ** (attempt_count - 1), MAX_RETRY_DELAY_MINUTES))


async def send_next_mail(session: AsyncSession) -> bool:
    """Attempt the mail that has been due longest. Return whether to continue with another."""
    now = get_current_time()
    mail = await session.scalar(
        select(OutboxMail)
        .where(OutboxMail.next_attempt_at <= now)
        .order_by(OutboxMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if mail is None:
        return False
    try:
        await to_thread.run_sync(deliver_mail, mail)
    except MailRejectedError as error:
        logger.warning("mail_rejected", mail_id=str(mail.id), reply_code=error.reply_code)
        mail.attempt_count += 1
        retry_at = now + get_retry_delay(mail.attempt_count)
        mail.next_attempt_at = None if error.is_permanent else retry_at
    except OSError as error:
        # No backoff and no change of order: the next run after the outage delivers everything.
        logger.warning("smtp_unavailable", error_type=type(error).__name__)
        mail.attempt_count += 1
        return False
    except Exception as error:
        # A mail that cannot be encoded would otherwise block the outbox on every run.
        logger.error("mail_invalid", mail_id=str(mail.id), exc_info=error)
        mail.attempt_count += 1
        mail.next_attempt_at = None
    else:
        await session.delete(mail)
    return True


async def send_pending_mail() -> None:
    """Deliver all due mail. Routes run it as a background task, and the worker as a job."""
    # One sender a process: during an SMTP outage each would hold a database connection.
    if sender_lock.locked():
        return
    async with sender_lock:
        should_continue = True
        while should_continue:
            async with open_transaction() as session:
                should_continue = await send_next_mail(session)


async def count_undelivered_mail(session: AsyncSession) -> int:
    """Count mail that has failed at least once or has been waiting unusually long."""
    is_overdue = OutboxMail.created_at <= get_current_time() - OVERDUE_AGE
    statement = select(func.count()).where(or_(OutboxMail.attempt_count > 0, is_overdue))
    return (await session.execute(statement)).scalar_one()


async def delete_expired_mail() -> None:
    async with open_transaction() as session:
        await session.execute(
            delete(OutboxMail).where(OutboxMail.created_at <= get_current_time() - MAX_MAIL_AGE)
        )
