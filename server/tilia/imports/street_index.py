"""Finds the district's streets in free text, and places a description on them."""

import re
from collections import defaultdict
from collections.abc import Iterable
from difflib import get_close_matches
from itertools import islice

import shapely
from shapely.geometry import shape
from shapely.ops import nearest_points

from tilia.core.language import LocalizedText
from tilia.imports.errors import CellError
from tilia.imports.values.coordinates import Position, get_representative_position
from tilia.streets.geometry import measure_distances_meters
from tilia.streets.models import Street
from tilia.streets.names import normalize_street_name
from tilia.streets.service import match_street

MAX_NAME_WORD_COUNT = 8
MAX_NAME_LENGTH = 100
# Each search compares the name with every street, and a wrong file has thousands of unknown ones.
MAX_SUGGESTION_SEARCH_COUNT = 200
# Address points stand back from the junction. Streets further apart than this do not cross.
MAX_CROSSING_GAP_METERS = 300
# "Školní náměstí" is not a section of Školní.
STREET_TYPE_WORDS = {"namesti", "nabrezi", "trida", "alej", "sidliste"}

WORD = re.compile(r"\w+")
STREET_PREFIX = re.compile(r"\s*(ul\.|ulice\b|roh\b( ulic\b)?|křižovatka\b( ulic\b)?)", re.I)
CROSSING_SEPARATOR = re.compile(r"\s[xX]\s|×|(?<!\d)/")

NO_STREETS = LocalizedText(
    en="“{name}” matches no street, because the district has none yet. Import the streets first.",
    cs="„{name}“ neodpovídá žádné ulici, protože zatím žádné nejsou. Nejprve importujte ulice.",
)
UNKNOWN_STREET = LocalizedText(
    en="“{name}” matches no street of the district.", cs="„{name}“ neodpovídá žádné známé ulici."
)
MISSPELLED_STREET = LocalizedText(
    en="“{name}” matches no street of the district. The closest are: {candidates}.",
    cs="„{name}“ neodpovídá žádné známé ulici. Nejbližší jsou: {candidates}.",
)
STREET_WITHOUT_GEOMETRY = LocalizedText(
    en="The street {name} has no position. Import its lines or address points, or add coordinates.",
    cs="Ulice {name} nemá polohu. Importujte její průběh či adresní body, nebo doplňte souřadnice.",
)


def locate_crossing(street: Street, other_street: Street) -> Position:
    first, second = nearest_points(shape(street.geometry), shape(other_street.geometry))
    [gap_meters] = measure_distances_meters([first.__geo_interface__], second.y, second.x)
    is_crossing = gap_meters <= MAX_CROSSING_GAP_METERS
    return get_representative_position(
        shapely.MultiPoint([first, second]).centroid if is_crossing else first
    )


def locate_midpoint(street: Street) -> Position:
    geometry = shape(street.geometry)
    return get_representative_position(nearest_points(geometry, geometry.centroid)[0])


class StreetIndex:
    def __init__(self, streets: Iterable[Street]) -> None:
        self._streets_by_name: dict[str, list[Street]] = defaultdict(list)
        for street in streets:
            self._streets_by_name[street.normalized_name].append(street)
        self._positions_by_text: dict[str, Position] = {}
        self._candidates_by_name: dict[str, list[str]] = {}

    def find_street(self, name: str) -> Street | None:
        return match_street(self._streets_by_name.get(normalize_street_name(name), []), name)

    def find_leading_street(self, text: str) -> tuple[Street, str] | None:
        """Return the longest street name that `text` starts with, and the text after it."""
        for word in reversed(list(islice(WORD.finditer(text), MAX_NAME_WORD_COUNT))):
            if street := self.find_street(text[: word.end()]):
                rest = text[word.end() :]
                next_word = normalize_street_name(rest).partition(" ")[0]
                is_other_street = rest[1:2].isalpha() and next_word in STREET_TYPE_WORDS
                return None if is_other_street else (street, rest)
        prefix = STREET_PREFIX.match(text)
        if prefix and not STREET_PREFIX.match(text, prefix.end()):
            return self.find_leading_street(text[prefix.end() :])
        return None

    def resolve_street(self, name: str) -> Street:
        street, rest = self.resolve_leading_street(name)
        if WORD.search(rest):
            raise self.create_unknown_street_error(name)
        return street

    def resolve_leading_street(self, text: str) -> tuple[Street, str]:
        if result := self.find_leading_street(text):
            return result
        raise self.create_unknown_street_error(text)

    def locate_description(self, text: str) -> Position:
        """Place `Quarter: A x B - by the school` at the crossing, or on the one street it names."""
        if text not in self._positions_by_text:
            streets = self.list_named_streets(text.partition(":")[2]) or self.list_named_streets(
                text
            )
            if not streets:
                raise self.create_unknown_street_error(text)
            match [street for street in streets if street.geometry]:
                case []:
                    raise CellError(STREET_WITHOUT_GEOMETRY, name=streets[0].name)
                case [street]:
                    self._positions_by_text[text] = locate_midpoint(street)
                case [street, other_street, *_]:
                    self._positions_by_text[text] = locate_crossing(street, other_street)
        return self._positions_by_text[text]

    def list_named_streets(self, text: str) -> list[Street]:
        results = map(self.find_leading_street, CROSSING_SEPARATOR.split(text, maxsplit=2))
        return list(dict.fromkeys(result[0] for result in results if result))

    def list_closest_names(self, text: str) -> list[str]:
        leading_text = re.split(r"[,(]| [-–x] ", text.rpartition(":")[2])[0]
        name = normalize_street_name(leading_text[:MAX_NAME_LENGTH])
        can_search = len(self._candidates_by_name) < MAX_SUGGESTION_SEARCH_COUNT
        if name not in self._candidates_by_name and can_search:
            self._candidates_by_name[name] = [
                street.name
                for match in get_close_matches(name, self._streets_by_name, cutoff=0.5)
                for street in self._streets_by_name[match]
            ]
        return self._candidates_by_name.get(name, [])

    def create_unknown_street_error(self, text: str) -> CellError:
        if not self._streets_by_name:
            return CellError(NO_STREETS, name=text)
        if candidates := self.list_closest_names(text):
            return CellError(MISSPELLED_STREET, name=text, candidates=", ".join(candidates))
        return CellError(UNKNOWN_STREET, name=text)
