"""Cancels reservations. Locks: the member, then the room."""

from uuid import UUID

from mezanino.charges.models import ChargeKind
from mezanino.members.access import Actor
from mezanino.office.context import ServiceContext
from mezanino.reservations import audit, service
from mezanino.reservations.errors import CancellationChargeError
from mezanino.reservations.models import Reservation, ReservationState
from mezanino.reservations.pricing import can_cancel_for_free
from mezanino.reservations.queries import build_reservation_read
from mezanino.reservations.schemas import ReservationRead
from mezanino.reservations.waitlist.service import announce_released_slot
from mezanino.rooms.models import Room
from mezanino.rooms.service import get_room


async def apply_cancellation(
    context: ServiceContext, reservation: Reservation, *, room: Room, actor: Actor
) -> ReservationRead:
    """Release the slot, and return or charge its cost. The caller holds both locks."""
    if can_cancel_for_free(context, reservation):
        await service.release_package_minutes(context, reservation)
    else:
        reservation.is_cost_due = True
        service.charge_reservation(
            context,
            reservation,
            kind=ChargeKind.LATE_CANCELLATION,
            room_name=room.name,
            occurred_at=context.now,
        )
    reservation.state = ReservationState.CANCELLED
    reservation.revision += 1
    result = service.save_reservation(
        context, reservation, room=room, actor=actor, action=audit.RESERVATION_CANCELLED
    )
    await announce_released_slot(
        context,
        room_id=room.id,
        interval=reservation.interval,
        former_member_id=reservation.member_id,
    )
    return result


async def cancel_reservation(
    context: ServiceContext, *, actor: Actor, reservation_id: UUID, expect_no_charge: bool
) -> ReservationRead:
    """Cancel a reservation. Repeating the cancellation returns it unchanged."""
    reservation = await service.get_reservation(
        context, actor=actor, reservation_id=reservation_id, lock=True
    )
    room = await get_room(context, room_id=reservation.room_id, lock=True)
    if reservation.state is ReservationState.CANCELLED:
        return build_reservation_read(reservation, room_name=room.name, room_type=room.type)
    service.require_not_started(context, reservation)
    if expect_no_charge and not can_cancel_for_free(context, reservation):
        raise CancellationChargeError(start=reservation.start, now=context.now)
    return await apply_cancellation(context, reservation, room=room, actor=actor)
