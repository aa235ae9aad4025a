"""Reads reservations as responses."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Row, and_, bindparam, literal, not_, select
from sqlalchemy.orm import Bundle

from mezanino.core.errors import NotFoundError
from mezanino.core.pagination import Page, PageQuery, fetch_page
from mezanino.members.access import Actor
from mezanino.office.calendar import get_day_interval
from mezanino.office.context import ServiceContext
from mezanino.reservations.availability import TIMESTAMP, match_overlap
from mezanino.reservations.models import Reservation, ReservationState
from mezanino.reservations.rules import MAX_DURATION, get_free_cancellation_deadline
from mezanino.reservations.schemas import Period, ReservationQuery, ReservationRead, TakenSlotRead
from mezanino.rooms.models import Room

RESERVATION_ROW: Bundle[Any] = Bundle(
    "reservation",
    *Reservation.__table__.columns,
    Room.name.label("room_name"),
    Room.type.label("room_type"),
)
RESERVATION_ROWS_STATEMENT = select(RESERVATION_ROW).join_from(Reservation, Room)


def build_reservation_read(source: Reservation | Row[Any], **values: object) -> ReservationRead:
    deadline = get_free_cancellation_deadline(start=source.start, is_cost_due=source.is_cost_due)
    return ReservationRead.build_from(source, free_cancellation_until=deadline, **values)


def match_day(context: ServiceContext, day: date) -> ColumnElement[bool]:
    day_start, day_end = get_day_interval(context.office, day)
    return and_(Reservation.start >= day_start, Reservation.start < day_end)


def match_upcoming(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    """Match reservations that are not cancelled and have not ended."""
    return and_(
        Reservation.state != ReservationState.CANCELLED,
        Reservation.start > now - MAX_DURATION,
        Reservation.end > now,
    )


TODAY_RESERVATIONS_STATEMENT = RESERVATION_ROWS_STATEMENT.where(
    Reservation.member_id == bindparam("member_id"),
    match_upcoming(bindparam("now", type_=TIMESTAMP)),
    Reservation.start < bindparam("day_end"),
).order_by(Reservation.start, Reservation.id)


async def list_today_reservations(
    context: ServiceContext, *, member_id: UUID
) -> list[ReservationRead]:
    """List the member's upcoming reservations up to the end of today."""
    day_end = get_day_interval(context.office, context.today).end
    parameters = {"member_id": member_id, "now": context.now, "day_end": day_end}
    rows = await context.db_session.scalars(TODAY_RESERVATIONS_STATEMENT, parameters)
    return [build_reservation_read(row) for row in rows]


async def get_reservation_read(
    context: ServiceContext, *, actor: Actor, reservation_id: UUID
) -> ReservationRead:
    statement = RESERVATION_ROWS_STATEMENT.where(Reservation.id == reservation_id)
    row = await context.db_session.scalar(statement)
    if row is None or row.block_id or not actor.can_access(row.member_id):
        raise NotFoundError(reservation_id=reservation_id)
    return build_reservation_read(row)


async def list_member_reservations(
    context: ServiceContext, *, member_id: UUID, query: ReservationQuery
) -> Page[ReservationRead]:
    """List one member's reservations. The past period includes every cancelled one."""
    statement = RESERVATION_ROWS_STATEMENT.where(Reservation.member_id == member_id)
    if query.period is Period.UPCOMING:
        statement = statement.where(match_upcoming(context.now))
    if query.period is Period.PAST:
        statement = statement.where(not_(match_upcoming(context.now)))
    if query.date:
        statement = statement.where(match_day(context, query.date))
    return await fetch_page(
        context.db_session,
        statement,
        query=query,
        order_by=[Reservation.start, Reservation.id],
        descending=query.period is not Period.UPCOMING,
        build_item=build_reservation_read,
    )


async def list_room_reservations(
    context: ServiceContext, *, actor: Actor, room_id: UUID, day: date, query: PageQuery
) -> Page[ReservationRead | TakenSlotRead]:
    def build_item(row: Row[Any]) -> ReservationRead | TakenSlotRead:
        if row.block_id is None and actor.can_access(row.member_id):
            return build_reservation_read(row)
        return TakenSlotRead.model_validate(row)

    return await fetch_page(
        context.db_session,
        RESERVATION_ROWS_STATEMENT.where(
            Reservation.room_id == room_id,
            match_overlap(*map(literal, get_day_interval(context.office, day))),
        ),
        query=query,
        # The cursor must hold no id of another member's reservation. A room's starts are unique.
        order_by=[Reservation.start],
        build_item=build_item,
    )
