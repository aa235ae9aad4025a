from uuid import UUID

from mezanino.core.fields import Name, Note, Timestamp
from mezanino.core.pagination import Page
from mezanino.core.schemas import OfficeTimestamp, RequestModel, ResponseModel, UpdateModel
from mezanino.front_desk.models import VisitorReply


class VisitorCreate(RequestModel):
    name: Name
    expected_at: Timestamp
    note: Note = ""
    member_id: UUID | None = None


class VisitorUpdate(UpdateModel):
    name: Name | None = None
    expected_at: Timestamp | None = None
    note: Note | None = None


class VisitorRead(ResponseModel):
    """`arrivedAt` and `reply` come from the alert that the arrival sent."""

    id: UUID
    member_id: UUID
    member_name: str
    name: str
    note: str
    expected_at: OfficeTimestamp
    arrived_at: OfficeTimestamp | None
    reply: VisitorReply | None


class TodayVisitorPage(Page[VisitorRead]):
    """`pendingCount` is the number of today's visitors who have not arrived."""

    pending_count: int
