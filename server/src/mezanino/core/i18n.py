"""Text for users, in English and Brazilian Portuguese."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from string import Formatter
from typing import Annotated

from babel.dates import format_date
from fastapi import Depends
from fastapi.requests import HTTPConnection

from mezanino.core.money import format_cents


class Language(StrEnum):
    ENGLISH = "en"
    PORTUGUESE = "pt"


BABEL_LOCALES = {Language.ENGLISH: "en_GB", Language.PORTUGUESE: "pt_BR"}


@dataclass(frozen=True, kw_only=True)
class LocalizedText:
    """A `str.format` template in each language.

    Additional format specifications: `{cents:money}`, `{minutes:duration}` and `{day:date}`.
    """

    en: str
    pt: str

    def render(self, language: Language, /, **values: object) -> str:
        template = self.pt if language is Language.PORTUGUESE else self.en
        return LocalizedFormatter(language).format(template, **values)


class LocalizedFormatter(Formatter):
    def __init__(self, language: Language) -> None:
        self.language = language

    def format_field(self, value: object, format_spec: str) -> str:
        match value, format_spec:
            case int(cents), "money":
                return format_cents(cents)
            case int(minutes), "duration":
                return format_duration(minutes)
            case date() as day, "date":
                return format_date(day, format="long", locale=BABEL_LOCALES[self.language])
            case LocalizedText() as text, _:
                return text.render(self.language)
        return format(value, format_spec)


def format_duration(total_minutes: int) -> str:
    hours, minutes = divmod(total_minutes, 60)
    if not hours:
        return f"{minutes} min"
    return f"{hours} h {minutes:02}" if minutes else f"{hours} h"


async def get_request_language(connection: HTTPConnection) -> Language:
    """Return the first supported language of the Accept-Language header, or English."""
    for language_range in connection.headers.get("accept-language", "").split(","):
        for language in Language:
            if language_range.strip().lower().startswith(language):
                return language
    return Language.ENGLISH


LanguageDep = Annotated[Language, Depends(get_request_language)]
