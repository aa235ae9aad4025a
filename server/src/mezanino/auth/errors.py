from mezanino.core.errors import ConflictError, InvalidInputError, UnauthorizedError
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


class WrongCurrentPasswordError(InvalidInputError):
    code = "wrong_current_password"
    field = "currentPassword"
    message = LocalizedText(
        en="This is not your current password.", pt="Esta não é a sua senha atual."
    )


class InvitationAcceptedError(ConflictError):
    code = "invitation_accepted"
    message = LocalizedText(
        en="This person has already accepted the invitation.",
        pt="Esta pessoa já aceitou o convite.",
    )
