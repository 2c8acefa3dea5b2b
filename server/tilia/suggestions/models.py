from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tilia.core.models import DeviceEntity
from tilia.core.search import declare_search_index, declare_search_text


class SuggestionStatus(StrEnum):
    NEW = "new"
    HANDLED = "handled"


class Suggestion(DeviceEntity):
    __tablename__ = "suggestions"
    __table_args__ = (
        UniqueConstraint("install_hash", "idempotency_key"),
        Index(None, "created_at", "id"),
        declare_search_index(),
    )

    text: Mapped[str]
    # Lower case, like every stored contact, so that a request for erasure finds it.
    email: Mapped[str | None] = mapped_column(index=True)
    status: Mapped[SuggestionStatus] = mapped_column(default=SuggestionStatus.NEW)
    search_text: Mapped[str] = declare_search_text("text", "email")
