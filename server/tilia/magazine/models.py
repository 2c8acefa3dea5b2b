from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, UniqueConstraint, and_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tilia.core.clock import get_current_time
from tilia.core.models import ContentEntity, MediaReference
from tilia.documents.models import Document


class MagazineIssue(ContentEntity):
    """Not a `PublishableEntity`: no notification topic covers the magazine."""

    __tablename__ = "magazine_issues"
    __table_args__ = (UniqueConstraint("year", "number"),)

    year: Mapped[int]
    number: Mapped[int]
    title: Mapped[str | None]
    document_id: Mapped[UUID] = mapped_column(ForeignKey(Document.id), index=True)
    cover_url: Mapped[str] = mapped_column(MediaReference)
    is_draft: Mapped[bool]
    published_at: Mapped[datetime]

    document: Mapped[Document] = relationship(lazy="joined", innerjoin=True)

    @property
    def pdf_url(self) -> str:
        return self.document.file_path

    @classmethod
    def build_published_filter(cls) -> ColumnElement[bool]:
        return and_(~cls.is_draft, cls.published_at <= get_current_time())
