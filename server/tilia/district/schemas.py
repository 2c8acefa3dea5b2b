from typing import Annotated
from zoneinfo import available_timezones

import holidays
from pydantic import AfterValidator

from tilia.core.errors import FieldError
from tilia.core.language import Language, LocalizedText
from tilia.core.schemas import (
    ApiModel,
    EmailAddress,
    Latitude,
    Longitude,
    ShortText,
    Title,
    WebUrl,
)

DEFAULT_TIME_ZONE = "Europe/Prague"


def check_time_zone(time_zone: str) -> str:
    if time_zone not in available_timezones():
        raise FieldError(
            f"time_zone {time_zone!r} is not an IANA name",
            LocalizedText(en="Choose a time zone from the list.", cs="Vyberte pásmo ze seznamu."),
        )
    return time_zone


def check_holiday_country(country_code: str) -> str:
    if country_code not in holidays.list_supported_countries():
        raise FieldError(
            f"holiday_country {country_code!r} has no holiday calendar",
            LocalizedText(en="Enter a country code such as CZ.", cs="Zadejte kód země, např. CZ."),
        )
    return country_code


class DistrictWrite(ApiModel):
    name: Title | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    time_zone: Annotated[ShortText, AfterValidator(check_time_zone)] = DEFAULT_TIME_ZONE
    holiday_country: Annotated[ShortText, AfterValidator(check_holiday_country)] = "CZ"
    office_email: EmailAddress | None = None
    office_language: Language = Language.CS
    tile_url: WebUrl | None = None
    tile_attribution: ShortText | None = None


class DistrictRead(ApiModel):
    """A null field has not been set yet; the app then uses its bundled value."""

    name: str | None
    lat: float | None
    lng: float | None
    time_zone: str
    office_email: str | None
