"""Every member's reservations: those of a day, of a room, or outside the opening hours."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.orm import Bundle

from mezanino.core.pagination import Page, PageQuery, fetch_page
from mezanino.members.models import Member
from mezanino.office.calendar import Interval, get_office_date, get_opening_interval
from mezanino.office.context import ServiceContext
from mezanino.office.models import OfficeSettings
from mezanino.office.schemas import ScheduleEntryRead
from mezanino.reservations.models import Reservation, ReservationState
from mezanino.reservations.queries import match_day, match_upcoming
from mezanino.rooms.models import Room
from mezanino.rooms.service import RoomUsage

ENTRY_ROW: Bundle[Any] = Bundle(
    "entry",
    Reservation.id,
    Reservation.start,
    Reservation.end,
    Reservation.member_id,
    Member.name.label("member_name"),
    Room.name.label("room_name"),
)
ENTRY_ROWS_STATEMENT = select(ENTRY_ROW).join_from(Reservation, Member).join_from(Reservation, Room)


async def fetch_schedule_page(
    context: ServiceContext, *conditions: ColumnElement[bool], query: PageQuery
) -> Page[ScheduleEntryRead]:
    return await fetch_page(
        context.db_session,
        ENTRY_ROWS_STATEMENT.where(*conditions),
        query=query,
        order_by=[Reservation.start, Reservation.id],
        build_item=ScheduleEntryRead.model_validate,
    )


async def list_day_schedule(
    context: ServiceContext, *, day: date, query: PageQuery
) -> Page[ScheduleEntryRead]:
    is_not_cancelled = Reservation.state != ReservationState.CANCELLED
    return await fetch_schedule_page(
        context, is_not_cancelled, match_day(context, day), query=query
    )


async def list_upcoming_room_reservations(
    context: ServiceContext, *, room_id: UUID, query: PageQuery
) -> Page[ScheduleEntryRead]:
    is_in_room = Reservation.room_id == room_id
    return await fetch_schedule_page(context, is_in_room, match_upcoming(context.now), query=query)


def is_within_opening_hours(office: OfficeSettings, interval: Interval) -> bool:
    opening = get_opening_interval(office, get_office_date(office, interval.start))
    return opening is not None and opening.contains(interval)


async def list_reservations_outside_opening_hours(
    context: ServiceContext,
) -> list[ScheduleEntryRead]:
    statement = ENTRY_ROWS_STATEMENT.where(match_upcoming(context.now))
    rows = await context.db_session.scalars(statement.order_by(Reservation.start, Reservation.id))
    return [
        ScheduleEntryRead.model_validate(row)
        for row in rows
        if not is_within_opening_hours(context.office, Interval(row.start, row.end))
    ]


async def get_room_usage(context: ServiceContext, *, room_id: UUID) -> RoomUsage:
    is_in_room = Reservation.room_id == room_id
    upcoming_count = select(func.count()).where(is_in_room, match_upcoming(context.now))
    statement = select(upcoming_count.scalar_subquery(), exists().where(is_in_room))
    return RoomUsage(*(await context.db_session.execute(statement)).one())
