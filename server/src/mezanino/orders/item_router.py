from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mezanino.auth.dependencies import ActorDep, AdminDep, IdempotencyDep
from mezanino.core.pagination import Page
from mezanino.office.context import ContextDep
from mezanino.orders import items
from mezanino.orders.schemas import DeletedItemRead, ItemCreate, ItemQuery, ItemRead, ItemUpdate

router = APIRouter(prefix="/items", tags=["orders"])


@router.get("")
async def list_items(
    query: Annotated[ItemQuery, Query()], context: ContextDep, actor: ActorDep
) -> Page[ItemRead]:
    """List the catalogue by name. `includeInactive` applies to staff only."""
    return await items.list_items(context, actor=actor, query=query)


@router.post("", status_code=201)
async def create_item(
    body: ItemCreate, context: ContextDep, actor: AdminDep, idempotency: IdempotencyDep
) -> ItemRead:
    return await idempotency.save_result(await items.create_item(context, actor=actor, create=body))


@router.get("/{id}")
async def get_item(id: UUID, context: ContextDep, _actor: ActorDep) -> ItemRead:
    return ItemRead.model_validate(await items.get_item(context, item_id=id))


@router.patch("/{id}")
async def update_item(id: UUID, body: ItemUpdate, context: ContextDep, actor: AdminDep) -> ItemRead:
    return await items.update_item(context, actor=actor, item_id=id, update=body)


@router.delete("/{id}")
async def delete_item(id: UUID, context: ContextDep, actor: AdminDep) -> DeletedItemRead:
    return await items.delete_item(context, actor=actor, item_id=id)
