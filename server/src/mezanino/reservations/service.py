"""Creates and changes reservations. Locks: the member, then rooms in id order."""

from datetime import datetime
from uuid import UUID, uuid4

from mezanino.audit.service import AuditAction
from mezanino.charges.models import ChargeKind
from mezanino.charges.service import record_charge
from mezanino.core.errors import NotFoundError
from mezanino.core.events import Topic, publish_event
from mezanino.members.access import Actor
from mezanino.members.records import get_record, lock_record
from mezanino.members.service import lock_member
from mezanino.office.calendar import Interval
from mezanino.office.context import ServiceContext
from mezanino.packages.models import UsageKind
from mezanino.packages.usage import draw_minutes, release_minutes
from mezanino.reservations import audit, errors
from mezanino.reservations.availability import is_slot_taken
from mezanino.reservations.models import Reservation, ReservationState
from mezanino.reservations.pricing import PricedSlot, can_cancel_for_free, price_slot
from mezanino.reservations.queries import build_reservation_read
from mezanino.reservations.schemas import (
    QuoteQuery,
    QuoteRead,
    ReservationCreate,
    ReservationRead,
    ReservationUpdate,
)
from mezanino.reservations.waitlist.service import announce_released_slot
from mezanino.rooms.models import Room
from mezanino.rooms.service import get_room, lock_rooms


async def get_reservation(
    context: ServiceContext, *, actor: Actor, reservation_id: UUID, lock: bool = False
) -> Reservation:
    """Return a reservation. With `lock`, lock its member first."""
    fetch_record = lock_record if lock else get_record
    reservation = await fetch_record(context, Reservation, actor=actor, record_id=reservation_id)
    if reservation.block_id:
        raise NotFoundError(reservation_id=reservation_id)
    return reservation


def require_not_started(context: ServiceContext, reservation: Reservation) -> None:
    if reservation.start <= context.now or reservation.state is ReservationState.COMPLETED:
        raise errors.ReservationStartedError(start=reservation.start, now=context.now)


async def require_bookable_slot(
    context: ServiceContext,
    slot: PricedSlot,
    *,
    expected_price_cents: int | None,
    moved_reservation_id: UUID | None = None,
) -> None:
    if await is_slot_taken(
        context,
        room_id=slot.room.id,
        interval=slot.interval,
        ignored_reservation_id=moved_reservation_id,
    ):
        raise errors.SlotTakenError(room_id=slot.room.id, start=slot.interval.start)
    if expected_price_cents is not None and expected_price_cents != slot.quote.price_cents:
        raise errors.PriceChangedError(quote=slot.quote, expected_price_cents=expected_price_cents)


def assign_slot(context: ServiceContext, reservation: Reservation, slot: PricedSlot) -> None:
    """Give `reservation` the slot and its cost. The caller holds the member and room locks."""
    reservation.room_id = slot.room.id
    reservation.start, reservation.end = slot.interval
    reservation.package_id = slot.quote.package_id
    reservation.price_cents = slot.quote.price_cents
    reservation.is_cost_due = slot.quote.is_late_change
    if slot.package:
        draw_minutes(
            context,
            package=slot.package,
            minutes=slot.quote.minutes,
            kind=UsageKind.RESERVATION,
            ref_id=reservation.id,
            occurred_at=reservation.start,
        )


async def release_package_minutes(context: ServiceContext, reservation: Reservation) -> None:
    if reservation.package_id:
        minutes = reservation.interval.duration_minutes
        await release_minutes(context, ref_id=reservation.id, minutes=minutes)


def charge_reservation(
    context: ServiceContext,
    reservation: Reservation,
    *,
    kind: ChargeKind,
    room_name: str,
    occurred_at: datetime,
) -> None:
    record_charge(
        context,
        member_id=reservation.member_id,
        kind=kind,
        ref_id=reservation.id,
        amount_cents=reservation.price_cents,
        occurred_at=occurred_at,
        description=room_name,
        quantity=reservation.interval.duration_minutes,
        is_covered_by_package=reservation.package_id is not None,
    )


def save_reservation(
    context: ServiceContext,
    reservation: Reservation,
    *,
    room: Room,
    actor: Actor,
    action: AuditAction,
) -> ReservationRead:
    reservation.updated_at = context.now
    context.db_session.add(reservation)
    audit.audit_reservation_change(context, action, actor=actor, reservation=reservation, room=room)
    publish_event(context.db_session, Topic.RESERVATIONS, member_id=reservation.member_id)
    publish_event(context.db_session, Topic.AVAILABILITY, member_id=None)
    return build_reservation_read(reservation, room_name=room.name, room_type=room.type)


def book_slot(
    context: ServiceContext,
    slot: PricedSlot,
    *,
    actor: Actor,
    member_id: UUID,
    title: str,
    series_id: UUID | None = None,
) -> ReservationRead:
    reservation = Reservation(
        id=uuid4(),
        member_id=member_id,
        series_id=series_id,
        title=title or slot.room.name,
        state=ReservationState.BOOKED,
    )
    assign_slot(context, reservation, slot)
    return save_reservation(
        context, reservation, room=slot.room, actor=actor, action=audit.RESERVATION_CREATED
    )


async def quote_reservation(
    context: ServiceContext, *, actor: Actor, query: QuoteQuery
) -> QuoteRead:
    member_id = actor.resolve_member_id(query.member_id)
    reservation = None
    if reservation_id := query.reservation_id:
        reservation = await get_reservation(context, actor=actor, reservation_id=reservation_id)
        member_id = reservation.member_id
    slot = await price_slot(
        context,
        member_id=member_id,
        room=await get_room(context, room_id=query.room_id),
        interval=Interval(query.start, query.end),
        moved_reservation=reservation,
    )
    return slot.quote


async def create_reservation(
    context: ServiceContext, *, actor: Actor, create: ReservationCreate
) -> ReservationRead:
    member_id = actor.resolve_member_id(create.member_id)
    await lock_member(context, member_id=member_id, require_active=True)
    room = await get_room(context, room_id=create.room_id, lock=True)
    interval = Interval(create.start, create.end)
    slot = await price_slot(context, member_id=member_id, room=room, interval=interval)
    await require_bookable_slot(context, slot, expected_price_cents=create.expected_price_cents)
    return book_slot(context, slot, actor=actor, member_id=member_id, title=create.title)


async def move_reservation(
    context: ServiceContext,
    reservation: Reservation,
    *,
    room: Room,
    interval: Interval,
    expected_price_cents: int | None,
) -> None:
    member_id = reservation.member_id
    slot = await price_slot(
        context, member_id=member_id, room=room, interval=interval, moved_reservation=reservation
    )
    await require_bookable_slot(
        context,
        slot,
        expected_price_cents=expected_price_cents,
        moved_reservation_id=reservation.id,
    )
    await release_package_minutes(context, reservation)
    assign_slot(context, reservation, slot)


async def update_reservation(
    context: ServiceContext, *, actor: Actor, reservation_id: UUID, update: ReservationUpdate
) -> ReservationRead:
    reservation = await get_reservation(
        context, actor=actor, reservation_id=reservation_id, lock=True
    )
    if reservation.state is ReservationState.CANCELLED:
        raise errors.ReservationCancelledError(reservation_id=reservation_id)
    require_not_started(context, reservation)
    previous_room_id, previous_interval = reservation.room_id, reservation.interval
    new_room_id = update.room_id or reservation.room_id
    locked_rooms = await lock_rooms(context, {previous_room_id, new_room_id})
    room = locked_rooms[new_room_id]
    interval = Interval(update.start or reservation.start, update.end or reservation.end)
    title = update.title or reservation.title
    is_moved = room.id != previous_room_id or interval != previous_interval
    if is_moved:
        if update.expect_no_late_change and not can_cancel_for_free(context, reservation):
            raise errors.LateChangeError(start=reservation.start, now=context.now)
        await move_reservation(
            context,
            reservation,
            room=room,
            interval=interval,
            expected_price_cents=update.expected_price_cents,
        )
    elif title == reservation.title:
        return build_reservation_read(reservation, room_name=room.name, room_type=room.type)
    reservation.title = title
    reservation.state = ReservationState.CHANGED
    reservation.revision += 1
    result = save_reservation(
        context, reservation, room=room, actor=actor, action=audit.RESERVATION_CHANGED
    )
    if is_moved:
        await announce_released_slot(
            context,
            room_id=previous_room_id,
            interval=previous_interval,
            former_member_id=reservation.member_id,
        )
    return result
