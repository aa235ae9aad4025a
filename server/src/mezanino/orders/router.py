from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mezanino.auth.dependencies import ActorDep, IdempotencyDep
from mezanino.core.pagination import Page
from mezanino.office.context import ContextDep
from mezanino.orders import service
from mezanino.orders.schemas import (
    MemberOrderRead,
    OrderCreate,
    OrderQuery,
    OrderRead,
    OrderUpdate,
)

router = APIRouter(prefix="/orders", tags=["orders"])


@router.get("")
async def list_orders(
    query: Annotated[OrderQuery, Query()], context: ContextDep, actor: ActorDep
) -> Page[MemberOrderRead]:
    """List a member's orders. Staff who pass no `memberId` get those of every member."""
    return await service.list_orders(context, actor=actor, query=query)


@router.post("", status_code=201)
async def create_order(
    body: OrderCreate, context: ContextDep, actor: ActorDep, idempotency: IdempotencyDep
) -> OrderRead:
    order = await service.create_order(context, actor=actor, create=body)
    return await idempotency.save_result(order)


@router.patch("/{id}")
async def update_order(
    id: UUID, body: OrderUpdate, context: ContextDep, actor: ActorDep
) -> OrderRead:
    return await service.change_order_state(context, actor=actor, order_id=id, state=body.state)
