"""Which slots are taken."""

from collections.abc import Sequence
from datetime import UTC, date, datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Row,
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
# [start, end, own id], with POSIX times. A row for each of a day's slots is slower to decode.
SLOT_VALUES = func.json_build_array(
    func.date_part("epoch", Reservation.start),
    func.date_part("epoch", Reservation.end),
    OWN_RESERVATION_ID,
)
ROOM_SLOTS = (
    select(Reservation.room_id, func.json_agg(SLOT_VALUES).label("slots"))
    .where(OVERLAPS_INTERVAL)
    .group_by(Reservation.room_id)
    .subquery()
)
ROOMS_WITH_SLOTS_STATEMENT = (
    select(Room.__table__, ROOM_SLOTS.c.slots)
    .outerjoin(ROOM_SLOTS, ROOM_SLOTS.c.room_id == Room.id)
    .where(Room.active)
    .order_by(Room.name, Room.id)
)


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
    def format_timestamp(posix_time: float) -> str:
        timestamp = datetime.fromtimestamp(posix_time, UTC)
        return convert_to_office_time(context.office, timestamp).isoformat()

    def build_room_read(room: Row[*tuple[Any, ...]]) -> RoomAvailabilityRead:
        taken_slots, own_slots = [], []
        for start, end, own_reservation_id in sorted(room.slots or []):
            slot = {"start": format_timestamp(start), "end": format_timestamp(end)}
            if own_reservation_id:
                own_slots.append({**slot, "reservation_id": own_reservation_id})
            else:
                taken_slots.append(slot)
        return RoomAvailabilityRead.build_from(room, taken_slots=taken_slots, own_slots=own_slots)

    parameters = build_overlap_parameters(get_day_interval(context.office, day))
    rooms = await context.db_session.execute(
        ROOMS_WITH_SLOTS_STATEMENT, {**parameters, "member_id": member_id}
    )
    opens_at, closes_at = get_opening_interval(context.office, day) or (None, None)
    return AvailabilityRead(
        date=day,
        opens_at=opens_at,
        closes_at=closes_at,
        rooms=[build_room_read(room) for room in rooms.all()],
    )
