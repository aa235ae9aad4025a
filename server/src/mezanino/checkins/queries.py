"""Reads check-in sessions as responses."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Bundle

from mezanino.checkins import rules
from mezanino.checkins.models import CheckInSession
from mezanino.checkins.presence import IS_PRESENT, find_current_session
from mezanino.checkins.schemas import (
    AttendanceGroup,
    AttendanceQuery,
    CheckInStatusRead,
    CheckOutQuoteRead,
    MemberSessionRead,
    SessionRead,
)
from mezanino.core.errors import NotFoundError
from mezanino.core.pagination import Page, PageQuery, fetch_page
from mezanino.members.access import Actor
from mezanino.members.models import Member
from mezanino.office.calendar import get_day_interval
from mezanino.office.context import ServiceContext
from mezanino.packages.usage import list_valid_packages

SESSION_ROW: Bundle[Any] = Bundle(
    "session", *CheckInSession.__table__.columns, Member.name.label("member_name")
)
SESSION_ROWS_STATEMENT = select(SESSION_ROW).join_from(CheckInSession, Member)


def quote_check_out(
    context: ServiceContext, session: SessionRead, *, available_minutes: int
) -> CheckOutQuoteRead:
    cost = rules.calculate_session_cost(
        in_at=session.in_at,
        out_at=rules.calculate_check_out_time(
            in_at=session.in_at, auto_close_at=session.auto_close_at, now=context.now
        ),
        available_minutes=available_minutes,
        hourly_price_cents=session.hourly_price_cents,
    )
    step_end = session.in_at + timedelta(minutes=cost.minutes)
    return CheckOutQuoteRead.build_from(cost, expires_at=min(step_end, session.auto_close_at))


async def get_check_in_status(context: ServiceContext, *, member_id: UUID) -> CheckInStatusRead:
    session = await find_current_session(context, member_id=member_id)
    packages = await list_valid_packages(context, member_id=member_id, day=context.today)
    available_minutes = sum(package.remaining_minutes for package in packages)
    if session is None:
        return CheckInStatusRead(
            now=context.now,
            session=None,
            quote=None,
            remaining_package_minutes=available_minutes,
            hourly_price_cents=context.office.pay_per_use_hourly_price_cents,
            auto_close_at=rules.calculate_auto_close_time(context.office, in_at=context.now),
        )
    quote = quote_check_out(context, session, available_minutes=available_minutes)
    return CheckInStatusRead(
        now=context.now,
        session=session,
        quote=quote,
        remaining_package_minutes=available_minutes - quote.package_minutes,
        hourly_price_cents=session.hourly_price_cents,
        auto_close_at=session.auto_close_at,
    )


async def get_session_read(
    context: ServiceContext, *, actor: Actor, session_id: UUID
) -> MemberSessionRead:
    row = await context.db_session.scalar(
        SESSION_ROWS_STATEMENT.where(CheckInSession.id == session_id)
    )
    if row is None or not actor.can_access(row.member_id):
        raise NotFoundError(session_id=session_id)
    return MemberSessionRead.model_validate(row)


async def fetch_session_page(
    context: ServiceContext, condition: ColumnElement[bool], *, query: PageQuery
) -> Page[MemberSessionRead]:
    return await fetch_page(
        context.db_session,
        SESSION_ROWS_STATEMENT.where(condition).params(now=context.now),
        query=query,
        order_by=[CheckInSession.in_at, CheckInSession.id],
        descending=True,
        build_item=MemberSessionRead.model_validate,
    )


async def list_member_sessions(
    context: ServiceContext, *, member_id: UUID, query: PageQuery
) -> Page[MemberSessionRead]:
    return await fetch_session_page(context, CheckInSession.member_id == member_id, query=query)


def match_attendance_group(context: ServiceContext, group: AttendanceGroup) -> ColumnElement[bool]:
    match group:
        case AttendanceGroup.PRESENT:
            return IS_PRESENT
        case AttendanceGroup.DEPARTED:
            day_start = get_day_interval(context.office, context.today).start
            return and_(CheckInSession.in_at >= day_start, CheckInSession.out_at.is_not(None))
        case AttendanceGroup.FLAGGED:
            return CheckInSession.is_flagged.expression


async def list_attendance(
    context: ServiceContext, *, query: AttendanceQuery
) -> Page[MemberSessionRead]:
    condition = match_attendance_group(context, query.group)
    return await fetch_session_page(context, condition, query=query)
