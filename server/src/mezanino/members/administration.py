"""Creates and changes members' accounts. `auth.accounts` adds invitations and revocation."""

from typing import Any
from uuid import UUID

from sqlalchemy import exists, select

from mezanino.audit.service import AuditAction, record_audit_entry
from mezanino.core.events import Topic, publish_event
from mezanino.core.i18n import LocalizedText
from mezanino.core.updates import apply_changes
from mezanino.members.access import Actor
from mezanino.members.companies import lock_company
from mezanino.members.errors import EmailTakenError, LastAdminError
from mezanino.members.models import Member, Role
from mezanino.members.schemas import MemberCreate, MemberUpdate
from mezanino.office.context import ServiceContext
from mezanino.office.service import lock_office

ROLE_NAMES = {
    Role.MEMBER: LocalizedText(en="member", pt="membro"),
    Role.STAFF: LocalizedText(en="reception", pt="recepção"),
    Role.ADMIN: LocalizedText(en="admin", pt="administração"),
}
MEMBER_INVITED = AuditAction(
    code="member.invited",
    en="Sent an invitation with the {role} role",
    pt="Enviou um convite com o perfil de {role}",
)
ROLE_CHANGED = AuditAction(
    code="role.changed",
    en="Changed the role from {previous_role} to {role}",
    pt="Alterou o perfil de {previous_role} para {role}",
)
MEMBER_DEACTIVATED = AuditAction(
    code="member.deactivated", en="Deactivated the account", pt="Desativou a conta"
)
MEMBER_REACTIVATED = AuditAction(
    code="member.reactivated", en="Reactivated the account", pt="Reativou a conta"
)
EMAIL_CHANGED = AuditAction(
    code="email.changed", en="Changed the sign-in e-mail", pt="Alterou o e-mail de acesso"
)
PAYER_CHANGED = AuditAction(
    code="payer.changed",
    en="Changed the company that is billed",
    pt="Alterou a empresa que recebe as faturas",
)


async def require_unused_email(context: ServiceContext, *, email: str) -> None:
    if await context.db_session.scalar(select(exists().where(Member.email == email))):
        raise EmailTakenError


async def require_not_last_admin(context: ServiceContext, *, member: Member) -> None:
    """Refuse to remove `member` unless another admin can sign in. The caller locks `member`."""
    if member.role is not Role.ADMIN:
        return
    # Without the lock, two admins who remove each other at once would both pass the check.
    await lock_office(context)
    has_other_admin = exists().where(
        Member.id != member.id,
        Member.role == Role.ADMIN,
        Member.active,
        Member.password_hash.is_not(None),
    )
    if not await context.db_session.scalar(select(has_other_admin)):
        raise LastAdminError(member_id=member.id)


async def assign_company(context: ServiceContext, member: Member, company_id: UUID | None) -> None:
    member.company = await lock_company(context, company_id=company_id) if company_id else None


async def create_member(context: ServiceContext, *, actor: Actor, create: MemberCreate) -> Member:
    await require_unused_email(context, email=create.email)
    member = Member(**create.model_dump(exclude_none=True), created_at=context.now)
    await assign_company(context, member, create.company_id)
    context.db_session.add(member)
    await context.db_session.flush()
    role_name = ROLE_NAMES[member.role]
    record_audit_entry(
        context, MEMBER_INVITED, actor_id=actor.id, member_id=member.id, role=role_name
    )
    publish_event(context.db_session, Topic.MEMBERS, member_id=member.id)
    return member


def audit_member_changes(
    context: ServiceContext, *, actor: Actor, member: Member, previous_values: dict[str, Any]
) -> None:
    actions_by_attribute = {
        "role": ROLE_CHANGED,
        "active": MEMBER_REACTIVATED if member.active else MEMBER_DEACTIVATED,
        "email": EMAIL_CHANGED,
        "company_id": PAYER_CHANGED,
    }
    for name in actions_by_attribute.keys() & previous_values:
        record_audit_entry(
            context,
            actions_by_attribute[name],
            actor_id=actor.id,
            member_id=member.id,
            previous_role=ROLE_NAMES[previous_values.get("role", member.role)],
            role=ROLE_NAMES[member.role],
        )


async def update_member(
    context: ServiceContext, *, actor: Actor, member: Member, update: MemberUpdate
) -> set[str]:
    """Update `member`, which the caller locks. Return the names of the changed attributes."""
    changes = update.get_changes()
    if update.active is False or update.role not in (None, Role.ADMIN):
        await require_not_last_admin(context, member=member)
    if update.email and update.email != member.email:
        await require_unused_email(context, email=update.email)
    if "company_id" in changes:
        await assign_company(context, member, update.company_id)
    previous_values = apply_changes(member, changes)
    audit_member_changes(context, actor=actor, member=member, previous_values=previous_values)
    publish_event(context.db_session, Topic.MEMBERS, member_id=member.id)
    return set(previous_values)
