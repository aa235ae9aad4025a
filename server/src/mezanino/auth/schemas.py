from typing import Annotated

from pydantic import StringConstraints

from mezanino.core.fields import NORMALIZED, Email, Token
from mezanino.core.schemas import RequestModel, ResponseModel
from mezanino.members.schemas import MemberRead

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256

Password = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH), NORMALIZED
]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH),
    NORMALIZED,
]


class Credentials(RequestModel):
    email: Email
    password: Password


class TokenRefresh(RequestModel):
    refresh_token: Token


class PasswordResetRequest(RequestModel):
    email: Email


class PasswordResetConfirmation(RequestModel):
    token: Token
    password: NewPassword


class PasswordChange(RequestModel):
    current_password: Password
    new_password: NewPassword


class AuthTokensRead(ResponseModel):
    access_token: str
    refresh_token: str
    member: MemberRead
