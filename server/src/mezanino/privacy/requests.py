"""A member's request to have their account deleted."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from mezanino.core.events import Topic, publish_event
from mezanino.core.i18n import LocalizedText
from mezanino.core.pagination import Page, PageQuery, fetch_page
from mezanino.members.models import Member, Role
from mezanino.members.schemas import MemberRead
from mezanino.members.service import get_member, lock_member
from mezanino.notifications.service import (
    NotificationTemplate,
    Push,
    cancel_pushes,
    enqueue_email,
    enqueue_pushes,
)
from mezanino.office.context import ServiceContext

# It names nobody: an admin's outbox entry would keep the name after the deletion.
DELETION_REQUESTED = NotificationTemplate(
    title=LocalizedText(en="New deletion request", pt="Novo pedido de exclusão"),
    body=LocalizedText(
        en="A member asked for their data to be deleted. Review it in the Admin area of the app.",
        pt="Um membro pediu a exclusão de seus dados. Veja o pedido na Administração do app.",
    ),
    time_to_live=timedelta(days=3),
)


async def notify_admins(context: ServiceContext, *, member_id: UUID) -> None:
    statement = select(Member).where(Member.role == Role.ADMIN, Member.active)
    admins = (await context.db_session.scalars(statement)).all()
    for admin in admins:
        enqueue_email(context, DELETION_REQUESTED, member=admin)
    pushes = [
        Push(
            member_id=admin.id,
            template=DELETION_REQUESTED,
            link="/admin/deletions",
            record_id=member_id,
        )
        for admin in admins
    ]
    await enqueue_pushes(context, pushes)


async def set_deletion_requested(
    context: ServiceContext, *, member_id: UUID, is_requested: bool
) -> Member:
    await lock_member(context, member_id=member_id)
    member = await get_member(context, member_id=member_id)
    if member.deletion_requested == is_requested:
        return member
    member.deletion_requested = is_requested
    if is_requested:
        await notify_admins(context, member_id=member_id)
    else:
        await cancel_pushes(context, record_id=member_id)
    publish_event(context.db_session, Topic.MEMBERS, member_id=member_id)
    return member


async def list_deletion_requests(context: ServiceContext, *, query: PageQuery) -> Page[MemberRead]:
    return await fetch_page(
        context.db_session,
        select(Member).where(Member.deletion_requested),
        query=query,
        order_by=[Member.name, Member.id],
        build_item=MemberRead.model_validate,
    )
