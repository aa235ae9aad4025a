"""Finds the reservations that a change to a room or to opening hours affects."""

from typing import Any
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Bundle

from mezanino.core.pagination import Page, PageQuery, fetch_page
from mezanino.members.models import Member
from mezanino.office.calendar import Interval, get_office_date, get_opening_interval
from mezanino.office.context import ServiceContext
from mezanino.office.models import OfficeSettings
from mezanino.office.schemas import AffectedReservationRead
from mezanino.reservations.models import Reservation
from mezanino.reservations.queries import match_upcoming
from mezanino.rooms.models import Room
from mezanino.rooms.service import RoomUsage

AFFECTED_ROW: Bundle[Any] = Bundle(
    "reservation",
    Reservation.id,
    Reservation.start,
    Reservation.end,
    Reservation.member_id,
    Member.name.label("member_name"),
    Room.name.label("room_name"),
)
AFFECTED_ROWS_STATEMENT = (
    select(AFFECTED_ROW).join_from(Reservation, Member).join_from(Reservation, Room)
)


def is_within_opening_hours(office: OfficeSettings, interval: Interval) -> bool:
    opening = get_opening_interval(office, get_office_date(office, interval.start))
    return opening is not None and opening.start <= interval.start and interval.end <= opening.end


async def list_reservations_outside_opening_hours(
    context: ServiceContext,
) -> list[AffectedReservationRead]:
    statement = AFFECTED_ROWS_STATEMENT.where(match_upcoming(context.now))
    rows = await context.db_session.scalars(statement.order_by(Reservation.start, Reservation.id))
    return [
        AffectedReservationRead.model_validate(row)
        for row in rows
        if not is_within_opening_hours(context.office, Interval(row.start, row.end))
    ]


async def list_upcoming_room_reservations(
    context: ServiceContext, *, room_id: UUID, query: PageQuery
) -> Page[AffectedReservationRead]:
    return await fetch_page(
        context.db_session,
        AFFECTED_ROWS_STATEMENT.where(Reservation.room_id == room_id, match_upcoming(context.now)),
        query=query,
        order_by=[Reservation.start, Reservation.id],
        build_item=AffectedReservationRead.model_validate,
    )


async def get_room_usage(context: ServiceContext, *, room_id: UUID) -> RoomUsage:
    is_in_room = Reservation.room_id == room_id
    upcoming_count = select(func.count()).where(is_in_room, match_upcoming(context.now))
    statement = select(upcoming_count.scalar_subquery(), exists().where(is_in_room))
    return RoomUsage(*(await context.db_session.execute(statement)).one())
