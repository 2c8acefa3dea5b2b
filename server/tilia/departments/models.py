from sqlalchemy.orm import Mapped

from tilia.core.models import ContentEntity


class Department(ContentEntity):
    __tablename__ = "departments"

    name: Mapped[str]
    agenda: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str]
    room: Mapped[str]
    hours: Mapped[str]
