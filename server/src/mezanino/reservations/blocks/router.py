from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mezanino.auth.dependencies import IdempotencyDep, StaffDep
from mezanino.core.pagination import Page, PageQuery
from mezanino.office.context import ContextDep
from mezanino.reservations.blocks import service
from mezanino.reservations.blocks.schemas import RoomBlockCreate, RoomBlockRead

router = APIRouter(prefix="/room-blocks", tags=["room blocks"])


@router.get("")
async def list_room_blocks(
    query: Annotated[PageQuery, Query()], context: ContextDep, _actor: StaffDep
) -> Page[RoomBlockRead]:
    return await service.list_blocks(context, query=query)


@router.post("", status_code=201)
async def create_room_block(
    body: RoomBlockCreate, context: ContextDep, actor: StaffDep, idempotency: IdempotencyDep
) -> RoomBlockRead:
    block = await service.create_block(context, actor=actor, create=body)
    return await idempotency.save_result(block)


@router.delete("/{id}")
async def delete_room_block(id: UUID, context: ContextDep, _actor: StaffDep) -> RoomBlockRead:
    return await service.delete_block(context, block_id=id)
