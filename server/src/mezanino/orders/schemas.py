from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from mezanino.core.fields import Cents, Name, Note
from mezanino.core.pagination import PageQuery
from mezanino.core.schemas import OfficeTimestamp, RequestModel, ResponseModel, UpdateModel
from mezanino.members.schemas import MemberPageQuery
from mezanino.orders.models import ItemIcon, OrderState


class ItemQuery(PageQuery):
    include_inactive: bool = False


class ItemCreate(RequestModel):
    name: Name
    price_cents: Cents
    icon: ItemIcon = ItemIcon.OTHER
    active: bool = True


class ItemUpdate(UpdateModel):
    name: Name | None = None
    price_cents: Cents | None = None
    icon: ItemIcon | None = None
    active: bool | None = None


class ItemRead(ResponseModel):
    id: UUID
    name: str
    price_cents: int
    icon: ItemIcon
    active: bool


class DeletedItemRead(ItemRead):
    """`isArchived` is true if the item was kept because an order refers to it."""

    is_archived: bool


class OrderView(StrEnum):
    PENDING = "pending"
    DONE_TODAY = "done_today"


class OrderQuery(MemberPageQuery):
    view: OrderView | None = None


class OrderLineCreate(RequestModel):
    item_id: UUID
    qty: Annotated[int, Field(strict=True, ge=1, le=20)]


class OrderCreate(RequestModel):
    lines: Annotated[list[OrderLineCreate], Field(min_length=1, max_length=50)]
    note: Note = ""
    member_id: UUID | None = None
    expected_total_cents: Cents | None = None


class OrderUpdate(RequestModel):
    state: OrderState


class OrderLineRead(ResponseModel):
    """`priceCents` is the unit price at the time of the order."""

    item_id: UUID
    name: str
    icon: ItemIcon
    qty: int
    price_cents: int


class QueueEntryRead(ResponseModel):
    id: UUID
    member_id: UUID
    note: str
    created_at: OfficeTimestamp
    updated_at: OfficeTimestamp


class OrderRead(QueueEntryRead):
    lines: list[OrderLineRead]
    state: OrderState
    total_cents: int


class MemberOrderRead(OrderRead):
    member_name: str
