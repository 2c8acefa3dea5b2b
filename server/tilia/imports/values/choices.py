"""Words that stand for a yes or no, or for a member of an enum."""

import re
from collections.abc import Mapping, Sequence
from functools import lru_cache
from typing import Generic, TypeVar

from tilia.core.language import LocalizedText
from tilia.core.search import normalize_search_text
from tilia.events.models import EventCategory
from tilia.imports.errors import CellError
from tilia.imports.fields import normalize_header
from tilia.news.models import NewsSource
from tilia.places.models import PlaceType, WasteType
from tilia.weather.models import WeatherSymbol

ChoiceT = TypeVar("ChoiceT")

UNKNOWN_CHOICE = LocalizedText(
    en="“{value}” is not one of: {choices}.", cs="„{value}“ není žádná z možností: {choices}."
)
LIST_SEPARATOR = re.compile(r"[,;|\n]")

# Each pattern is searched for in one item of a list. Plain "glass" matches neither colour.
WASTE_PATTERNS = {
    WasteType.PLASTIC: re.compile(r"\bplast|\bpet\b"),
    WasteType.PAPER: re.compile(r"\bpap[ie]r"),
    WasteType.ELECTRO: re.compile(r"\bele[ck]tr|\be-?waste"),
    WasteType.GLASS_CLEAR: re.compile(r"^(?=.*(sklo|glass)).*(bil[ey]|cir[ey]|clear|white)"),
    WasteType.GLASS_COLOURED: re.compile(r"^(?=.*(sklo|glass)).*(barevn|zelen|colou?r|green)"),
}
NEGATED_WASTE = re.compile(r"\b(bez|krome|mimo|no|not|except|without)\b.*")


class Choices(Generic[ChoiceT]):
    """Accepts each value's own name and its space-separated synonyms."""

    def __init__(self, synonyms_by_value: Mapping[ChoiceT, str]) -> None:
        self.names = [str(value).lower() for value in synonyms_by_value]
        self.values_by_word = {
            normalize_header(word): value
            for value, synonyms in synonyms_by_value.items()
            for word in (str(value), *synonyms.split())
        }

    def parse_choice(self, text: str) -> ChoiceT:
        try:
            return self.values_by_word[normalize_header(text)]
        except KeyError:
            raise CellError(UNKNOWN_CHOICE, value=text, choices=", ".join(self.names)) from None


BOOLEANS = Choices({True: "1 ano a yes y x pravda", False: "0 ne n no nepravda"})
PLACE_TYPES = Choices(
    {
        PlaceType.SPORT: "sportoviste sports sports_facility",
        PlaceType.PLAYGROUND: "detske_hriste",
        PlaceType.BARRIER_FREE: "bezbarierove bezbarierove_misto bezbarierovy_pristup",
        PlaceType.WASTE_YARD: "sberny_dvur",
        PlaceType.COLLECTION_POINT: "trideny_odpad sberne_misto separovany_odpad",
        PlaceType.INTERESTING: "zajimavost zajimave_misto interesting_place",
    }
)
EVENT_CATEGORIES = Choices(
    {
        EventCategory.CULTURE: "kultura kulturni cultural",
        EventCategory.SPORT: "sportovni sports",
        EventCategory.SOCIAL: "spolecenska spolecenske spolecnost komunita",
    }
)
NEWS_SOURCES = Choices(
    {
        NewsSource.DISTRICT: "mestska_cast urad",
        NewsSource.ORGANISATION: "organizace organization",
        NewsSource.OTHER: "ostatni",
    }
)
WEATHER_SYMBOLS = Choices(
    {
        WeatherSymbol.CLEAR: "jasno skoro_jasno slunecno sunny",
        WeatherSymbol.PARTLY_CLOUDY: "polojasno",
        WeatherSymbol.CLOUDY: "oblacno zatazeno overcast",
        WeatherSymbol.FOG: "mlha",
        WeatherSymbol.SHOWERS: "prehanky",
        WeatherSymbol.RAIN: "dest",
        WeatherSymbol.THUNDERSTORM: "bourka bourky",
        WeatherSymbol.SLEET: "dest_se_snehem",
        WeatherSymbol.SNOW: "snih snezeni",
    }
)


def split_list(text: str) -> list[str]:
    return list(filter(None, map(str.strip, LIST_SEPARATOR.split(text))))


@lru_cache(maxsize=256)
def parse_waste_list(text: str) -> tuple[Sequence[WasteType], Sequence[str]]:
    """Return the sorted-waste types in `text`, and the items that are none of them."""
    waste_types = []
    other_items = []
    for item in split_list(text):
        words = NEGATED_WASTE.sub("", normalize_search_text(item))
        matches = [name for name, pattern in WASTE_PATTERNS.items() if pattern.search(words)]
        waste_types += matches
        if not matches:
            other_items.append(item)
    return waste_types, other_items
