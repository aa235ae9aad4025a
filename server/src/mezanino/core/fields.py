"""Bounded types for request fields. Every input uses one, so that every input has a limit."""

import re
import unicodedata
from datetime import date
from typing import Annotated, TypeVar

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

from mezanino.core.errors import InvalidInputError
from mezanino.core.i18n import LocalizedText

MIN_YEAR = 2000
MAX_YEAR = 2100
MAX_AMOUNT_CENTS = 100_000_000
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")
PHONE_PATTERN = re.compile(r"\+?[ ().-]*([0-9][ ().-]*){8,15}")

DateT = TypeVar("DateT", bound=date)


class ControlCharacterError(InvalidInputError):
    message = LocalizedText(
        en="Remove the invisible control character from this text.",
        pt="Remova o caractere de controle invisível deste texto.",
    )


class YearOutOfRangeError(InvalidInputError):
    message = LocalizedText(
        en="Use a year from {min_year} to {max_year}.", pt="Use um ano de {min_year} a {max_year}."
    )


class InvalidEmailError(InvalidInputError):
    message = LocalizedText(en="Enter a valid e-mail address.", pt="Informe um e-mail válido.")


class InvalidPhoneError(InvalidInputError):
    message = LocalizedText(
        en="Enter a phone number of 8 to 15 digits.", pt="Informe um telefone de 8 a 15 dígitos."
    )


def normalize_text(text: str) -> str:
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise ControlCharacterError
    return unicodedata.normalize("NFC", text)


def normalize_email(email: str) -> str:
    try:
        result = validate_email(email, check_deliverability=False, test_environment=True)
    except EmailNotValidError as error:
        raise InvalidEmailError from error
    return result.normalized.lower()


def normalize_phone(phone: str) -> str:
    """Accept a number pasted from a contacts app, which adds direction marks and other dashes."""
    phone = re.sub(r"[\u200e\u200f\u202a-\u202e]", "", unicodedata.normalize("NFKC", phone))
    phone = re.sub(r"[\u2010-\u2015]", "-", phone).strip()
    if phone and not PHONE_PATTERN.fullmatch(phone):
        raise InvalidPhoneError
    return phone


def validate_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise YearOutOfRangeError(year=value.year, min_year=MIN_YEAR, max_year=MAX_YEAR)
    return value


def limit_length(min_length: int, max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


NORMALIZED = AfterValidator(normalize_text)

Name = Annotated[str, limit_length(1, 120), NORMALIZED]
ShortText = Annotated[str, limit_length(0, 120), NORMALIZED]
Note = Annotated[str, limit_length(0, 500), NORMALIZED]
LongText = Annotated[str, limit_length(1, 4000), NORMALIZED]
Token = Annotated[str, limit_length(1, 1000), NORMALIZED]
Email = Annotated[str, limit_length(1, 254), AfterValidator(normalize_email)]
Phone = Annotated[str, limit_length(0, 30), AfterValidator(normalize_phone)]
Cents = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_CENTS)]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Timestamp = Annotated[AwareDatetime, AfterValidator(validate_year)]
