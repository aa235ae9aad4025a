from typing import Annotated
from uuid import UUID

from pydantic import Field

from mezanino.core.fields import Cents, Name
from mezanino.core.pagination import PageQuery
from mezanino.core.schemas import RequestModel, ResponseModel, UpdateModel
from mezanino.rooms.models import RoomType

Capacity = Annotated[int, Field(strict=True, ge=1, le=1000)]
Equipment = Annotated[list[Name], Field(max_length=20)]


class RoomQuery(PageQuery):
    """`includeArchived` applies to staff only."""

    include_archived: bool = False


class RoomCreate(RequestModel):
    name: Name
    type: RoomType
    capacity: Capacity
    equipment: Equipment | None = None
    hourly_price: Cents
    package_eligible: bool = True
    active: bool = True


class RoomUpdate(UpdateModel):
    name: Name | None = None
    type: RoomType | None = None
    capacity: Capacity | None = None
    equipment: Equipment | None = None
    hourly_price: Cents | None = None
    package_eligible: bool | None = None
    active: bool | None = None


class RoomRead(ResponseModel):
    id: UUID
    name: str
    type: RoomType
    capacity: int
    equipment: list[str]
    hourly_price: int
    package_eligible: bool
    active: bool


class DeletedRoomRead(RoomRead):
    """`isArchived` is true if the room was kept, inactive, because it has history."""

    is_archived: bool
