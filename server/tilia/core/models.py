"""Base classes and column types of all tables."""

from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Enum,
    MetaData,
    Text,
    TypeDecorator,
    and_,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, declared_attr, mapped_column

from tilia.core.clock import get_current_time

CZECH_COLLATION = "cs-CZ-x-icu"


class MediaReference(TypeDecorator[str]):
    """A `/media/…` path or an external URL. Clean-up keeps every file that such a column names."""

    impl = Text
    cache_ok = True


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Entity(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )


class VersionedEntity(Entity):
    """A row that staff edit. Each update increments `version`, which detects concurrent edits."""

    __abstract__ = True

    version: Mapped[int] = mapped_column()

    @declared_attr.directive
    @classmethod
    def __mapper_args__(cls) -> dict[str, Any]:
        return {"version_id_col": cls.__table__.c.version}


class PublicContent:
    """Marks a model whose writes clear the response cache of every API process."""


class ContentEntity(PublicContent, VersionedEntity):
    __abstract__ = True


class PublishableEntity(ContentEntity):
    """Content that can be a draft or scheduled."""

    __abstract__ = True

    is_draft: Mapped[bool]
    published_at: Mapped[datetime]
    notify_residents: Mapped[bool]

    @classmethod
    def build_published_filter(cls) -> ColumnElement[bool]:
        return and_(~cls.is_draft, cls.published_at <= get_current_time())


class DeviceEntity(Entity):
    """A row that a device created. Declare `UniqueConstraint("install_hash", "idempotency_key")`.

    `install_hash` is NULL when staff created the row or its author erased their data.
    """

    __abstract__ = True

    install_hash: Mapped[str | None]
    idempotency_key: Mapped[str | None]
