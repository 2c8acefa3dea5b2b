from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from tilia.core.language import Language
from tilia.core.schemas import (
    ApiModel,
    EmailAddress,
    ShortText,
    Title,
    VersionedRead,
    VersionedWrite,
)
from tilia.staff.models import StaffRole

StaffEmail = Annotated[EmailAddress, AfterValidator(str.lower)]
# Not built on `Text`, which strips white space. A password never reaches the database.
Password = Annotated[str, Field(min_length=1, max_length=200)]
NewPassword = Annotated[str, Field(min_length=12, max_length=200)]


class Credentials(ApiModel):
    email: StaffEmail
    password: Password


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class PasswordResetRequest(ApiModel):
    email: StaffEmail


class PasswordReset(ApiModel):
    token: ShortText
    new_password: NewPassword


class StaffMemberWrite(ApiModel):
    name: Title
    email: StaffEmail
    role: StaffRole
    language: Language = Language.CS
    is_active: bool = True


class StaffMemberUpdate(StaffMemberWrite, VersionedWrite):
    pass


class StaffMemberRead(VersionedRead):
    id: UUID
    name: str
    email: str
    role: StaffRole
    language: Language
    is_active: bool
    has_password: bool
