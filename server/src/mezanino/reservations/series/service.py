"""Previews and books a weekly series. Locks: the member, then the room."""

from datetime import UTC, timedelta
from uuid import UUID, uuid4

from mezanino.members.access import Actor
from mezanino.members.service import lock_member
from mezanino.office.calendar import Interval, convert_to_office_time
from mezanino.office.context import ServiceContext
from mezanino.office.models import OfficeSettings
from mezanino.reservations.availability import find_taken_starts
from mezanino.reservations.errors import OfficeClosedError, OutsideOpeningHoursError
from mezanino.reservations.pricing import (
    PricedSlot,
    load_package_balances,
    price_slot_from_balances,
)
from mezanino.reservations.series.errors import SeriesChangedError
from mezanino.reservations.series.schemas import (
    OccurrenceRead,
    SeriesCreate,
    SeriesPreviewRead,
    SeriesQuery,
    SeriesRead,
    SkipReason,
)
from mezanino.reservations.service import book_slot
from mezanino.rooms.models import Room
from mezanino.rooms.service import get_room

SeriesPlan = dict[Interval, PricedSlot | SkipReason]


def build_weekly_intervals(office: OfficeSettings, query: SeriesQuery) -> list[Interval]:
    """Add the weeks in office time, so the time of day survives a change of UTC offset."""
    start = convert_to_office_time(office, query.start)
    end = convert_to_office_time(office, query.end)
    offsets = (timedelta(weeks=week_index) for week_index in range(query.week_count))
    return [
        Interval((start + offset).astimezone(UTC), (end + offset).astimezone(UTC))
        for offset in offsets
    ]


async def plan_series(
    context: ServiceContext, *, member_id: UUID, room: Room, query: SeriesQuery
) -> SeriesPlan:
    """Price each occurrence with the package minutes that the earlier ones leave."""
    intervals = build_weekly_intervals(context.office, query)
    taken_starts = await find_taken_starts(context, room_id=room.id, intervals=intervals)
    balances = await load_package_balances(context, member_id=member_id, valid_at=query.start)
    plan: SeriesPlan = {}
    for interval in intervals:
        try:
            slot = price_slot_from_balances(context, balances, room=room, interval=interval)
        except (OfficeClosedError, OutsideOpeningHoursError):
            plan[interval] = SkipReason.CLOSED
            continue
        if interval.start in taken_starts:
            plan[interval] = SkipReason.TAKEN
            continue
        plan[interval] = slot
        if slot.package:
            balances[slot.package] -= slot.quote.minutes
    return plan


def list_planned_slots(plan: SeriesPlan) -> list[PricedSlot]:
    return [outcome for outcome in plan.values() if isinstance(outcome, PricedSlot)]


async def preview_series(
    context: ServiceContext, *, actor: Actor, query: SeriesQuery
) -> SeriesPreviewRead:
    member_id = actor.resolve_member_id(query.member_id)
    room = await get_room(context, room_id=query.room_id)
    plan = await plan_series(context, member_id=member_id, room=room, query=query)
    slots = list_planned_slots(plan)
    return SeriesPreviewRead(
        occurrences=[
            OccurrenceRead.build_from(
                interval,
                quote=outcome.quote if isinstance(outcome, PricedSlot) else None,
                skip_reason=outcome if isinstance(outcome, SkipReason) else None,
            )
            for interval, outcome in plan.items()
        ],
        reservation_count=len(slots),
        package_minutes=sum(slot.quote.minutes for slot in slots if slot.package),
        price_cents=sum(slot.quote.price_cents for slot in slots),
    )


async def create_series(
    context: ServiceContext, *, actor: Actor, create: SeriesCreate
) -> SeriesRead:
    """Book exactly `create.expected_occurrences`, or nothing."""
    member_id = actor.resolve_member_id(create.member_id)
    await lock_member(context, member_id=member_id, require_active=True)
    room = await get_room(context, room_id=create.room_id, lock=True)
    plan = await plan_series(context, member_id=member_id, room=room, query=create)
    slots = list_planned_slots(plan)
    actual_costs = [
        (slot.interval.start, slot.quote.price_cents, slot.quote.package_id) for slot in slots
    ]
    expected_costs = [
        (occurrence.start, occurrence.price_cents, occurrence.package_id)
        for occurrence in create.expected_occurrences
    ]
    if actual_costs != expected_costs:
        raise SeriesChangedError(actual_count=len(actual_costs), expected_count=len(expected_costs))
    series_id = uuid4()
    reservations = [
        book_slot(
            context, slot, actor=actor, member_id=member_id, title=create.title, series_id=series_id
        )
        for slot in slots
    ]
    return SeriesRead(id=series_id, reservations=reservations)
