import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, ValidationInfo, field_validator

from tilia.core.errors import FieldError
from tilia.core.language import LocalizedText
from tilia.core.schemas import ApiModel, Day, ShortText
from tilia.core.validation import END_BEFORE_START
from tilia.streets.schemas import StreetName, StreetNameRead


def check_local_time(value: datetime.time) -> datetime.time:
    if value.tzinfo is not None:
        raise FieldError(
            "time must not have a UTC offset",
            LocalizedText(en="Enter a time such as 8:00.", cs="Zadejte čas, např. 8:00."),
        )
    return value.replace(second=0, microsecond=0)


LocalTime = Annotated[datetime.time, AfterValidator(check_local_time)]


class CleaningSlotWrite(ApiModel):
    street: StreetName
    street_section: ShortText | None = None
    date: Day
    from_time: LocalTime | None = None
    to_time: LocalTime | None = None

    @field_validator("to_time")
    @classmethod
    def check_time_order(
        cls, to_time: datetime.time | None, info: ValidationInfo
    ) -> datetime.time | None:
        from_time = info.data.get("from_time")
        if from_time is not None and to_time is not None and to_time <= from_time:
            raise FieldError(
                f"to_time {to_time} must be after from_time {from_time}",
                END_BEFORE_START,
            )
        return to_time


class CleaningSlotRead(ApiModel):
    id: UUID
    street: StreetNameRead
    street_section: str | None
    date: datetime.date
    from_time: datetime.time | None
    to_time: datetime.time | None
