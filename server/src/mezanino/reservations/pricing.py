"""Decides whether a package covers a slot, or what the slot costs."""

from dataclasses import dataclass
from uuid import UUID

from mezanino.core.money import calculate_time_price_cents
from mezanino.office.calendar import Interval, get_office_date
from mezanino.office.context import ServiceContext
from mezanino.packages.models import HourPackage
from mezanino.packages.usage import list_valid_packages
from mezanino.reservations import rules
from mezanino.reservations.errors import RoomInactiveError
from mezanino.reservations.models import Reservation
from mezanino.reservations.schemas import QuoteRead
from mezanino.rooms.models import Room


@dataclass(frozen=True)
class PricedSlot:
    room: Room
    interval: Interval
    package: HourPackage | None
    quote: QuoteRead


def calculate_available_minutes(package: HourPackage, moved_reservation: Reservation | None) -> int:
    """Return the package's balance, counting the minutes that `moved_reservation` releases."""
    if moved_reservation and moved_reservation.package_id == package.id:
        return package.remaining_minutes + moved_reservation.interval.duration_minutes
    return package.remaining_minutes


async def find_covering_package(
    context: ServiceContext,
    *,
    member_id: UUID,
    interval: Interval,
    moved_reservation: Reservation | None,
) -> HourPackage | None:
    day = get_office_date(context.office, interval.start)
    for package in await list_valid_packages(context, member_id=member_id, day=day):
        if calculate_available_minutes(package, moved_reservation) >= interval.duration_minutes:
            return package
    return None


async def price_slot(
    context: ServiceContext,
    *,
    member_id: UUID,
    room: Room,
    interval: Interval,
    moved_reservation: Reservation | None = None,
) -> PricedSlot:
    """Validate and price a new reservation, or the move of `moved_reservation`."""
    rules.validate_interval(context.office, interval, now=context.now)
    if not room.active:
        raise RoomInactiveError(room_id=room.id)
    minutes = interval.duration_minutes
    is_late_change = moved_reservation is not None and not rules.is_cancellation_free(
        start=moved_reservation.start, is_cost_due=moved_reservation.is_cost_due, now=context.now
    )
    quote = QuoteRead(
        minutes=minutes,
        price_cents=calculate_time_price_cents(
            hourly_price_cents=room.hourly_price, minutes=minutes
        ),
        package_id=None,
        package_total_minutes=None,
        package_remaining_minutes=None,
        is_cancellation_free=rules.is_cancellation_free(
            start=interval.start, is_cost_due=is_late_change, now=context.now
        ),
        is_late_change=is_late_change,
    )
    package = None
    if room.package_eligible:
        package = await find_covering_package(
            context, member_id=member_id, interval=interval, moved_reservation=moved_reservation
        )
    if package:
        available_minutes = calculate_available_minutes(package, moved_reservation)
        quote.price_cents = 0
        quote.package_id = package.id
        quote.package_total_minutes = package.total_minutes
        quote.package_remaining_minutes = available_minutes - minutes
    return PricedSlot(room, interval, package, quote)
