from mezanino.core.errors import InvalidInputError, UnauthorizedError
from mezanino.core.i18n import LocalizedText


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"
    message = LocalizedText(en="Wrong e-mail or password.", pt="E-mail ou senha incorretos.")


class InvalidPasswordTokenError(InvalidInputError):
    code = "invalid_password_token"
    message = LocalizedText(
        en="This link has expired or was already used. Ask for a new one in the app.",
        pt="Este link expirou ou já foi usado. Peça um novo no aplicativo.",
    )
