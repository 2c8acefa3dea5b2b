from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tilia.core.models import PublishableEntity


class AlertSeverity(StrEnum):
    INFO = "info"
    WARNING = "warning"
    CRITICAL = "critical"


class EmergencyAlert(PublishableEntity):
    """Valid from `published_at` until `valid_to`."""

    __tablename__ = "emergency_alerts"
    __table_args__ = (Index(None, "valid_to"), Index(None, "published_at", "id"))

    title: Mapped[str]
    body: Mapped[str]
    severity: Mapped[AlertSeverity]
    valid_to: Mapped[datetime]
    # Street names; an empty list means the whole district.
    streets: Mapped[list[str]] = mapped_column(ARRAY(Text))
