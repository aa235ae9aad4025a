from uuid import UUID

from sqlalchemy import func, select, true

from mezanino.checkins.presence import find_current_session
from mezanino.front_desk.queries import list_latest_alerts
from mezanino.home.schemas import HomeRead, HoursSummaryRead
from mezanino.invoices.queries import MEMBER_OVERDUE_STATEMENT
from mezanino.invoices.schemas import InvoiceTotalsRead
from mezanino.office.calendar import Interval, get_opening_interval
from mezanino.office.context import ServiceContext
from mezanino.packages.service import is_low_on_hours
from mezanino.packages.usage import list_valid_packages
from mezanino.printing.queue_counts import MEMBER_QUEUE_COUNTS_STATEMENT
from mezanino.printing.schemas import QueueCountsRead
from mezanino.reservations.availability import OVERLAPS_INTERVAL, build_overlap_parameters
from mezanino.reservations.extension import find_extension_offer
from mezanino.reservations.models import Reservation
from mezanino.reservations.queries import list_today_reservations
from mezanino.reservations.rules import STEP
from mezanino.rooms.models import Room

FREE_ROOM_COUNT_STATEMENT = select(func.count()).where(
    Room.active, Room.id.not_in(select(Reservation.room_id).where(OVERLAPS_INTERVAL))
)
OVERDUE = MEMBER_OVERDUE_STATEMENT.subquery()
QUEUE_COUNTS = MEMBER_QUEUE_COUNTS_STATEMENT.subquery()
# Three results of one row each, in one round trip.
COUNTS_STATEMENT = select(
    OVERDUE, QUEUE_COUNTS, FREE_ROOM_COUNT_STATEMENT.label("free_room_count")
).join_from(OVERDUE, QUEUE_COUNTS, true())


async def summarize_hours(context: ServiceContext, *, member_id: UUID) -> HoursSummaryRead | None:
    packages = await list_valid_packages(context, member_id=member_id, day=context.today)
    if not packages:
        return None
    remaining_minutes = sum(package.remaining_minutes for package in packages)
    total_minutes = sum(package.total_minutes for package in packages if package.remaining_minutes)
    return HoursSummaryRead(
        remaining_minutes=remaining_minutes,
        is_low=is_low_on_hours(remaining_minutes=remaining_minutes, total_minutes=total_minutes),
    )


def find_next_slot(context: ServiceContext) -> Interval | None:
    """Return today's next bookable slot."""
    opening = get_opening_interval(context.office, context.today)
    if opening is None:
        return None
    slot_index = max(0, (context.now - opening.start) // STEP + 1)
    start = opening.start + slot_index * STEP
    return Interval(start, start + STEP) if start < opening.end else None


async def get_home(context: ServiceContext, *, member_id: UUID) -> HomeRead:
    next_slot = find_next_slot(context)
    slot_parameters = build_overlap_parameters(next_slot or Interval(context.now, context.now))
    parameters = {"member_id": member_id, "today": context.today, **slot_parameters}
    counts = (await context.db_session.execute(COUNTS_STATEMENT, parameters)).one()
    reservations = await list_today_reservations(context, member_id=member_id)
    return HomeRead(
        now=context.now,
        hours=await summarize_hours(context, member_id=member_id),
        today_reservations=reservations,
        free_room_count=counts.free_room_count if next_slot else 0,
        extension_offer=await find_extension_offer(context, today_reservations=reservations),
        session=await find_current_session(context, member_id=member_id),
        overdue=InvoiceTotalsRead.model_validate(counts),
        queue_counts=QueueCountsRead.model_validate(counts),
        latest_alerts=await list_latest_alerts(context, member_id=member_id),
    )
