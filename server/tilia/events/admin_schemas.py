from enum import StrEnum

from tilia.core.schemas import Day, PublishableRead, VersionedWrite
from tilia.events.schemas import EventRead, EventWrite


class EventPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class EventCreate(EventWrite):
    """With `repeat_until`, one independent event a week is created through that day."""

    repeat_until: Day | None = None


class EventUpdate(EventWrite, VersionedWrite):
    pass


class AdminEventRead(EventRead, PublishableRead):
    pass
