"""A resident's e-mail address or phone number, in one canonical form that can be compared."""

import re
from typing import Annotated

from pydantic import AfterValidator, Field

from tilia.core.errors import FieldError
from tilia.core.language import LocalizedText
from tilia.core.schemas import Text, normalize_email_address

DEFAULT_CALLING_CODE = "+420"
PHONE_SEPARATORS = re.compile(r"[\s()./-]")
NATIONAL_NUMBER = re.compile(r"[1-9][0-9]{8}")
INTERNATIONAL_NUMBER = re.compile(r"(?:\+|00)([1-9][0-9]{7,14})")


def is_email_address(contact: str) -> bool:
    return "@" in contact


def normalize_phone_number(value: str) -> str:
    """Return the E.164 form. A number of nine digits gets `DEFAULT_CALLING_CODE`."""
    number = PHONE_SEPARATORS.sub("", value)
    if NATIONAL_NUMBER.fullmatch(number):
        return DEFAULT_CALLING_CODE + number
    if match := INTERNATIONAL_NUMBER.fullmatch(number):
        return f"+{match[1]}"
    raise FieldError(
        "value is neither an e-mail address nor a phone number",
        LocalizedText(
            en="Enter an e-mail address or a phone number.",
            cs="Zadejte e-mailovou adresu nebo telefonní číslo.",
        ),
    )


def normalize_contact(value: str) -> str:
    if is_email_address(value):
        return normalize_email_address(value).lower()
    return normalize_phone_number(value)


Contact = Annotated[Text, Field(min_length=1, max_length=254), AfterValidator(normalize_contact)]
