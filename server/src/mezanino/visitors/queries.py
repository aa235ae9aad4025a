"""Reads expected visitors as responses."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, select
from sqlalchemy.orm import Bundle

from mezanino.core.errors import NotFoundError
from mezanino.core.pagination import Page, PageQuery, fetch_page
from mezanino.front_desk.models import Alert
from mezanino.members.access import Actor
from mezanino.members.models import Member
from mezanino.office.calendar import build_timestamp, get_day_interval
from mezanino.office.context import ServiceContext
from mezanino.visitors.models import ExpectedVisitor
from mezanino.visitors.schemas import TodayVisitorPage, VisitorRead

VISITOR_ROW: Bundle[Any] = Bundle(
    "visitor",
    *ExpectedVisitor.__table__.columns,
    Member.name.label("member_name"),
    Alert.created_at.label("arrived_at"),
    Alert.reply,
)
VISITOR_ROWS_STATEMENT = (
    select(VISITOR_ROW)
    .join_from(ExpectedVisitor, Member)
    .outerjoin(Alert, Alert.id == ExpectedVisitor.alert_id)
)
VISITOR_STATEMENT = VISITOR_ROWS_STATEMENT.where(ExpectedVisitor.id == bindparam("visitor_id"))


async def get_visitor_read(
    context: ServiceContext, *, actor: Actor, visitor_id: UUID
) -> VisitorRead:
    row = await context.db_session.scalar(VISITOR_STATEMENT, {"visitor_id": visitor_id})
    if row is None or not actor.can_access(row.member_id):
        raise NotFoundError(visitor_id=visitor_id)
    return VisitorRead.model_validate(row)


async def fetch_visitor_page(
    context: ServiceContext, *conditions: ColumnElement[bool], query: PageQuery
) -> Page[VisitorRead]:
    return await fetch_page(
        context.db_session,
        VISITOR_ROWS_STATEMENT.where(*conditions),
        query=query,
        order_by=[ExpectedVisitor.expected_at, ExpectedVisitor.id],
        build_item=VisitorRead.model_validate,
    )


async def list_member_visitors(
    context: ServiceContext, *, member_id: UUID, query: PageQuery
) -> Page[VisitorRead]:
    return await fetch_visitor_page(
        context,
        ExpectedVisitor.member_id == member_id,
        ExpectedVisitor.expected_at >= build_timestamp(context.office, context.today),
        query=query,
    )


async def list_today_visitors(context: ServiceContext, *, query: PageQuery) -> TodayVisitorPage:
    day_start, day_end = get_day_interval(context.office, context.today)
    is_today = and_(ExpectedVisitor.expected_at >= day_start, ExpectedVisitor.expected_at < day_end)
    page = await fetch_visitor_page(context, is_today, query=query)
    pending_count = await context.db_session.scalar(
        select(func.count()).where(is_today, ExpectedVisitor.alert_id.is_(None))
    )
    return TodayVisitorPage.build_from(page, pending_count=pending_count)
