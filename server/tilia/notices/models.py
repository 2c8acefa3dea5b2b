from datetime import date, datetime
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    and_,
    or_,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tilia.core.models import Entity, PublicContent, PublishableEntity
from tilia.core.search import declare_search_index, declare_search_text
from tilia.departments.models import Department
from tilia.district.expressions import build_current_date
from tilia.documents.models import Document


class NoticeAttachment(PublicContent, Entity):
    """An uploaded PDF, or a link. A link to a PDF gains a `document` once it has been fetched."""

    __tablename__ = "notice_attachments"
    __table_args__ = (
        CheckConstraint("document_id IS NOT NULL OR source_url IS NOT NULL", name="has_content"),
    )

    notice_id: Mapped[UUID] = mapped_column(
        ForeignKey("notices.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int]
    name: Mapped[str]
    document_id: Mapped[UUID | None] = mapped_column(ForeignKey(Document.id), index=True)
    source_url: Mapped[str | None]
    # When the worker should fetch `source_url`; NULL when there is nothing left to fetch.
    next_fetch_at: Mapped[datetime | None] = mapped_column(index=True)
    fetch_attempt_count: Mapped[int] = mapped_column(default=0)

    document: Mapped[Document | None] = relationship(lazy="joined")

    @property
    def url(self) -> str | None:
        return self.document.file_path if self.document else self.source_url


class Notice(PublishableEntity):
    __tablename__ = "notices"
    __table_args__ = (
        CheckConstraint("remove_at >= posted_at", name="date_order"),
        declare_search_index(),
    )

    title: Mapped[str]
    reference_number: Mapped[str | None]
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey(Department.id), index=True)
    posted_at: Mapped[date] = mapped_column(index=True)
    remove_at: Mapped[date | None] = mapped_column(index=True)
    source_url: Mapped[str | None]
    search_text: Mapped[str] = declare_search_text("title", "reference_number")

    attachments: Mapped[list[NoticeAttachment]] = relationship(
        lazy="selectin",
        cascade="all, delete-orphan",
        passive_deletes=True,
        order_by=NoticeAttachment.position,
    )

    @property
    def pdf_url(self) -> str | None:
        return next((item.url for item in self.attachments if item.document), None)

    @classmethod
    def build_published_filter(cls) -> ColumnElement[bool]:
        """A notice is visible from its `posted_at` day through the whole of its `remove_at` day."""
        today = build_current_date()
        return and_(
            super().build_published_filter(),
            cls.posted_at <= today,
            or_(cls.remove_at.is_(None), cls.remove_at >= today),
        )
