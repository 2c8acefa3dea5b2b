from tilia.core.errors import ProblemError
from tilia.core.language import Language, LocalizedText


class DuplicateStreetError(ProblemError):
    status = 409
    code = "duplicate_street"
    field = "name"
    message = LocalizedText(
        en="{name} is already in the street list.", cs="Ulice {name} už v seznamu je."
    )


class StreetInUseError(ProblemError):
    status = 409
    code = "street_in_use"
    message = LocalizedText(
        en="{name} is in use (upcoming cleaning dates: {slot_count},"
        " police officer areas: {area_count}). Remove it from these first.",
        cs="Ulice {name} se používá (nadcházející termíny čištění: {slot_count},"
        " okrsky strážníků: {area_count}). Nejdříve ji z nich odeberte.",
    )


class UnknownStreetError(ProblemError):
    status = 422
    code = "unknown_street"
    message = LocalizedText(
        en="{name} is not in the street list.", cs="Ulice {name} není v seznamu ulic."
    )

    def __init__(self, request_field: str, name: str) -> None:
        super().__init__(f"{request_field}: street {name!r} does not exist", name=name)
        self.request_field = request_field

    def render_field_errors(self, language: Language) -> dict[str, str]:
        return {self.request_field: self.render_message(language)}
