"""E-mailed links that set a password."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from mezanino.auth.errors import InvalidPasswordTokenError
from mezanino.auth.models import PasswordToken
from mezanino.auth.service import revoke_member_auth_sessions
from mezanino.auth.tokens import hash_token
from mezanino.core.i18n import LocalizedText
from mezanino.members.models import Member
from mezanino.members.service import get_member, lock_member
from mezanino.notifications.service import NotificationTemplate, enqueue_email
from mezanino.office.context import ServiceContext

PASSWORD_PAGE_PATH = "/auth/password"

RESET_EMAIL = NotificationTemplate(
    title=LocalizedText(
        en="Reset your password at {office_name}", pt="Redefina sua senha em {office_name}"
    ),
    body=LocalizedText(
        en="Hello, {name}.\n\nChoose a new password with this link. It works once, for one hour."
        "\n\n{link}\n\nIf you did not ask for it, ignore this e-mail: your password is unchanged.",
        pt="Olá, {name}.\n\nEscolha uma nova senha neste link. Ele vale uma vez, por uma hora."
        "\n\n{link}\n\nSe você não fez o pedido, ignore este e-mail: sua senha continua a mesma.",
    ),
    time_to_live=timedelta(hours=1),
)


def send_password_link(
    context: ServiceContext, template: NotificationTemplate, *, member: Member
) -> None:
    """E-mail a link that is valid for `template.time_to_live`."""
    token = secrets.token_urlsafe(32)
    context.db_session.add(
        PasswordToken(
            token_hash=hash_token(token),
            member_id=member.id,
            expires_at=context.now + template.time_to_live,
        )
    )
    enqueue_email(
        context,
        template,
        member=member,
        name=member.name,
        office_name=context.office.name,
        link=context.settings.build_public_url(f"{PASSWORD_PAGE_PATH}?token={token}"),
    )


async def get_token_member_id(context: ServiceContext, *, token: str) -> UUID:
    member_id = await context.db_session.scalar(
        select(Member.id)
        .join(PasswordToken)
        .where(
            PasswordToken.token_hash == hash_token(token),
            PasswordToken.expires_at > context.now,
            Member.active,
        )
    )
    if member_id is None:
        raise InvalidPasswordTokenError
    return member_id


async def revoke_password_links(context: ServiceContext, *, member_id: UUID) -> set[str]:
    """Delete every token of the member, and return their hashes."""
    statement = delete(PasswordToken).where(PasswordToken.member_id == member_id)
    return set(await context.db_session.scalars(statement.returning(PasswordToken.token_hash)))


async def redeem_password_token(context: ServiceContext, *, token: str, password_hash: str) -> None:
    """Set the password, and end every link and AuthSession of the token's member."""
    member_id = await get_token_member_id(context, token=token)
    await lock_member(context, member_id=member_id)
    if hash_token(token) not in await revoke_password_links(context, member_id=member_id):
        raise InvalidPasswordTokenError
    member = await get_member(context, member_id=member_id)
    member.password_hash = password_hash
    await revoke_member_auth_sessions(context, member_id=member_id)
