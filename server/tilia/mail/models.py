from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tilia.core.models import Entity


class OutboxAttachment(Entity):
    __tablename__ = "outbox_attachments"

    mail_id: Mapped[UUID] = mapped_column(
        ForeignKey("outbox_mails.id", ondelete="CASCADE"), index=True
    )
    file_name: Mapped[str]
    media_type: Mapped[str]
    content: Mapped[bytes]


class OutboxMail(Entity):
    """A mail that is not delivered yet. Delivery deletes the row: it holds personal data."""

    __tablename__ = "outbox_mails"

    recipient: Mapped[str] = mapped_column(index=True)
    # The appointment or suggestion that the mail is about. Erasing it deletes the mail.
    record_id: Mapped[UUID | None]
    reply_to: Mapped[str | None]
    subject: Mapped[str]
    text: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # NULL after the SMTP server has refused the mail permanently.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)

    attachments: Mapped[list[OutboxAttachment]] = relationship(
        lazy="selectin", cascade="all, delete-orphan", passive_deletes=True
    )
