"""Decides whether a package covers a slot, or what the slot costs."""

from dataclasses import dataclass
from datetime import date, datetime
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


# The minutes available in each package, oldest package first.
PackageBalances = dict[HourPackage, int]


async def load_package_balances(
    context: ServiceContext, *, member_id: UUID, valid_at: datetime
) -> PackageBalances:
    day = get_office_date(context.office, valid_at)
    packages = await list_valid_packages(context, member_id=member_id, day=day)
    return {package: package.remaining_minutes for package in packages}


def find_covering_package(
    balances: PackageBalances, *, day: date, minutes: int
) -> HourPackage | None:
    for package, available_minutes in balances.items():
        if package.valid_until >= day and available_minutes >= minutes:
            return package
    return None


def validate_slot(context: ServiceContext, *, room: Room, interval: Interval) -> None:
    rules.validate_interval(context.office, interval, now=context.now)
    if not room.active:
        raise RoomInactiveError(room_id=room.id)


def price_slot_from_balances(
    context: ServiceContext,
    balances: PackageBalances,
    *,
    room: Room,
    interval: Interval,
    is_late_change: bool = False,
) -> PricedSlot:
    validate_slot(context, room=room, interval=interval)
    minutes = interval.duration_minutes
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
        day = get_office_date(context.office, interval.start)
        package = find_covering_package(balances, day=day, minutes=minutes)
    if package:
        quote.price_cents = 0
        quote.package_id = package.id
        quote.package_total_minutes = package.total_minutes
        quote.package_remaining_minutes = balances[package] - minutes
    return PricedSlot(room, interval, package, quote)


async def price_slot(
    context: ServiceContext,
    *,
    member_id: UUID,
    room: Room,
    interval: Interval,
    moved_reservation: Reservation | None = None,
) -> PricedSlot:
    """Validate and price a new reservation, or the move of `moved_reservation`."""
    balances = await load_package_balances(context, member_id=member_id, valid_at=interval.start)
    is_late_change = False
    if moved_reservation:
        is_late_change = not can_cancel_for_free(context, moved_reservation)
        for package in balances:
            if package.id == moved_reservation.package_id:
                balances[package] += moved_reservation.interval.duration_minutes
    return price_slot_from_balances(
        context, balances, room=room, interval=interval, is_late_change=is_late_change
    )


def can_cancel_for_free(context: ServiceContext, reservation: Reservation) -> bool:
    return rules.is_cancellation_free(
        start=reservation.start, is_cost_due=reservation.is_cost_due, now=context.now
    )
