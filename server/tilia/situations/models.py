from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tilia.core.models import CZECH_COLLATION, ContentEntity
from tilia.departments.models import Department


class SituationIcon(StrEnum):
    IDENTITY = "identity"
    HOUSING = "housing"
    FAMILY = "family"
    TRANSPORT = "transport"
    ANIMALS = "animals"
    CARE = "care"
    BUSINESS = "business"
    ENVIRONMENT = "environment"
    OTHER = "other"


class LifeSituation(ContentEntity):
    __tablename__ = "life_situations"

    category: Mapped[str] = mapped_column(Text(collation=CZECH_COLLATION))
    title: Mapped[str] = mapped_column(Text(collation=CZECH_COLLATION))
    icon: Mapped[SituationIcon]
    summary: Mapped[str | None]
    steps: Mapped[list[str]] = mapped_column(ARRAY(Text))
    documents: Mapped[list[str]] = mapped_column(ARRAY(Text))
    fees_text: Mapped[str | None]
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey(Department.id), index=True)
    is_draft: Mapped[bool]
    published_at: Mapped[datetime]
