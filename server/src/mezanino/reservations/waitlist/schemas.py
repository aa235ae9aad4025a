from uuid import UUID

from mezanino.core.schemas import OfficeTimestamp, ResponseModel


class WaitlistEntryRead(ResponseModel):
    id: UUID
    member_id: UUID
    room_id: UUID
    room_name: str
    start: OfficeTimestamp
    end: OfficeTimestamp
    is_free: bool
