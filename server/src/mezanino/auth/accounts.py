"""Changes to members' accounts, with their effect on invitations and access."""

from datetime import timedelta
from uuid import UUID

from mezanino.auth.errors import InvitationAcceptedError, WrongCurrentPasswordError
from mezanino.auth.password_links import revoke_password_links, send_password_link
from mezanino.auth.service import revoke_member_auth_sessions
from mezanino.core.i18n import LocalizedText
from mezanino.members import administration
from mezanino.members.access import Actor
from mezanino.members.models import Member
from mezanino.members.schemas import MemberCreate, MemberUpdate
from mezanino.members.service import get_member, lock_member
from mezanino.notifications.service import NotificationTemplate
from mezanino.office.context import ServiceContext

INVITATION_EMAIL = NotificationTemplate(
    title=LocalizedText(en="Your invitation to {office_name}", pt="Seu convite para {office_name}"),
    body=LocalizedText(
        en="Hello, {name}.\n\n{office_name} has created your account in the Mezanino app. "
        "Choose your password with this link. It works once, for 7 days.\n\n{link}\n\n"
        "Then sign in to the app with this e-mail address. If the link has expired, "
        'tap "Forgot your password?" in the app.',
        pt="Olá, {name}.\n\n{office_name} criou sua conta no aplicativo Mezanino. "
        "Escolha sua senha neste link. Ele vale uma vez, por 7 dias.\n\n{link}\n\n"
        "Depois, entre no aplicativo com este e-mail. Se o link tiver expirado, "
        'toque em "Esqueceu a senha?" no aplicativo.',
    ),
    time_to_live=timedelta(days=7),
)


def send_invitation(context: ServiceContext, member: Member) -> None:
    send_password_link(context, INVITATION_EMAIL, member=member)


async def invite_member(context: ServiceContext, *, actor: Actor, create: MemberCreate) -> Member:
    member = await administration.create_member(context, actor=actor, create=create)
    send_invitation(context, member)
    return member


async def resend_invitation(context: ServiceContext, *, member_id: UUID) -> Member:
    """Send a new link, which replaces the earlier ones."""
    await lock_member(context, member_id=member_id, require_active=True)
    member = await get_member(context, member_id=member_id)
    if not member.is_invitation_pending:
        raise InvitationAcceptedError(member_id=member_id)
    await revoke_password_links(context, member_id=member_id)
    send_invitation(context, member)
    return member


async def update_account(
    context: ServiceContext, *, actor: Actor, member_id: UUID, update: MemberUpdate
) -> Member:
    await lock_member(context, member_id=member_id)
    member = await get_member(context, member_id=member_id)
    changed_names = await administration.update_member(
        context, actor=actor, member=member, update=update
    )
    if changed_names & {"active", "email", "role"}:
        await revoke_member_auth_sessions(context, member_id=member_id)
    if changed_names & {"active", "email"}:
        await revoke_password_links(context, member_id=member_id)
        if member.active and member.is_invitation_pending:
            send_invitation(context, member)
    return member


async def change_password(
    context: ServiceContext, *, actor: Actor, verified_hash: str | None, new_hash: str
) -> None:
    """Replace `verified_hash`, and end the member's links and other AuthSessions."""
    await lock_member(context, member_id=actor.id, require_active=True)
    member = await get_member(context, member_id=actor.id)
    if member.password_hash != verified_hash:
        raise WrongCurrentPasswordError
    member.password_hash = new_hash
    await revoke_password_links(context, member_id=actor.id)
    await revoke_member_auth_sessions(
        context, member_id=actor.id, kept_auth_session_id=actor.auth_session_id
    )
