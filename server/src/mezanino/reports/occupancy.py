"""How much of the opening hours was booked. Cancelled reservations and room blocks do not count."""

from collections import Counter
from datetime import timedelta

from sqlalchemy import and_, extract, func, or_, select

from mezanino.office.calendar import (
    Interval,
    convert_to_office_time,
    get_office_date,
    get_opening_interval,
)
from mezanino.office.context import ServiceContext
from mezanino.office.models import OfficeSettings
from mezanino.reports.schemas import HourOccupancyRead, OccupancyRead, RoomOccupancyRead
from mezanino.reservations.models import Reservation, ReservationState
from mezanino.reservations.rules import STEP_MINUTES
from mezanino.rooms.models import Room


def calculate_percent(booked_minutes: int, open_minutes: int) -> int:
    """At most 100: a reservation can lie outside opening hours that were shortened later."""
    return min(100, round(100 * booked_minutes / open_minutes)) if open_minutes else 0


def list_opening_intervals(office: OfficeSettings, period: Interval) -> list[Interval]:
    first_day, end_day = (get_office_date(office, timestamp) for timestamp in period)
    days = (first_day + timedelta(days=offset) for offset in range((end_day - first_day).days))
    return [opening for day in days if (opening := get_opening_interval(office, day))]


def sum_minutes_by_hour(office: OfficeSettings, intervals: Counter[Interval]) -> Counter[int]:
    minutes_by_hour: Counter[int] = Counter()
    for interval, count in intervals.items():
        for offset_minutes in range(0, interval.duration_minutes, STEP_MINUTES):
            slot_start = interval.start + timedelta(minutes=offset_minutes)
            minutes_by_hour[convert_to_office_time(office, slot_start).hour] += STEP_MINUTES * count
    return minutes_by_hour


async def get_occupancy(context: ServiceContext, *, period: Interval) -> OccupancyRead:
    """`period` is a range of whole office days."""
    is_booked = and_(
        Reservation.state != ReservationState.CANCELLED,
        Reservation.start >= period.start,
        Reservation.start < period.end,
    )
    room_durations = await context.db_session.execute(
        select(Reservation.room_id, func.sum(extract("epoch", Reservation.end - Reservation.start)))
        .where(is_booked)
        .group_by(Reservation.room_id)
    )
    booked_by_room_id = Counter(
        {room_id: int(seconds) // 60 for room_id, seconds in room_durations}
    )
    interval_counts = await context.db_session.execute(
        select(Reservation.start, Reservation.end, func.count())
        .where(is_booked)
        .group_by(Reservation.start, Reservation.end)
    )
    booked_intervals = Counter(
        {Interval(start, end): count for start, end, count in interval_counts}
    )
    rooms_statement = select(Room).where(or_(Room.active, Room.id.in_(booked_by_room_id)))
    rooms = (await context.db_session.scalars(rooms_statement.order_by(Room.name))).all()
    booked_by_hour = sum_minutes_by_hour(context.office, booked_intervals)
    open_by_hour = sum_minutes_by_hour(
        context.office, Counter(list_opening_intervals(context.office, period))
    )
    return OccupancyRead(
        percent=calculate_percent(booked_by_hour.total(), open_by_hour.total() * len(rooms)),
        rooms=[
            RoomOccupancyRead.build_from(
                room,
                booked_minutes=booked_by_room_id[room.id],
                percent=calculate_percent(booked_by_room_id[room.id], open_by_hour.total()),
            )
            for room in sorted(rooms, key=lambda room: -booked_by_room_id[room.id])
        ],
        hours=[
            HourOccupancyRead(
                hour=hour, percent=calculate_percent(booked_by_hour[hour], minutes * len(rooms))
            )
            for hour, minutes in sorted(open_by_hour.items())
        ],
    )
