"""The base of all request and response schemas, and validated field types."""

from datetime import UTC, date, datetime
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from tilia.core.clock import get_current_time
from tilia.core.errors import FieldError
from tilia.core.html import sanitize_html
from tilia.core.language import LocalizedText

MIN_YEAR = 1900
MAX_YEAR = 2200


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, allow_inf_nan=False
    )


def check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise FieldError(
            f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}",
            LocalizedText(en="Check the year.", cs="Zkontrolujte rok."),
        )
    return value


def normalize_email_address(value: str) -> str:
    try:
        return validate_email(value, check_deliverability=False, allow_smtputf8=False).normalized
    except EmailNotValidError as error:
        raise FieldError(
            "value is not an e-mail address",
            LocalizedText(en="Check the e-mail address.", cs="Zkontrolujte e-mailovou adresu."),
        ) from error


# Every string input, query parameters included, is built on `Text`: PostgreSQL cannot store NUL.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Title = Annotated[Text, Field(min_length=1, max_length=300)]
ShortText = Annotated[Text, Field(max_length=300)]
LongText = Annotated[Text, Field(max_length=10_000)]
Html = Annotated[Text, Field(max_length=200_000), AfterValidator(sanitize_html)]
EmailAddress = Annotated[Text, Field(max_length=254), AfterValidator(normalize_email_address)]
WebUrl = Annotated[Text, Field(max_length=2000, pattern=r"^https?://[^\s\x00]+$")]

Day = Annotated[date, AfterValidator(check_year)]
Instant = Annotated[
    AwareDatetime, AfterValidator(check_year), AfterValidator(lambda value: value.astimezone(UTC))
]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]


class PublishableWrite(ApiModel):
    is_draft: bool = False
    published_at: Instant = Field(default_factory=get_current_time)
    notify_residents: bool = False


class VersionedWrite(ApiModel):
    """Added to a write schema for updates: the version that the editor started from."""

    version: int


class VersionedRead(ApiModel):
    version: int
    updated_at: datetime


class PublishableRead(VersionedRead):
    is_draft: bool
    published_at: datetime
    notify_residents: bool
