from uuid import UUID

from mezanino.core.fields import LongText, Name, Timestamp
from mezanino.core.schemas import OfficeTimestamp, RequestModel, ResponseModel, UpdateModel
from mezanino.notices.models import NoticeCategory


class NoticeCreate(RequestModel):
    category: NoticeCategory
    title: Name
    body: LongText
    event_at: Timestamp | None = None


class NoticeUpdate(UpdateModel):
    nullable_fields = frozenset({"event_at"})

    category: NoticeCategory | None = None
    title: Name | None = None
    body: LongText | None = None
    event_at: Timestamp | None = None


class NoticeRead(ResponseModel):
    """`isUnread` is the caller's own state."""

    id: UUID
    category: NoticeCategory
    title: str
    body: str
    event_at: OfficeTimestamp | None
    created_by: UUID | None
    created_at: OfficeTimestamp
    is_unread: bool
