"""Writes a member's reservations as an iCalendar document."""

from datetime import timedelta
from typing import Any

from icalendar import STATUS, Calendar, Event, vDatetime, vDuration, vInt, vText
from sqlalchemy import Row, bindparam

from mezanino.calendar_feeds.models import CalendarFeed
from mezanino.office.context import ServiceContext
from mezanino.reservations.models import Reservation, ReservationState
from mezanino.reservations.queries import RESERVATION_ROWS_STATEMENT

PRODUCT_ID = "-//Mezanino//Reservations//EN"
HISTORY_DURATION = timedelta(days=90)
REFRESH_INTERVAL = timedelta(minutes=15)
EVENT_ROWS_STATEMENT = RESERVATION_ROWS_STATEMENT.where(
    Reservation.member_id == bindparam("member_id"), Reservation.start > bindparam("earliest_start")
).order_by(Reservation.start)


def build_event(reservation: Row[Any], *, office_name: str) -> Event:
    is_cancelled = reservation.state is ReservationState.CANCELLED
    # Event.new is slower, because it infers the type of each value.
    return Event(
        {
            "UID": vText(str(reservation.id)),
            "SEQUENCE": vInt(reservation.revision),
            "DTSTAMP": vDatetime(reservation.updated_at),
            "DTSTART": vDatetime(reservation.start),
            "DTEND": vDatetime(reservation.end),
            "SUMMARY": vText(reservation.title),
            "LOCATION": vText(f"{reservation.room_name}, {office_name}"),
            "STATUS": vText(STATUS.CANCELLED if is_cancelled else STATUS.CONFIRMED),
        }
    )


async def render_feed(context: ServiceContext, feed: CalendarFeed) -> bytes:
    parameters = {"member_id": feed.member_id, "earliest_start": context.now - HISTORY_DURATION}
    rows = await context.db_session.scalars(EVENT_ROWS_STATEMENT, parameters)
    calendar = Calendar.new(
        uid=str(feed.id),
        prodid=PRODUCT_ID,
        name=context.office.name,
        refresh_interval=REFRESH_INTERVAL,
        subcomponents=[build_event(row, office_name=context.office.name) for row in rows],
    )
    # Outlook reads this property instead of REFRESH-INTERVAL.
    calendar.add("X-PUBLISHED-TTL", vDuration(REFRESH_INTERVAL))
    return bytes(calendar.to_ical(sorted=False))
