from tilia.core.errors import ProblemError
from tilia.core.language import LocalizedText


class PlaceIsSharedError(ProblemError):
    status = 409
    code = "place_is_shared"
    message = LocalizedText(
        en="A resident shared this place. To take it off the map, reject it in Shared places.",
        cs="Toto místo sdílel občan. Z mapy ho odeberete zamítnutím ve Sdílených místech.",
    )
