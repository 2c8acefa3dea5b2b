from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tilia.core.models import Entity, MediaReference


class Document(Entity):
    """A stored PDF. It is public only while a visible notice or magazine issue uses it."""

    __tablename__ = "documents"

    file_path: Mapped[str] = mapped_column(MediaReference, unique=True)
    byte_count: Mapped[int]
    page_count: Mapped[int]
    has_text: Mapped[bool]
    # One entry a page, empty for a page without text.
    page_texts: Mapped[list[str]] = mapped_column(ARRAY(Text), deferred=True)
