from enum import StrEnum

from tilia.cleaning.schemas import CleaningSlotRead, CleaningSlotWrite
from tilia.core.schemas import VersionedRead, VersionedWrite


class CleaningPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class CleaningSlotUpdate(CleaningSlotWrite, VersionedWrite):
    pass


class AdminCleaningSlotRead(CleaningSlotRead, VersionedRead):
    pass
