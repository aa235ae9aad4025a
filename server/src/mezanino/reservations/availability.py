"""Which slots are taken."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    SQLColumnExpression,
    and_,
    bindparam,
    case,
    func,
    select,
)

from mezanino.office.calendar import (
    Interval,
    convert_to_office_time,
    get_day_interval,
    get_opening_interval,
)
from mezanino.office.context import ServiceContext
from mezanino.reservations.models import OCCUPIES_ROOM, Reservation
from mezanino.reservations.rules import MAX_DURATION
from mezanino.reservations.schemas import AvailabilityRead, RoomAvailabilityRead
from mezanino.rooms.models import Room


def match_overlap(
    start: SQLColumnExpression[datetime], end: SQLColumnExpression[datetime]
) -> ColumnElement[bool]:
    """Match the rows, of any room, that occupy part of the time from `start` to `end`."""
    return and_(
        OCCUPIES_ROOM,
        # No row is longer than MAX_DURATION. A bound on both sides keeps the index scan short.
        Reservation.start > start - MAX_DURATION,
        Reservation.start < end,
        Reservation.end > start,
    )


TIMESTAMP = DateTime(timezone=True)
OVERLAPS_INTERVAL = match_overlap(
    bindparam("interval_start", type_=TIMESTAMP), bindparam("interval_end", type_=TIMESTAMP)
)
CLASH_STATEMENT = select(Reservation.id).where(
    OVERLAPS_INTERVAL, Reservation.room_id == bindparam("room_id")
)
CANDIDATES = select(
    func.unnest(bindparam("starts", type_=ARRAY(TIMESTAMP)), type_=TIMESTAMP).label("start"),
    func.unnest(bindparam("ends", type_=ARRAY(TIMESTAMP)), type_=TIMESTAMP).label("end"),
).subquery()
TAKEN_STARTS_STATEMENT = select(CANDIDATES.c.start).where(
    Reservation.room_id == bindparam("room_id"),
    match_overlap(CANDIDATES.c.start, CANDIDATES.c.end),
    # Without the span of all candidates, the planner can scan the room's whole history.
    OVERLAPS_INTERVAL,
)
OWN_RESERVATION_ID = case((Reservation.member_id == bindparam("member_id"), Reservation.id))
DAY_SLOTS_STATEMENT = (
    select(Reservation.room_id, Reservation.start, Reservation.end, OWN_RESERVATION_ID)
    .where(OVERLAPS_INTERVAL)
    .order_by(Reservation.start)
)
ACTIVE_ROOMS_STATEMENT = select(Room.__table__).where(Room.active).order_by(Room.name, Room.id)


def build_overlap_parameters(interval: Interval) -> dict[str, datetime]:
    """Return the parameters of a statement that uses OVERLAPS_INTERVAL."""
    return {"interval_start": interval.start, "interval_end": interval.end}


async def is_slot_taken(
    context: ServiceContext,
    *,
    room_id: UUID,
    interval: Interval,
    ignored_reservation_id: UUID | None = None,
) -> bool:
    parameters = {**build_overlap_parameters(interval), "room_id": room_id}
    reservation_ids = await context.db_session.scalars(CLASH_STATEMENT, parameters)
    return any(reservation_id != ignored_reservation_id for reservation_id in reservation_ids)


async def find_taken_starts(
    context: ServiceContext, *, room_id: UUID, intervals: Sequence[Interval]
) -> set[datetime]:
    """Return the start of each of `intervals` in which the room is not entirely free."""
    starts, ends = zip(*intervals, strict=True)
    span_parameters = build_overlap_parameters(Interval(min(starts), max(ends)))
    parameters = {**span_parameters, "room_id": room_id, "starts": starts, "ends": ends}
    return set(await context.db_session.scalars(TAKEN_STARTS_STATEMENT, parameters))


async def get_availability(
    context: ServiceContext, *, member_id: UUID, day: date
) -> AvailabilityRead:
    @cache
    def format_timestamp(timestamp: datetime) -> str:
        return convert_to_office_time(context.office, timestamp).isoformat()

    taken_slots = defaultdict(list)
    own_slots = defaultdict(list)
    parameters = build_overlap_parameters(get_day_interval(context.office, day))
    rows = await context.db_session.execute(
        DAY_SLOTS_STATEMENT, {**parameters, "member_id": member_id}
    )
    for room_id, start, end, own_reservation_id in rows.all():
        slot = {"start": format_timestamp(start), "end": format_timestamp(end)}
        if own_reservation_id:
            own_slots[room_id].append({**slot, "reservation_id": own_reservation_id})
        else:
            taken_slots[room_id].append(slot)
    opens_at, closes_at = get_opening_interval(context.office, day) or (None, None)
    return AvailabilityRead(
        date=day,
        opens_at=opens_at,
        closes_at=closes_at,
        rooms=[
            RoomAvailabilityRead.build_from(
                room, taken_slots=taken_slots[room.id], own_slots=own_slots[room.id]
            )
            for room in await context.db_session.execute(ACTIVE_ROOMS_STATEMENT)
        ],
    )
