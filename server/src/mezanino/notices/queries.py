"""Reads notices with one member's read state."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, bindparam, exists, select
from sqlalchemy.orm import Bundle

from mezanino.core.errors import NotFoundError
from mezanino.core.pagination import Page, PageQuery, fetch_page
from mezanino.members.models import Member, Role
from mezanino.notices.models import Notice, NoticeReceipt
from mezanino.notices.schemas import NoticeRead
from mezanino.office.context import ServiceContext

UNREAD_PERIOD = timedelta(days=30)


def match_unread(member_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Relate the enclosing statement's Notice and Member. It needs the parameter `now`."""
    return and_(
        Member.role == Role.MEMBER,
        Notice.created_at >= Member.created_at,
        Notice.created_at > bindparam("now", type_=Notice.created_at.type) - UNREAD_PERIOD,
        ~exists()
        .where(NoticeReceipt.member_id == member_id, NoticeReceipt.notice_id == Notice.id)
        .correlate_except(NoticeReceipt),
    )


IS_UNREAD = match_unread(Member.id)
# With `Member.id` in a select list, the planner may hash the receipts of every member.
NOTICE_ROW: Bundle[Any] = Bundle(
    "notice", *Notice.__table__.columns, match_unread(bindparam("member_id")).label("is_unread")
)
NOTICE_ROWS_STATEMENT = select(NOTICE_ROW).join_from(
    Notice, Member, Member.id == bindparam("member_id")
)


def select_notice_rows(context: ServiceContext, member_id: UUID) -> Select[Any]:
    return NOTICE_ROWS_STATEMENT.params(member_id=member_id, now=context.now)


async def get_notice_read(
    context: ServiceContext, *, member_id: UUID, notice_id: UUID
) -> NoticeRead:
    statement = select_notice_rows(context, member_id).where(Notice.id == notice_id)
    row = await context.db_session.scalar(statement)
    if row is None:
        raise NotFoundError(notice_id=notice_id)
    return NoticeRead.model_validate(row)


async def list_notices(
    context: ServiceContext, *, member_id: UUID, query: PageQuery
) -> Page[NoticeRead]:
    return await fetch_page(
        context.db_session,
        select_notice_rows(context, member_id),
        query=query,
        order_by=[Notice.created_at, Notice.sequence_number],
        descending=True,
        build_item=NoticeRead.model_validate,
    )
