"""Reads alerts and messages as responses."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import undefer

from mezanino.core.pagination import Page, PageQuery, fetch_page
from mezanino.core.search import match_search_query
from mezanino.front_desk.models import IS_WAITING_MAIL, Alert, Message
from mezanino.front_desk.schemas import (
    AlertRead,
    LogEntryRead,
    MessageQuery,
    MessageRead,
    WaitingMailPage,
)
from mezanino.office.calendar import get_day_interval
from mezanino.office.context import ServiceContext

LATEST_ALERT_COUNT = 5
ALERT_ORDER = (Alert.created_at, Alert.sequence_number)

LATEST_ALERTS_STATEMENT = (
    select(Alert)
    .where(Alert.member_id == bindparam("member_id"))
    .order_by(Alert.created_at.desc(), Alert.sequence_number.desc())
    .limit(LATEST_ALERT_COUNT)
)
LOG_ENTRIES_STATEMENT = select(Alert).options(undefer(Alert.member_name))
WAITING_MAIL_COUNT_STATEMENT = select(func.count()).select_from(Alert).where(IS_WAITING_MAIL)


async def list_latest_alerts(context: ServiceContext, *, member_id: UUID) -> list[AlertRead]:
    alerts = await context.db_session.scalars(LATEST_ALERTS_STATEMENT, {"member_id": member_id})
    return [AlertRead.model_validate(alert) for alert in alerts]


async def list_alerts(
    context: ServiceContext, *, member_id: UUID, query: PageQuery
) -> Page[AlertRead]:
    return await fetch_page(
        context.db_session,
        select(Alert).where(Alert.member_id == member_id),
        query=query,
        order_by=ALERT_ORDER,
        descending=True,
        build_item=AlertRead.model_validate,
    )


async def list_today_entries(context: ServiceContext, *, query: PageQuery) -> Page[LogEntryRead]:
    day_start, day_end = get_day_interval(context.office, context.today)
    return await fetch_page(
        context.db_session,
        LOG_ENTRIES_STATEMENT.where(Alert.created_at >= day_start, Alert.created_at < day_end),
        query=query,
        order_by=ALERT_ORDER,
        descending=True,
        build_item=LogEntryRead.model_validate,
    )


async def list_waiting_mail(context: ServiceContext, *, query: PageQuery) -> WaitingMailPage:
    page = await fetch_page(
        context.db_session,
        LOG_ENTRIES_STATEMENT.where(IS_WAITING_MAIL),
        query=query,
        order_by=ALERT_ORDER,
        descending=True,
        build_item=LogEntryRead.model_validate,
    )
    total_count = await context.db_session.scalar(WAITING_MAIL_COUNT_STATEMENT)
    return WaitingMailPage.build_from(page, total_count=total_count)


async def list_messages(
    context: ServiceContext, *, member_id: UUID, query: MessageQuery
) -> Page[MessageRead]:
    return await fetch_page(
        context.db_session,
        select(Message).where(
            Message.member_id == member_id,
            match_search_query(query.q, Message.search_text, Message.phone),
        ),
        query=query,
        order_by=[Message.created_at, Message.sequence_number],
        descending=True,
        build_item=MessageRead.model_validate,
    )
