from typing import Annotated

from fastapi import APIRouter, Query

from mezanino.auth.dependencies import ActorDep, AdminDep, IdempotencyDep
from mezanino.core.pagination import Page, PageQuery
from mezanino.office.context import ContextDep
from mezanino.rooms import service
from mezanino.rooms.schemas import RoomCreate, RoomRead

router = APIRouter(prefix="/rooms", tags=["rooms"])


@router.get("")
async def list_rooms(
    query: Annotated[PageQuery, Query()], context: ContextDep, _actor: ActorDep
) -> Page[RoomRead]:
    return await service.list_rooms(context, query=query)


@router.post("", status_code=201)
async def create_room(
    body: RoomCreate, context: ContextDep, actor: AdminDep, idempotency: IdempotencyDep
) -> RoomRead:
    room = await service.create_room(context, actor=actor, create=body)
    return await idempotency.save_result(RoomRead.model_validate(room))
