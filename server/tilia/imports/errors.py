"""What can be wrong with a file, a value or an import request."""

from tilia.core.errors import ProblemError
from tilia.core.language import Language, LocalizedText

MAX_QUOTED_LENGTH = 80


def shorten_text(text: str) -> str:
    return text if len(text) <= MAX_QUOTED_LENGTH else f"{text[: MAX_QUOTED_LENGTH - 1]}…"


class SourceError(ProblemError):
    """A fault of a whole file or feed. Each instance has its own message."""

    status = 422

    def __init__(self, template: LocalizedText, **parameters: object) -> None:
        super().__init__(template.render_text(Language.EN, **parameters), **parameters)
        self.template = template

    def render_message(self, language: Language) -> str:
        return self.template.render_text(language, **self.parameters)


class UnusableFileError(SourceError):
    """The file, or the options given with it, cannot be imported at all."""

    code = "unusable_file"


class FetchError(SourceError):
    code = "fetch_failed"


class CellError(ValueError):
    """One value cannot be read, which rejects its row. `field` is the import field's name."""

    def __init__(
        self, template: LocalizedText, field: str | None = None, **parameters: object
    ) -> None:
        self.template = template
        self.field = field
        self.parameters = {name: shorten_text(str(value)) for name, value in parameters.items()}
        super().__init__(self.render_message(Language.EN))

    def render_message(self, language: Language) -> str:
        return self.template.render_text(language, **self.parameters)


class RejectedRowsError(ProblemError):
    status = 422
    code = "rejected_rows"
    message = LocalizedText(
        en="Some rows have problems, so nothing was imported. Correct them or skip them.",
        cs="Některé řádky obsahují chyby, proto se nic neimportovalo. Opravte je, nebo vynechte.",
    )


class OutdatedPreviewError(ProblemError):
    status = 409
    code = "outdated_preview"
    message = LocalizedText(
        en="The data changed after this preview was made. Check the new preview and confirm again.",
        cs="Data se od vytvoření náhledu změnila. Zkontrolujte nový náhled a potvrďte znovu.",
    )


class DuplicateFeedError(ProblemError):
    status = 409
    code = "duplicate_feed"
    field = "url"
    message = LocalizedText(en="This feed is already added.", cs="Tento zdroj už je přidaný.")
