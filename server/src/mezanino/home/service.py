from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from mezanino.checkins.presence import find_current_session
from mezanino.core.pagination import MAX_PAGE_SIZE
from mezanino.front_desk.queries import list_latest_alerts
from mezanino.home.schemas import HomeRead, HoursSummaryRead
from mezanino.invoices.queries import summarize_overdue
from mezanino.office.calendar import Interval, get_opening_interval
from mezanino.office.context import ServiceContext
from mezanino.packages.service import is_low_on_hours
from mezanino.packages.usage import list_valid_packages
from mezanino.printing.queue_counts import get_queue_counts
from mezanino.reservations.availability import OVERLAPS_INTERVAL, build_overlap_parameters
from mezanino.reservations.extension import find_extension_offer
from mezanino.reservations.models import Reservation
from mezanino.reservations.queries import list_member_reservations
from mezanino.reservations.rules import STEP_MINUTES
from mezanino.reservations.schemas import Period, ReservationQuery
from mezanino.rooms.models import Room

FREE_ROOM_COUNT_STATEMENT = select(func.count()).where(
    Room.active, Room.id.not_in(select(Reservation.room_id).where(OVERLAPS_INTERVAL))
)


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


async def count_free_rooms(context: ServiceContext) -> int:
    """Count the rooms that are free in today's next bookable slot."""
    opening = get_opening_interval(context.office, context.today)
    if opening is None:
        return 0
    step = timedelta(minutes=STEP_MINUTES)
    slot_index = max(0, (context.now - opening.start) // step + 1)
    start = opening.start + slot_index * step
    if start >= opening.end:
        return 0
    parameters = build_overlap_parameters(Interval(start, start + step))
    return (await context.db_session.scalars(FREE_ROOM_COUNT_STATEMENT, parameters)).one()


async def get_home(context: ServiceContext, *, member_id: UUID) -> HomeRead:
    query = ReservationQuery(period=Period.UPCOMING, date=context.today, limit=MAX_PAGE_SIZE)
    reservations = await list_member_reservations(context, member_id=member_id, query=query)
    return HomeRead(
        now=context.now,
        hours=await summarize_hours(context, member_id=member_id),
        today_reservations=reservations.items,
        free_room_count=await count_free_rooms(context),
        extension_offer=await find_extension_offer(context, today_reservations=reservations.items),
        session=await find_current_session(context, member_id=member_id),
        overdue=await summarize_overdue(context, member_id=member_id),
        queue_counts=await get_queue_counts(context, member_id=member_id),
        latest_alerts=await list_latest_alerts(context, member_id=member_id),
    )
