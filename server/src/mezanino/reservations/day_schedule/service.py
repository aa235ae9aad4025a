from mezanino.core.pagination import Page, fetch_page
from mezanino.office.context import ServiceContext
from mezanino.office.schemas import AffectedReservationRead
from mezanino.reservations.day_schedule.schemas import DayScheduleQuery
from mezanino.reservations.models import Reservation, ReservationState
from mezanino.reservations.office_impact import AFFECTED_ROWS_STATEMENT
from mezanino.reservations.queries import match_day


async def list_day_schedule(
    context: ServiceContext, *, query: DayScheduleQuery
) -> Page[AffectedReservationRead]:
    """List every member's reservations of one day."""
    return await fetch_page(
        context.db_session,
        AFFECTED_ROWS_STATEMENT.where(
            Reservation.state != ReservationState.CANCELLED,
            match_day(context, query.date or context.today),
        ),
        query=query,
        order_by=[Reservation.start, Reservation.id],
        build_item=AffectedReservationRead.model_validate,
    )
