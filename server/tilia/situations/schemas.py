from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tilia.core.clock import get_current_time
from tilia.core.schemas import (
    ApiModel,
    Instant,
    LongText,
    ShortText,
    Text,
    Title,
    VersionedRead,
    VersionedWrite,
)
from tilia.situations.models import SituationIcon

Step = Annotated[Text, Field(min_length=1, max_length=2000)]


class LifeSituationWrite(ApiModel):
    category: Annotated[Text, Field(min_length=1, max_length=80)]
    title: Title
    icon: SituationIcon = SituationIcon.OTHER
    summary: ShortText | None = None
    steps: list[Step] = Field(min_length=1, max_length=30)
    documents: list[Title] = Field(default=[], max_length=30)
    fees_text: LongText | None = None
    department_id: UUID | None = None
    is_draft: bool = False
    published_at: Instant = Field(default_factory=get_current_time)


class LifeSituationUpdate(LifeSituationWrite, VersionedWrite):
    pass


class LifeSituationRead(ApiModel):
    id: UUID
    category: str
    title: str
    icon: SituationIcon
    summary: str | None
    steps: list[str]
    documents: list[str]
    fees_text: str | None
    department_id: UUID | None


class AdminLifeSituationRead(LifeSituationRead, VersionedRead):
    is_draft: bool
    published_at: datetime
