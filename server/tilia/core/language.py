"""The two languages of text that users see."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection


class Language(StrEnum):
    EN = "en"
    CS = "cs"


@dataclass(frozen=True)
class LocalizedText:
    """One text in both languages, with optional `str.format` placeholders."""

    en: str
    cs: str

    def render_text(self, language: Language, **parameters: object) -> str:
        template = self.cs if language is Language.CS else self.en
        return template.format(**parameters) if parameters else template


def parse_accept_language(header: str) -> Language:
    """Return the first supported language in `header`; clients list them by preference."""
    for language_range in header.lower().split(","):
        primary_tag = language_range.split(";")[0].split("-")[0].strip()
        if primary_tag in list(Language):
            return Language(primary_tag)
    return Language.EN


async def get_request_language(connection: HTTPConnection) -> Language:
    return parse_accept_language(connection.headers.get("accept-language", ""))


RequestLanguage = Annotated[Language, Depends(get_request_language)]
