"""The alias table: every field that can be imported, with the column names that map to it.

Names are compared without case, diacritics, spaces and punctuation. An earlier alias wins, so
Czech ones come first: bilingual exports hold the original in the Czech column.
"""

import re
from dataclasses import dataclass
from functools import cached_property, lru_cache

from tilia.core.language import LocalizedText
from tilia.core.search import normalize_search_text

# A unit or a hint in brackets, and everything that is not a letter or a digit.
IGNORED_HEADER_PARTS = re.compile(r"\(.*?\)|\[.*?\]|[\W_]")
MAX_HEADER_LENGTH = 200


@lru_cache(maxsize=1024)
def normalize_header(header: str) -> str:
    return IGNORED_HEADER_PARTS.sub("", normalize_search_text(header[:MAX_HEADER_LENGTH]))


@dataclass(frozen=True)
class ImportField:
    # The write schema's name for the field, where it has one.
    name: str
    label_en: str
    label_cs: str
    aliases: str = ""

    @property
    def label(self) -> LocalizedText:
        return LocalizedText(en=self.label_en, cs=self.label_cs)

    @cached_property
    def headers(self) -> list[str]:
        """The normalised column names, best first."""
        names = [self.label_cs, *self.aliases.split(), self.name, self.label_en]
        return list(dict.fromkeys(map(normalize_header, names)))


# `OBJECTID`, `FID` and row numbers are absent: they change between exports.
KEY = ImportField(
    "key",
    "Source ID",
    "Identifikátor",
    "cislo_stanoviste id_stanoviste stanoviste_id stanoviste_ogc_fid station_number station_id"
    " key guid iri uuid global_id item_id id identifier",
)
NAME = ImportField(
    "name",
    "Name",
    "Název",
    "nazev_cs nazev_mista nazev_objektu nazev_stanoviste jmeno instituce stanoviste objekt"
    " name station_name place_name title misto lokalita",
)
TITLE = ImportField("title", "Title", "Název", "nazev_cs nazev_akce titulek nadpis akce title name")
DESCRIPTION = ImportField(
    "description", "Description", "Popis", "popis_cs popis_akce anotace perex description summary"
)
ADDRESS = ImportField(
    "address", "Address", "Adresa", "address street_address ulice_a_cislo ulice street"
)
HOURS = ImportField(
    "hours",
    "Opening hours",
    "Otevírací doba",
    "provozni_doba uredni_hodiny oteviraci_hodiny otevreno hodiny operating_hours office_hours",
)
PHONE = ImportField("phone", "Phone", "Telefon", "tel telefonni_cislo mobil telephone phone_number")
IMAGE_ALIASES = "obrazek foto fotografie image_url image img image_original_url photo picture"

LAT = ImportField(
    "lat",
    "Latitude",
    "Zeměpisná šířka",
    "lat latitude gps_lat gps_sirka gps_n sirka wgs84_lat souradnice_y y_jtsk jtsk_y point_y y",
)
LNG = ImportField(
    "lng",
    "Longitude",
    "Zeměpisná délka",
    "lng lon long longitude gps_lng gps_lon gps_delka gps_e delka wgs84_lon"
    " souradnice_x x_jtsk jtsk_x point_x x",
)
POSITION = ImportField(
    "position",
    "Coordinates in one column",
    "Souřadnice v jednom sloupci",
    "gps souradnice gps_souradnice souradnice_gps coordinates lat_lng wkt geometrie geometry geom",
)
POSITION_FIELDS = (LAT, LNG, POSITION)

PLACE_TYPE = ImportField("type", "Type", "Typ", "typ_mista druh kategorie type category layer")
WASTE_ALIASES = "komodita komodita_odpad_separovany druh_odpadu typ_odpadu odpad waste_type waste"
WASTE_TYPES = ImportField("waste_types", "Waste types", "Druhy odpadu", WASTE_ALIASES)
WASTE_DESCRIPTION = ImportField(
    "waste_description", "Accepted waste", "Přijímaný odpad", f"{WASTE_ALIASES} material"
)
ACCESS_NOTES = ImportField(
    "access_notes", "Accessibility", "Přístupnost", "bezbarierovost bezbarierovy_pristup"
)
PHOTO_URL = ImportField("photo_url", "Photo address", "Adresa fotografie", IMAGE_ALIASES)
CONTAINER_LOCATION = ImportField(
    "name",
    "Location",
    "Stanoviště",
    "lokalita misto_pristaveni misto umisteni nazev name location site ulice adresa street address",
)

START_DATE_ALIASES = (
    "datum_od od_data datum_zacatku datum_pristaveni datum_konani datum_cisteni datum termin"
    " date_from start_date date zacatek pristaveni start from od den day"
)
END_DATE_ALIASES = (
    "datum_do do_data datum_konce datum_odvozu date_to end_date konec odvoz end to do"
)
VALID_FROM = ImportField("valid_from", "Start date", "Datum od", f"valid_from {START_DATE_ALIASES}")
VALID_TO = ImportField("valid_to", "End date", "Datum do", f"valid_to {END_DATE_ALIASES}")
STARTS_AT = ImportField("starts_at", "Start date", "Datum od", f"starts_at {START_DATE_ALIASES}")
ENDS_AT = ImportField("ends_at", "End date", "Datum do", f"ends_at {END_DATE_ALIASES}")
DATE = ImportField("date", "Date", "Datum", START_DATE_ALIASES)
END_DATE = ImportField("end_date", "End date", "Datum do", "do_data date_to")
FROM_TIME = ImportField(
    "from_time",
    "Start time",
    "Čas od",
    "cas_pristaveni cas_zacatku from_time time_from start_time od zacatek pristaveni from start"
    " cas doba hodina time hours",
)
TO_TIME = ImportField(
    "to_time",
    "End time",
    "Čas do",
    "cas_odvozu cas_konce to_time time_to end_time do konec odvoz to end until",
)

STREET_ALIASES = "nazev_ulice ulice_nazev street street_name komunikace nazev name"
STREET_NAME = ImportField("name", "Street", "Ulice", STREET_ALIASES)
STREET = ImportField("street", "Street", "Ulice", f"{STREET_ALIASES} lokalita misto")
STREET_SECTION = ImportField("street_section", "Section", "Úsek", "usek_ulice cast_ulice")
STREETS = ImportField("streets", "Streets", "Ulice", f"seznam_ulic streets {STREET_ALIASES}")
AREA_NAME = ImportField("name", "Area", "Okrsek", "nazev_okrsku oblast obvod nazev area_name")
OFFICER_ROLE = ImportField(
    "officer_role", "Role", "Funkce", "straznik okrskar pozice officer_role role officer"
)

CATEGORY = ImportField("category", "Category", "Kategorie", "typ_akce typ druh category type")
VENUE_NAME = ImportField(
    "venue_name", "Venue", "Místo konání", "misto venue_name venue location place adresa address"
)
IS_ALL_DAY = ImportField("is_all_day", "All day", "Celodenní", "cely_den")
IS_CANCELLED = ImportField("is_cancelled", "Cancelled", "Zrušeno", "zrusena canceled")
IMAGE_URL = ImportField("image_url", "Image address", "Adresa obrázku", IMAGE_ALIASES)

DEPARTMENT_NAME = ImportField(
    "name", "Department", "Odbor", "nazev_odboru nazev oddeleni utvar department_name"
)
AGENDA = ImportField("agenda", "Agenda", "Agenda", "cinnost napln pusobnost popis description")
EMAIL = ImportField("email", "E-mail", "E-mail", "emailova_adresa mail email_address")
ROOM = ImportField("room", "Room", "Kancelář", "mistnost dvere cislo_dveri office")

TEMP_MIN = ImportField("temp_min", "Low", "Nejnižší teplota", "teplota_min min_teplota t_min min")
TEMP_MAX = ImportField("temp_max", "High", "Nejvyšší teplota", "teplota_max max_teplota t_max max")
SYMBOL = ImportField("symbol", "Conditions", "Počasí", "symbol ikona weather icon")
PRECIP_MM = ImportField("precip_mm", "Precipitation", "Srážky", "srazky_mm uhrn_srazek rain")

BODY = ImportField("body", "Text", "Text", "description")
PUBLISHED_AT = ImportField("published_at", "Published", "Zveřejněno", "pub_date")
NEWS_SOURCE = ImportField("source", "Publisher", "Vydavatel")
SOURCE_URL = ImportField("source_url", "Link", "Odkaz", "url")
POSTED_AT = ImportField("posted_at", "Posted", "Vyvěšení")
REMOVE_AT = ImportField("remove_at", "Removed", "Sejmutí", "relevantni_do")
DEPARTMENT = ImportField("department", "Department", "Odbor")
REFERENCE_NUMBER = ImportField("reference_number", "Reference number", "Číslo jednací")

DATE_FIELDS = (DATE, END_DATE, VALID_FROM, VALID_TO, STARTS_AT, ENDS_AT, FROM_TIME, TO_TIME)
