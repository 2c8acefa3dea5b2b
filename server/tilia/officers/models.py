from sqlalchemy import Column, ForeignKey, Table, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tilia.core.models import CZECH_COLLATION, Base, ContentEntity
from tilia.streets.models import Street

# A long street can run through several areas.
officer_area_streets = Table(
    "officer_area_streets",
    Base.metadata,
    Column("officer_area_id", ForeignKey("officer_areas.id", ondelete="CASCADE"), primary_key=True),
    Column("street_id", ForeignKey("streets.id"), primary_key=True, index=True),
)


class OfficerArea(ContentEntity):
    __tablename__ = "officer_areas"

    name: Mapped[str | None] = mapped_column(Text(collation=CZECH_COLLATION))
    officer_role: Mapped[str] = mapped_column(Text(collation=CZECH_COLLATION))
    phone: Mapped[str]
    hours: Mapped[str]

    streets: Mapped[list[Street]] = relationship(
        secondary=officer_area_streets, lazy="selectin", order_by=Street.name
    )
