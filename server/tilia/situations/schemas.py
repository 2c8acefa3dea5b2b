from typing import Annotated
from uuid import UUID

from pydantic import Field

from tilia.core.schemas import (
    ApiModel,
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
