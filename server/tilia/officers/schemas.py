from typing import Annotated
from uuid import UUID

from pydantic import Field

from tilia.core.schemas import ApiModel, LongText, ShortText, Text, Title
from tilia.streets.schemas import StreetName, StreetNameRead

PhoneNumber = Annotated[Text, Field(max_length=30, pattern=r"^\+?[0-9(][0-9 ()-]*[0-9]$")]


class OfficerAreaWrite(ApiModel):
    name: ShortText | None = None
    streets: Annotated[list[StreetName], Field(min_length=1, max_length=1000)]
    officer_role: Title
    phone: PhoneNumber
    hours: LongText = ""


class OfficerAreaRead(ApiModel):
    id: UUID
    name: str | None
    streets: list[StreetNameRead]
    officer_role: str
    phone: str
    hours: str
