"""Messages for users, by Pydantic error type."""

from pydantic_core import ErrorDetails

from mezanino.core.errors import DomainError
from mezanino.core.i18n import Language, LocalizedText

REQUIRED = LocalizedText(en="This is required.", pt="Preenchimento obrigatório.")
INVALID = LocalizedText(en="This value is not valid.", pt="Este valor não é válido.")

MESSAGES_BY_TYPE_PREFIX = {
    "missing": REQUIRED,
    "string_too_long": LocalizedText(
        en="Use at most {max_length} characters.", pt="Use no máximo {max_length} caracteres."
    ),
    "string_too_short": LocalizedText(
        en="Use at least {min_length} characters.", pt="Use pelo menos {min_length} caracteres."
    ),
    "too_long": LocalizedText(
        en="Add at most {max_length}.", pt="Adicione no máximo {max_length}."
    ),
    "too_short": LocalizedText(
        en="Add at least {min_length}.", pt="Adicione pelo menos {min_length}."
    ),
    "greater_than_equal": LocalizedText(en="The minimum is {ge}.", pt="O mínimo é {ge}."),
    "less_than_equal": LocalizedText(en="The maximum is {le}.", pt="O máximo é {le}."),
    "int_": LocalizedText(en="Use a whole number.", pt="Use um número inteiro."),
    "enum": LocalizedText(en="Choose one of {expected}.", pt="Escolha uma opção: {expected}."),
    "date": LocalizedText(en="This date is not valid.", pt="Esta data não é válida."),
    "timezone_aware": LocalizedText(
        en="The time needs a UTC offset.", pt="O horário precisa indicar o fuso."
    ),
    "json_invalid": LocalizedText(en="This is not valid JSON.", pt="Este JSON não é válido."),
}


def render_validation_message(error: ErrorDetails, language: Language) -> str:
    values = error.get("ctx", {})
    if isinstance(cause := values.get("error"), DomainError):
        return cause.message.render(language, **cause.values)
    if error["type"] == "string_too_short" and values["min_length"] == 1:
        return REQUIRED.render(language)
    for type_prefix, message in MESSAGES_BY_TYPE_PREFIX.items():
        if error["type"].startswith(type_prefix):
            return message.render(language, **values)
    return INVALID.render(language)
