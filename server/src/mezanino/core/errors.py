"""Named errors. A subclass sets `code` and `message`; its base class gives the HTTP status."""

from typing import ClassVar

from mezanino.core.i18n import LocalizedText


class DomainError(Exception):
    """A refusal. The keyword arguments fill `message` and form the exception's technical text."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    message: ClassVar[LocalizedText]
    field: ClassVar[str | None] = None

    def __init__(self, **values: object) -> None:
        details = " ".join(f"{name}={value}" for name, value in values.items())
        super().__init__(f"{self.code} {details}".strip())
        self.values = values

    def build_extra_body(self) -> dict[str, object]:
        """Return the members that the error response holds besides `code` and `message`."""
        return {}


class UnauthorizedError(DomainError):
    status_code = 401
    code = "unauthorized"
    message = LocalizedText(
        en="Your sign-in has expired. Sign in again.", pt="Seu acesso expirou. Entre novamente."
    )


class ForbiddenError(DomainError):
    status_code = 403
    code = "forbidden"
    message = LocalizedText(
        en="Your account is not allowed to do this.", pt="Sua conta não tem permissão para isso."
    )


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"
    message = LocalizedText(
        en="We could not find this. It may have been removed.",
        pt="Não encontramos este registro. Ele pode ter sido removido.",
    )


class MethodNotAllowedError(DomainError):
    status_code = 405
    code = "method_not_allowed"
    message = LocalizedText(en="This action is not available.", pt="Esta ação não está disponível.")


class ConflictError(DomainError):
    status_code = 409
    code = "conflict"
    message = LocalizedText(
        en="This was just changed by someone else. Check it and try again.",
        pt="Outra pessoa acabou de alterar isto. Confira e tente de novo.",
    )


class TooLargeError(DomainError):
    status_code = 413
    code = "too_large"
    message = LocalizedText(
        en="This is too large to send. The limit is {limit_megabytes} MB.",
        pt="Grande demais para enviar. O limite é {limit_megabytes} MB.",
    )


class InvalidInputError(DomainError, ValueError):
    """Also a ValueError, so that a Pydantic validator can raise it for one field."""

    status_code = 422
    code = "invalid_input"
    message = LocalizedText(
        en="We could not read what was sent.", pt="Não foi possível ler o que foi enviado."
    )


class RateLimitError(DomainError):
    status_code = 429
    code = "rate_limited"
    message = LocalizedText(
        en="Too many attempts. Try again in {wait_minutes:duration}.",
        pt="Muitas tentativas. Tente de novo em {wait_minutes:duration}.",
    )


class InternalError(DomainError):
    status_code = 500
    code = "internal_error"
    message = LocalizedText(
        en="Something went wrong on our side. Try again.",
        pt="Algo deu errado do nosso lado. Tente de novo.",
    )


class UnavailableError(DomainError):
    status_code = 503
    code = "database_unavailable"
    message = LocalizedText(
        en="The office's system is unavailable. Try again in a moment.",
        pt="O sistema do escritório está indisponível. Tente de novo em instantes.",
    )
