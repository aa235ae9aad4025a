from uuid import UUID

from mezanino.core.fields import ShortText, Timestamp
from mezanino.core.schemas import OfficeTimestamp, RequestModel, ResponseModel


class RoomBlockCreate(RequestModel):
    room_id: UUID
    start: Timestamp
    end: Timestamp
    reason: ShortText = ""


class RoomBlockRead(ResponseModel):
    id: UUID
    room_id: UUID
    room_name: str
    start: OfficeTimestamp
    end: OfficeTimestamp
    reason: str
