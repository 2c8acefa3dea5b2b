from tilia.core.errors import ForbiddenError, ProblemError, RateLimitError
from tilia.core.language import LocalizedText


class SessionRequiredError(ProblemError):
    status = 401
    code = "session_required"
    message = LocalizedText(en="Please sign in again.", cs="Přihlaste se prosím znovu.")


class CsrfTokenError(ForbiddenError):
    code = "csrf_token_invalid"


class InvalidCredentialsError(ProblemError):
    status = 401
    code = "invalid_credentials"
    message = LocalizedText(
        en="The e-mail address or password is not right.", cs="E-mail nebo heslo nesouhlasí."
    )


class PasswordAttemptLimitError(RateLimitError):
    code = "too_many_attempts"
    message = LocalizedText(
        en="Too many attempts. Wait a quarter of an hour and try again.",
        cs="Příliš mnoho pokusů. Počkejte čtvrt hodiny a zkuste to znovu.",
    )


class CurrentPasswordError(ProblemError):
    status = 422
    code = "current_password_invalid"
    field = "currentPassword"
    message = LocalizedText(
        en="This is not your current password.", cs="Toto není vaše současné heslo."
    )


class PasswordTokenError(ProblemError):
    status = 410
    code = "password_token_invalid"
    message = LocalizedText(
        en="This link has expired or has already been used. Ask for a new one.",
        cs="Platnost odkazu vypršela, nebo už byl použit. Požádejte o nový.",
    )


class DuplicateEmailError(ProblemError):
    status = 409
    code = "duplicate_email"
    field = "email"
    message = LocalizedText(
        en="An account with this address already exists.", cs="Účet s touto adresou už existuje."
    )


class LastAdministratorError(ProblemError):
    status = 409
    code = "last_administrator"
    message = LocalizedText(
        en="At least one administrator must be able to sign in.",
        cs="Alespoň jeden správce se musí být schopen přihlásit.",
    )


class InactiveAccountError(ProblemError):
    status = 409
    code = "account_inactive"
    message = LocalizedText(en="This account is deactivated.", cs="Tento účet je deaktivovaný.")
