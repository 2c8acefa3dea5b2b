from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from tilia.alerts.models import AlertSeverity
from tilia.core.errors import FieldError
from tilia.core.language import LocalizedText
from tilia.core.schemas import (
    ApiModel,
    Instant,
    PublishableRead,
    PublishableWrite,
    Text,
    Title,
    VersionedWrite,
)


class AlertWrite(PublishableWrite):
    title: Title
    body: Annotated[Text, Field(min_length=1, max_length=5000)]
    severity: AlertSeverity = AlertSeverity.WARNING
    valid_to: Instant
    streets: list[Title] = Field(default=[], max_length=500)
    notify_residents: bool = True

    @field_validator("valid_to")
    @classmethod
    def check_validity_period(cls, valid_to: datetime, info: ValidationInfo) -> datetime:
        published_at = info.data.get("published_at")
        if published_at and valid_to <= published_at:
            raise FieldError(
                "valid_to must be later than published_at",
                LocalizedText(
                    en="The alert must end after it is published.",
                    cs="Výstraha musí končit později, než bude zveřejněna.",
                ),
            )
        return valid_to


class AlertUpdate(AlertWrite, VersionedWrite):
    pass


class AlertRead(ApiModel):
    id: UUID
    title: str
    body: str
    severity: AlertSeverity
    published_at: datetime
    valid_to: datetime
    streets: list[str]


class AdminAlertRead(AlertRead, PublishableRead):
    pass
