"""Brazilian tax ids: a person's CPF and a company's CNPJ, stored without punctuation."""

import re
from typing import Annotated

from pydantic import AfterValidator
from validate_docbr import CNPJ, CPF

from mezanino.core.errors import InvalidInputError
from mezanino.core.fields import limit_length
from mezanino.core.i18n import LocalizedText

CPF_LENGTH = 11


class InvalidTaxIdError(InvalidInputError):
    message = LocalizedText(
        en="This is not a valid CPF or CNPJ. Check each character.",
        pt="Este CPF ou CNPJ não é válido. Confira cada caractere.",
    )


class InvalidCnpjError(InvalidInputError):
    message = LocalizedText(
        en="This is not a valid CNPJ. Check its 14 characters.",
        pt="Este CNPJ não é válido. Confira os 14 caracteres.",
    )


def unmask_tax_id(text: str) -> str:
    return re.sub(r"[\s./-]", "", text).upper()


def format_tax_id(tax_id: str) -> str:
    if not tax_id:
        return ""
    return (CPF() if len(tax_id) == CPF_LENGTH else CNPJ()).mask(tax_id)


def is_cpf(tax_id: str) -> bool:
    # validate-docbr pads a short CPF with zeros, which could accept one with a missing digit.
    return tax_id.isascii() and len(tax_id) == CPF_LENGTH and CPF().validate(tax_id)


def is_cnpj(tax_id: str) -> bool:
    return tax_id.isascii() and CNPJ().validate(tax_id)


def normalize_tax_id(text: str) -> str:
    tax_id = unmask_tax_id(text)
    if text and not (is_cpf(tax_id) or is_cnpj(tax_id)):
        raise InvalidTaxIdError
    return tax_id


def normalize_cnpj(text: str) -> str:
    tax_id = unmask_tax_id(text)
    if text and not is_cnpj(tax_id):
        raise InvalidCnpjError
    return tax_id


TaxId = Annotated[str, limit_length(0, 30), AfterValidator(normalize_tax_id)]
Cnpj = Annotated[str, limit_length(0, 30), AfterValidator(normalize_cnpj)]
