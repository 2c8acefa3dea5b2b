from tilia.core.language import Language
from tilia.core.schemas import VersionedRead, VersionedWrite
from tilia.district.schemas import DistrictRead, DistrictWrite


class DistrictUpdate(DistrictWrite, VersionedWrite):
    pass


class AdminDistrictRead(DistrictRead, VersionedRead):
    holiday_country: str
    office_language: Language
    tile_url: str | None
    tile_attribution: str | None
