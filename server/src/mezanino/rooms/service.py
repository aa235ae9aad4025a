from uuid import UUID

from sqlalchemy import bindparam, select

from mezanino.audit.service import AuditAction, record_audit_entry
from mezanino.core.errors import NotFoundError
from mezanino.core.events import Topic, publish_event
from mezanino.core.i18n import LocalizedText
from mezanino.core.pagination import Page, PageQuery, fetch_page
from mezanino.members.access import Actor
from mezanino.office.context import ServiceContext
from mezanino.rooms.models import Room, RoomType
from mezanino.rooms.schemas import RoomCreate, RoomRead

DEFAULT_EQUIPMENT = {RoomType.MEETING: ("tv", "projector", "conferencing"), RoomType.EXECUTIVE: ()}
ROOM_STATEMENT = select(Room).where(Room.id == bindparam("room_id"))
ROOM_LOCK_STATEMENT = ROOM_STATEMENT.with_for_update(key_share=True)

ROOM_CREATED = AuditAction(
    code="room.created",
    en="Created the room {name} at {price_cents:money} an hour",
    pt="Criou a sala {name} por {price_cents:money} a hora",
)


class RoomNotFoundError(NotFoundError):
    code = "room_not_found"
    message = LocalizedText(en="This room no longer exists.", pt="Esta sala não existe mais.")


async def get_room(context: ServiceContext, *, room_id: UUID, lock: bool = False) -> Room:
    """Return a room. Lock rooms after the member, in id order."""
    statement = ROOM_LOCK_STATEMENT if lock else ROOM_STATEMENT
    room = await context.db_session.scalar(statement, {"room_id": room_id})
    if room is None:
        raise RoomNotFoundError(room_id=room_id)
    return room


async def list_rooms(context: ServiceContext, *, query: PageQuery) -> Page[RoomRead]:
    return await fetch_page(
        context.db_session,
        select(Room).where(Room.active),
        query=query,
        order_by=[Room.name, Room.id],
        build_item=RoomRead.model_validate,
    )


async def create_room(context: ServiceContext, *, actor: Actor, create: RoomCreate) -> Room:
    room = Room(**create.model_dump())
    if create.equipment is None:
        room.equipment = list(DEFAULT_EQUIPMENT[create.type])
    context.db_session.add(room)
    await context.db_session.flush()
    record_audit_entry(
        context, ROOM_CREATED, actor_id=actor.id, name=room.name, price_cents=room.hourly_price
    )
    publish_event(context.db_session, Topic.ROOMS, member_id=None)
    return room
