from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from mezanino.core.errors import NotFoundError
from mezanino.core.events import Topic, publish_event
from mezanino.core.updates import apply_changes
from mezanino.members.access import Actor
from mezanino.members.models import Member
from mezanino.notices.models import Notice, NoticeReceipt
from mezanino.notices.queries import IS_UNREAD
from mezanino.notices.schemas import NoticeCreate, NoticeUpdate
from mezanino.notifications.service import cancel_pushes
from mezanino.office.context import ServiceContext


async def create_notice(context: ServiceContext, *, actor: Actor, create: NoticeCreate) -> Notice:
    notice = Notice(**create.model_dump(), created_by=actor.id, created_at=context.now)
    context.db_session.add(notice)
    await context.db_session.flush()
    publish_event(context.db_session, Topic.NOTICES, member_id=None)
    return notice


async def lock_notice(context: ServiceContext, *, notice_id: UUID) -> Notice:
    notice = await context.db_session.get(Notice, notice_id, with_for_update=True)
    if notice is None:
        raise NotFoundError(notice_id=notice_id)
    return notice


async def update_notice(
    context: ServiceContext, *, notice_id: UUID, update: NoticeUpdate
) -> Notice:
    notice = await lock_notice(context, notice_id=notice_id)
    apply_changes(notice, update.get_changes())
    publish_event(context.db_session, Topic.NOTICES, member_id=None)
    return notice


async def withdraw_notice(context: ServiceContext, *, notice_id: UUID) -> Notice:
    """Delete a notice and its unsent pushes."""
    notice = await lock_notice(context, notice_id=notice_id)
    await context.db_session.delete(notice)
    await cancel_pushes(context, record_id=notice.id)
    publish_event(context.db_session, Topic.NOTICES, member_id=None)
    return notice


async def mark_notices_read(
    context: ServiceContext, *, member_id: UUID, notice_id: UUID | None = None
) -> None:
    """Mark the notice `notice_id` read, or every unread notice if it is None."""
    unread_rows = select(Member.id, Notice.id).join(Notice, IS_UNREAD).where(Member.id == member_id)
    if notice_id:
        unread_rows = unread_rows.where(Notice.id == notice_id)
    statement = insert(NoticeReceipt).from_select(["member_id", "notice_id"], unread_rows)
    connection = await context.db_session.connection()
    await connection.execute(statement.on_conflict_do_nothing(), {"now": context.now})
    publish_event(context.db_session, Topic.NOTICES, member_id=member_id)
