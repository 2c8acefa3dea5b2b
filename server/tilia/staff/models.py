from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tilia.core.language import Language
from tilia.core.models import Base, VersionedEntity


class StaffRole(StrEnum):
    EDITOR = "editor"
    CLERK = "clerk"
    ADMINISTRATOR = "administrator"


class StaffMember(VersionedEntity):
    """An account is deactivated, never deleted, so the audit log keeps its author."""

    __tablename__ = "staff_members"

    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    role: Mapped[StaffRole]
    language: Mapped[Language]
    is_active: Mapped[bool] = mapped_column(default=True)
    # NULL until the invitation is accepted.
    password_hash: Mapped[str | None]

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class StaffToken(Base):
    """A secret that expires. Only its SHA-256 is stored."""

    __abstract__ = True

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(ForeignKey(StaffMember.id), index=True)
    expires_at: Mapped[datetime]


class StaffSession(StaffToken):
    __tablename__ = "staff_sessions"


class PasswordToken(StaffToken):
    """The secret of an invitation or a password reset link."""

    __tablename__ = "password_tokens"


class BrowserToken(StaffToken):
    """Marks a browser in which the account has signed in. It grants no access."""

    __tablename__ = "browser_tokens"
