from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tilia.core.models import Base, Entity, VersionedEntity


class KindName(StrEnum):
    STREETS = "streets"
    PLACES = "places"
    CONTAINERS = "containers"
    CLEANING = "cleaning"
    EVENTS = "events"
    OFFICERS = "officers"
    DEPARTMENTS = "departments"
    WEATHER = "weather"
    NOTICES = "notices"
    NEWS = "news"


class RecordOrigin(Base):
    """Links a record of any importable table to a source that holds it.

    It has no foreign key and outlives the record, so that an import does not bring back what
    staff deleted.
    """

    __tablename__ = "record_origins"

    kind: Mapped[KindName] = mapped_column(primary_key=True)
    source: Mapped[str] = mapped_column(primary_key=True)
    entity_id: Mapped[UUID] = mapped_column(primary_key=True)
    source_key: Mapped[str | None]
    natural_key: Mapped[str]
    # The record's version after this source last wrote it, or 0. A later one is a staff edit.
    imported_version: Mapped[int]


class ImportUpload(Base):
    """A file between the wizard's steps. The database holds it, since it must stay private."""

    __tablename__ = "import_uploads"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
    kind: Mapped[KindName]
    file_name: Mapped[str]
    content: Mapped[bytes]


class ImportRun(Entity):
    """A completed import of a file: the history, and the memory of mappings."""

    __tablename__ = "import_runs"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "kind", "columns_hash"))

    kind: Mapped[KindName]
    file_name: Mapped[str]
    source: Mapped[str]
    # NULL for the command line.
    staff_name: Mapped[str | None]
    columns_hash: Mapped[str]
    options: Mapped[dict[str, Any]] = mapped_column(JSONB)
    summary: Mapped[dict[str, Any]] = mapped_column(JSONB)


class FeedStatus(Base):
    """What polling writes. In `Feed` it would increment the version under an open form."""

    __tablename__ = "feed_statuses"

    feed_id: Mapped[UUID] = mapped_column(
        ForeignKey("feeds.id", ondelete="CASCADE"), primary_key=True
    )
    next_poll_at: Mapped[datetime]
    last_polled_at: Mapped[datetime | None]
    last_success_at: Mapped[datetime | None]
    # In the office's language; NULL after a successful poll.
    last_error: Mapped[str | None]
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]
    summary: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))


class Feed(VersionedEntity):
    __tablename__ = "feeds"
    __table_args__ = (UniqueConstraint("kind", "url"),)

    kind: Mapped[KindName]
    url: Mapped[str]
    is_enabled: Mapped[bool]

    status: Mapped[FeedStatus] = relationship(
        lazy="selectin", cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def source(self) -> str:
        """The ID, since the records stay this feed's when its address changes."""
        return f"feed:{self.id}"
