"""Cancels a reservation with the later ones of its series."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from mezanino.members.access import Actor
from mezanino.office.context import ServiceContext
from mezanino.reservations.cancellation import apply_cancellation
from mezanino.reservations.errors import CancellationChargeError
from mezanino.reservations.models import IS_ACTIVE, Reservation
from mezanino.reservations.pricing import can_cancel_for_free
from mezanino.reservations.series.errors import NotInSeriesError
from mezanino.reservations.series.schemas import CostTotalRead, SeriesCancellationRead
from mezanino.reservations.service import get_reservation, require_not_started
from mezanino.rooms.service import lock_rooms


async def list_following_reservations(
    context: ServiceContext, first: Reservation
) -> Sequence[Reservation]:
    """Return the active reservations of the series of `first`, from its start onwards."""
    if first.series_id is None:
        raise NotInSeriesError(reservation_id=first.id)
    require_not_started(context, first)
    statement = select(Reservation).where(
        IS_ACTIVE,
        Reservation.member_id == first.member_id,
        Reservation.series_id == first.series_id,
        Reservation.start >= first.start,
    )
    return (await context.db_session.scalars(statement.order_by(Reservation.start))).all()


def sum_costs(reservations: Sequence[Reservation]) -> CostTotalRead:
    return CostTotalRead(
        reservation_count=len(reservations),
        package_minutes=sum(
            item.interval.duration_minutes for item in reservations if item.package_id
        ),
        price_cents=sum(item.price_cents for item in reservations),
    )


def summarize_cancellation(
    context: ServiceContext, reservations: Sequence[Reservation]
) -> SeriesCancellationRead:
    return SeriesCancellationRead(
        free=sum_costs([item for item in reservations if can_cancel_for_free(context, item)]),
        late=sum_costs([item for item in reservations if not can_cancel_for_free(context, item)]),
    )


async def preview_series_cancellation(
    context: ServiceContext, *, actor: Actor, reservation_id: UUID
) -> SeriesCancellationRead:
    first = await get_reservation(context, actor=actor, reservation_id=reservation_id)
    return summarize_cancellation(context, await list_following_reservations(context, first))


async def cancel_following_reservations(
    context: ServiceContext, *, actor: Actor, reservation_id: UUID, expected_late_count: int | None
) -> SeriesCancellationRead:
    first = await get_reservation(context, actor=actor, reservation_id=reservation_id, lock=True)
    reservations = await list_following_reservations(context, first)
    summary = summarize_cancellation(context, reservations)
    late_count = summary.late.reservation_count
    if expected_late_count is not None and late_count > expected_late_count:
        raise CancellationChargeError(
            late_count=late_count, expected_late_count=expected_late_count
        )
    rooms = await lock_rooms(context, {reservation.room_id for reservation in reservations})
    for reservation in reservations:
        await apply_cancellation(context, reservation, room=rooms[reservation.room_id], actor=actor)
    return summary
