from tilia.core.schemas import VersionedRead, VersionedWrite
from tilia.streets.schemas import StreetRead, StreetWrite


class StreetUpdate(StreetWrite, VersionedWrite):
    pass


class AdminStreetRead(StreetRead, VersionedRead):
    pass
