import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tilia.core.models import ContentEntity
from tilia.streets.models import Street


class CleaningSlot(ContentEntity):
    """One cleaning of a street or its section. The date and times are the district's."""

    __tablename__ = "cleaning_slots"
    __table_args__ = (Index(None, "date", "id"), Index(None, "street_id", "date"))

    street_id: Mapped[UUID] = mapped_column(ForeignKey("streets.id"))
    street_section: Mapped[str | None]
    date: Mapped[datetime.date]
    from_time: Mapped[datetime.time | None]
    to_time: Mapped[datetime.time | None]

    street: Mapped[Street] = relationship(lazy="selectin")
