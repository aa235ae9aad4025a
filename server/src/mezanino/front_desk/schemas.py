from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from mezanino.core.fields import LongText, Name, Note, Phone, ShortText
from mezanino.core.pagination import Page
from mezanino.core.schemas import OfficeTimestamp, RequestModel, ResponseModel
from mezanino.front_desk.models import AlertKind, VisitorReply
from mezanino.members.schemas import MemberPageQuery


class MessageQuery(MemberPageQuery):
    q: ShortText = ""


class EntryCreate(RequestModel):
    member_id: UUID
    sender: Name = Field(alias="from")


class AlertCreate(EntryCreate):
    kind: AlertKind
    detail: Note = ""


class MailWithPhotoCreate(EntryCreate):
    detail: Note = ""
    file: UploadFile


class MessageCreate(EntryCreate):
    phone: Phone | None = None
    body: LongText


class VisitorReplyCreate(RequestModel):
    reply: VisitorReply


class AlertRead(ResponseModel):
    """`replyUntil` is set for a visitor, `collectedAt` for mail and `messageId` for a message."""

    id: UUID
    member_id: UUID
    kind: AlertKind
    sender: str = Field(alias="from")
    detail: str
    phone: str
    message_id: UUID | None
    has_photo: bool
    reply: VisitorReply | None
    reply_until: OfficeTimestamp | None
    created_at: OfficeTimestamp
    read_at: OfficeTimestamp | None
    collected_at: OfficeTimestamp | None


class LogEntryRead(AlertRead):
    member_name: str


class WaitingMailPage(Page[LogEntryRead]):
    total_count: int


class MessageRead(ResponseModel):
    id: UUID
    member_id: UUID
    sender: str = Field(alias="from")
    phone: str
    body: str
    taken_by: UUID | None
    created_at: OfficeTimestamp
