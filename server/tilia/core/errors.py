"""Exceptions that become RFC 9457 problem documents. A feature's own are in its `errors.py`."""

from typing import ClassVar

from tilia.core.language import Language, LocalizedText


class ProblemError(Exception):
    """`detail` is technical. `message` is for the user, formatted with `parameters`."""

    status: ClassVar[int]
    code: ClassVar[str]
    message: ClassVar[LocalizedText]
    # The request field, by its JSON name, that the message belongs to.
    field: ClassVar[str | None] = None

    def __init__(self, detail: str, **parameters: object) -> None:
        super().__init__(detail)
        self.detail = detail
        self.parameters = parameters
        self.headers: dict[str, str] = {}

    def render_message(self, language: Language) -> str:
        return self.message.render_text(language, **self.parameters)

    def render_field_errors(self, language: Language) -> dict[str, str]:
        return {self.field: self.render_message(language)} if self.field else {}


class FieldError(ValueError):
    """Raised by a Pydantic validator to give its field a message for the user."""

    def __init__(self, detail: str, message: LocalizedText) -> None:
        super().__init__(detail)
        self.message = message


class BadRequestError(ProblemError):
    status = 400
    code = "bad_request"
    message = LocalizedText(
        en="The request could not be read.", cs="Požadavek se nepodařilo přečíst."
    )


class ForbiddenError(ProblemError):
    status = 403
    code = "forbidden"
    message = LocalizedText(en="You do not have access to this.", cs="K tomuto nemáte přístup.")


class NotFoundError(ProblemError):
    status = 404
    code = "not_found"
    message = LocalizedText(
        en="This item is no longer available.", cs="Tato položka už není k dispozici."
    )


class MethodNotAllowedError(BadRequestError):
    status = 405
    code = "method_not_allowed"


class EditConflictError(ProblemError):
    status = 409
    code = "edit_conflict"
    message = LocalizedText(
        en="Someone else has changed this item in the meantime.",
        cs="Tuto položku mezitím změnil někdo jiný.",
    )


class BodyTooLargeError(ProblemError):
    status = 413
    code = "body_too_large"
    message = LocalizedText(
        en="This is too large to send. The limit is {megabytes} MB.",
        cs="Odesílaná data jsou příliš velká. Limit je {megabytes} MB.",
    )


class RateLimitError(ProblemError):
    status = 429
    code = "rate_limited"
    message = LocalizedText(
        en="Too many requests. Please try again later.",
        cs="Příliš mnoho požadavků. Zkuste to prosím později.",
    )

    def __init__(self, detail: str, retry_after_seconds: int, **parameters: object) -> None:
        super().__init__(detail, **parameters)
        self.headers["Retry-After"] = str(retry_after_seconds)


class InternalServerError(ProblemError):
    status = 500
    code = "internal_error"
    message = LocalizedText(
        en="Something went wrong on our side. Please try again.",
        cs="Na naší straně se něco pokazilo. Zkuste to prosím znovu.",
    )


class ServiceUnavailableError(ProblemError):
    status = 503
    code = "service_unavailable"
    message = LocalizedText(
        en="The service is unavailable for a moment. Please try again.",
        cs="Služba je na chvíli nedostupná. Zkuste to prosím znovu.",
    )
