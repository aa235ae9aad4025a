"""Lists the check-in sessions and reservations that drew on a member's packages."""

from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Bundle

from mezanino.checkins.models import CheckInSession
from mezanino.checkins.schemas import PackageUsageRead, UsageQuery
from mezanino.core.pagination import Page, fetch_page
from mezanino.office.context import ServiceContext
from mezanino.packages.models import HourPackage, PackageUsage
from mezanino.reservations.models import Reservation
from mezanino.rooms.models import Room

USAGE_ROW: Bundle[Any] = Bundle(
    "usage",
    *PackageUsage.__table__.columns,
    func.coalesce(Reservation.start, CheckInSession.in_at).label("start"),
    func.coalesce(Reservation.end, CheckInSession.out_at).label("end"),
    Reservation.title,
    Reservation.state.label("reservation_state"),
    Room.name.label("room_name"),
    Room.type.label("room_type"),
)
USAGE_ROWS_STATEMENT = (
    select(USAGE_ROW)
    .join_from(PackageUsage, HourPackage)
    .outerjoin(CheckInSession, CheckInSession.id == PackageUsage.ref_id)
    .outerjoin(Reservation, Reservation.id == PackageUsage.ref_id)
    .outerjoin(Room, Room.id == Reservation.room_id)
)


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
