from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mezanino.auth.dependencies import ActorDep, AdminDep, IdempotencyDep
from mezanino.core.pagination import Page, PageQuery
from mezanino.office.context import ContextDep
from mezanino.office.schemas import ScheduleEntryRead
from mezanino.reservations.room_schedule import get_room_usage, list_upcoming_room_reservations
from mezanino.rooms import service
from mezanino.rooms.schemas import DeletedRoomRead, RoomCreate, RoomQuery, RoomRead, RoomUpdate

router = APIRouter(prefix="/rooms", tags=["rooms"])


@router.get("")
async def list_rooms(
    query: Annotated[RoomQuery, Query()], context: ContextDep, actor: ActorDep
) -> Page[RoomRead]:
    return await service.list_rooms(context, actor=actor, query=query)


@router.post("", status_code=201)
async def create_room(
    body: RoomCreate, context: ContextDep, actor: AdminDep, idempotency: IdempotencyDep
) -> RoomRead:
    room = await service.create_room(context, actor=actor, create=body)
    return await idempotency.save_result(RoomRead.model_validate(room))


@router.get("/{id}")
async def get_room(id: UUID, context: ContextDep, _actor: ActorDep) -> RoomRead:
    return RoomRead.model_validate(await service.get_room(context, room_id=id))


@router.get("/{id}/reservations")
async def list_room_reservations(
    id: UUID, query: Annotated[PageQuery, Query()], context: ContextDep, _actor: AdminDep
) -> Page[ScheduleEntryRead]:
    """List the room's upcoming reservations, which prevent its deletion."""
    room = await service.get_room(context, room_id=id)
    return await list_upcoming_room_reservations(context, room_id=room.id, query=query)


@router.patch("/{id}")
async def update_room(id: UUID, body: RoomUpdate, context: ContextDep, actor: AdminDep) -> RoomRead:
    room = await service.update_room(context, actor=actor, room_id=id, update=body)
    return RoomRead.model_validate(room)


@router.delete("/{id}")
async def delete_room(id: UUID, context: ContextDep, actor: AdminDep) -> DeletedRoomRead:
    """Delete a room, or archive it if it has past or cancelled reservations."""
    room = await service.get_room(context, room_id=id, lock=True)
    usage = await get_room_usage(context, room_id=id)
    await service.delete_room(context, actor=actor, room=room, usage=usage)
    return DeletedRoomRead.build_from(room, is_archived=usage.has_history)
