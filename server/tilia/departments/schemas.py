from uuid import UUID

from pydantic import field_validator

from tilia.core.schemas import (
    ApiModel,
    LongText,
    ShortText,
    Title,
    VersionedRead,
    VersionedWrite,
    normalize_email_address,
)


class DepartmentWrite(ApiModel):
    """An empty string means that the department publishes no such detail."""

    name: Title
    agenda: LongText = ""
    phone: ShortText = ""
    email: ShortText = ""
    room: ShortText = ""
    hours: LongText = ""

    @field_validator("email")
    @classmethod
    def normalize_email(cls, email: str) -> str:
        return normalize_email_address(email) if email else ""


class DepartmentUpdate(DepartmentWrite, VersionedWrite):
    pass


class DepartmentRead(ApiModel):
    id: UUID
    name: str
    agenda: str
    phone: str
    email: str
    room: str
    hours: str


class AdminDepartmentRead(DepartmentRead, VersionedRead):
    pass
