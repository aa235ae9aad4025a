"""Normalizes a typed Pix key to the exact form that a Pix code must carry."""

import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from mezanino.core.errors import InvalidInputError
from mezanino.core.fields import limit_length, normalize_email
from mezanino.core.i18n import LocalizedText
from mezanino.core.tax_ids import is_cnpj, is_cpf, unmask_tax_id

MAX_PIX_KEY_LENGTH = 77
RANDOM_KEY_PATTERN = re.compile(r"[0-9A-F]{32}")
# Eleven bare digits can be a CPF or a mobile number, so a number needs "+55" or "(11)".
MOBILE_NUMBER_PATTERN = re.compile(r"(?:\+55\(?|\()([1-9]{2})\)?(9[0-9]{8})")


class InvalidPixKeyError(InvalidInputError):
    message = LocalizedText(
        en="Enter a valid CNPJ, CPF, e-mail or random key, or a mobile number such as "
        "+55 11 91234-5678.",
        pt="Informe um CNPJ, CPF, e-mail ou chave aleatória válidos, ou um celular como "
        "+55 11 91234-5678.",
    )


def normalize_pix_key(text: str) -> str:
    if not text:
        return text
    if "@" in text and (email := normalize_email(text)).isascii():
        return email
    key = unmask_tax_id(text)
    if is_cpf(key) or is_cnpj(key):
        return key
    if RANDOM_KEY_PATTERN.fullmatch(key):
        return str(UUID(key))
    if match := MOBILE_NUMBER_PATTERN.fullmatch(key):
        return f"+55{match[1]}{match[2]}"
    raise InvalidPixKeyError


PixKey = Annotated[str, limit_length(0, MAX_PIX_KEY_LENGTH), AfterValidator(normalize_pix_key)]
