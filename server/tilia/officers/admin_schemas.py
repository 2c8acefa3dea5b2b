from tilia.core.schemas import VersionedRead, VersionedWrite
from tilia.officers.schemas import OfficerAreaRead, OfficerAreaWrite


class OfficerAreaUpdate(OfficerAreaWrite, VersionedWrite):
    pass


class AdminOfficerAreaRead(OfficerAreaRead, VersionedRead):
    pass
