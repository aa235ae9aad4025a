"""Lists the check-in sessions and reservations that drew on a member's packages."""

from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, func, select
from sqlalchemy.orm import Bundle, InstrumentedAttribute

from mezanino.checkins.models import CheckInSession
from mezanino.checkins.schemas import PackageUsageRead, UsageQuery
from mezanino.core.pagination import Page, fetch_page
from mezanino.office.context import ServiceContext
from mezanino.packages.models import HourPackage, PackageUsage
from mezanino.reservations.models import Reservation
from mezanino.rooms.models import Room


def select_from_source(column: InstrumentedAttribute[Any]) -> ScalarSelect[Any]:
    """Select `column` of the record that drew the minutes.

    PostgreSQL runs a subquery only for the rows of the page, and a join for the whole history.
    """
    statement = select(column).where(column.class_.id == PackageUsage.ref_id)
    return statement.correlate(PackageUsage).scalar_subquery()


IS_SOURCE_ROOM = Room.id == select_from_source(Reservation.room_id)
USAGE_ROW: Bundle[Any] = Bundle(
    "usage",
    *PackageUsage.__table__.columns,
    PackageUsage.occurred_at.label("start"),
    func.coalesce(
        select_from_source(Reservation.end), select_from_source(CheckInSession.out_at)
    ).label("end"),
    select_from_source(Reservation.title).label("title"),
    select_from_source(Reservation.state).label("reservation_state"),
    select(Room.name).where(IS_SOURCE_ROOM).label("room_name"),
    select(Room.type).where(IS_SOURCE_ROOM).label("room_type"),
)
USAGE_ROWS_STATEMENT = select(USAGE_ROW).join_from(PackageUsage, HourPackage)


async def list_package_usages(
    context: ServiceContext, *, member_id: UUID, query: UsageQuery
) -> Page[PackageUsageRead]:
    statement = USAGE_ROWS_STATEMENT.where(HourPackage.member_id == member_id)
    if query.package_id:
        statement = statement.where(PackageUsage.package_id == query.package_id)
    return await fetch_page(
        context.db_session,
        statement,
        query=query,
        order_by=[PackageUsage.occurred_at, PackageUsage.id],
        descending=True,
        build_item=PackageUsageRead.model_validate,
    )
