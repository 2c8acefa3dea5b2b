from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from tilia.core.schemas import ApiModel, EmailAddress, Text
from tilia.suggestions.models import SuggestionStatus


class SuggestionWrite(ApiModel):
    text: Annotated[Text, Field(min_length=10, max_length=2000)]
    email: Annotated[EmailAddress, AfterValidator(str.lower)] | None = None


class SuggestionRead(ApiModel):
    id: UUID
    text: str
    email: str | None
    created_at: datetime


class AdminSuggestionRead(SuggestionRead):
    status: SuggestionStatus


class SuggestionStatusWrite(ApiModel):
    status: SuggestionStatus
