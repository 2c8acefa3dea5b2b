from tilia.imports.kinds.base import AnyImportKind
from tilia.imports.kinds.cleaning import CleaningKind
from tilia.imports.kinds.departments import DepartmentsKind
from tilia.imports.kinds.events import EventsKind
from tilia.imports.kinds.news import NewsKind
from tilia.imports.kinds.notices import NoticesKind
from tilia.imports.kinds.officers import OfficersKind
from tilia.imports.kinds.places import ContainersKind, PlacesKind
from tilia.imports.kinds.streets import StreetsKind
from tilia.imports.kinds.weather import WeatherKind

# Streets come first: containers, cleaning and officers refer to them.
KINDS: list[AnyImportKind] = [
    *(StreetsKind(), PlacesKind(), ContainersKind(), CleaningKind(), OfficersKind()),
    *(DepartmentsKind(), EventsKind(), NewsKind(), NoticesKind(), WeatherKind()),
]
KINDS_BY_NAME = {kind.name: kind for kind in KINDS}
