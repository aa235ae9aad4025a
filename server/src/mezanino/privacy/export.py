"""All of a member's records, as one JSON document."""

from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, select

from mezanino.audit.models import AuditEntry
from mezanino.calendar_feeds.models import CalendarFeed
from mezanino.charges.models import Charge
from mezanino.checkins.models import CheckInSession
from mezanino.core.database import Base
from mezanino.front_desk.models import Alert, Message
from mezanino.invoices.models import Invoice
from mezanino.members.schemas import MemberRead
from mezanino.members.service import get_member
from mezanino.notices.models import NoticeReceipt
from mezanino.notifications.models import PushToken
from mezanino.office.calendar import convert_to_office_time
from mezanino.office.context import ServiceContext
from mezanino.orders.models import Order
from mezanino.packages.models import HourPackage, PackageUsage
from mezanino.printing.models import PrintJob
from mezanino.reservations.models import Reservation
from mezanino.reservations.waitlist.models import WaitlistEntry
from mezanino.rooms.models import Room
from mezanino.visitors.models import ExpectedVisitor

MODELS_BY_SECTION: dict[str, type[Base]] = {
    "reservations": Reservation,
    "waitlistEntries": WaitlistEntry,
    "checkIns": CheckInSession,
    "hourPackages": HourPackage,
    "orders": Order,
    "printJobs": PrintJob,
    "charges": Charge,
    "invoices": Invoice,
    "alerts": Alert,
    "messages": Message,
    "expectedVisitors": ExpectedVisitor,
    "readNotices": NoticeReceipt,
    "calendarFeeds": CalendarFeed,
    "pushDevices": PushToken,
    "changesByStaff": AuditEntry,
}
# Credentials, other people's ids and storage details.
OMITTED_COLUMNS = {
    "actor_id",
    "file_path",
    "member_id",
    "auth_session_id",
    "photo_path",
    "search_text",
    "sequence_number",
    "slip_path",
    "taken_by",
    "token",
}


async def export_rows(
    context: ServiceContext, model: type[Base], condition: ColumnElement[bool]
) -> list[dict[str, object]]:
    def convert_value(value: object) -> object:
        if isinstance(value, datetime):
            return convert_to_office_time(context.office, value)
        return value

    columns = [column for column in model.__table__.columns if column.name not in OMITTED_COLUMNS]
    rows = await context.db_session.execute(select(*columns).where(condition))
    return [
        {to_camel(name): convert_value(value) for name, value in row.items()}
        for row in rows.mappings()
    ]


async def export_member_data(context: ServiceContext, *, member_id: UUID) -> dict[str, Any]:
    document: dict[str, Any] = {
        "office": context.office.name,
        "exportedAt": convert_to_office_time(context.office, context.now),
        "profile": MemberRead.model_validate(await get_member(context, member_id=member_id)),
    }
    for section, model in MODELS_BY_SECTION.items():
        is_own = model.__table__.columns.member_id == member_id
        document[section] = await export_rows(context, model, is_own)
    package_ids = select(HourPackage.id).where(HourPackage.member_id == member_id)
    room_ids = select(Reservation.room_id).where(Reservation.member_id == member_id)
    document["packageUsages"] = await export_rows(
        context, PackageUsage, PackageUsage.package_id.in_(package_ids)
    )
    document["bookedRooms"] = await export_rows(context, Room, Room.id.in_(room_ids))
    return document
