"""Pydantic's validation errors as sentences for the user."""

from collections.abc import Mapping, Sequence
from typing import Any

from pydantic.alias_generators import to_camel

from tilia.core.errors import FieldError, ProblemError
from tilia.core.language import Language, LocalizedText

ValidationIssue = Mapping[str, Any]

REQUIRED = LocalizedText(en="Fill in this field.", cs="Vyplňte toto pole.")
INVALID_VALUE = LocalizedText(en="This value is not valid.", cs="Tato hodnota není platná.")
INVALID_CHARACTERS = LocalizedText(
    en="The text contains characters that are not allowed.", cs="Text obsahuje nepovolené znaky."
)
NOT_A_NUMBER = LocalizedText(en="Enter a number.", cs="Zadejte číslo.")
END_BEFORE_START = LocalizedText(
    en="The end must be after the start.", cs="Konec musí být později než začátek."
)
MESSAGES_BY_ISSUE_TYPE = {
    "missing": REQUIRED,
    "string_pattern_mismatch": INVALID_CHARACTERS,
    "string_unicode": INVALID_CHARACTERS,
    "finite_number": NOT_A_NUMBER,
    "float_parsing": NOT_A_NUMBER,
    "int_parsing": NOT_A_NUMBER,
    "string_too_short": LocalizedText(
        en="Enter at least {min_length} characters.", cs="Nejmenší počet znaků je {min_length}."
    ),
    "string_too_long": LocalizedText(
        en="Enter at most {max_length} characters.", cs="Největší počet znaků je {max_length}."
    ),
    "too_short": LocalizedText(
        en="Add at least {min_length}.", cs="Nejmenší počet položek je {min_length}."
    ),
    "too_long": LocalizedText(
        en="Add at most {max_length}.", cs="Největší počet položek je {max_length}."
    ),
    "greater_than_equal": LocalizedText(
        en="The value must be at least {ge}.", cs="Hodnota musí být nejméně {ge}."
    ),
    "less_than_equal": LocalizedText(
        en="The value must be at most {le}.", cs="Hodnota může být nejvýše {le}."
    ),
    "enum": LocalizedText(en="Choose one of {expected}.", cs="Vyberte jednu z nabízených hodnot."),
}


def describe_validation_issue(issue: ValidationIssue, language: Language) -> str:
    context = issue.get("ctx", {})
    cause = context.get("error")
    if isinstance(cause, FieldError):
        return cause.message.render_text(language)
    if issue["type"] == "string_too_short" and context["min_length"] == 1:
        return REQUIRED.render_text(language)
    return MESSAGES_BY_ISSUE_TYPE.get(issue["type"], INVALID_VALUE).render_text(language, **context)


def get_field_path(issue: ValidationIssue) -> str:
    """Return `hours.0.opensAt` for the location `("body", "hours", 0, "opensAt")`."""
    location = issue["loc"]
    # An error in a default value is located by the Python name instead of the JSON name.
    path = ".".join(to_camel(str(part)) for part in location[1:] or location)
    # A JSON key can hold a lone surrogate, which has no UTF-8 encoding.
    return path.encode(errors="replace").decode()


class InvalidRequestError(ProblemError):
    status = 422
    code = "invalid_request"

    def __init__(self, issues: Sequence[ValidationIssue]) -> None:
        super().__init__(
            "; ".join(f"{get_field_path(issue)}: {issue['type']}" for issue in issues[:20])
        )
        self.issues = issues[:100]

    def render_message(self, language: Language) -> str:
        return describe_validation_issue(self.issues[0], language)

    def render_field_errors(self, language: Language) -> dict[str, str]:
        return {
            get_field_path(issue): describe_validation_issue(issue, language)
            for issue in self.issues
        }
