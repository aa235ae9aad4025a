"""Offers the slot that follows a reservation in progress."""

from collections.abc import Sequence

from mezanino.core.errors import InvalidInputError
from mezanino.office.calendar import Interval
from mezanino.office.context import ServiceContext
from mezanino.reservations.availability import is_slot_taken
from mezanino.reservations.pricing import price_slot
from mezanino.reservations.rules import STEP
from mezanino.reservations.schemas import ExtensionOfferRead, ReservationRead
from mezanino.rooms.service import get_room


def find_last_adjacent_reservation(
    first: ReservationRead, reservations: Sequence[ReservationRead]
) -> ReservationRead:
    last = first
    for reservation in reservations:
        if (reservation.room_id, reservation.start) == (last.room_id, last.end):
            last = reservation
    return last


async def find_extension_offer(
    context: ServiceContext, *, today_reservations: Sequence[ReservationRead]
) -> ExtensionOfferRead | None:
    """`today_reservations` are one member's that have not ended, in order of `start`."""
    if not today_reservations or today_reservations[0].start > context.now:
        return None
    reservation = find_last_adjacent_reservation(today_reservations[0], today_reservations)
    interval = Interval(reservation.end, reservation.end + STEP)
    if await is_slot_taken(context, room_id=reservation.room_id, interval=interval):
        return None
    room = await get_room(context, room_id=reservation.room_id)
    try:
        slot = await price_slot(
            context, member_id=reservation.member_id, room=room, interval=interval
        )
    except InvalidInputError:
        # The office closes before the slot ends, or the room is inactive.
        return None
    return ExtensionOfferRead.build_from(
        reservation, start=interval.start, end=interval.end, quote=slot.quote
    )
