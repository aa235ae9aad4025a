from typing import Annotated
from uuid import UUID

from pydantic import Field

from mezanino.core.fields import Cents, Name
from mezanino.core.schemas import RequestModel, ResponseModel
from mezanino.rooms.models import RoomType

Capacity = Annotated[int, Field(strict=True, ge=1, le=1000)]
Equipment = Annotated[list[Name], Field(max_length=20)]


class RoomCreate(RequestModel):
    name: Name
    type: RoomType
    capacity: Capacity
    equipment: Equipment | None = None
    hourly_price: Cents
    package_eligible: bool = True
    active: bool = True


class RoomRead(ResponseModel):
    id: UUID
    name: str
    type: RoomType
    capacity: int
    equipment: list[str]
    hourly_price: int
    package_eligible: bool
    active: bool
